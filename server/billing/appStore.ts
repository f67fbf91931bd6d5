import { PREMIUM_PRODUCT_ID } from '@aydede/core/billing';
import { z } from 'zod';
import type { Settings } from '../settings';
import { verifyAppStoreJws } from './appStoreSignature';
import { parseSignedFields, type VerifiedPurchase } from './verifiedPurchase';

function createTransactionSchema(settings: Settings) {
  return z.object({
    bundleId: z.literal(settings.IOS_BUNDLE_ID),
    environment: z.enum(settings.APP_STORE_ENVIRONMENTS),
    productId: z.literal(PREMIUM_PRODUCT_ID),
    transactionId: z.string(),
    appAccountToken: z.guid().toLowerCase(),
    purchaseDate: z.number(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
    signedDate: z.number(),
  });
}

const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export async function verifyAppStoreTransaction(
  settings: Settings,
  jws: string,
): Promise<VerifiedPurchase> {
  const payload = await verifyAppStoreJws(settings, jws);
  const transaction = parseSignedFields(createTransactionSchema(settings), payload);
  return {
    store: 'appStore',
    transactionId: transaction.transactionId,
    storeAccountId: transaction.appAccountToken,
    startsAt: new Date(transaction.purchaseDate),
    endsAt: new Date(Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity)),
    signedAt: new Date(transaction.signedDate),
  };
}

/** Returns the transaction of a version 2 server notification, or null if it has none. */
export async function verifyAppStoreNotification(
  settings: Settings,
  jws: string,
): Promise<VerifiedPurchase | null> {
  const { data } = parseSignedFields(notificationSchema, await verifyAppStoreJws(settings, jws));
  const transactionJws = data?.signedTransactionInfo;
  return transactionJws ? verifyAppStoreTransaction(settings, transactionJws) : null;
}
