import { getQuantile, getSum } from '../statistics';
import {
  addDaysToDate,
  getLocalDate,
  getLocalTime,
  getMinuteOfDay,
  mergeIntervals,
  MINUTE_MS,
  type Interval,
} from '../time';
import type { SleepInterval } from './sleepLog';

export const MIN_NIGHT_COUNT = 3;
const NOON_MINUTE = 12 * 60;

/** The night sleeps that start from noon on `date` to the following noon. */
export interface Night {
  date: string;
  /** Unbroken sleeps in order; the first starts at bedtime. */
  stretches: [Interval, ...Interval[]];
}

/** Wall-clock times as `HH:mm`. */
export interface Bedtime {
  average: string;
  p25: string;
  p75: string;
}

/** Orders the times of a night without a wrap at midnight. */
export function getMinutesAfterNoon(epochMs: number, timeZone: string): number {
  return (getMinuteOfDay(epochMs, timeZone) + NOON_MINUTE) % (24 * 60);
}

export function getNightDate(epochMs: number, timeZone: string): string {
  const date = getLocalDate(epochMs, timeZone);
  return getMinuteOfDay(epochMs, timeZone) < NOON_MINUTE ? addDaysToDate(date, -1) : date;
}

export function listNights(sleeps: readonly SleepInterval[], timeZone: string): Night[] {
  const nights: Night[] = [];
  for (const stretch of mergeIntervals(sleeps.filter(({ isNight }) => isNight))) {
    const date = getNightDate(stretch.startMs, timeZone);
    const lastNight = nights.at(-1);
    if (lastNight?.date === date) lastNight.stretches.push(stretch);
    else nights.push({ date, stretches: [stretch] });
  }
  return nights;
}

/** Lists each night's bedtime in minutes after noon. */
export function listBedtimeMinutes(nights: readonly Night[], timeZone: string): number[] {
  return nights.map(({ stretches }) => getMinutesAfterNoon(stretches[0].startMs, timeZone));
}

function formatMinutesAfterNoon(minutes: number): string {
  return getLocalTime((NOON_MINUTE + Math.round(minutes)) * MINUTE_MS, 'UTC');
}

/** Returns null for fewer than `MIN_NIGHT_COUNT` nights. */
export function getBedtime(nights: readonly Night[], timeZone: string): Bedtime | null {
  if (nights.length < MIN_NIGHT_COUNT) return null;
  const minutes = listBedtimeMinutes(nights, timeZone);
  return {
    average: formatMinutesAfterNoon(getSum(minutes) / minutes.length),
    p25: formatMinutesAfterNoon(getQuantile(minutes, 0.25)),
    p75: formatMinutesAfterNoon(getQuantile(minutes, 0.75)),
  };
}
