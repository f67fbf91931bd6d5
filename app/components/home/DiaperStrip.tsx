import { DIAPER_TYPES, type CareEvent } from '@aydede/core/records';
import { MINUTE_MS } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, TextLink } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

const VISIBLE_DURATION_MS = 3 * MINUTE_MS;

/** Corrects or undoes the diaper that was just logged. */
export function DiaperStrip({ event }: { event: CareEvent }) {
  const { t } = useTranslation(['care', 'common']);
  const { writer } = useAccount();
  const isRecent = useClock((nowMs) => nowMs - Date.parse(event.startAt) < VISIBLE_DURATION_MS);
  if (!isRecent) return null;
  return (
    <Card padding="none" className="flex-row flex-wrap items-center justify-between gap-x-1 p-2">
      <ChipGroup
        label={t('editor.diaper')}
        options={DIAPER_TYPES.map((value) => ({ value, label: t(`diapers.${value}`) }))}
        value={event.diaper}
        onChange={(diaper) =>
          writer.saveRecord(event.babyId, 'careEvent', { ...event, diaper }).catch(showErrorToast)
        }
      />
      <TextLink
        label={t('common:undo')}
        onPress={() =>
          writer
            .deleteRecords(event.babyId, [{ kind: 'careEvent', id: event.id }])
            .catch(showErrorToast)
        }
      />
    </Card>
  );
}
