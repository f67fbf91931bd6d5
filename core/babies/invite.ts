import { z } from 'zod';
import { displayNameSchema } from '../auth';

export const MAX_MEMBER_COUNT = 2;
export const INVITE_TTL_HOURS = 48;
export const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused; I also has two Turkish casings. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const redeemRequestSchema = z.object({
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(/^[A-Z0-9]{8}$/),
});

export const inviteSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteFormSchema = z.object({ displayName: displayNameSchema });
export const joinFormSchema = redeemRequestSchema.extend(inviteFormSchema.shape);
