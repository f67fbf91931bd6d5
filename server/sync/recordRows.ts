import { getRecordInterval, getRecordKey, type RecordKind } from '@aydede/core/records';
import { isOpenSleep, toCareEvent, type StoredChange } from '@aydede/core/sync';
import { toInstant } from '@aydede/core/time';
import type { PoolClient } from 'pg';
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
  with raised as (update babies set revision = $2::int + cardinality($3::text[]) where id = $1)
  insert into records (baby_id, kind, id, start_at, is_open_sleep, payload, revision)
  select $1, kind, id, start_at, is_open_sleep, payload, $2 + ordinality
  from unnest($3, $4::text[], $5::timestamptz[], $6::boolean[], $7::bytea[])
    with ordinality as changes (kind, id, start_at, is_open_sleep, payload, ordinality)
  on conflict (baby_id, id, kind) do update set revision = excluded.revision,
    start_at = excluded.start_at, is_open_sleep = excluded.is_open_sleep, payload = excluded.payload`;

/** Stores `entries` with consecutive revisions. `client` must hold the baby's row lock. */
export async function writeRows(
  client: PoolClient,
  { babyId, revision, cipher }: BabyAccess,
  entries: StoredChange[],
): Promise<void> {
  const changes = entries.map(({ change }) => change);
  await client.query({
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
}
