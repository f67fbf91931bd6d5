import { getDefaultSleepType } from '../care';
import { getCorrectedAgeMonths, type BirthDates } from '../correctedAge';
import { getQuantile } from '../statistics';
import { DAY_MS, getLocalDate, getMinuteOfDay, HOUR_MS, toInstant } from '../time';
import { getMinutesAfterNoon, listBedtimeMinutes, listNights, MIN_NIGHT_COUNT } from './nights';
import { listSleepIntervals, type SleepEntry, type SleepInterval } from './sleepLog';
import { estimateFromAge, estimateFromHistory } from './wakeWindowEstimate';
import { isDaytime, listWakeWindows, mergeInterruptedSleeps } from './wakeWindows';

/** Counted back from the last waking, so that no sample expires while the baby is awake. */
const LEARNING_PERIOD_MS = 14 * DAY_MS;
/** Sleeps that start longer before `now` are ignored, so callers need not load them. */
export const PREDICTION_HISTORY_MS = LEARNING_PERIOD_MS + DAY_MS;
/** This long after the predicted range, the likeliest explanation is an unlogged sleep. */
const STALE_AFTER_MS = 2 * HOUR_MS;
/** A later waking from a night sleep interrupts the night. */
const EVENING_MINUTE = 19 * 60;
/** A sleep that starts this much before the median bedtime is an evening nap. */
const MAX_BEDTIME_LEAD_MINUTES = 90;

export interface PredictionInput extends BirthDates {
  timeZone: string;
  /** In any order; care events of other types are ignored. */
  sleeps: readonly SleepEntry[];
  /** An ISO instant, a date or epoch milliseconds. */
  now: string | Date | number;
}

export interface SleepPrediction {
  kind: 'nap' | 'bedtime';
  at: string;
  earliest: string;
  latest: string;
  /** `age` while the log is too short to learn from. */
  basis: 'age' | 'history';
}

function isBedtime(startMs: number, sleeps: SleepInterval[], timeZone: string): boolean {
  if (getDefaultSleepType(startMs, timeZone) === 'sleep_nap') return false;
  // A sleep shortly after an early morning waking is typed as night, but is not a bedtime.
  if (isDaytime(startMs, timeZone) && getMinuteOfDay(startMs, timeZone) < 12 * 60) return false;
  const bedtimes = listBedtimeMinutes(listNights(sleeps, timeZone), timeZone);
  if (bedtimes.length < MIN_NIGHT_COUNT) return true;
  const leadMinutes = getQuantile(bedtimes, 0.5) - getMinutesAfterNoon(startMs, timeZone);
  return leadMinutes <= MAX_BEDTIME_LEAD_MINUTES;
}

function isNightWaking(wakeMs: number, sleeps: SleepInterval[], timeZone: string): boolean {
  if (!isDaytime(wakeMs, timeZone)) return true;
  const wasNightSleep = sleeps.some(({ endMs, isNight }) => isNight && endMs === wakeMs);
  return wasNightSleep && getMinuteOfDay(wakeMs, timeZone) > EVENING_MINUTE;
}

/**
 * Predicts the start of the next sleep. The result is constant during one waking, so `at` can be in
 * the past. Null while the baby sleeps, after a night waking, and when the log is empty or stale.
 */
export function predictNextSleep(input: PredictionInput): SleepPrediction | null {
  const { timeZone } = input;
  const nowMs = new Date(input.now).getTime();
  const recentEntries = input.sleeps.filter(
    ({ startAt }) => nowMs - Date.parse(startAt) <= PREDICTION_HISTORY_MS,
  );
  const recentSleeps = listSleepIntervals(recentEntries, timeZone, nowMs);
  const lastSleep = mergeInterruptedSleeps(recentSleeps).at(-1);
  const isAsleep = recentSleeps.some(({ isRunning, endMs }) => isRunning || endMs > nowMs);
  if (!lastSleep || isAsleep) return null;
  const wakeMs = lastSleep.endMs;
  const today = getLocalDate(nowMs, timeZone);
  const wokeToday = getLocalDate(wakeMs, timeZone) === today;
  if (!wokeToday || isNightWaking(wakeMs, recentSleeps, timeZone)) return null;

  const sleeps = recentSleeps.filter(({ startMs }) => startMs >= wakeMs - LEARNING_PERIOD_MS);
  const estimate =
    estimateFromHistory(listWakeWindows(sleeps, timeZone), lastSleep, timeZone) ??
    estimateFromAge(getCorrectedAgeMonths(input, today));
  if (!estimate || nowMs > wakeMs + estimate.maxMs + STALE_AFTER_MS) return null;

  const startMs = wakeMs + estimate.expectedMs;
  return {
    kind: isBedtime(startMs, sleeps, timeZone) ? 'bedtime' : 'nap',
    at: toInstant(startMs),
    earliest: toInstant(wakeMs + estimate.minMs),
    latest: toInstant(wakeMs + estimate.maxMs),
    basis: estimate.basis,
  };
}
