import {
  isRunning,
  isSleep,
  MAX_MERGED_IDS,
  MAX_MERGED_NOTE_LENGTH,
  type CareEvent,
  type Change,
} from '../records';
import { MINUTE_MS } from '../time';
import { toCareEvent, type RecordSet } from './recordSet';
import { getDerivedUpdatedAt } from './timestamps';

/** Sleep timers started at most this far apart record the same sleep. */
export const SAME_SLEEP_WINDOW_MS = 30 * MINUTE_MS;

export function isOpenSleep(event: CareEvent | undefined): boolean {
  return event !== undefined && isSleep(event) && isRunning(event);
}

function compareByStart(first: CareEvent, second: CareEvent): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt) || (first.id < second.id ? -1 : 1);
}

export function joinNotes(first: CareEvent['note'], second: CareEvent['note']): CareEvent['note'] {
  if (!second || first?.includes(second)) return first;
  if (!first || second.includes(first)) return second;
  return `${first}\n${second}`.slice(0, MAX_MERGED_NOTE_LENGTH);
}

function isSameSleep(first: CareEvent, second: CareEvent): boolean {
  const startGapMs = Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt));
  const isOverlapping =
    (!first.endAt || first.endAt > second.startAt) &&
    (!second.endAt || second.endAt > first.startAt);
  return startGapMs <= SAME_SLEEP_WINDOW_MS && isOverlapping;
}

/** Keeps the sleep that started first and replaces the other by a tombstone that points to it. */
function mergeSleeps(records: RecordSet, first: CareEvent, second: CareEvent): CareEvent {
  const [earlier, later] = compareByStart(first, second) < 0 ? [first, second] : [second, first];
  const updatedAt = getDerivedUpdatedAt(earlier, later);
  const merged: CareEvent = {
    ...earlier,
    ...(later.needsReview && { needsReview: true }),
    endAt: earlier.endAt ?? later.endAt,
    note: joinNotes(earlier.note, later.note),
    mergedIds: [...(earlier.mergedIds ?? []), later.id].slice(-MAX_MERGED_IDS),
    updatedAt,
  };
  const { id, babyId, authorId } = later;
  records.putChange({
    kind: 'careEvent',
    record: { id, babyId, authorId, updatedAt, deleted: true, mergedInto: merged.id },
  });
  records.putChange({ kind: 'careEvent', record: merged });
  return merged;
}

/** Merges a new sleep with another device's timer for it, when exactly one of them has ended. */
export function mergeDuplicateSleep(records: RecordSet, change: Change): void {
  const isTimedSleep = (event: CareEvent) => isSleep(event) && !event.source;
  const sleep = toCareEvent(change);
  if (!sleep || !isTimedSleep(sleep)) return;
  const duplicate = records
    .listCareEvents()
    .find(
      (other) =>
        isTimedSleep(other) && isRunning(other) !== isRunning(sleep) && isSameSleep(other, sleep),
    );
  if (duplicate) mergeSleeps(records, duplicate, sleep);
}

/** Merges open sleeps that started together, and ends each older one where the next starts. */
export function enforceSingleOpenSleep(records: RecordSet): void {
  let previous: CareEvent | undefined;
  for (const sleep of records.listCareEvents().filter(isOpenSleep).sort(compareByStart)) {
    if (previous && isSameSleep(previous, sleep)) {
      previous = mergeSleeps(records, previous, sleep);
      continue;
    }
    if (previous) {
      const updatedAt = getDerivedUpdatedAt(previous);
      const record = { ...previous, endAt: sleep.startAt, needsReview: true, updatedAt };
      records.putChange({ kind: 'careEvent', record });
    }
    previous = sleep;
  }
}

function findMergeTarget(records: RecordSet, id: string): CareEvent | undefined {
  const record = records.getEntry('careEvent', id)?.change.record;
  if (!record?.deleted || !record.mergedInto) return undefined;
  const target = toCareEvent(records.getEntry('careEvent', record.mergedInto)?.change);
  return target ?? findMergeTarget(records, record.mergedInto);
}

/**
 * Forwards the stop and the note of a change to a merged duplicate to the surviving sleep.
 * Returns false if `change` is not about a merged duplicate.
 */
export function applyToMergedSleep(records: RecordSet, change: Change): boolean {
  const target = change.kind === 'careEvent' && findMergeTarget(records, change.record.id);
  if (!target) return false;
  const duplicate = toCareEvent(change);
  if (!duplicate) return true;

  const note = joinNotes(target.note, duplicate.note);
  const acceptsStop =
    !target.endAt || (target.needsReview && (duplicate.endAt ?? '') <= target.endAt);
  const stop =
    acceptsStop && duplicate.endAt && duplicate.endAt >= target.startAt
      ? { endAt: duplicate.endAt, needsReview: null }
      : undefined;
  if (stop || note !== target.note) {
    const record = { ...target, ...stop, note, updatedAt: getDerivedUpdatedAt(target, duplicate) };
    records.putChange({ kind: 'careEvent', record });
  }
  return true;
}

/** Whether `incoming` deletes a copy from before another device's sleep was merged into it. */
export function isStaleDelete({ record }: Change, stored: Change): boolean {
  const storedCount = toCareEvent(stored)?.mergedIds?.length ?? 0;
  return record.deleted && (record.mergedCount ?? storedCount) < storedCount;
}

/** Restores the merged notes of `stored` when `winner` was edited from a copy before the merge. */
export function preserveMergedNotes(winner: Change, stored: Change): Change {
  const edited = toCareEvent(winner);
  const merged = toCareEvent(stored);
  if (!edited || !merged?.mergedIds?.some((id) => !edited.mergedIds?.includes(id))) return winner;
  const record: CareEvent = {
    ...edited,
    note: joinNotes(merged.note, edited.note),
    mergedIds: merged.mergedIds,
    updatedAt: getDerivedUpdatedAt(edited),
  };
  return { kind: 'careEvent', record };
}
