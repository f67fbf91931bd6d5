import { z } from 'zod';
import { createIssue, dateSchema, idSchema } from '../fields';
import { noteSchema, recordBaseSchema } from './base';

export const foodTrialSchema = recordBaseSchema
  .extend({
    foodCode: idSchema,
    date: dateSchema,
    reaction: z.enum(['none', 'rash', 'vomiting', 'diarrhea', 'swelling', 'breathing', 'other']),
    note: noteSchema.nullish(),
  })
  .refine(({ id, foodCode }) => id === foodCode, createIssue('idMismatch', 'id'));
export type FoodTrial = z.infer<typeof foodTrialSchema>;
