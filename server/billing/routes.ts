import { signedDataSchema, signedPurchaseSchema, storeConfigSchema } from '@aydede/core/billing';
import { planStateSchema } from '@aydede/core/plans';
import { MINUTE_MS } from '@aydede/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { getUserRow, toPlanState } from '../users/queries';
import { handleAppStoreNotification, listConfiguredStores, redeemPurchase } from './purchases';
import { cancelTrial, startTrial } from './trial';

const PURCHASES_PER_USER = { name: 'purchases-per-user', maxHits: 60, windowMs: 10 * MINUTE_MS };

export function registerBillingRoutes(app: App, context: ServerContext): void {
  const response = { 200: planStateSchema };
  const getPlanState = async (userId: string) =>
    toPlanState(await getUserRow(context.db, userId), context.getNowMs());

  app.get('/billing/plan', { schema: { response } }, ({ userId }) => getPlanState(userId));

  app.post('/billing/trial', { schema: { response } }, async ({ userId }) => {
    await startTrial(context, userId);
    return getPlanState(userId);
  });

  app.delete('/billing/trial', { schema: { response } }, async ({ userId }) => {
    await cancelTrial(context, userId);
    return getPlanState(userId);
  });

  app.get(
    '/billing/stores',
    { schema: { response: { 200: storeConfigSchema } } },
    async ({ userId }) => ({
      stores: listConfiguredStores(context.settings),
      storeAccountId: (await getUserRow(context.db, userId)).storeAccountId,
    }),
  );

  app.post(
    '/billing/purchases',
    { schema: { body: signedPurchaseSchema, response } },
    async ({ userId, body }) => {
      await enforceRateLimit(context, PURCHASES_PER_USER, userId);
      await redeemPurchase(context, userId, body);
      return getPlanState(userId);
    },
  );

  app.post(
    '/billing/app-store/notifications',
    { config: { isPublic: true }, schema: { body: z.object({ signedPayload: signedDataSchema }) } },
    async ({ body }, reply) => {
      await handleAppStoreNotification(context, body.signedPayload);
      return reply.status(204).send();
    },
  );
}
