import { isSleep } from '../records';
import { addDaysToDate, getLocalDate, getOverlapMs, HOUR_MS, toEpochMs } from '../time';
import type { CareEventDraft } from './breastFeed';
import { getElapsedMs, getTimerInterval, MAX_PLAUSIBLE_SLEEP_MS } from './sleepTimer';

const MAX_PLAUSIBLE_FEED_MS = 2 * HOUR_MS;

type TimedEvent = Pick<CareEventDraft, 'type' | 'startAt' | 'endAt'>;

/** Reads a start of 23:50 picked just after midnight as yesterday's, not as a future time. */
export function inferStartDate(
  date: string,
  time: string,
  nowMs: number,
  timeZone: string,
): string {
  const previousDate = addDaysToDate(date, -1);
  const ageMs = nowMs - toEpochMs(previousDate, time, timeZone);
  return ageMs >= 0 && ageMs <= MAX_PLAUSIBLE_SLEEP_MS ? previousDate : date;
}

/** Reads an end of 00:10 after a start of 23:50 as being on the next day. */
export function inferEndDate(startMs: number, time: string, timeZone: string): string {
  const startDate = getLocalDate(startMs, timeZone);
  const nextDate = addDaysToDate(startDate, 1);
  return toEpochMs(nextDate, time, timeZone) - startMs <= MAX_PLAUSIBLE_SLEEP_MS
    ? nextDate
    : startDate;
}

export function isImplausiblyLong(event: TimedEvent, nowMs: number): boolean {
  if (!event.endAt) return false;
  if (isSleep(event)) return getElapsedMs(event, nowMs) > MAX_PLAUSIBLE_SLEEP_MS;
  return event.type === 'breast' && getElapsedMs(event, nowMs) > MAX_PLAUSIBLE_FEED_MS;
}

/** Finds a sleep that overlaps a sleep, or a breast feed that overlaps a breast feed. */
export function findOverlappingEvent<Event extends TimedEvent>(
  event: TimedEvent,
  others: readonly Event[],
  nowMs: number,
): Event | undefined {
  const interval = getTimerInterval(event, nowMs);
  return others
    .filter((other) =>
      isSleep(event) ? isSleep(other) : event.type === 'breast' && other.type === 'breast',
    )
    .find((other) => getOverlapMs(interval, getTimerInterval(other, nowMs)) > 0);
}
