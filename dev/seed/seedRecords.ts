import type { Baby } from '@aydede/core/babies';
import type { DraftChange } from '@aydede/core/records';
import { MAX_CHANGES_PER_REQUEST } from '@aydede/core/sync';
import { requireMember } from '@aydede/server/babies/access';
import type { ServerContext } from '@aydede/server/context';
import { syncRecords } from '@aydede/server/sync/syncRecords';

/** Older than any edit, so that seeding again never overwrites a change made in the app. */
const SEED_UPDATED_AT = '2020-01-01T00:00:00.000Z';

export interface DemoFamily {
  baby: Baby;
  ownerId: string;
  carerId: string;
}

/** Stores `drafts` through the server's sync code, with `userId` as their author. */
export async function seedRecords(
  context: ServerContext,
  userId: string,
  babyId: string,
  drafts: readonly DraftChange[],
): Promise<void> {
  let cursor = (await requireMember(context, userId, babyId)).revision;
  for (let offset = 0; offset < drafts.length; offset += MAX_CHANGES_PER_REQUEST) {
    const changes = drafts
      .slice(offset, offset + MAX_CHANGES_PER_REQUEST)
      .map(({ kind, record }) => ({ kind, record: { updatedAt: SEED_UPDATED_AT, ...record } }));
    const reply = await syncRecords(context, userId, { babyId, cursor, changes });
    if (reply.rejected.length > 0)
      throw new Error(`Seed record rejected: ${JSON.stringify(reply.rejected[0])}`);
    cursor = reply.cursor;
  }
}
