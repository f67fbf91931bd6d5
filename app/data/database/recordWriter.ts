import {
  getRecordKey,
  type Change,
  type DraftChange,
  type RecordDraft,
  type RecordKind,
} from '@aydede/core/records';
import { getNextUpdatedAt, parseChange, type UncheckedChange } from '@aydede/core/sync';
import type { RecordTable } from './recordTable';

const IMPORT_UPDATED_AT_MS = Date.UTC(2000, 0);

/** Validates, stamps and stores the user's edits as pending changes. */
export class RecordWriter {
  constructor(
    private readonly table: RecordTable,
    private readonly userId: string,
    private readonly getServerNowMs: () => number,
  ) {}

  saveRecord<Kind extends RecordKind>(
    babyId: string,
    kind: Kind,
    record: RecordDraft<Kind>,
  ): Promise<void> {
    return this.writeChanges(babyId, [{ kind, record }]);
  }

  /** Saves all of `changes` or none. Pass at most about 1,500 to keep the UI responsive. */
  saveChanges(babyId: string, changes: readonly DraftChange[]): Promise<void> {
    return this.writeChanges(babyId, changes);
  }

  /**
   * Like `saveChanges`, but never replaces a live record. The changes are stamped older than any
   * edit, so importing a file offline cannot overwrite what the co-carer did to the same records.
   */
  saveImportedChanges(babyId: string, changes: readonly DraftChange[]): Promise<void> {
    return this.writeChanges(babyId, changes, { isImport: true });
  }

  deleteRecords(babyId: string, keys: readonly { kind: RecordKind; id: string }[]): Promise<void> {
    return this.writeChanges(
      babyId,
      keys.map(({ kind, id }) => ({ kind, record: { id, deleted: true } })),
    );
  }

  /** Atomically deletes the record `replacedId` and saves `record`, which has another id. */
  replaceRecord<Kind extends RecordKind>(
    babyId: string,
    kind: Kind,
    replacedId: string,
    record: RecordDraft<Kind>,
  ): Promise<void> {
    return this.writeChanges(babyId, [
      { kind, record: { id: replacedId, deleted: true } },
      { kind, record },
    ]);
  }

  private writeChanges(
    babyId: string,
    drafts: readonly UncheckedChange[],
    { isImport = false } = {},
  ): Promise<void> {
    return this.table.enqueueWrite(async () => {
      const rowStates = await this.table.getRowStates(
        babyId,
        drafts.map(({ record }) => record.id),
      );
      const changes = drafts.flatMap(({ kind, record }): Change | [] => {
        const stored = rowStates.get(getRecordKey(kind, record.id));
        // A tombstone's row state has no `authorId`.
        if (isImport && stored?.authorId) return [];
        const stampMs = isImport ? IMPORT_UPDATED_AT_MS : this.getServerNowMs();
        const updatedAt = getNextUpdatedAt(stampMs, stored?.updatedAt);
        const mergedCount = stored?.mergedCount ?? undefined;
        const result = parseChange(
          { kind, record: { ...record, updatedAt, mergedCount } },
          babyId,
          stored?.authorId ?? this.userId,
        );
        if ('rejection' in result)
          throw new Error(`Invalid ${kind} ${record.id}: ${result.rejection.reason}`);
        return result.change;
      });
      await this.table.upsertChanges(babyId, changes, 'local');
    });
  }
}
