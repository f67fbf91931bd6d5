import { z } from 'zod';
import { createIssue, dateSchema } from '../fields';
import { noteSchema, recordBaseSchema } from './base';

export const weightKgSchema = z.number().min(0.3).max(30);
export const lengthCmSchema = z.number().min(30).max(125);
export const headCmSchema = z.number().min(20).max(60);

export const LENGTH_POSITIONS = ['lying', 'standing'] as const;
export type LengthPosition = (typeof LENGTH_POSITIONS)[number];

type MeasuredValues = Partial<Record<'weightKg' | 'lengthCm' | 'headCm', number | null>>;

export function hasMeasuredValue({ weightKg, lengthCm, headCm }: MeasuredValues): boolean {
  return Boolean(weightKg ?? lengthCm ?? headCm);
}

export const measurementSchema = recordBaseSchema
  .extend({
    date: dateSchema,
    weightKg: weightKgSchema.nullish(),
    lengthCm: lengthCmSchema.nullish(),
    /** How `lengthCm` was measured; absent if unknown. */
    lengthPosition: z.enum(LENGTH_POSITIONS).nullish(),
    headCm: headCmSchema.nullish(),
    note: noteSchema.nullish(),
  })
  .refine(hasMeasuredValue, createIssue('required', 'weightKg'));
export type Measurement = z.infer<typeof measurementSchema>;

/** Returns the weight in kg when `value` is only valid as grams, otherwise null. */
export function suggestKgFromGrams(value: number): number | null {
  return weightKgSchema.safeParse(value / 1000).success ? value / 1000 : null;
}
