import type { Sex } from '../babies';
import type { LengthPosition } from '../records';
import headTable from './who/head.json' with { type: 'json' };
import lengthTable from './who/length.json' with { type: 'json' };
import weightTable from './who/weight.json' with { type: 'json' };

// The tables are the WHO Child Growth Standards, © World Health Organization: [L, M, S] by day.

export const GROWTH_INDICATORS = ['weight', 'length', 'head'] as const;
export type GrowthIndicator = (typeof GROWTH_INDICATORS)[number];

export const DAYS_PER_MONTH = 30.4375;
export const MAX_WHO_AGE_DAYS = 1826;
/** From this day the length table holds standing height, so its curves step down. */
export const FIRST_STANDING_DAY = 731;
/** WHO treats "standing" at a younger age as a recording error. */
export const MIN_STANDING_AGE_DAYS = Math.ceil(9 * DAYS_PER_MONTH);

const LYING_MINUS_STANDING_CM = 0.7;
const LMS_TABLES = { weight: weightTable, length: lengthTable, head: headTable };
const PLAUSIBLE_Z_RANGES = {
  weight: { min: -6, max: 5 },
  length: { min: -6, max: 6 },
  head: { min: -5, max: 5 },
};

type LmsRow = [power: number, median: number, variation: number];

export interface GrowthReference {
  indicator: GrowthIndicator;
  sex: Sex;
  ageDays: number;
}

/** Interpolates a fractional age, such as a whole month, except across the length table's step. */
function findLmsRow({ indicator, sex, ageDays }: GrowthReference): LmsRow | undefined {
  const table = LMS_TABLES[indicator][sex] as LmsRow[];
  const [lower, upper] = [table[Math.floor(ageDays)], table[Math.ceil(ageDays)]];
  const isAtStep = indicator === 'length' && Math.ceil(ageDays) === FIRST_STANDING_DAY;
  if (!lower || !upper || isAtStep) return table[Math.round(ageDays)];
  const interpolateColumn = (index: 0 | 1 | 2) =>
    lower[index] + (upper[index] - lower[index]) * (ageDays % 1);
  return [interpolateColumn(0), interpolateColumn(1), interpolateColumn(2)];
}

function computeValue([power, median, variation]: LmsRow, z: number): number {
  return median * (1 + power * variation * z) ** (1 / power);
}

/** Returns the measurement at score `z`, in kg or cm; null outside days 0 to 1826. */
export function getValueAtZScore(reference: GrowthReference, z: number): number | null {
  const row = findLmsRow(reference);
  return row ? computeValue(row, z) : null;
}

/** Returns the WHO z-score of `value`, in kg or cm; null outside days 0 to 1826. */
export function zScore({
  value,
  ...reference
}: GrowthReference & { value: number }): number | null {
  const row = findLmsRow(reference);
  if (!row || !Number.isFinite(value) || value <= 0) return null;
  const [power, median, variation] = row;
  const z = ((value / median) ** power - 1) / (power * variation);
  if (reference.indicator !== 'weight' || Math.abs(z) <= 3) return z;

  // Beyond ±3, WHO measures weight in multiples of the distance between the 2 SD and 3 SD curves.
  const sign = Math.sign(z);
  const valueAt3Sd = computeValue(row, 3 * sign);
  return 3 * sign + (value - valueAt3Sd) / Math.abs(valueAt3Sd - computeValue(row, 2 * sign));
}

/** Whether WHO flags score `z` as a likely measurement error. */
export function isImplausibleZScore(indicator: GrowthIndicator, z: number): boolean {
  const { min, max } = PLAUSIBLE_Z_RANGES[indicator];
  const roundedZ = Number(z.toFixed(2));
  return roundedZ < min || roundedZ > max;
}

/** Converts `lengthCm` to the position that the table expects at `ageDays`. */
export function adjustLengthCm(
  lengthCm: number,
  ageDays: number,
  position: LengthPosition | null | undefined,
): number {
  if (ageDays >= FIRST_STANDING_DAY) {
    return position === 'lying' ? lengthCm - LYING_MINUS_STANDING_CM : lengthCm;
  }
  const wasStanding = position === 'standing' && ageDays >= MIN_STANDING_AGE_DAYS;
  return wasStanding ? lengthCm + LYING_MINUS_STANDING_CM : lengthCm;
}
