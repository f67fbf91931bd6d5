import { babySchema, inviteSchema, redeemRequestSchema } from '@aydede/core/babies';
import { idParamsSchema, resourceIdSchema } from '@aydede/core/fields';
import { HOUR_MS } from '@aydede/core/time';
import { and, eq } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { requireMember, requireOwner } from '../babies/access';
import { getBaby } from '../babies/queries';
import { memberships } from '../babies/tables';
import { getCard, updateCard } from '../emergency/queries';
import { HttpError } from '../http/errors';
import { enforceRateLimit, getClientKey } from '../rateLimits/rateLimit';
import { createInvite, redeemInvite } from './invites';
import { invites } from './tables';

const INVITES_PER_USER = { name: 'invites-per-user', maxHits: 30, windowMs: HOUR_MS };
const REDEMPTIONS_PER_USER = { name: 'redemptions-per-user', maxHits: 10, windowMs: HOUR_MS };
const REDEMPTIONS_PER_CLIENT = { name: 'redemptions-per-client', maxHits: 100, windowMs: HOUR_MS };

const memberParamsSchema = idParamsSchema.extend({ userId: resourceIdSchema });

export const sharingArea: ServerArea = {
  unexportedTables: [invites],
  registerRoutes(app, context) {
    app.post(
      '/babies/:id/invites',
      { schema: { params: idParamsSchema, response: { 200: inviteSchema } } },
      async ({ userId, params }) => {
        const access = await requireOwner(context, userId, params.id);
        await enforceRateLimit(context, INVITES_PER_USER, userId);
        return createInvite(context, access);
      },
    );

    app.post(
      '/invites/redeem',
      { schema: { body: redeemRequestSchema, response: { 200: babySchema } } },
      async (request) => {
        const { userId, body } = request;
        await enforceRateLimit(context, REDEMPTIONS_PER_USER, userId);
        await enforceRateLimit(context, REDEMPTIONS_PER_CLIENT, getClientKey(request));
        const baby = await getBaby(context, userId, await redeemInvite(context, userId, body.code));
        context.realtime.publish(
          baby.members.map((member) => member.userId),
          { type: 'babies.changed' },
        );
        return baby;
      },
    );

    app.delete(
      '/babies/:id/members/:userId',
      { schema: { params: memberParamsSchema } },
      async ({ userId, params }, reply) => {
        const requireAccess = params.userId === userId ? requireMember : requireOwner;
        const access = await requireAccess(context, userId, params.id);
        if (params.userId === access.ownerId) {
          throw new HttpError(
            409,
            'owner_cannot_leave',
            'userId must not be the owner of the baby',
          );
        }
        await context.db
          .delete(memberships)
          .where(and(eq(memberships.babyId, params.id), eq(memberships.userId, params.userId)));
        // The removed carer knows the card's URL, which shows the current records.
        if (params.userId !== userId && (await getCard(context, access)).publicToken) {
          await updateCard(context, access, {}, { shouldReplaceToken: true });
        }
        context.realtime.publish(access.memberIds, { type: 'babies.changed' });
        return reply.status(204).send();
      },
    );
  },
};
