import type { CareEvent } from '../records';
import { getMinuteOfDay, HOUR_MS, type Interval } from '../time';

const NIGHT_START_MINUTE = 18 * 60;
const NIGHT_END_MINUTE = 6 * 60;
export const MAX_PLAUSIBLE_SLEEP_MS = 16 * HOUR_MS;

export type SleepType = 'sleep_night' | 'sleep_nap';

export function getDefaultSleepType(epochMs: number, timeZone: string): SleepType {
  const minuteOfDay = getMinuteOfDay(epochMs, timeZone);
  return minuteOfDay >= NIGHT_START_MINUTE || minuteOfDay < NIGHT_END_MINUTE
    ? 'sleep_night'
    : 'sleep_nap';
}

/** Returns the span of a timer; one without `endAt` extends to `nowMs`. */
export function getTimerInterval(
  { startAt, endAt }: Pick<CareEvent, 'startAt' | 'endAt'>,
  nowMs: number,
): Interval {
  const startMs = Date.parse(startAt);
  return { startMs, endMs: Math.max(startMs, endAt ? Date.parse(endAt) : nowMs) };
}

export function getElapsedMs(timer: Pick<CareEvent, 'startAt' | 'endAt'>, nowMs: number): number {
  const { startMs, endMs } = getTimerInterval(timer, nowMs);
  return endMs - startMs;
}

export function isSleepOverdue(
  sleep: Pick<CareEvent, 'startAt' | 'endAt'>,
  nowMs: number,
): boolean {
  return !sleep.endAt && getElapsedMs(sleep, nowMs) > MAX_PLAUSIBLE_SLEEP_MS;
}
