import type { BabyProfile } from '../babies';
import { getCorrectedAge, type CorrectedAge } from '../correctedAge';
import type { RecordDraft } from '../records';
import { countDaysBetween } from '../time';
import { getPercentile } from './percentile';
import { adjustLengthCm, zScore, type GrowthIndicator } from './whoStandards';

export const GROWTH_FIELDS = { weight: 'weightKg', length: 'lengthCm', head: 'headCm' } as const;
export const GROWTH_UNITS = { weight: 'kg', length: 'cm', head: 'cm' } as const;

/** Over a shorter span, a weekly rate would magnify scale error and day-to-day variation. */
const MIN_RATE_DAY_COUNT = 7;

export type GrowthProfile = Omit<BabyProfile, 'name' | 'timeZone'>;
export type MeasurementValues = Omit<RecordDraft<'measurement'>, 'id'>;

export interface GrowthScore extends CorrectedAge {
  date: string;
  /** As measured, in `GROWTH_UNITS`. */
  value: number;
  /** Null before the due date of a preterm baby and after 60 months. */
  zScore: number | null;
  percentile: number | null;
}

export interface GrowthChange {
  amount: number;
  dayCount: number;
  amountPerWeek: number | null;
}

export interface GrowthPoint extends GrowthScore {
  /** Null for the birth values, which belong to the profile. */
  measurementId: string | null;
  /** The difference from the previous point. */
  change: GrowthChange | null;
}

/** Scores one indicator of `measurement`; returns null if it was not measured. */
export function scoreMeasurement(
  baby: GrowthProfile,
  measurement: MeasurementValues,
  indicator: GrowthIndicator,
): GrowthScore | null {
  const { date, lengthPosition, [GROWTH_FIELDS[indicator]]: value } = measurement;
  if (!value) return null;
  const age = getCorrectedAge(baby, date);
  const z = zScore({
    indicator,
    sex: baby.sex,
    ageDays: age.ageDays,
    value: indicator === 'length' ? adjustLengthCm(value, age.ageDays, lengthPosition) : value,
  });
  return { ...age, date, value, zScore: z, percentile: z === null ? null : getPercentile(z) };
}

function getChange(previous: GrowthScore, current: GrowthScore): GrowthChange {
  const amount = Number((current.value - previous.value).toFixed(3));
  const dayCount = countDaysBetween(previous.date, current.date);
  const amountPerWeek = dayCount >= MIN_RATE_DAY_COUNT ? (amount / dayCount) * 7 : null;
  return { amount, dayCount, amountPerWeek };
}

/** Lists the values of `indicator` by date, starting with the profile's birth value. */
export function listGrowthPoints(
  baby: GrowthProfile,
  measurements: readonly RecordDraft<'measurement'>[],
  indicator: GrowthIndicator,
): GrowthPoint[] {
  const birthMeasurement = {
    id: null,
    date: baby.birthDate,
    weightKg: baby.birthWeightKg,
    lengthCm: baby.birthLengthCm,
  };
  const sortedMeasurements = [birthMeasurement, ...measurements].sort((first, second) =>
    countDaysBetween(second.date, first.date),
  );
  const points: GrowthPoint[] = [];
  for (const measurement of sortedMeasurements) {
    const score = scoreMeasurement(baby, measurement, indicator);
    if (!score) continue;
    const previous = points.at(-1);
    const change = previous ? getChange(previous, score) : null;
    points.push({ ...score, measurementId: measurement.id, change });
  }
  return points;
}
