import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../auth';
import {
  createIssue,
  createTextSchema,
  dateSchema,
  resourceIdSchema,
  timeZoneSchema,
} from '../fields';
import { lengthCmSchema, weightKgSchema } from '../records';
import { addMonthsToDate, countDaysBetween, getLocalDate } from '../time';

export const MAX_AGE_MONTHS = 72;

export const babyProfileSchema = z.object({
  name: createTextSchema(60).min(1),
  birthDate: dateSchema,
  sex: z.enum(['f', 'm']),
  timeZone: timeZoneSchema.default(DEFAULT_TIME_ZONE),
  birthWeightKg: weightKgSchema.nullish(),
  birthLengthCm: lengthCmSchema.nullish(),
  dueDate: dateSchema.nullish(),
});
export type BabyProfile = z.infer<typeof babyProfileSchema>;
export type Sex = BabyProfile['sex'];

export const newBabySchema = babyProfileSchema.extend({ id: resourceIdSchema });

function hasPlausibleDueDate({ birthDate, dueDate }: BabyProfile): boolean {
  if (!dueDate) return true;
  const daysEarly = countDaysBetween(birthDate, dueDate);
  return daysEarly >= -28 && daysEarly <= 140;
}

/**
 * Adds the date rules that depend on `nowMs`. `storedBirthDate` is exempt from the age limit,
 * so that the profile stays editable after the child's sixth birthday.
 */
export function createBabyProfileSchema(nowMs: number, storedBirthDate?: string) {
  const getToday = (profile: BabyProfile) => getLocalDate(nowMs, profile.timeZone);
  return babyProfileSchema
    .refine(
      (profile) => profile.birthDate <= getToday(profile),
      createIssue('inFuture', 'birthDate'),
    )
    .refine(
      (profile) =>
        profile.birthDate === storedBirthDate ||
        profile.birthDate >= addMonthsToDate(getToday(profile), -MAX_AGE_MONTHS),
      createIssue('birthTooOld', 'birthDate'),
    )
    .refine(hasPlausibleDueDate, createIssue('dueDateOutOfRange', 'dueDate'));
}

export const ROLES = ['owner', 'carer'] as const;
export type Role = (typeof ROLES)[number];

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const babySchema = newBabySchema.extend({
  ownerId: z.string(),
  createdAt: z.string(),
  members: z.array(memberSchema),
});
export type Baby = z.infer<typeof babySchema>;

export const babyListSchema = z.object({ babies: z.array(babySchema) });
