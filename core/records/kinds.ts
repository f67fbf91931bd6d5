import type { z } from 'zod';
import type { Interval } from '../time';
import type { RecordBase, Tombstone } from './base';
import { careEventSchema, isRunning } from './careEvent';
import { foodTrialSchema } from './foodTrial';
import { HEALTH_RECORD_SCHEMAS } from './health';
import { measurementSchema } from './measurement';

/** Every kind of record that syncs. A new kind needs only its schema here. */
export const RECORD_SCHEMAS = {
  careEvent: careEventSchema,
  measurement: measurementSchema,
  foodTrial: foodTrialSchema,
  ...HEALTH_RECORD_SCHEMAS,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;

/** A record without the fields that sync maintains. */
export type RecordDraft<Kind extends RecordKind> = Omit<RecordOf<Kind>, keyof RecordBase> & {
  id: string;
};
export type DraftChange = {
  [Kind in RecordKind]: { kind: Kind; record: RecordDraft<Kind> };
}[RecordKind];

export type LiveChange = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind> };
}[RecordKind];
export type Change = LiveChange | { kind: RecordKind; record: Tombstone };

/** Ids are unique per baby and kind. */
export function getRecordKey(kind: string, id: string): string {
  return `${kind}/${id}`;
}

/** The indexed end of a running timer: later than any valid instant. */
export const OPEN_END_MS = Date.UTC(2200, 0);

/** Returns the span by which range queries find a record, or null if it has no instant. */
export function getRecordInterval({ record }: Change): Interval | null {
  if ('startAt' in record) {
    const endMs = isRunning(record) ? OPEN_END_MS : Date.parse(record.endAt ?? record.startAt);
    return { startMs: Date.parse(record.startAt), endMs };
  }
  if ('at' in record) return { startMs: Date.parse(record.at), endMs: Date.parse(record.at) };
  return null;
}
