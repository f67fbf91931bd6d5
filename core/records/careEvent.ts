import { z } from 'zod';
import { createIssue, createTextSchema, idSchema, instantSchema } from '../fields';
import { MAX_NOTE_LENGTH, recordBaseSchema } from './base';

export const CARE_EVENT_TYPES = [
  'sleep_night',
  'sleep_nap',
  'breast',
  'bottle',
  'solid',
  'diaper',
  'pump',
] as const;
export type CareEventType = (typeof CARE_EVENT_TYPES)[number];

export const FEED_SIDES = ['L', 'R', 'both'] as const;
export const MILK_TYPES = ['formula', 'breast'] as const;
export const DIAPER_TYPES = ['wet', 'dirty', 'both'] as const;
export type DiaperType = (typeof DIAPER_TYPES)[number];

/** Leaves room for the joined notes of merged sleeps. */
export const MAX_MERGED_NOTE_LENGTH = 4 * MAX_NOTE_LENGTH;
export const MAX_MERGED_IDS = 50;

export const amountMlSchema = z.int().min(0).max(2000);
export const foodNameSchema = createTextSchema(200);

/** A span of nursing on one side; a gap between segments is a pause. */
const feedSegmentSchema = z.object({
  side: z.enum(['L', 'R']),
  startAt: instantSchema,
  endAt: instantSchema.nullish(),
});
export type FeedSegment = z.infer<typeof feedSegmentSchema>;
export type BreastSide = FeedSegment['side'];

export const careEventSchema = recordBaseSchema
  .extend({
    type: z.enum(CARE_EVENT_TYPES),
    startAt: instantSchema,
    /** A sleep or breast feed without `endAt` is a running timer. */
    endAt: instantSchema.nullish(),
    side: z.enum(FEED_SIDES).nullish(),
    segments: z.array(feedSegmentSchema).max(200).nullish(),
    amountMl: amountMlSchema.nullish(),
    milk: z.enum(MILK_TYPES).nullish(),
    food: foodNameSchema.nullish(),
    diaper: z.enum(DIAPER_TYPES).nullish(),
    note: createTextSchema(MAX_MERGED_NOTE_LENGTH).nullish(),
    /** Set when the event was entered complete; such a sleep never merges with a timer. */
    source: z.enum(['manual', 'import']).nullish(),
    /** Set by Stop and cleared by an edit. Such an end yields to an earlier one from another device. */
    isEndedByTap: z.boolean().nullish(),
    /** Set when sync ended this sleep because a later one started. */
    needsReview: z.boolean().nullish(),
    /** Ids of the duplicate sleeps that sync merged into this one. */
    mergedIds: z.array(idSchema).max(MAX_MERGED_IDS).nullish(),
  })
  .refine(
    ({ startAt, endAt }) => !endAt || endAt >= startAt,
    createIssue('endBeforeStart', 'endAt'),
  );
export type CareEvent = z.infer<typeof careEventSchema>;

export function isSleep({ type }: Pick<CareEvent, 'type'>): boolean {
  return type === 'sleep_night' || type === 'sleep_nap';
}

/** Pumping is not intake, so it is not a feed. */
export function isFeed({ type }: Pick<CareEvent, 'type'>): boolean {
  return type === 'breast' || type === 'bottle' || type === 'solid';
}

export function hasTimer(event: Pick<CareEvent, 'type'>): boolean {
  return isSleep(event) || event.type === 'breast';
}

export function isRunning(event: Pick<CareEvent, 'type' | 'endAt'>): boolean {
  return hasTimer(event) && !event.endAt;
}
