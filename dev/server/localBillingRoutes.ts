import { DAY_MS } from '@aydede/core/time';
import { cancelTrial } from '@aydede/server/billing/trial';
import type { ServerContext } from '@aydede/server/context';
import type { App } from '@aydede/server/http/app';

const PREMIUM_DURATION_MS = 30 * DAY_MS;

/** Grants and ends Premium without a payment, for the local `Billing`. */
export function registerLocalBillingRoutes(app: App, context: ServerContext): void {
  async function setPremiumEnd(userId: string, endsAt: Date | null): Promise<void> {
    await context.pool.query('update users set premium_ends_at = $2 where id = $1', [
      userId,
      endsAt,
    ]);
    context.realtime.publish([userId], { type: 'account.changed' });
  }

  app.post('/dev/premium', async ({ userId }, reply) => {
    await setPremiumEnd(userId, new Date(context.getNowMs() + PREMIUM_DURATION_MS));
    return reply.status(204).send();
  });

  app.delete('/dev/premium', async ({ userId }, reply) => {
    await cancelTrial(context, userId);
    await setPremiumEnd(userId, null);
    return reply.status(204).send();
  });
}
