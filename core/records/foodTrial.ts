import { z } from 'zod';
import { createIssue, dateSchema, idSchema } from '../fields';
import { noteSchema, recordBaseSchema } from './base';

export const FOOD_REACTIONS = [
  'none',
  'rash',
  'vomiting',
  'diarrhea',
  'swelling',
  'breathing',
  'other',
] as const;
export type FoodReaction = (typeof FOOD_REACTIONS)[number];

const reactionSchema = z.enum(FOOD_REACTIONS);

export const foodTrialSchema = recordBaseSchema
  .extend({
    foodCode: idSchema,
    date: dateSchema,
    reaction: reactionSchema,
    note: noteSchema.nullish(),
  })
  .refine(({ id, foodCode }) => id === foodCode, createIssue('idMismatch', 'id'));
export type FoodTrial = z.infer<typeof foodTrialSchema>;

export function createFoodTrialFormSchema(birthDate: string, today: string) {
  return z.object({
    date: dateSchema
      .refine((date) => date >= birthDate, createIssue('beforeBirth'))
      .refine((date) => date <= today, createIssue('inFuture')),
    reaction: reactionSchema,
    note: noteSchema,
  });
}
export type FoodTrialForm = z.infer<ReturnType<typeof createFoodTrialFormSchema>>;
