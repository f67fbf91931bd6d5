import { getMean } from '../statistics';
import {
  addDaysToDate,
  getDateRangeInterval,
  getLocalDate,
  listDates,
  type Interval,
} from '../time';
import { getBedtime, getNightDate, listNights, type Bedtime, type Night } from './nights';
import { listSleepDays, type SleepDay } from './sleepDays';
import { listSleepIntervals, type SleepEntry, type SleepInterval } from './sleepLog';
import { listWakeWindows, mergeInterruptedSleeps, type WakeWindow } from './wakeWindows';

export const SLEEP_ANALYSIS_DAY_COUNT = 14;
/** A period's first and last nights and wake windows depend on sleeps this far outside it. */
const MARGIN_DAY_COUNT = 2;

export interface SleepAnalysisOptions {
  timeZone: string;
  nowMs: number;
  /** Defaults to 13 days before `lastDate`. */
  firstDate?: string;
  /** Defaults to today. */
  lastDate?: string;
}

/** A figure is null when the log holds too little for it. */
export interface SleepAnalysis {
  days: SleepDay[];
  nights: Night[];
  wakeWindows: WakeWindow[];
  bedtime: Bedtime | null;
  /** The longest unbroken night sleep that has ended. */
  longestNight: Interval | null;
  /** The divisor of `averageDailyMs` and `averageNapCount`. */
  completeDayCount: number;
  averageDailyMs: number | null;
  averageNapCount: number | null;
  averageNightWakingCount: number | null;
  averageWakeWindowMs: number | null;
}

function findLongestStretch(nights: readonly Night[]): Interval | null {
  const getDurationMs = ({ startMs, endMs }: Interval) => endMs - startMs;
  const [longestStretch = null] = nights
    .flatMap(({ stretches }) => stretches)
    .sort((first, second) => getDurationMs(second) - getDurationMs(first));
  return longestStretch;
}

function countNapsByDay(sleeps: SleepInterval[], days: SleepDay[], timeZone: string): number[] {
  const naps = mergeInterruptedSleeps(sleeps.filter(({ isNight }) => !isNight));
  const napDates = naps.map(({ startMs }) => getLocalDate(startMs, timeZone));
  return days.map((day) => napDates.filter((date) => date === day.date).length);
}

/** Like `analyzeSleep`, for a caller that analyzes several periods of the same `allSleeps`. */
export function analyzeSleepIntervals(
  allSleeps: readonly SleepInterval[],
  {
    timeZone,
    nowMs,
    lastDate = getLocalDate(nowMs, timeZone),
    firstDate = addDaysToDate(lastDate, 1 - SLEEP_ANALYSIS_DAY_COUNT),
  }: SleepAnalysisOptions,
): SleepAnalysis {
  const isInPeriod = (date: string) => date >= firstDate && date <= lastDate;
  const listPeriodNights = (intervals: SleepInterval[]) =>
    listNights(intervals, timeZone).filter(({ date }) => isInPeriod(date));

  const range = getDateRangeInterval(
    addDaysToDate(firstDate, -MARGIN_DAY_COUNT),
    addDaysToDate(lastDate, MARGIN_DAY_COUNT),
    timeZone,
  );
  const sleeps = allSleeps.filter(
    ({ startMs, endMs }) => endMs >= range.startMs && startMs < range.endMs,
  );
  const days = listSleepDays(sleeps, listDates(firstDate, lastDate), timeZone, nowMs);
  const completeDays = days.filter(({ isComplete }) => isComplete);
  const nights = listPeriodNights(sleeps);
  const currentNightDate = getNightDate(nowMs, timeZone);
  const pastNights = nights.filter(({ date }) => date < currentNightDate);
  const wakeWindows = listWakeWindows(sleeps, timeZone).filter(({ startMs }) =>
    isInPeriod(getLocalDate(startMs, timeZone)),
  );
  return {
    days,
    nights,
    wakeWindows,
    bedtime: getBedtime(nights, timeZone),
    longestNight: findLongestStretch(listPeriodNights(sleeps.filter((sleep) => !sleep.isRunning))),
    completeDayCount: completeDays.length,
    averageDailyMs: getMean(completeDays.map(({ totalMs }) => totalMs)),
    averageNapCount: getMean(countNapsByDay(sleeps, completeDays, timeZone)),
    averageNightWakingCount: getMean(pastNights.map(({ stretches }) => stretches.length - 1)),
    averageWakeWindowMs: getMean(wakeWindows.map(({ durationMs }) => durationMs)),
  };
}

/**
 * Analyzes the sleeps among `events`; other types are ignored. Include the day before `firstDate`
 * in `events`, so that the first day can count as complete.
 */
export function analyzeSleep(
  events: readonly SleepEntry[],
  options: SleepAnalysisOptions,
): SleepAnalysis {
  const sleeps = listSleepIntervals(events, options.timeZone, options.nowMs);
  return analyzeSleepIntervals(sleeps, options);
}
