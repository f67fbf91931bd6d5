import type { ScheduledVaccine } from '@aydede/core/vaccines';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { PastDateSheet } from './PastDateSheet';

export interface VaccineSelection {
  title: string;
  /** One vaccine, or the pending vaccines of one visit. */
  vaccines: ScheduledVaccine[];
}

interface VaccineSheetProps extends VaccineSelection {
  onChange(givenAt: string | null): void;
  onClose(): void;
}

export function VaccineSheet({ vaccines, ...sheetProps }: VaccineSheetProps) {
  const { t } = useTranslation('health');
  const [vaccine] = vaccines;
  if (!vaccine) return null;
  const isLongPast = vaccine.status === 'overdue' || vaccine.status === 'askDoctor';
  const lines =
    vaccines.length > 1
      ? vaccines.map(({ name }) => name)
      : [vaccine.description, vaccine.note, vaccine.isDateEstimated && t('vaccines.estimatedDate')];
  return (
    <PastDateSheet
      {...sheetProps}
      dateLabel={t('vaccines.dateGiven')}
      value={vaccine.givenAt}
      suggestedDate={isLongPast ? vaccine.dueDate : undefined}
    >
      <Text tone="muted">{lines.filter(Boolean).join('\n')}</Text>
    </PastDateSheet>
  );
}
