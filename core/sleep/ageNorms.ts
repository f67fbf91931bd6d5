import { HOUR_MS, MINUTE_MS } from '../time';

export interface DurationRange {
  minMs: number;
  maxMs: number;
}

/** AASM 2016 from 4 months; below that, WHO 2019 and NSF 2015. Naps are included. */
const TOTAL_SLEEP_HOURS = [
  { fromMonths: 36, min: 10, max: 13 },
  { fromMonths: 12, min: 11, max: 14 },
  { fromMonths: 4, min: 12, max: 16 },
];
const NEWBORN_SLEEP_HOURS = { min: 14, max: 17 };

/** Clinics' rules of thumb, not a medical standard. */
const WAKE_WINDOW_MINUTES = [
  { belowMonths: 1, min: 30, max: 60 },
  { belowMonths: 3, min: 60, max: 90 },
  { belowMonths: 4, min: 75, max: 120 },
  { belowMonths: 5, min: 90, max: 120 },
  { belowMonths: 7, min: 120, max: 180 },
  { belowMonths: 11, min: 150, max: 210 },
  { belowMonths: 15, min: 180, max: 240 },
  { belowMonths: 36, min: 240, max: 360 },
];

/** Returns the recommended sleep in 24 hours at `ageMonths` completed months. */
export function getTotalSleepRange(ageMonths: number): DurationRange {
  const { min, max } =
    TOTAL_SLEEP_HOURS.find(({ fromMonths }) => ageMonths >= fromMonths) ?? NEWBORN_SLEEP_HOURS;
  return { minMs: min * HOUR_MS, maxMs: max * HOUR_MS };
}

/** Returns the usual time awake between sleeps; null from 36 months, when many stop napping. */
export function getWakeWindowRange(ageMonths: number): DurationRange | null {
  const norm = WAKE_WINDOW_MINUTES.find(({ belowMonths }) => ageMonths < belowMonths);
  return norm ? { minMs: norm.min * MINUTE_MS, maxMs: norm.max * MINUTE_MS } : null;
}
