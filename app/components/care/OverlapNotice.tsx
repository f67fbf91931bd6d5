import { findOverlappingEvent, getTimerInterval, type CareEventDraft } from '@aydede/core/care';
import { DAY_MS } from '@aydede/core/time';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useMinuteClock } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { formatEventTitle } from '@/locales/careEventText';
import { formatTime } from '@/locales/format';
import { useBaby } from '@/stores/babies';

export function OverlapNotice({ event }: { event: CareEventDraft }) {
  const { t } = useTranslation('care');
  const { id: babyId, timeZone } = useBaby();
  const nowMs = useMinuteClock();
  const { startMs } = getTimerInterval(event, nowMs);
  const { data: nearbyEvents = [] } = useRecords(babyId, 'careEvent', {
    startMs,
    endMs: startMs + DAY_MS,
  });
  const other = findOverlappingEvent(
    event,
    nearbyEvents.filter(({ id }) => id !== event.id),
    nowMs,
  );
  if (!other) return null;
  const end = other.endAt ? formatTime(other.endAt, timeZone) : t('running');
  return (
    <Notice
      icon="warning-outline"
      message={t('editor.overlap', {
        title: formatEventTitle(other),
        start: formatTime(other.startAt, timeZone),
        end,
      })}
    />
  );
}
