import { z } from 'zod';
import { createDecimalInputSchema, createIssue } from '../fields';
import { hasMeasuredValue, measurementSchema, noteSchema } from '../records';
import { scoreMeasurement, type GrowthProfile, type MeasurementValues } from './growthPoints';
import { GROWTH_INDICATORS, isImplausibleZScore, type GrowthIndicator } from './whoStandards';

/** Parses the editor's text inputs; `date` must be from `birthDate` to `today`. */
export function createMeasurementFormSchema(birthDate: string, today: string) {
  const { shape } = measurementSchema;
  return z
    .object({
      date: shape.date
        .refine((date) => date >= birthDate, createIssue('beforeBirth'))
        .refine((date) => date <= today, createIssue('inFuture')),
      weightKg: createDecimalInputSchema(shape.weightKg),
      lengthCm: createDecimalInputSchema(shape.lengthCm),
      lengthPosition: shape.lengthPosition,
      headCm: createDecimalInputSchema(shape.headCm),
      note: noteSchema.transform((note) => note || null),
    })
    .refine(hasMeasuredValue, createIssue('required', 'weightKg'));
}

/** Lists the values of `measurement` that WHO flags as likely errors at the baby's age. */
export function listImplausibleValues(
  baby: GrowthProfile,
  measurement: MeasurementValues,
): { indicator: GrowthIndicator; value: number }[] {
  return GROWTH_INDICATORS.flatMap((indicator) => {
    const score = scoreMeasurement(baby, measurement, indicator);
    if (!score || score.zScore === null) return [];
    return isImplausibleZScore(indicator, score.zScore) ? [{ indicator, value: score.value }] : [];
  });
}
