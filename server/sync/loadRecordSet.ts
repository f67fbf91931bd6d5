import { isSleep, type Change } from '@aydede/core/records';
import {
  isOpenSleep,
  RecordSet,
  SAME_SLEEP_WINDOW_MS,
  toCareEvent,
  type StoredChange,
} from '@aydede/core/sync';
import type { Pool, PoolClient } from 'pg';
import type { BabyAccess } from '../babies/access';
import { decryptRow, type RecordRow } from './recordRows';

// `offset 0` keeps each subquery an index lookup per element, whatever the table statistics say.
const BY_KEY_QUERY = `
  select found.* from unnest($2::text[], $3::text[]) as requested (kind, id), lateral (
    select kind, id, payload from records
    where baby_id = $1 and kind = requested.kind and id = requested.id offset 0
  ) found`;

const NEARBY_SLEEPS_QUERY = `
  select kind, id, payload from records where baby_id = $1 and is_open_sleep
  union
  select found.* from unnest($2::timestamptz[]) as requested (start_at), lateral (
    select kind, id, payload from records
    where baby_id = $1 and kind = 'careEvent'
      and start_at between requested.start_at - $3::interval and requested.start_at + $3::interval
    order by start_at offset 0
  ) found`;

function listMergeTargetKeys(entries: StoredChange[]) {
  return entries.flatMap(({ change: { kind, record } }) =>
    record.deleted && record.mergedInto ? { kind, id: record.mergedInto } : [],
  );
}

/** Loads every stored record that merging `changes` can read or modify. */
export async function loadRecordSet(
  client: Pool | PoolClient,
  { babyId, cipher }: BabyAccess,
  changes: Change[],
): Promise<RecordSet> {
  async function queryEntries(text: string, ...values: unknown[]): Promise<StoredChange[]> {
    const { rows } = await client.query<RecordRow>(text, [babyId, ...values]);
    return rows.map((row) => decryptRow(cipher, row));
  }

  let entries: StoredChange[] = [];
  let keys = changes.map(({ kind, record }) => ({ kind, id: record.id }));
  while (keys.length > 0) {
    const foundEntries = await queryEntries(
      BY_KEY_QUERY,
      keys.map(({ kind }) => kind),
      keys.map(({ id }) => id),
    );
    entries = entries.concat(foundEntries);
    keys = listMergeTargetKeys(foundEntries);
  }

  const sleeps = changes.flatMap((change) => toCareEvent(change) ?? []).filter(isSleep);
  if (sleeps.length > 0) {
    const openStarts = sleeps.filter(isOpenSleep).map(({ startAt }) => startAt);
    entries = entries.concat(
      await queryEntries(NEARBY_SLEEPS_QUERY, openStarts, `${SAME_SLEEP_WINDOW_MS} ms`),
    );
  }
  return new RecordSet(entries);
}
