import { getSum } from '../statistics';
import {
  addDaysToDate,
  getDayInterval,
  getLocalDate,
  getMinuteOfDay,
  getOverlapMs,
  mergeIntervals,
  MINUTE_MS,
  type Interval,
} from '../time';

/** Every UTC offset is a multiple of 15 minutes, so such a slot lies within one local hour. */
const SLOT_MS = 15 * MINUTE_MS;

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
  for (let startMs = day.startMs; startMs < day.endMs; startMs += SLOT_MS) {
    const slot = { startMs, endMs: startMs + SLOT_MS };
    const sleepMs = getSum(sleeps.map((sleep) => getOverlapMs(sleep, slot)));
    const hour = Math.floor(getMinuteOfDay(startMs, timeZone) / 60);
    minutesByHour[hour] = (minutesByHour[hour] ?? 0) + sleepMs / MINUTE_MS;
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
