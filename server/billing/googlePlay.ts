import { verify } from 'node:crypto';
import { PREMIUM_PRODUCT_ID, type SignedPurchase } from '@aydede/core/billing';
import { addMonthsToDate, toInstant } from '@aydede/core/time';
import { z } from 'zod';
import type { Settings } from '../settings';
import {
  createInvalidPurchaseError,
  parseSignedFields,
  type VerifiedPurchase,
} from './verifiedPurchase';

const PURCHASED_STATE = 0;

function createPurchaseSchema(settings: Settings) {
  return z.object({
    packageName: z.literal(settings.ANDROID_PACKAGE),
    productId: z.literal(PREMIUM_PRODUCT_ID),
    purchaseState: z.literal(PURCHASED_STATE),
    purchaseToken: z.string(),
    purchaseTime: z.number(),
    obfuscatedAccountId: z.guid(),
  });
}

function addOneMonth(epochMs: number): Date {
  const instant = toInstant(epochMs);
  return new Date(addMonthsToDate(instant.slice(0, 10), 1) + instant.slice(10));
}

/**
 * Google Play signs neither an expiry nor renewals. The product is therefore a prepaid one-month
 * plan, for which every month is a separately signed purchase.
 */
export function verifyGooglePlayPurchase(
  settings: Settings,
  { signedData, signature = '' }: SignedPurchase,
): VerifiedPurchase {
  const publicKey = settings.GOOGLE_PLAY_PUBLIC_KEY;
  if (!publicKey) throw createInvalidPurchaseError('GOOGLE_PLAY_PUBLIC_KEY is not set');
  if (!verify('RSA-SHA1', Buffer.from(signedData), publicKey, Buffer.from(signature, 'base64')))
    throw createInvalidPurchaseError('signedData is not signed by Google Play');
  const purchase = parseSignedFields(createPurchaseSchema(settings), JSON.parse(signedData));
  return {
    store: 'googlePlay',
    transactionId: purchase.purchaseToken,
    storeAccountId: purchase.obfuscatedAccountId,
    startsAt: new Date(purchase.purchaseTime),
    endsAt: addOneMonth(purchase.purchaseTime),
    signedAt: new Date(purchase.purchaseTime),
  };
}
