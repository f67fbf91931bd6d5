import { z } from 'zod';
import { createTextSchema, languageSchema, timeZoneSchema } from '../fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

export const emailSchema = z
  .string()
  .trim()
  .max(254)
  // A Turkish keyboard capitalizes i as İ, which `toLowerCase` maps to two code points.
  .overwrite((email) => email.replaceAll('İ', 'i').toLowerCase())
  .check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const displayNameSchema = createTextSchema(40);

export const emailCodeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('tr'),
});

export const verifyRequestSchema = emailCodeRequestSchema.extend({
  code: signInCodeSchema,
  timeZone: timeZoneSchema.default(DEFAULT_TIME_ZONE),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the user chooses one; never derived from the email address. */
  displayName: z.string(),
  language: languageSchema,
  timeZone: z.string(),
  plan: z.enum(['free', 'trial', 'premium']),
  trialEndsAt: z.string().nullable(),
  storageUsedBytes: z.number(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema.min(1),
    language: languageSchema,
    timeZone: timeZoneSchema,
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
