import { LOG_HISTORY_DAY_COUNT, type BabyLog, type LogRecords } from '@aydede/core/logFacts';
import { RECORD_KINDS, type RecordKind } from '@aydede/core/records';
import { DAY_MS } from '@aydede/core/time';
import { decryptBabyProfile, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { decryptRow, type RecordRow } from '../sync/recordRows';

/** These grow without bound, so only their recent records are read. */
const TIMED_KINDS: RecordKind[] = ['careEvent', 'dose', 'temperature', 'appointment'];
const UNTIMED_KINDS = RECORD_KINDS.filter((kind) => !TIMED_KINDS.includes(kind));

const LOG_QUERY = `
  select kind, id, payload from (
    select * from records where baby_id = $1 and kind = any($2) and start_at >= $3
    union all
    select * from records where baby_id = $1 and kind = any($4)
  ) as log order by start_at`;

export async function loadBabyLog(
  { pool, getNowMs }: Pick<ServerContext, 'pool' | 'getNowMs'>,
  access: Pick<BabyAccess, 'babyId' | 'cipher' | 'profile'>,
): Promise<BabyLog> {
  const nowMs = getNowMs();
  const since = new Date(nowMs - (LOG_HISTORY_DAY_COUNT + 1) * DAY_MS);
  const { rows } = await pool.query<RecordRow>(LOG_QUERY, [
    access.babyId,
    TIMED_KINDS,
    since,
    UNTIMED_KINDS,
  ]);
  const changes = rows
    .map((row) => decryptRow(access.cipher, row).change)
    .filter(({ record }) => !record.deleted);
  const entries = RECORD_KINDS.map((kind) => [
    kind,
    changes.filter((change) => change.kind === kind).map(({ record }) => record),
  ]);
  return {
    baby: decryptBabyProfile(access),
    nowMs,
    records: Object.fromEntries(entries) as LogRecords,
  };
}
