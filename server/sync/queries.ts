import type { RecordKind, RecordOf } from '@aydede/core/records';
import { and, eq, gte } from 'drizzle-orm';
import type { BabyCipher } from '../babies/access';
import type { ServerContext } from '../context';
import { decryptRow, type RecordRow } from './recordRows';
import { decryptSerializedChange, type SerializedChange } from './serializedChanges';
import { records } from './tables';

const PAGE_SIZE = 2000;

export interface ChangePage {
  cursor: number;
  more: boolean;
  changes: SerializedChange[];
}

/** Reads the next page of changes, including tombstones, with a revision above `cursor`. */
export async function readChangePage(
  { pool }: ServerContext,
  { babyId, cipher }: BabyCipher,
  cursor: number,
): Promise<ChangePage> {
  const { rows } = await pool.query<RecordRow & { revision: number }>(
    `select kind, id, revision, payload from records
     where baby_id = $1 and revision > $2 order by revision limit $3`,
    [babyId, cursor, PAGE_SIZE + 1],
  );
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    cursor: pageRows.at(-1)?.revision ?? cursor,
    more: rows.length > PAGE_SIZE,
    changes: pageRows.map((row) => decryptSerializedChange(cipher, row)),
  };
}

/** Lists a baby's live records of `kind` by start, optionally only those starting from `sinceMs`. */
export async function listRecords<Kind extends RecordKind>(
  { db }: ServerContext,
  { babyId, cipher }: BabyCipher,
  kind: Kind,
  sinceMs?: number,
): Promise<RecordOf<Kind>[]> {
  const sinceCondition =
    sinceMs === undefined ? undefined : gte(records.startAt, new Date(sinceMs));
  const rows = await db
    .select({ kind: records.kind, id: records.id, payload: records.payload })
    .from(records)
    .where(and(eq(records.babyId, babyId), eq(records.kind, kind), sinceCondition))
    .orderBy(records.startAt);
  return rows
    .map((row) => decryptRow(cipher, row).change.record)
    .filter((record) => !record.deleted) as RecordOf<Kind>[];
}
