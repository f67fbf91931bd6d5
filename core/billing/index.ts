import { z } from 'zod';

/** The product id in both stores: one month of Premium. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const storeConfigSchema = z.object({
  /** The stores whose signatures the server can verify. */
  stores: z.array(z.enum(STORE_NAMES)),
  /** Passed to the store with a purchase, and returned inside its signed data. */
  storeAccountId: z.string(),
});
export type StoreConfig = z.infer<typeof storeConfigSchema>;

export const signedDataSchema = z.string().min(1).max(60_000);

export const signedPurchaseSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** The App Store's JWS, or Google Play's purchase JSON. */
  signedData: signedDataSchema,
  /** Google Play's detached signature in base64. */
  signature: z.string().max(2000).optional(),
});
export type SignedPurchase = z.infer<typeof signedPurchaseSchema>;

export interface PaidPeriod {
  startsAt: Date;
  endsAt: Date;
}

/** Returns when the paid time ends. A period bought before the previous one ends is appended to it. */
export function getPremiumEnd(periods: readonly PaidPeriod[]): Date | null {
  if (periods.length === 0) return null;
  const sortedPeriods = [...periods].sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime());
  let endMs = 0;
  for (const { startsAt, endsAt } of sortedPeriods) {
    endMs = Math.max(endMs, startsAt.getTime()) + endsAt.getTime() - startsAt.getTime();
  }
  return new Date(endMs);
}
