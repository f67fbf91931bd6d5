import { LOG_HISTORY_DAY_COUNT, type BabyLog, type LogRecords } from '@aydede/core/logFacts';
import { RECORD_KINDS, type RecordKind } from '@aydede/core/records';
import { DAY_MS } from '@aydede/core/time';
import { decryptBabyProfile, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { listRecords } from '../sync/queries';

/** These grow without bound, so only their recent records are read. */
const TIMED_KINDS: RecordKind[] = ['careEvent', 'dose', 'temperature', 'appointment'];

export async function loadBabyLog(context: ServerContext, access: BabyAccess): Promise<BabyLog> {
  const nowMs = context.getNowMs();
  const sinceMs = nowMs - (LOG_HISTORY_DAY_COUNT + 1) * DAY_MS;
  const entries = [];
  // Sequential, so that one request takes a single connection from the pool.
  for (const kind of RECORD_KINDS) {
    entries.push([
      kind,
      await listRecords(context, access, kind, TIMED_KINDS.includes(kind) ? sinceMs : undefined),
    ]);
  }
  return {
    baby: decryptBabyProfile(access),
    nowMs,
    records: Object.fromEntries(entries) as LogRecords,
  };
}
