import { getRecordKey, type Change, type RecordKind } from '@aydede/core/records';
import { MAX_CHANGES_PER_REQUEST, MAX_SYNC_BODY_BYTES, type SyncReply } from '@aydede/core/sync';
import type { RecordTable } from '../database/recordTable';

interface ChangeRow {
  kind: RecordKind;
  json: string;
}

export type RejectedChange = Change & { reason: string };

/** Leaves room for the envelope when every character takes three bytes in UTF-8. */
const MAX_BATCH_CHARACTERS = MAX_SYNC_BODY_BYTES / 4;

// Repeating the predicate of the partial index lets SQLite use it.
const UNSYNCED_ROWS = `records indexed by records_unsynced where status != 'synced'`;

const toChange = ({ kind, json }: ChangeRow) => ({ kind, record: JSON.parse(json) }) as Change;

/** Tracks which local changes the server has yet to accept. */
export class Outbox {
  constructor(private readonly table: RecordTable) {}

  async countUnsynced(): Promise<{ pendingCount: number; rejectedCount: number }> {
    const rows = await this.table.database.getAllAsync<{ status: string; rowCount: number }>(
      `select status, count(*) as rowCount from ${UNSYNCED_ROWS} group by status`,
      [],
    );
    const getCount = (status: string) => rows.find((row) => row.status === status)?.rowCount ?? 0;
    return { pendingCount: getCount('pending'), rejectedCount: getCount('rejected') };
  }

  /** Lists the ids of the most recent pending changes of a baby. */
  async listPendingIds(babyId: string): Promise<string[]> {
    const rows = await this.table.database.getAllAsync<{ id: string }>(
      `select id from ${UNSYNCED_ROWS} and status = 'pending' and baby_id = ? order by updated_at desc limit ?`,
      [babyId, MAX_CHANGES_PER_REQUEST],
    );
    return rows.map(({ id }) => id);
  }

  /** Returns one request's changes in order. It takes the newest, so a tap overtakes an import. */
  async getNextBatch(babyId: string): Promise<Change[]> {
    const rows = await this.table.database.getAllAsync<ChangeRow>(
      `select kind, json from ${UNSYNCED_ROWS} and status = 'pending' and baby_id = ? order by updated_at desc limit ?`,
      [babyId, MAX_CHANGES_PER_REQUEST],
    );
    const batch: Change[] = [];
    let characterCount = 0;
    for (const row of rows) {
      characterCount += row.json.length;
      if (characterCount > MAX_BATCH_CHARACTERS) break;
      batch.push(toChange(row));
    }
    return batch.reverse();
  }

  async listRejected(): Promise<RejectedChange[]> {
    const rows = await this.table.database.getAllAsync<ChangeRow & { reason: string }>(
      `select kind, json, rejection_reason as reason from ${UNSYNCED_ROWS} and status = 'rejected' limit 100`,
      [],
    );
    return rows.map((row) => ({ ...toChange(row), reason: row.reason }));
  }

  /** Stores the server's versions, except over local edits that `sentChanges` did not include. */
  applyReply(babyId: string, sentChanges: Change[], reply: SyncReply): Promise<void> {
    const sentVersions = new Map(
      sentChanges.map(({ kind, record }) => [getRecordKey(kind, record.id), record.updatedAt]),
    );
    return this.table.enqueueWrite(async () => {
      for (const { kind, id, reason } of reply.rejected) {
        await this.table.database.runAsync(
          `update records set status = 'rejected', rejection_reason = ?
           where baby_id = ? and kind = ? and id = ? and updated_at = ?`,
          [reason, babyId, kind, id, sentVersions.get(getRecordKey(kind, id)) ?? null],
        );
      }
      if (reply.rejected.length > 0)
        this.table.events.emit({ babyId, changes: [], origin: 'server' });

      const rowStates = await this.table.getRowStates(
        babyId,
        reply.changes.map(({ record }) => record.id),
      );
      const applicableChanges = reply.changes.filter(({ kind, record }) => {
        const key = getRecordKey(kind, record.id);
        const stored = rowStates.get(key);
        return !stored || stored.status === 'synced' || stored.updatedAt === sentVersions.get(key);
      });
      await this.table.upsertChanges(babyId, applicableChanges, 'server');
    });
  }

  async markAllPending(babyId: string): Promise<void> {
    const sql = `update records set status = 'pending' where baby_id = ?`;
    await this.table.enqueueWrite(() => this.table.database.runAsync(sql, [babyId]));
  }

  async deleteRejected(change: Change): Promise<void> {
    const { babyId, id } = change.record;
    const sql = `delete from records where baby_id = ? and kind = ? and id = ? and status = 'rejected'`;
    await this.table.enqueueWrite(() =>
      this.table.database.runAsync(sql, [babyId, change.kind, id]),
    );
    this.table.events.emit({ babyId, changes: [change], origin: 'server' });
  }
}
