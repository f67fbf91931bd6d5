import { newReplySchema, postPageSchema, postSchema } from '@aydede/core/community';
import { idParamsSchema } from '@aydede/core/fields';
import { pageQuerySchema, readRequestSchema } from '@aydede/core/social';
import { HOUR_MS } from '@aydede/core/time';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { blockPostAuthor, createReply, deleteOwnPost, markThreadRead } from './postCommands';
import { getThread, listFollowedThreads, listReplies } from './postQueries';

const REPLIES_PER_USER = { name: 'replies-per-user', maxHits: 60, windowMs: HOUR_MS };

export function registerPostRoutes(app: App, context: ServerContext): void {
  const schema = { params: idParamsSchema };
  const pageSchemas = { querystring: pageQuerySchema, response: { 200: postPageSchema } };
  const response = { 200: postSchema };

  app.get('/me/threads', { schema: pageSchemas }, ({ userId, query }) =>
    listFollowedThreads(context, userId, query.cursor),
  );

  app.get('/posts/:id', { schema: { ...schema, response } }, ({ userId, params }) =>
    getThread(context, userId, params.id),
  );

  app.delete('/posts/:id', { schema }, async ({ userId, params }, reply) => {
    await deleteOwnPost(context, userId, params.id);
    return reply.status(204).send();
  });

  app.get(
    '/posts/:id/replies',
    { schema: { ...schema, ...pageSchemas } },
    ({ userId, params, query }) => listReplies(context, userId, params.id, query.cursor),
  );

  app.post(
    '/posts/:id/replies',
    { schema: { ...schema, body: newReplySchema, response } },
    async ({ userId, params, body }) => {
      await enforceRateLimit(context, REPLIES_PER_USER, userId);
      return createReply(context, userId, params.id, body);
    },
  );

  app.post(
    '/posts/:id/read',
    { schema: { ...schema, body: readRequestSchema } },
    async ({ userId, params, body }, reply) => {
      await markThreadRead(context, userId, params.id, body.sequence);
      return reply.status(204).send();
    },
  );

  app.post('/posts/:id/block', { schema }, async ({ userId, params }, reply) => {
    await blockPostAuthor(context, userId, params.id);
    return reply.status(204).send();
  });
}
