import type { Change } from '@aydede/core/records';
import type { SyncReply, SyncRequest } from '@aydede/core/sync';
import type { LocalStore } from '../database/localStore';

const CURSOR_KEY = 'syncCursor';

export type SendSyncRequest = (request: SyncRequest) => Promise<SyncReply>;

interface SyncPosition {
  cursor: number;
  generation?: string;
}

export async function getSyncPosition(
  { documents }: LocalStore,
  babyId: string,
): Promise<SyncPosition> {
  return (await documents.getDocument<SyncPosition>(babyId, CURSOR_KEY)) ?? { cursor: 0 };
}

function wasServerRestored(position: SyncPosition, reply: SyncReply): boolean {
  return (
    reply.cursor < position.cursor || reply.generation !== (position.generation ?? reply.generation)
  );
}

/** Pushes and pulls until nothing is left. Every step is idempotent, so it can stop anywhere. */
export async function syncBaby(
  store: LocalStore,
  sendRequest: SendSyncRequest,
  babyId: string,
): Promise<void> {
  const { outbox, documents, clock } = store;
  let changes = await outbox.getNextBatch(babyId);
  let hasMore = true;
  while (hasMore || changes.length > 0) {
    const position = await getSyncPosition(store, babyId);
    const sentAtMs = clock.getDeviceNowMs();
    const reply = await sendRequest({ babyId, cursor: position.cursor, changes });
    await clock.updateOffset(reply.serverTime, sentAtMs);

    // A restored server lacks the records written after its backup, so all are sent again.
    const isRestored = wasServerRestored(position, reply);
    if (isRestored) await outbox.markAllPending(babyId);
    else await outbox.applyReply(babyId, changes, reply);

    const cursor = isRestored ? 0 : reply.cursor;
    if (cursor !== position.cursor || reply.generation !== position.generation) {
      await documents.setDocument(babyId, CURSOR_KEY, { cursor, generation: reply.generation });
    }
    hasMore = reply.more || isRestored;
    changes = await outbox.getNextBatch(babyId);
  }
}

/** Drops a rejected edit and rewinds the cursor, so the next sync restores the server's version. */
export async function discardRejectedChange(store: LocalStore, change: Change): Promise<void> {
  await store.documents.deleteDocument(change.record.babyId, CURSOR_KEY);
  await store.outbox.deleteRejected(change);
}
