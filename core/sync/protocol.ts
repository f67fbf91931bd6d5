import { z } from 'zod';
import { formatIssues, resourceIdSchema } from '../fields';
import { RECORD_KINDS, RECORD_SCHEMAS, tombstoneSchema, type Change } from '../records';

export const MAX_CHANGES_PER_REQUEST = 500;
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

/** Records are validated one by one in `parseChange`, so an invalid one blocks no other. */
const uncheckedChangeSchema = z.object({
  kind: z.string().max(40),
  record: z.looseObject({ id: z.string().max(200) }),
});
export type UncheckedChange = z.infer<typeof uncheckedChangeSchema>;

export const syncRequestSchema = z.object({
  babyId: resourceIdSchema,
  cursor: z.int().min(0),
  changes: z.array(uncheckedChangeSchema).max(MAX_CHANGES_PER_REQUEST).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const rejectionSchema = z.object({ id: z.string(), kind: z.string(), reason: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

export const syncReplySchema = z.object({
  cursor: z.int(),
  more: z.boolean(),
  changes: z.array(uncheckedChangeSchema),
  rejected: z.array(rejectionSchema),
  serverTime: z.string(),
  /** Changes when the database is restored from a backup, which invalidates every cursor. */
  generation: z.string(),
});
export type SyncReply = Omit<z.infer<typeof syncReplySchema>, 'changes'> & { changes: Change[] };

/** Validates a change that user `authorId` sent for baby `babyId`. */
export function parseChange(
  { kind, record }: UncheckedChange,
  babyId: string,
  authorId: string,
): { change: Change } | { rejection: Rejection } {
  const rejectChange = (reason: string) => ({ rejection: { id: record.id, kind, reason } });
  const knownKind = RECORD_KINDS.find((candidate) => candidate === kind);
  if (!knownKind) return rejectChange(`kind: must be one of ${RECORD_KINDS.join(', ')}`);
  if ((record.babyId ?? babyId) !== babyId) {
    return rejectChange('babyId: must equal the babyId of the request');
  }
  const schema = record.deleted === true ? tombstoneSchema : RECORD_SCHEMAS[knownKind];
  const result = schema.safeParse({ ...record, babyId, authorId });
  if (!result.success) return rejectChange(formatIssues(result.error.issues));
  return { change: { kind: knownKind, record: result.data } as Change };
}
