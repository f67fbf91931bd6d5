import { z } from 'zod';
import { createDecimalInputSchema } from '../fields';
import { babyProfileSchema, createBabyProfileSchema } from './baby';

const { birthDate, sex, birthWeightKg, birthLengthCm } = babyProfileSchema.shape;

const babyFieldsSchema = babyProfileSchema.extend({
  birthDate: z.string().nullable().pipe(birthDate),
  sex: sex.nullable().pipe(sex),
  birthWeightKg: createDecimalInputSchema(birthWeightKg),
  birthLengthCm: createDecimalInputSchema(birthLengthCm),
});

/** Parses the form's text inputs, then applies the same rules as the server. */
export function createBabyFormSchema(nowMs: number, storedBirthDate?: string) {
  return babyFieldsSchema
    .transform((fields): z.input<typeof babyProfileSchema> => fields)
    .pipe(createBabyProfileSchema(nowMs, storedBirthDate));
}
