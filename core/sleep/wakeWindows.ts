import { getMinuteOfDay, HOUR_MS, mergeIntervals, MINUTE_MS, type Interval } from '../time';

/** A shorter waking interrupts one sleep instead of separating two. */
const MIN_WAKE_WINDOW_MS = 30 * MINUTE_MS;
/** A longer gap means that a sleep was not logged. */
const MAX_WAKE_WINDOW_MS = 7 * HOUR_MS;
const DAYTIME_START_MINUTE = 5 * 60;
const DAYTIME_END_MINUTE = 21 * 60;

export interface WakeWindow extends Interval {
  durationMs: number;
  /** The length of the sleep that ended at `startMs`. */
  previousSleepMs: number;
}

export function isDaytime(epochMs: number, timeZone: string): boolean {
  const minuteOfDay = getMinuteOfDay(epochMs, timeZone);
  return minuteOfDay >= DAYTIME_START_MINUTE && minuteOfDay < DAYTIME_END_MINUTE;
}

/** Joins sleeps that overlap or are separated only by a brief waking. */
export function mergeInterruptedSleeps(sleeps: readonly Interval[]): Interval[] {
  return mergeIntervals(sleeps, MIN_WAKE_WINDOW_MS - 1);
}

/** Lists the daytime spans from the end of one sleep to the start of the next. */
export function listWakeWindows(sleeps: readonly Interval[], timeZone: string): WakeWindow[] {
  return mergeInterruptedSleeps(sleeps).flatMap((sleep, index, mergedSleeps) => {
    const nextSleep = mergedSleeps[index + 1];
    if (!nextSleep || !isDaytime(sleep.endMs, timeZone)) return [];
    const durationMs = nextSleep.startMs - sleep.endMs;
    if (durationMs > MAX_WAKE_WINDOW_MS) return [];
    const previousSleepMs = sleep.endMs - sleep.startMs;
    return [{ startMs: sleep.endMs, endMs: nextSleep.startMs, durationMs, previousSleepMs }];
  });
}
