import { z } from 'zod';
import { createTextSchema, languageSchema } from '../fields';

const sectionSchema = z.object({
  type: z.enum(['focus', 'stage', 'sleep', 'feeding', 'milestone', 'activity']),
  title: z.string(),
  paragraphs: z.array(z.string()),
  /** Figures from the baby's log. */
  evidence: z.array(z.string()).optional(),
});
export type BriefingSection = z.infer<typeof sectionSchema>;

export const briefingSchema = z.object({
  id: z.string(),
  babyId: z.string(),
  date: z.string(),
  headline: z.string(),
  sections: z.array(sectionSchema),
  /** The sections as plain text. */
  text: z.string(),
  /** How often the requesting user has personalised this briefing. */
  personalisationsUsed: z.int(),
  /** What the requesting user asked this briefing to focus on. */
  focus: z.string().nullable(),
  urgent: z.boolean(),
  notice: z.string(),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const briefingQuerySchema = z.object({ language: languageSchema });

export const focusFormSchema = z.object({ focus: createTextSchema(200).min(1) });
export type FocusForm = z.infer<typeof focusFormSchema>;

export const personaliseRequestSchema = focusFormSchema.extend({ language: languageSchema });
export type PersonaliseRequest = z.infer<typeof personaliseRequestSchema>;
