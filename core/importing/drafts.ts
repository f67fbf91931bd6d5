import { getDefaultSleepType, type CareEventDraft } from '../care';
import type { BreastSide, CareEvent, DraftChange, FeedSegment } from '../records';
import { DAY_MS, toInstant } from '../time';
import { RowError } from './errors';
import { createImportId, getLocalMinute, type IdPart } from './recordIds';
import { normalizeTerm } from './values/keywords';
import type { DiaperContents } from './values/vocabulary';

/** The fields that every timed row has. */
export interface RowBase {
  startMs: number;
  timeZone: string;
  note: string;
}

/** Values without a field of their own, such as a stool's colour. They are kept in the note. */
interface Details {
  details?: string[];
}

function createNote(note: string, details: string[] = []): string | undefined {
  const detailText = details.filter(Boolean).map(normalizeTerm).join(', ');
  return [note, detailText].filter(Boolean).join('\n') || undefined;
}

function createTimedId({ startMs, timeZone }: RowBase, parts: IdPart[]): string {
  return createImportId(getLocalMinute(startMs, timeZone), parts);
}

function createEvent(
  base: RowBase & Details,
  fields: Omit<CareEventDraft, 'id' | 'startAt'>,
  idParts: IdPart[],
): DraftChange {
  const record: CareEventDraft = {
    id: createTimedId(base, idParts),
    startAt: toInstant(base.startMs),
    ...fields,
    note: createNote(base.note, base.details),
    source: 'import',
  };
  return { kind: 'careEvent', record };
}

function toEndInstant(startMs: number, endMs: number): string {
  if (endMs < startMs) throw new RowError('endBeforeStart');
  if (endMs - startMs > DAY_MS) throw new RowError('tooLong');
  return toInstant(endMs);
}

function getSide(leftValue?: number, rightValue?: number): CareEvent['side'] {
  if (leftValue) return rightValue ? 'both' : 'L';
  return rightValue ? 'R' : undefined;
}

const roundAmount = (amountMl?: number) => amountMl && Math.round(amountMl);

export function createSleep(sleep: RowBase & Details & { endMs?: number; isNap?: boolean }) {
  const { startMs, endMs, timeZone, isNap } = sleep;
  if (endMs === undefined || endMs === startMs) throw new RowError('unfinished');
  const endAt = toEndInstant(startMs, endMs);
  const statedType = isNap ? 'sleep_nap' : 'sleep_night';
  const type = isNap === undefined ? getDefaultSleepType(startMs, timeZone) : statedType;
  return createEvent(sleep, { type, endAt }, ['sleep', getLocalMinute(endMs, timeZone)]);
}

interface BreastFeedFields {
  endMs?: number;
  leftMs?: number;
  rightMs?: number;
  /** The side that came first; without durations, the side of the whole feed. */
  side?: NonNullable<CareEvent['side']>;
}

function createSegments({ startMs, leftMs, rightMs, side }: RowBase & BreastFeedFields) {
  const durationsMs = { L: leftMs, R: rightMs };
  const sides: BreastSide[] = side === 'R' ? ['R', 'L'] : ['L', 'R'];
  const segments: FeedSegment[] = [];
  let segmentStartMs = startMs;
  for (const segmentSide of sides) {
    const durationMs = durationsMs[segmentSide];
    if (!durationMs) continue;
    const endAt = toEndInstant(startMs, segmentStartMs + durationMs);
    segments.push({ side: segmentSide, startAt: toInstant(segmentStartMs), endAt });
    segmentStartMs += durationMs;
  }
  return segments;
}

/** A feed without any duration ends when it starts, so it is never a running timer. */
export function createBreastFeed(feed: RowBase & BreastFeedFields) {
  const { startMs, timeZone, leftMs = 0, rightMs = 0 } = feed;
  const endMs = feed.endMs ?? startMs + leftMs + rightMs;
  const endAt = toEndInstant(startMs, endMs);
  if (leftMs + rightMs === 0) {
    const idParts = ['breast', feed.side, getLocalMinute(endMs, timeZone)];
    return createEvent(feed, { type: 'breast', endAt, side: feed.side }, idParts);
  }
  const fields = { endAt, side: getSide(leftMs, rightMs), segments: createSegments(feed) };
  return createEvent(feed, { type: 'breast', ...fields }, ['breast', leftMs, rightMs]);
}

export function createBottle(
  bottle: RowBase & Details & { amountMl?: number; milk?: 'formula' | 'breast' },
) {
  const { milk } = bottle;
  const amountMl = roundAmount(bottle.amountMl);
  return createEvent(bottle, { type: 'bottle', amountMl, milk }, ['bottle', amountMl, milk]);
}

export function createSolidFeed(feed: RowBase & Details & { food: string }) {
  return createEvent(feed, { type: 'solid', food: feed.food || undefined }, ['solid', feed.food]);
}

/** A dry diaper counts as a change, but as neither wet nor dirty. */
export function createDiaper(change: RowBase & Details & { contents?: DiaperContents }) {
  const { contents, details = [] } = change;
  const isDry = contents === 'dry';
  return createEvent(
    { ...change, details: isDry ? [contents, ...details] : details },
    { type: 'diaper', diaper: isDry ? undefined : contents },
    ['diaper', contents],
  );
}

export function createPumping(
  session: RowBase & { endMs?: number; leftMl?: number; rightMl?: number; totalMl?: number },
) {
  const { startMs, endMs = startMs, leftMl = 0, rightMl = 0, totalMl } = session;
  const amountMl = roundAmount(totalMl || leftMl + rightMl || totalMl);
  const side = getSide(leftMl, rightMl) ?? undefined;
  const endAt = endMs === startMs ? undefined : toEndInstant(startMs, endMs);
  return createEvent(session, { type: 'pump', endAt, side, amountMl }, ['pump', side, amountMl]);
}

export function createDose(
  fields: RowBase & Details & { name: string; dose: string },
): DraftChange {
  const { name, dose } = fields;
  const record = {
    id: createTimedId(fields, ['dose', name, dose.replace(',', '.')]),
    at: toInstant(fields.startMs),
    name,
    dose: dose || undefined,
    note: createNote(fields.note, fields.details),
  };
  return { kind: 'dose', record };
}

export function createTemperature(fields: RowBase & { celsius?: number }): DraftChange {
  const { celsius = NaN } = fields;
  const record = {
    id: createTimedId(fields, ['temperature', celsius]),
    at: toInstant(fields.startMs),
    celsius,
    note: createNote(fields.note),
  };
  return { kind: 'temperature', record };
}

interface MeasurementFields {
  date: string;
  weightKg?: number;
  lengthCm?: number;
  headCm?: number;
  note: string;
}

export function createMeasurement(fields: MeasurementFields): DraftChange {
  const { date } = fields;
  // Some apps write 0 for a value that was not measured.
  const values = [fields.weightKg, fields.lengthCm, fields.headCm].map(
    (value) => value || undefined,
  );
  const [weightKg, lengthCm, headCm] = values;
  const id = createImportId(date, ['measurement', ...values]);
  const record = { id, date, weightKg, lengthCm, headCm, note: createNote(fields.note) };
  return { kind: 'measurement', record };
}

/** Free text cannot safely be matched to a dose of the Turkish schedule, so it gets its own code. */
export function createVaccine(givenAt: string, name: string): DraftChange {
  const id = createImportId(givenAt, ['vaccine', name]);
  return { kind: 'vaccine', record: { id, code: id, name, dueAgeDays: 0, givenAt } };
}
