import { getSum } from '../statistics';
import {
  addDaysToDate,
  getDayInterval,
  getLocalDate,
  getMinuteOfDay,
  getOverlapMs,
  HOUR_MS,
  mergeIntervals,
  MINUTE_MS,
  type Interval,
} from '../time';

export interface SleepDay {
  date: string;
  /** False if no logged sleep overlaps the day; its total is then unknown, not zero. */
  isLogged: boolean;
  /** The day is over and both it and the evening before were logged, so it enters averages. */
  isComplete: boolean;
  totalMs: number;
  /** Minutes asleep in each wall-clock hour; an hour that a clock change repeats holds up to 120. */
  minutesByHour: number[];
}

function getMinutesByHour(sleeps: readonly Interval[], day: Interval, timeZone: string): number[] {
  const minutesByHour = new Array<number>(24).fill(0);
  for (const sleep of sleeps) {
    let startMs = Math.max(sleep.startMs, day.startMs);
    while (startMs < Math.min(sleep.endMs, day.endMs)) {
      const minuteOfDay = getMinuteOfDay(startMs, timeZone);
      const hour = Math.floor(minuteOfDay / 60);
      const elapsedInHourMs = (minuteOfDay % 60) * MINUTE_MS + (startMs % MINUTE_MS);
      const endMs = Math.min(sleep.endMs, startMs - elapsedInHourMs + HOUR_MS);
      minutesByHour[hour] = (minutesByHour[hour] ?? 0) + (endMs - startMs) / MINUTE_MS;
      startMs = endMs;
    }
  }
  return minutesByHour;
}

/** Splits `sleeps` over `dates` at local midnight; overlapping time counts once. */
export function listSleepDays(
  sleeps: readonly Interval[],
  dates: readonly string[],
  timeZone: string,
  nowMs: number,
): SleepDay[] {
  const mergedSleeps = mergeIntervals(sleeps);
  const startDates = new Set(sleeps.map(({ startMs }) => getLocalDate(startMs, timeZone)));
  return dates.map((date) => {
    const day = getDayInterval(date, timeZone);
    const daySleeps = mergedSleeps.filter((sleep) => getOverlapMs(sleep, day) > 0);
    return {
      date,
      isLogged: daySleeps.length > 0,
      isComplete:
        day.endMs <= nowMs && startDates.has(date) && startDates.has(addDaysToDate(date, -1)),
      totalMs: getSum(daySleeps.map((sleep) => getOverlapMs(sleep, day))),
      minutesByHour: getMinutesByHour(daySleeps, day, timeZone),
    };
  });
}
