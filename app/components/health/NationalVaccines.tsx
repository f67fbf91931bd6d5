import {
  getNextVaccineVisit,
  listVaccineVisits,
  type ScheduledVaccine,
} from '@aydede/core/vaccines';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { VaccineVisitCard } from './VaccineVisitCard';
import type { VaccineSelection } from './VaccineSheet';

interface NationalVaccinesProps {
  vaccines: ScheduledVaccine[];
  onSelect(selection: VaccineSelection): void;
  onBackfill(vaccines: ScheduledVaccine[]): void;
}

export function NationalVaccines({ vaccines, onSelect, onBackfill }: NationalVaccinesProps) {
  const { t } = useTranslation('health');
  const pastVaccines = vaccines.filter(({ canBackfill }) => canBackfill);
  const nextVisitKey = getNextVaccineVisit(vaccines)?.key;
  return (
    <>
      {vaccines.some(({ status }) => status === 'overdue') && (
        <Notice icon="time-outline" message={t('vaccines.backfill.message')}>
          <Button
            variant="outline"
            label={t('vaccines.backfill.action', { count: pastVaccines.length })}
            onPress={() => onBackfill(pastVaccines)}
          />
        </Notice>
      )}
      {listVaccineVisits(vaccines).map((visit) => (
        <VaccineVisitCard
          key={visit.key}
          visit={visit}
          isInitiallyExpanded={visit.key === nextVisitKey}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
