import { z } from 'zod';
import { idSchema, languageSchema } from '../fields';
import { DIAPER_TYPES } from '../records';

// app/targets/watch/Messages.swift declares the same types; a test compares the two.

/** Keeps a batch well below the size limit of a WatchConnectivity message. */
export const MAX_BATCH_SIZE = 100;

const epochMsSchema = z.int().min(Date.UTC(2000, 0)).lt(Date.UTC(2100, 0));

const watchTimerSchema = z.object({
  /** The id of the care event. */
  id: idSchema,
  startMs: epochMsSchema,
  /** The instant from which the display counts: `startMs` plus the time spent paused. */
  originMs: epochMsSchema,
  pausedAtMs: epochMsSchema.optional(),
});
export type WatchTimer = z.infer<typeof watchTimerSchema>;

const commandBaseSchema = z.object({
  id: idSchema,
  userId: idSchema,
  babyId: idSchema,
  /** The time of the tap. */
  atMs: epochMsSchema,
});

export const watchCommandSchema = z.discriminatedUnion('type', [
  commandBaseSchema.extend({ type: z.enum(['startSleep', 'startFeed']) }),
  commandBaseSchema.extend({ type: z.enum(['stopSleep', 'stopFeed']), timer: watchTimerSchema }),
  commandBaseSchema.extend({ type: z.enum(['logDiaper']), diaper: z.enum(DIAPER_TYPES) }),
]);
export type WatchCommand = z.infer<typeof watchCommandSchema>;

/**
 * The sender's unacknowledged commands, from the oldest. A batch therefore never depends on an
 * earlier one, and batches can be lost, repeated or reordered.
 */
export const commandBatchSchema = z.object({
  commands: z.array(watchCommandSchema).max(MAX_BATCH_SIZE),
});
export type CommandBatch = z.infer<typeof commandBatchSchema>;

const uncheckedBatchSchema = z.object({ commands: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

/** Returns the valid commands of `batch` by tap time. An invalid command blocks no other. */
export function parseCommandBatch(batch: unknown): WatchCommand[] {
  return uncheckedBatchSchema
    .parse(batch)
    .commands.flatMap((command) => watchCommandSchema.safeParse(command).data ?? [])
    .sort((first, second) => first.atMs - second.atMs);
}

const watchBabySchema = z.object({
  id: idSchema,
  /** The signed-in account, which every command must name. */
  userId: idSchema,
  name: z.string(),
  sleepTimer: watchTimerSchema.optional(),
  feedTimer: watchTimerSchema.optional(),
  lastWakeMs: epochMsSchema.optional(),
  lastFeedMs: epochMsSchema.optional(),
  lastDiaperMs: epochMsSchema.optional(),
});
export type WatchBaby = z.infer<typeof watchBabySchema>;

const watchLabelsSchema = z.object({
  startSleep: z.string(),
  stopSleep: z.string(),
  startFeed: z.string(),
  stopFeed: z.string(),
  wetDiaper: z.string(),
  dirtyDiaper: z.string(),
  bothDiaper: z.string(),
  agoSuffix: z.string(),
  pendingSuffix: z.string(),
  saveFailed: z.string(),
  openPhone: z.string(),
});

export const watchSnapshotSchema = z.object({
  createdAtMs: epochMsSchema,
  /** The latest commands that the phone has stored; `baby` includes their effects. */
  acknowledgedIds: z.array(idSchema),
  language: languageSchema,
  labels: watchLabelsSchema,
  /** Absent while the phone is signed out or has no baby. */
  baby: watchBabySchema.optional(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;
