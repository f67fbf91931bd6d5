import type { CareEvent, CareEventType } from '../records';
import { getLocalDate, getLocalTime, toEpochMs, toInstant } from '../time';
import { getNextSide, type CareEventDraft } from './breastFeed';

interface NewEventOptions {
  id: string;
  type?: CareEventType;
  date?: string;
  nowMs: number;
  timeZone: string;
}

/** Prefills every field of the editor from `latestEvents`, so any type can be saved as it is. */
export function createEventDraft(
  latestEvents: readonly CareEvent[],
  { id, type = 'bottle', date, nowMs, timeZone }: NewEventOptions,
): CareEventDraft {
  const isOtherDay = date !== undefined && date !== getLocalDate(nowMs, timeZone);
  const startAt = toInstant(
    isOtherDay ? toEpochMs(date, getLocalTime(nowMs, timeZone), timeZone) : nowMs,
  );
  const lastBottle = latestEvents.find((event) => event.type === 'bottle');
  return {
    id,
    type,
    startAt,
    endAt: startAt,
    side: getNextSide(latestEvents.find((event) => event.type === 'breast')),
    amountMl: lastBottle?.amountMl,
    milk: lastBottle?.milk ?? 'formula',
    diaper: 'wet',
    source: 'manual',
  };
}
