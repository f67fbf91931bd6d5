import type { RecordKind } from '@aydede/core/records';
import type { LocalStore } from '../database/localStore';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export interface StoredRow extends RecordKey {
  deleted: 0 | 1;
  updatedAt: string;
  authorId: string;
}

/** Lists the rows stored under `keys`, including tombstones. */
export function listStoredRows(
  { database }: LocalStore,
  babyId: string,
  keys: readonly RecordKey[],
): Promise<StoredRow[]> {
  // `cross join` fixes the loop order, so each key is one primary key lookup.
  return database.getAllAsync<StoredRow>(
    `select kind, records.id, deleted, updated_at as updatedAt, records.json->>'authorId' as authorId
     from json_each(?) keys cross join records
     where baby_id = ? and records.id = keys.value->>'id' and kind = keys.value->>'kind'`,
    [JSON.stringify(keys), babyId],
  );
}

export function toRecordKey({ kind, record }: { kind: RecordKind; record: { id: string } }) {
  return { kind, id: record.id };
}
