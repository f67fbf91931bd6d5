import { isSleep, type Change, type RecordKind } from '@aydede/core/records';
import {
  isOpenSleep,
  RecordSet,
  SAME_SLEEP_WINDOW_MS,
  toCareEvent,
  type StoredChange,
} from '@aydede/core/sync';
import type { Pool, PoolClient } from 'pg';
import type { BabyAccess } from '../babies/access';
import { createBatchedLookup } from '../database/batchedLookup';
import { decryptRow, type RecordRow } from './recordRows';

// `offset 0` keeps each subquery an index lookup per element, whatever the table statistics say.

/** The key is `babyId/kind/id`; the schemas allow no slash in any of them. */
const findRecordRow = createBatchedLookup<RecordRow>({
  text: `select key, found.* from unnest($1::text[]) as key, lateral (
    select kind, id, payload from records
    where baby_id = split_part(key, '/', 1) and kind = split_part(key, '/', 2)
      and id = split_part(key, '/', 3) offset 0
  ) found`,
});

const NEARBY_SLEEPS_QUERY = `
  select kind, id, payload from records where baby_id = $1 and is_open_sleep
  union
  select found.* from unnest($2::timestamptz[]) as requested (start_at), lateral (
    select kind, id, payload from records
    where baby_id = $1 and kind = 'careEvent'
      and start_at between requested.start_at - $3::interval and requested.start_at + $3::interval
    order by start_at offset 0
  ) found`;

/** Loads every stored record that merging `changes` can read or modify. */
export async function loadRecordSet(
  client: Pool | PoolClient,
  { babyId, cipher }: BabyAccess,
  changes: Change[],
): Promise<RecordSet> {
  async function loadWithMergeTargets(kind: RecordKind, id: string): Promise<StoredChange[]> {
    const row = await findRecordRow(client, `${babyId}/${kind}/${id}`);
    if (!row) return [];
    const entry = decryptRow(cipher, row);
    const { record } = entry.change;
    if (!record.deleted || !record.mergedInto) return [entry];
    return [entry, ...(await loadWithMergeTargets(kind, record.mergedInto))];
  }

  async function loadNearbySleeps(): Promise<StoredChange[]> {
    const sleeps = changes.flatMap((change) => toCareEvent(change) ?? []).filter(isSleep);
    if (sleeps.length === 0) return [];
    const { rows } = await client.query<RecordRow>(NEARBY_SLEEPS_QUERY, [
      babyId,
      sleeps.filter(isOpenSleep).map(({ startAt }) => startAt),
      `${SAME_SLEEP_WINDOW_MS} ms`,
    ]);
    return rows.map((row) => decryptRow(cipher, row));
  }

  const storedEntries = await Promise.all(
    changes.map(({ kind, record }) => loadWithMergeTargets(kind, record.id)),
  );
  return new RecordSet([...storedEntries.flat(), ...(await loadNearbySleeps())]);
}
