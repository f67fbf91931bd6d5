import type { Change } from '@aydede/core/records';
import {
  isOpenSleep,
  mergeChanges,
  parseChange,
  toCareEvent,
  type SyncRequest,
} from '@aydede/core/sync';
import { toInstant } from '@aydede/core/time';
import type { PoolClient } from 'pg';
import { requireMember, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { loadRecordSet } from './loadRecordSet';
import { readChangePage, type ChangePage } from './queries';
import { writeRows } from './recordRows';
import { serializeChange, type SerializedChange, type SyncResult } from './serializedChanges';

interface PushResult {
  /** `access.revision` is the revision before the push. */
  access: BabyAccess;
  written: Change[];
  /** The current version of every pushed record, so that the loser of a conflict gets the winner. */
  winners: Change[];
}

/** Without `lockingClient`, the result can have `hasConflict` set, and then nothing was written. */
async function mergeAndWrite(
  context: ServerContext,
  userId: string,
  babyId: string,
  changes: Change[],
  lockingClient?: PoolClient,
): Promise<PushResult & { hasConflict: boolean }> {
  const client = lockingClient ?? context.pool;
  const access = await requireMember(context, userId, babyId, lockingClient);
  const recordSet = await loadRecordSet(client, access, changes);
  mergeChanges(recordSet, changes, context.getNowMs());
  const modified = recordSet.listModified();
  return {
    access,
    hasConflict: modified.length > 0 && !(await writeRows(client, access, modified)),
    written: modified.map(({ change }) => change),
    winners: changes.flatMap(
      ({ kind, record }) => recordSet.getEntry(kind, record.id)?.change ?? [],
    ),
  };
}

/** Concurrent pushes for one baby are rare, so only the retry pays for a transaction. */
async function pushChanges(
  context: ServerContext,
  userId: string,
  babyId: string,
  changes: Change[],
): Promise<PushResult> {
  const result = await mergeAndWrite(context, userId, babyId, changes);
  if (!result.hasConflict) return result;
  return runTransaction(context.pool, (client) =>
    mergeAndWrite(context, userId, babyId, changes, client),
  );
}

function announceChanges({ realtime }: ServerContext, { access, written }: PushResult): void {
  const details = { babyId: access.babyId, revision: access.revision + written.length };
  if (written.length > 0) realtime.publish(access.memberIds, { type: 'care.changed', ...details });
  if (written.map(toCareEvent).some(isOpenSleep)) {
    realtime.publish(access.memberIds, { type: 'sleep.started', ...details });
  }
}

async function pullChanges(
  context: ServerContext,
  { access, written }: PushResult,
  cursor: number,
): Promise<ChangePage> {
  if (cursor === access.revision)
    return { cursor: cursor + written.length, more: false, changes: written.map(serializeChange) };
  // A cursor ahead of the server predates a restore, so the client needs everything again.
  return readChangePage(context, access, cursor > access.revision ? 0 : cursor);
}

/** A record that is in both lists is sent once, as the page has it. */
function addWinners(pageChanges: SerializedChange[], winners: Change[]): SerializedChange[] {
  if (winners.length === 0) return pageChanges;
  const changes = [...winners.map(serializeChange), ...pageChanges];
  return [...new Map(changes.map((change) => [change.recordKey, change])).values()];
}

export async function syncRecords(
  context: ServerContext,
  userId: string,
  request: SyncRequest,
): Promise<SyncResult> {
  const results = request.changes.map((change) => parseChange(change, request.babyId, userId));
  const validChanges = results.flatMap((result) => ('change' in result ? result.change : []));
  const push = await pushChanges(context, userId, request.babyId, validChanges);
  announceChanges(context, push);
  const page = await pullChanges(context, push, request.cursor);
  return {
    ...page,
    changes: addWinners(page.changes, push.winners),
    rejected: results.flatMap((result) => ('rejection' in result ? result.rejection : [])),
    serverTime: toInstant(context.getNowMs()),
    generation: push.access.generation,
  };
}
