import { z } from 'zod';
import { createTextSchema, resourceIdSchema } from '../fields';

/** All that one user learns about another. `displayName` is empty until they choose one. */
export const publicUserSchema = z.object({ id: z.string(), displayName: z.string() });
export type PublicUser = z.infer<typeof publicUserSchema>;

export const pageQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).optional() });

/** Lists run from newest to oldest; `nextCursor` is null on the last page. */
export const pageSchema = z.object({ nextCursor: z.number().nullable() });
export type Page = z.infer<typeof pageSchema>;

/** Marks everything up to `sequence` as read, so that a later arrival stays unread. */
export const readRequestSchema = z.object({ sequence: z.int().min(0) });

export const messageBodySchema = createTextSchema(2000).min(1);

export const newMessageSchema = z.object({
  body: messageBodySchema,
  /** An idempotency key: repeating an identical request stores one message. */
  requestId: resourceIdSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;
