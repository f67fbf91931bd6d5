import { getPremiumEnd, type SignedPurchase, type StoreName } from '@aydede/core/billing';
import { eq, lt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import type { Settings } from '../settings';
import { getUserRow, lockUser } from '../users/queries';
import { users } from '../users/tables';
import { verifyAppStoreNotification, verifyAppStoreTransaction } from './appStore';
import { verifyGooglePlayPurchase } from './googlePlay';
import { purchases } from './tables';
import type { VerifiedPurchase } from './verifiedPurchase';

export function listConfiguredStores(settings: Settings): StoreName[] {
  const stores: StoreName[] = [];
  if (settings.APP_STORE_ROOT_CERT) stores.push('appStore');
  if (settings.GOOGLE_PLAY_PUBLIC_KEY) stores.push('googlePlay');
  return stores;
}

export function listPurchases(db: Database, userId: string) {
  return db
    .select({ store: purchases.store, startsAt: purchases.startsAt, endsAt: purchases.endsAt })
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(purchases.startsAt);
}

/** Stores `purchase` and derives `premiumEndsAt` from all of the user's purchases. */
async function recordPurchase(
  { db, keyring, realtime }: ServerContext,
  userId: string,
  { store, transactionId, startsAt, endsAt, signedAt }: VerifiedPurchase,
): Promise<void> {
  const transactionHash = keyring.hashValue(`${store}-transaction`, transactionId);
  await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insert(purchases)
      .values({ transactionHash, userId, store, startsAt, endsAt, signedAt })
      .onConflictDoUpdate({
        target: purchases.transactionHash,
        set: { endsAt, signedAt },
        setWhere: lt(purchases.signedAt, signedAt),
      });
    const premiumEndsAt = getPremiumEnd(await listPurchases(transaction, userId));
    await transaction.update(users).set({ premiumEndsAt }).where(eq(users.id, userId));
  });
  realtime.publish([userId], { type: 'account.changed' });
}

/** Applies a purchase sent by a phone. A refunded one is recorded before it is refused. */
export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  signedPurchase: SignedPurchase,
): Promise<void> {
  const purchase =
    signedPurchase.store === 'appStore'
      ? await verifyAppStoreTransaction(context.settings, signedPurchase.signedData)
      : verifyGooglePlayPurchase(context.settings, signedPurchase);
  const { storeAccountId } = await getUserRow(context.db, userId);
  if (purchase.storeAccountId !== storeAccountId)
    throw new HttpError(403, 'foreign_purchase', 'The purchase was made for another account');
  await recordPurchase(context, userId, purchase);
  if (purchase.endsAt.getTime() <= context.getNowMs()) {
    const message = `The purchase ended at ${purchase.endsAt.toISOString()}`;
    throw new HttpError(409, 'purchase_expired', message);
  }
}

/** Applies a renewal or refund. One for a deleted account is ignored, so Apple does not retry it. */
export async function handleAppStoreNotification(
  context: ServerContext,
  signedPayload: string,
): Promise<void> {
  const purchase = await verifyAppStoreNotification(context.settings, signedPayload);
  if (!purchase) return;
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.storeAccountId, purchase.storeAccountId));
  if (user) await recordPurchase(context, user.id, purchase);
}
