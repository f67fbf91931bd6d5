import type { PaidPeriod, StoreName } from '@aydede/core/billing';
import { formatIssues } from '@aydede/core/fields';
import type { z } from 'zod';
import { HttpError } from '../http/errors';

/** A purchase of this app's product whose store signature has been verified. */
export interface VerifiedPurchase extends PaidPeriod {
  store: StoreName;
  transactionId: string;
  storeAccountId: string;
  signedAt: Date;
}

export function createInvalidPurchaseError(message: string): HttpError {
  return new HttpError(400, 'invalid_purchase', message);
}

export function parseSignedFields<Fields>(schema: z.ZodType<Fields>, payload: unknown): Fields {
  const result = schema.safeParse(payload);
  if (!result.success) throw createInvalidPurchaseError(formatIssues(result.error.issues));
  return result.data;
}
