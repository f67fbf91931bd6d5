import { z } from 'zod';
import { createDecimalInputSchema, createIssue, createTextSchema, instantSchema } from '../fields';
import {
  amountMlSchema,
  CARE_EVENT_TYPES,
  DIAPER_TYPES,
  FEED_SIDES,
  MILK_TYPES,
  foodNameSchema,
  hasTimer,
  isRunning,
  MAX_MERGED_NOTE_LENGTH,
  type FeedSegment,
} from '../records';
import { MINUTE_MS } from '../time';
import { replaceSegments, type CareEventDraft } from './breastFeed';

export const amountInputSchema = createDecimalInputSchema(amountMlSchema.nullable());

const eventFieldsSchema = z.object({
  type: z.enum(CARE_EVENT_TYPES),
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  side: z.enum(FEED_SIDES).nullable(),
  amountMl: amountInputSchema,
  milk: z.enum(MILK_TYPES).nullable(),
  food: foodNameSchema,
  diaper: z.enum(DIAPER_TYPES).nullable(),
  note: createTextSchema(MAX_MERGED_NOTE_LENGTH),
});
export type EventFormInput = z.input<typeof eventFieldsSchema>;
export type EventFormValues = z.output<typeof eventFieldsSchema>;

type DetailField = 'endAt' | 'side' | 'amountMl' | 'milk' | 'food' | 'diaper';

/** The optional fields that the editor shows for each type. */
export const DETAIL_FIELDS: Record<CareEventDraft['type'], DetailField[]> = {
  sleep_night: ['endAt'],
  sleep_nap: ['endAt'],
  breast: ['endAt', 'side'],
  bottle: ['amountMl', 'milk'],
  solid: ['food'],
  diaper: ['diaper'],
  pump: ['amountMl', 'side'],
};

/** `original` is the event being edited; it is absent for a new event. */
export function createEventFormSchema(nowMs: number, original?: CareEventDraft) {
  // An unchanged instant is accepted, since it may come from a device whose clock is ahead.
  const isAccepted = (instant: string | null, storedInstant?: string | null) =>
    !instant || instant === storedInstant || Date.parse(instant) <= nowMs + MINUTE_MS;
  const canStayOpen = original !== undefined && isRunning(original);
  return eventFieldsSchema
    .refine(
      ({ startAt }) => isAccepted(startAt, original?.startAt),
      createIssue('inFuture', 'startAt'),
    )
    .refine((event) => !isRunning(event) || canStayOpen, createIssue('required', 'endAt'))
    .refine(
      (event) => !hasTimer(event) || !event.endAt || event.endAt >= event.startAt,
      createIssue('endBeforeStart', 'endAt'),
    )
    .refine(
      (event) => !hasTimer(event) || isAccepted(event.endAt, original?.endAt),
      createIssue('inFuture', 'endAt'),
    );
}

export function toEventFormInput(event: CareEventDraft): EventFormInput {
  return {
    type: event.type,
    startAt: event.startAt,
    endAt: event.endAt ?? null,
    side: event.side ?? null,
    amountMl: event.amountMl?.toString() ?? '',
    milk: event.milk ?? null,
    food: event.food ?? '',
    diaper: event.diaper ?? null,
    note: event.note ?? '',
  };
}

/** Drops the segments outside the feed's span and stretches the outer ones to its bounds. */
function fitSegments({ startAt, endAt }: CareEventDraft, segments: FeedSegment[]): FeedSegment[] {
  return segments
    .filter(
      (segment) =>
        (!segment.endAt || segment.endAt > startAt) && (!endAt || segment.startAt < endAt),
    )
    .map((segment, index, kept) => ({
      ...segment,
      ...(index === 0 && { startAt }),
      ...(index === kept.length - 1 && endAt && { endAt }),
    }));
}

function updateSegments(edited: CareEventDraft, stored: CareEventDraft): CareEventDraft {
  if (!stored.segments) return edited;
  const { type, side, startAt, endAt } = edited;
  const singleSide = side === 'L' || side === 'R' ? side : undefined;
  if (type !== 'breast' || (side !== stored.side && !singleSide))
    return { ...edited, segments: null };
  if (side === stored.side && startAt === stored.startAt && endAt === stored.endAt) return edited;
  const segments = fitSegments(edited, stored.segments).map((segment) => ({
    ...segment,
    side: singleSide ?? segment.side,
  }));
  return segments.length > 0 ? replaceSegments(edited, segments) : { ...edited, segments: null };
}

/**
 * Applies the fields that the user changed to `stored`. All other fields keep their stored value,
 * including those that the co-carer changed while the editor was open.
 */
export function applyEventEdits(
  stored: CareEventDraft,
  edits: Partial<EventFormValues>,
): CareEventDraft {
  const edited: CareEventDraft = { ...stored, ...edits };
  const hiddenFields = Object.values(DETAIL_FIELDS)
    .flat()
    .filter((field) => !DETAIL_FIELDS[edited.type].includes(field));
  for (const field of hiddenFields) {
    const isStale =
      edited.type !== stored.type ||
      field in edits ||
      (field === 'endAt' && edited.startAt !== stored.startAt);
    if (isStale) edited[field] = undefined;
  }
  return updateSegments({ ...edited, needsReview: undefined, isEndedByTap: undefined }, stored);
}
