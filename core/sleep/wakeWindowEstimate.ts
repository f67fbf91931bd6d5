import { getWeightedQuantile } from '../statistics';
import { DAY_MS, getMinuteOfDay, MINUTE_MS, type Interval } from '../time';
import { getWakeWindowRange, type DurationRange } from './ageNorms';
import type { WakeWindow } from './wakeWindows';

const MIN_WINDOW_COUNT = 6;
const RECENCY_HALF_LIFE_MS = 5 * DAY_MS;
const TIME_OF_DAY_BANDWIDTH_MINUTES = 60;
/** One bandwidth is a sleep twice, or half, as long. */
const SLEEP_LENGTH_BANDWIDTH = Math.LN2;
/** Keeps the ratio of two very short sleeps finite and moderate. */
const SLEEP_LENGTH_OFFSET_MS = 10 * MINUTE_MS;
/** When no past waking resembles this one, all count about equally. */
const MIN_SIMILARITY = 0.01;
const MIN_RANGE_MARGIN_MS = 5 * MINUTE_MS;

export interface WakeWindowEstimate extends DurationRange {
  expectedMs: number;
  basis: 'age' | 'history';
}

function getGaussianWeight(distance: number, bandwidth: number): number {
  return Math.exp(-0.5 * (distance / bandwidth) ** 2);
}

function getWindowWeight(window: WakeWindow, lastSleep: Interval, timeZone: string): number {
  const recency = 0.5 ** ((lastSleep.endMs - window.startMs) / RECENCY_HALF_LIFE_MS);
  const minutesApart =
    getMinuteOfDay(window.startMs, timeZone) - getMinuteOfDay(lastSleep.endMs, timeZone);
  const lengthRatio =
    (window.previousSleepMs + SLEEP_LENGTH_OFFSET_MS) /
    (lastSleep.endMs - lastSleep.startMs + SLEEP_LENGTH_OFFSET_MS);
  const similarity =
    getGaussianWeight(minutesApart, TIME_OF_DAY_BANDWIDTH_MINUTES) *
    getGaussianWeight(Math.log(lengthRatio), SLEEP_LENGTH_BANDWIDTH);
  return recency * Math.max(MIN_SIMILARITY, similarity);
}

/**
 * Returns the median and quartiles of `windows`, weighted by recency and by how closely their time
 * of day and preceding sleep match `lastSleep`. Null if there are too few.
 */
export function estimateFromHistory(
  windows: readonly WakeWindow[],
  lastSleep: Interval,
  timeZone: string,
): WakeWindowEstimate | null {
  if (windows.length < MIN_WINDOW_COUNT) return null;
  const samples = windows.map((window) => ({
    value: window.durationMs,
    weight: getWindowWeight(window, lastSleep, timeZone),
  }));
  const expectedMs = getWeightedQuantile(samples, 0.5);
  return {
    basis: 'history',
    expectedMs,
    minMs: Math.min(getWeightedQuantile(samples, 0.25), expectedMs - MIN_RANGE_MARGIN_MS),
    maxMs: Math.max(getWeightedQuantile(samples, 0.75), expectedMs + MIN_RANGE_MARGIN_MS),
  };
}

export function estimateFromAge(ageMonths: number): WakeWindowEstimate | null {
  const range = getWakeWindowRange(ageMonths);
  return range && { ...range, basis: 'age', expectedMs: (range.minMs + range.maxMs) / 2 };
}
