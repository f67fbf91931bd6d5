import {
  getRecordKey,
  type Change,
  type DraftChange,
  type RecordDraft,
  type RecordKind,
} from '@aydede/core/records';
import { getNextUpdatedAt, parseChange, type UncheckedChange } from '@aydede/core/sync';
import type { RecordTable } from './recordTable';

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

  /** Saves all of `changes` or none. Pass at most about 500 per call to keep the UI responsive. */
  saveChanges(babyId: string, changes: readonly DraftChange[]): Promise<void> {
    return this.writeChanges(babyId, changes);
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

  private writeChanges(babyId: string, drafts: readonly UncheckedChange[]): Promise<void> {
    return this.table.enqueueWrite(async () => {
      const rowStates = await this.table.getRowStates(
        babyId,
        drafts.map(({ record }) => record.id),
      );
      const changes = drafts.map(({ kind, record }): Change => {
        const stored = rowStates.get(getRecordKey(kind, record.id));
        const updatedAt = getNextUpdatedAt(this.getServerNowMs(), stored?.updatedAt);
        const result = parseChange(
          { kind, record: { ...record, updatedAt } },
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
