import type { Change } from '../records';
import { toCareEvent, type RecordSet } from './recordSet';
import {
  applyToMergedSleep,
  enforceSingleOpenSleep,
  isStaleDelete,
  mergeDuplicateSleep,
  preserveMergedNotes,
} from './sleepMerge';
import { preserveStop } from './timerConflicts';
import { getNextUpdatedAt } from './timestamps';

const MAX_CAPPED_STAMPS = 8;

function overrideFields(change: Change, fields: { updatedAt: string; authorId: string }): Change {
  return { kind: change.kind, record: { ...change.record, ...fields } } as Change;
}

/** The latest `updatedAt` wins; a tie goes to a delete, then to the greater serialized content. */
function isNewer({ record: incoming }: Change, { record: stored }: Change): boolean {
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  if (incoming.deleted || stored.deleted) return !stored.deleted;
  return JSON.stringify(incoming) > JSON.stringify(stored);
}

function resolveConflict(incoming: Change, stored: Change): Change {
  const [winner, loser] = isNewer(incoming, stored) ? [incoming, stored] : [stored, incoming];
  const [winningEvent, losingEvent] = [winner, loser].map(toCareEvent);
  const record = winningEvent && losingEvent && preserveStop(winningEvent, losingEvent);
  return record ? { kind: 'careEvent', record } : winner;
}

function mergeChange(records: RecordSet, change: Change, nowMs: number): void {
  const { id, updatedAt } = change.record;
  const entry = records.getEntry(change.kind, id);
  if (entry?.cappedStamps?.includes(updatedAt)) return;

  const stored = entry?.change;
  const maxUpdatedAt = getNextUpdatedAt(nowMs, stored?.record.updatedAt);
  const isCapped = updatedAt > maxUpdatedAt;
  const cappedStamps = isCapped
    ? [...(entry?.cappedStamps ?? []), updatedAt].slice(-MAX_CAPPED_STAMPS)
    : undefined;
  const incoming = overrideFields(change, {
    updatedAt: isCapped ? maxUpdatedAt : updatedAt,
    authorId: stored && !stored.record.deleted ? stored.record.authorId : change.record.authorId,
  });

  if (!stored) {
    records.putChange(incoming, cappedStamps);
    mergeDuplicateSleep(records, incoming);
    return;
  }
  if (isStaleDelete(incoming, stored) || applyToMergedSleep(records, incoming)) return;
  const winner = resolveConflict(incoming, stored);
  if (winner !== stored) records.putChange(preserveMergedNotes(winner, stored), cappedStamps);
}

/** Applies `changes` to `records`. Applying the same changes again modifies nothing. */
export function mergeChanges(records: RecordSet, changes: readonly Change[], nowMs: number): void {
  // Updates go first, so a new sleep is never merged with one that this batch stops or deletes.
  const isStored = ({ kind, record }: Change) => records.getEntry(kind, record.id) !== undefined;
  const updates = changes.filter(isStored);
  const inserts = changes.filter((change) => !isStored(change));
  for (const change of [...updates, ...inserts]) mergeChange(records, change, nowMs);
  enforceSingleOpenSleep(records);
}
