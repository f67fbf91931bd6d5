import type { DoseRequest } from '@aydede/core/medications';
import type { Dose } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useBaby } from '@/stores/babies';
import { useSyncStore } from '@/stores/sync';
import { DoseRow } from './DoseRow';
import { SectionCard } from './SectionCard';

export function DosesCard({
  title,
  rows,
}: {
  title: string;
  rows: (DoseRequest & { doses: Dose[] })[];
}) {
  const { t } = useTranslation('health');
  const isShared = useBaby().members.length > 1;
  const isOffline = useSyncStore((state) => state.isOffline);
  if (rows.length === 0) return null;
  return (
    <SectionCard title={title}>
      {rows.map((row) => (
        <DoseRow key={`${row.medication.id}/${row.scheduledAt}`} {...row} />
      ))}
      {isShared && isOffline && (
        <Text variant="caption" className="py-2.5">
          {t('doses.offline')}
        </Text>
      )}
    </SectionCard>
  );
}
