import { idParamsSchema } from '@aydede/core/fields';
import {
  blockListSchema,
  CONTENT_KINDS,
  reportRequestSchema,
  reviewQueueSchema,
} from '@aydede/core/moderation';
import { HOUR_MS } from '@aydede/core/time';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { deleteBlock, insertBlock, listBlocks } from './blocks';
import { requireModerator } from './moderators';
import { removeContent, reportContent, restoreContent } from './reports';
import { listReviewItems } from './reviewQueue';

const REPORTS_PER_USER = { name: 'reports-per-user', maxHits: 30, windowMs: HOUR_MS };

export function registerModerationRoutes(app: App, context: ServerContext): void {
  const schema = { params: idParamsSchema };

  for (const kind of CONTENT_KINDS) {
    app.post(
      `/${kind}/:id/report`,
      { schema: { ...schema, body: reportRequestSchema } },
      async ({ userId, params, body }, reply) => {
        await enforceRateLimit(context, REPORTS_PER_USER, userId);
        await reportContent(context, userId, { kind, id: params.id }, body?.reason ?? 'other');
        return reply.status(204).send();
      },
    );

    app.post(`/moderation/${kind}/:id/restore`, { schema }, async ({ userId, params }, reply) => {
      await requireModerator(context, userId);
      await restoreContent(context, { kind, id: params.id });
      return reply.status(204).send();
    });

    app.delete(`/moderation/${kind}/:id`, { schema }, async ({ userId, params }, reply) => {
      await requireModerator(context, userId);
      await removeContent(context, { kind, id: params.id });
      return reply.status(204).send();
    });
  }

  app.get(
    '/moderation/queue',
    { schema: { response: { 200: reviewQueueSchema } } },
    async ({ userId }) => {
      await requireModerator(context, userId);
      return { items: await listReviewItems(context) };
    },
  );

  app.post('/users/:id/block', { schema }, async ({ userId, params }, reply) => {
    await insertBlock(context, userId, params.id, null);
    return reply.status(204).send();
  });

  app.get('/blocks', { schema: { response: { 200: blockListSchema } } }, async ({ userId }) => ({
    blocks: await listBlocks(context, userId),
  }));

  app.delete('/blocks/:id', { schema }, async ({ userId, params }, reply) => {
    await deleteBlock(context, userId, params.id);
    return reply.status(204).send();
  });
}
