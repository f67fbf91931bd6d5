import { TRIAL_DAYS } from '@aydede/core/plans';
import { DAY_MS } from '@aydede/core/time';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { users } from '../users/tables';

export async function startTrial(
  { db, getNowMs, realtime }: ServerContext,
  userId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(users)
    .set({ trialEndsAt: new Date(getNowMs() + TRIAL_DAYS * DAY_MS) })
    .where(and(eq(users.id, userId), isNull(users.trialEndsAt)));
  if (rowCount === 0) throw new HttpError(409, 'trial_used', 'The account has used its trial');
  realtime.publish([userId], { type: 'account.changed' });
}

/** Ends a running trial now, and otherwise changes nothing. */
export async function cancelTrial(
  { db, getNowMs, realtime }: ServerContext,
  userId: string,
): Promise<void> {
  const now = new Date(getNowMs());
  await db
    .update(users)
    .set({ trialEndsAt: now })
    .where(and(eq(users.id, userId), gt(users.trialEndsAt, now)));
  realtime.publish([userId], { type: 'account.changed' });
}
