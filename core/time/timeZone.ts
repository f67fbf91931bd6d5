import { addDaysToDate, toUtcDate } from './calendar';
import type { Interval } from './intervals';
import { DAY_MS, MINUTE_MS, toInstant } from './units';
import { getOffsetMs } from './utcOffset';

function toWallClockMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

/** Returns the `YYYY-MM-DD` date of `epochMs` in `timeZone`. */
export function getLocalDate(epochMs: number, timeZone: string): string {
  return toUtcDate(toWallClockMs(epochMs, timeZone));
}

/** Returns the `HH:mm` time of `epochMs` in `timeZone`. */
export function getLocalTime(epochMs: number, timeZone: string): string {
  return toInstant(toWallClockMs(epochMs, timeZone)).slice(11, 16);
}

/** Returns wall-clock minutes since midnight (0 to 1439) of `epochMs` in `timeZone`. */
export function getMinuteOfDay(epochMs: number, timeZone: string): number {
  return Math.floor((toWallClockMs(epochMs, timeZone) % DAY_MS) / MINUTE_MS);
}

/**
 * Converts a wall-clock `date` and `time` (`HH:mm` or `HH:mm:ss`) to epoch milliseconds.
 * A repeated time resolves to its first occurrence, and a skipped time moves forward.
 */
export function toEpochMs(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const beforeTransitionMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterTransitionMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const exactMatch = [beforeTransitionMs, afterTransitionMs].find(
    (candidateMs) => toWallClockMs(candidateMs, timeZone) === wallClockMs,
  );
  return exactMatch ?? beforeTransitionMs;
}

/** Returns the interval from the start of `firstDate` to the end of `lastDate` in `timeZone`. */
export function getDateRangeInterval(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): Interval {
  return {
    startMs: toEpochMs(firstDate, '00:00', timeZone),
    endMs: toEpochMs(addDaysToDate(lastDate, 1), '00:00', timeZone),
  };
}

export function getDayInterval(date: string, timeZone: string): Interval {
  return getDateRangeInterval(date, date, timeZone);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
