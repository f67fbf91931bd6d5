import {
  getQuotaLimit,
  getQuotaStatus,
  getUseExpiryMs,
  QUOTAS,
  type QuotaName,
  type Usage,
} from '@aydede/core/plans';
import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { lockUser, toPlanState } from '../users/queries';
import { quotaUses } from './tables';

/** Includes expired uses that the cleanup job has not deleted yet. */
export async function readUsage(db: Database, userId: string): Promise<Usage> {
  const rows = await db
    .select()
    .from(quotaUses)
    .where(eq(quotaUses.userId, userId))
    .orderBy(quotaUses.expiresAt);
  const usage: Usage = { assistant: [], explainer: [], briefing: [] };
  for (const { quotaName, expiresAt } of rows) usage[quotaName].push(expiresAt.toISOString());
  return usage;
}

/** Returns the id of the reserved use, or null if the user's plan has no limit. */
function reserveUse(
  context: ServerContext,
  userId: string,
  quotaName: QuotaName,
): Promise<string | null> {
  return context.db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const nowMs = context.getNowMs();
    const limit = getQuotaLimit(quotaName, toPlanState(user, nowMs).plan);
    if (limit === null) return null;

    const expiries = (await readUsage(transaction, userId))[quotaName];
    const { resetsAt } = getQuotaStatus(limit, expiries, nowMs);
    if (resetsAt) {
      const message = `Quota ${quotaName} allows ${limit} uses per ${QUOTAS[quotaName].period}`;
      throw new HttpError(429, 'quota_exceeded', message, {
        quota: quotaName,
        limit,
        resetsAt,
        retryAfterSeconds: Math.ceil((Date.parse(resetsAt) - nowMs) / 1000),
      });
    }

    const id = nanoid();
    const latestExpiryMs = Math.max(0, ...expiries.map(Date.parse));
    const expiryMs = getUseExpiryMs(quotaName, { nowMs, timeZone: user.timeZone, latestExpiryMs });
    await transaction
      .insert(quotaUses)
      .values({ id, userId, quotaName, expiresAt: new Date(expiryMs) });
    return id;
  });
}

/**
 * Counts one use of `quotaName` and runs `work` outside any transaction. The use is refunded if
 * `work` throws. At the limit it throws 429 `quota_exceeded` without running `work`.
 */
export async function runWithQuota<Result>(
  context: ServerContext,
  userId: string,
  quotaName: QuotaName,
  work: () => Promise<Result>,
): Promise<Result> {
  const useId = await reserveUse(context, userId, quotaName);
  if (useId === null) return work();
  try {
    return await work();
  } catch (error) {
    await context.db.delete(quotaUses).where(eq(quotaUses.id, useId));
    throw error;
  } finally {
    context.realtime.publish([userId], { type: 'account.changed' });
  }
}
