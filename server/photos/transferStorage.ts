import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { babies, memberships } from '../babies/tables';
import type { ServerContext } from '../context';
import { addToMeter, lockMeters, sumByteCounts } from '../images/storageMeter';
import { images } from '../images/tables';
import { photos } from './tables';

interface Transfer {
  babyId: string;
  ownerId: string;
  /** Null if the carer's account was deleted. */
  carerId: string | null;
}

async function applyTransfer(
  { db, realtime }: ServerContext,
  { babyId, ownerId, carerId }: Transfer,
): Promise<void> {
  const userIds = carerId ? [ownerId, carerId] : [ownerId];
  await db.transaction(async (transaction) => {
    await lockMeters(transaction, userIds);
    const photoIds = transaction
      .select({ id: photos.id })
      .from(photos)
      .where(eq(photos.babyId, babyId));
    const rows = await transaction
      .update(images)
      .set({ chargedUserId: ownerId })
      .where(
        and(
          inArray(images.photoId, photoIds),
          sql`${images.chargedUserId} is not distinct from ${carerId}`,
        ),
      )
      .returning({ byteCount: images.byteCount });
    await addToMeter(transaction, ownerId, sumByteCounts(rows));
    if (carerId) await addToMeter(transaction, carerId, -sumByteCounts(rows));
  });
  realtime.publish(userIds, { type: 'account.changed' });
}

/**
 * A former carer's photos stay in the diary, so their bytes move to the meter of the baby's owner,
 * who can still delete them. `imageFilter` narrows the search.
 */
export async function transferFormerCarerStorage(
  context: ServerContext,
  imageFilter?: SQL,
): Promise<void> {
  const transfers = await context.db
    .selectDistinct({ babyId: babies.id, ownerId: babies.ownerId, carerId: images.chargedUserId })
    .from(images)
    .innerJoin(photos, eq(photos.id, images.photoId))
    .innerJoin(babies, eq(babies.id, photos.babyId))
    .leftJoin(
      memberships,
      and(eq(memberships.babyId, babies.id), eq(memberships.userId, images.chargedUserId)),
    )
    .where(and(isNull(memberships.userId), imageFilter));
  for (const transfer of transfers) await applyTransfer(context, transfer);
}
