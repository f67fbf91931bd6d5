import { isSleep } from '../records';
import { addDaysToDate, getLocalDate, getOverlapMs, HOUR_MS, toEpochMs } from '../time';
import type { CareEventDraft } from './breastFeed';
import { getElapsedMs, getTimerInterval, MAX_PLAUSIBLE_SLEEP_MS } from './sleepTimer';

const MAX_PLAUSIBLE_FEED_MS = 2 * HOUR_MS;

/** A start that moves by at most this much is being corrected, not entered for another day. */
const MAX_CORRECTION_MS = 3 * HOUR_MS;

type TimedEvent = Pick<CareEventDraft, 'type' | 'startAt' | 'endAt'>;

/** Dates a start whose clock time changed from `currentMs` to `time`, possibly across midnight. */
export function inferStartDate(
  currentMs: number,
  time: string,
  nowMs: number,
  timeZone: string,
): string {
  const date = getLocalDate(currentMs, timeZone);
  const [previousDate, nextDate] = [addDaysToDate(date, -1), addDaysToDate(date, 1)];
  const nextDayMs = toEpochMs(nextDate, time, timeZone);
  if (nextDayMs <= nowMs && nextDayMs - currentMs <= MAX_CORRECTION_MS) return nextDate;
  const previousDayMs = toEpochMs(previousDate, time, timeZone);
  const isPreviousDay =
    currentMs - previousDayMs <= MAX_CORRECTION_MS ||
    nowMs - previousDayMs <= MAX_PLAUSIBLE_SLEEP_MS;
  return isPreviousDay ? previousDate : date;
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
