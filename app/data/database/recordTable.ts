import { getRecordInterval, getRecordKey, type Change } from '@aydede/core/records';
import { Emitter } from '../emitter';
import { createTaskQueue } from '../taskQueue';
import type { SqlDatabase } from './sqlDatabase';

export type SyncStatus = 'synced' | 'pending' | 'rejected';

export interface RowState {
  status: SyncStatus;
  updatedAt: string;
  authorId: string | null;
  /** Null unless the row is a sleep. */
  mergedCount: number | null;
}

export interface RecordsChangedEvent {
  babyId: string;
  changes: Change[];
  origin: 'local' | 'server';
}

const UPSERT_SQL = `
  insert or replace into records
    (baby_id, status, kind, id, updated_at, deleted, event_type, start_ms, end_ms, json)
  select ?, ?, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->7
  from json_each(?)`;

function toColumnValues(change: Change): unknown[] {
  const { kind, record } = change;
  const interval = getRecordInterval(change);
  const eventType = 'type' in record ? record.type : null;
  return [
    kind,
    record.id,
    record.updatedAt,
    record.deleted,
    eventType,
    interval?.startMs,
    interval?.endMs,
    record,
  ];
}

/** The write path that local edits and sync share. */
export class RecordTable {
  readonly events = new Emitter<RecordsChangedEvent>();
  /** Serializes read-then-write sequences, which would otherwise interleave. */
  readonly enqueueWrite = createTaskQueue();

  constructor(readonly database: SqlDatabase) {}

  /** Returns the state of the stored rows with the given `ids`, by record key. */
  async getRowStates(babyId: string, ids: string[]): Promise<Map<string, RowState>> {
    const rows = await this.database.getAllAsync<RowState & { kind: string; id: string }>(
      `select kind, id, status, updated_at as updatedAt, iif(deleted, null, json->>'authorId') as authorId,
         iif(event_type like 'sleep%', ifnull(json_array_length(json, '$.mergedIds'), 0), null) as mergedCount
       from records where baby_id = ? and id in (select value from json_each(?))`,
      [babyId, JSON.stringify(ids)],
    );
    return new Map(rows.map((row) => [getRecordKey(row.kind, row.id), row]));
  }

  /** One statement writes the records with their status, so the write is atomic. */
  async upsertChanges(
    babyId: string,
    changes: Change[],
    origin: RecordsChangedEvent['origin'],
  ): Promise<void> {
    if (changes.length === 0) return;
    const status: SyncStatus = origin === 'local' ? 'pending' : 'synced';
    await this.database.runAsync(UPSERT_SQL, [
      babyId,
      status,
      JSON.stringify(changes.map(toColumnValues)),
    ]);
    this.events.emit({ babyId, changes, origin });
  }

  async deleteBabyRows(babyId: string): Promise<void> {
    await this.enqueueWrite(() =>
      this.database.runAsync('delete from records where baby_id = ?', [babyId]),
    );
    this.events.emit({ babyId, changes: [], origin: 'server' });
  }
}
