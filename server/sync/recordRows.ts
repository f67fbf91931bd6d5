import { getRecordInterval, getRecordKey, type RecordKind } from '@aydede/core/records';
import { isOpenSleep, toCareEvent, type StoredChange } from '@aydede/core/sync';
import { toInstant } from '@aydede/core/time';
import type { Pool, PoolClient } from 'pg';
import type { BabyAccess } from '../babies/access';
import type { Cipher } from '../crypto/cipher';

export interface RecordRow {
  kind: RecordKind;
  id: string;
  payload: Buffer;
}

export function decryptRow(cipher: Cipher, { kind, id, payload }: RecordRow): StoredChange {
  return cipher.decryptJson(getRecordKey(kind, id), payload);
}

const WRITE_QUERY = `
  with raised as (
    update babies set revision = revision + cardinality($3::text[])
    where id = $1 and revision = $2 returning revision
  )
  insert into records (baby_id, kind, id, start_at, is_open_sleep, payload, revision)
  select $1, kind, id, start_at, is_open_sleep, payload, $2 + ordinality
  from raised, unnest($3, $4::text[], $5::timestamptz[], $6::boolean[], $7::bytea[])
    with ordinality as changes (kind, id, start_at, is_open_sleep, payload, ordinality)
  on conflict (baby_id, id, kind) do update set revision = excluded.revision,
    start_at = excluded.start_at, is_open_sleep = excluded.is_open_sleep, payload = excluded.payload`;

/**
 * Stores `entries` with consecutive revisions, in one statement under the baby's row lock.
 * Returns false, having written nothing, if the baby's revision is no longer `revision`.
 */
export async function writeRows(
  client: Pool | PoolClient,
  { babyId, revision, cipher }: BabyAccess,
  entries: StoredChange[],
): Promise<boolean> {
  const changes = entries.map(({ change }) => change);
  const { rowCount } = await client.query({
    name: 'write-records',
    text: WRITE_QUERY,
    values: [
      babyId,
      revision,
      changes.map(({ kind }) => kind),
      changes.map(({ record }) => record.id),
      changes.map(getRecordInterval).map((interval) => interval && toInstant(interval.startMs)),
      changes.map(toCareEvent).map(isOpenSleep),
      entries.map((entry) =>
        cipher.encryptJson(getRecordKey(entry.change.kind, entry.change.record.id), entry),
      ),
    ],
  });
  return rowCount === entries.length;
}
