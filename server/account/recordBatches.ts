import type { RecordKind, RecordOf } from '@aydede/core/records';
import { requireMember, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { decryptRow, type RecordRow } from '../sync/recordRows';

// Each batch is its own query, so a slow download holds no database connection.
const BATCH_SIZE = 1000;

/** Yields the care events that are unchanged since `revision`, ordered by start. */
async function* readEventRowsByStart({ pool }: ServerContext, { babyId, revision }: BabyAccess) {
  let cursor: { startAt: Date; id: string } | undefined = { startAt: new Date(0), id: '' };
  while (cursor) {
    const values: unknown[] = [babyId, revision, cursor.startAt, cursor.id, BATCH_SIZE];
    const { rows } = await pool.query<RecordRow & { startAt: Date }>(
      `select kind, id, start_at as "startAt", payload from records
       where baby_id = $1 and kind = 'careEvent' and revision <= $2 and (start_at, id) > ($3, $4)
       order by start_at, id limit $5`,
      values,
    );
    yield rows;
    cursor = rows[BATCH_SIZE - 1];
  }
}

async function* readRowsByRevision(
  { pool }: ServerContext,
  babyId: string,
  kind: RecordKind,
  afterRevision: number,
) {
  let cursor: number | undefined = afterRevision;
  while (cursor !== undefined) {
    const values: unknown[] = [babyId, kind, cursor, BATCH_SIZE];
    const { rows } = await pool.query<RecordRow & { revision: number }>(
      `select kind, id, revision, payload from records
       where baby_id = $1 and kind = $2 and revision > $3 order by revision limit $4`,
      values,
    );
    yield rows;
    cursor = rows[BATCH_SIZE - 1]?.revision;
  }
}

async function* readRows(context: ServerContext, access: BabyAccess, kind: RecordKind) {
  if (kind === 'careEvent') {
    yield* readEventRowsByStart(context, access);
    // An edit during the export can move an event behind the cursor, so edited events come last.
    yield* readRowsByRevision(context, access.babyId, kind, access.revision);
  } else {
    yield* readRowsByRevision(context, access.babyId, kind, 0);
  }
}

/** Yields a baby's live records of `kind`. One that is edited after it was read appears again. */
export async function* readRecordBatches<Kind extends RecordKind>(
  context: ServerContext,
  userId: string,
  babyId: string,
  kind: Kind,
): AsyncGenerator<RecordOf<Kind>[]> {
  const access = await requireMember(context, userId, babyId);
  for await (const rows of readRows(context, access, kind)) {
    yield rows
      .map((row) => decryptRow(access.cipher, row).change.record)
      .filter((record) => !record.deleted) as RecordOf<Kind>[];
  }
}
