import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../fields';

export const MAX_NOTE_LENGTH = 2000;
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** The fields that sync maintains on every record. */
export const recordBaseSchema = z.object({
  id: idSchema,
  babyId: idSchema,
  /** The user who created the record; the server ignores the client's value. */
  authorId: idSchema,
  updatedAt: instantSchema,
  deleted: z.literal(false).default(false),
});
export type RecordBase = z.infer<typeof recordBaseSchema>;

export const tombstoneSchema = recordBaseSchema.extend({
  deleted: z.literal(true),
  /** How many merged duplicates the deleted copy of a sleep had. */
  mergedCount: z.int().min(0).nullish(),
});
export type Tombstone = z.infer<typeof tombstoneSchema> & {
  /** Set by the server on a duplicate sleep: the id of the sleep that replaced it. */
  mergedInto?: string;
};
