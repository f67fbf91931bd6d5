import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { deleteImageFiles } from './imageFiles';
import { addToMeter, lockMeters, sumByteCounts } from './storageMeter';
import { images } from './tables';

const isUnreferenced = and(isNull(images.photoId), isNull(images.listingId));

async function sweepUserImages(
  { db, settings, realtime }: ServerContext,
  userId: string | null,
): Promise<void> {
  await db.transaction(async (transaction) => {
    if (userId) await lockMeters(transaction, [userId]);
    // An upload in progress holds the lock on its row.
    const unlockedIds = transaction
      .select({ id: images.id })
      .from(images)
      .where(
        and(
          isUnreferenced,
          userId ? eq(images.chargedUserId, userId) : isNull(images.chargedUserId),
        ),
      )
      .for('update', { skipLocked: true });
    const rows = await transaction
      .delete(images)
      .where(inArray(images.id, unlockedIds))
      .returning();
    await Promise.all(rows.map(({ id }) => deleteImageFiles(settings, id)));
    if (userId) await addToMeter(transaction, userId, -sumByteCounts(rows));
  });
  if (userId) realtime.publish([userId], { type: 'account.changed' });
}

/**
 * Removes the images that no photo or listing references and frees their storage. A failure is
 * logged instead of thrown, because the rows remain for the next sweep.
 */
export async function sweepImages(context: ServerContext): Promise<void> {
  try {
    const chargedUsers = await context.db
      .selectDistinct({ id: images.chargedUserId })
      .from(images)
      .where(isUnreferenced);
    for (const { id } of chargedUsers) await sweepUserImages(context, id);
  } catch (error) {
    context.logger.error({ err: error }, 'image sweep failed');
  }
}
