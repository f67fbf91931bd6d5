import { idParamsSchema } from '@aydede/core/fields';
import {
  conversationPageSchema,
  conversationSchema,
  messagePageSchema,
  messageSchema,
  unreadCountSchema,
} from '@aydede/core/market';
import { newMessageSchema, pageQuerySchema, readRequestSchema } from '@aydede/core/social';
import { HOUR_MS } from '@aydede/core/time';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  openConversation,
} from './conversations';
import { listMessages, markMessagesRead, sendMessage } from './messages';

const MESSAGES_PER_USER = { name: 'messages-per-user', maxHits: 200, windowMs: HOUR_MS };

export function registerConversationRoutes(app: App, context: ServerContext): void {
  const schema = { params: idParamsSchema, response: { 200: conversationSchema } };

  app.post('/listings/:id/conversations', { schema }, ({ userId, params }) =>
    openConversation(context, userId, params.id),
  );

  app.get('/conversations/:id', { schema }, ({ userId, params }) =>
    getConversation(context, userId, params.id),
  );

  app.get(
    '/conversations',
    { schema: { querystring: pageQuerySchema, response: { 200: conversationPageSchema } } },
    ({ userId, query }) => listConversations(context, userId, query.cursor),
  );

  app.get(
    '/me/unread-messages',
    { schema: { response: { 200: unreadCountSchema } } },
    async ({ userId }) => ({
      unreadCount: await countUnreadMessages(context, userId),
    }),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async ({ userId, params, query }) => {
      const conversation = await getConversation(context, userId, params.id);
      return listMessages(context, userId, { ...query, conversationId: conversation.id });
    },
  );

  app.post(
    '/conversations/:id/messages',
    {
      schema: { params: idParamsSchema, body: newMessageSchema, response: { 200: messageSchema } },
    },
    async ({ userId, params, body }) => {
      await enforceRateLimit(context, MESSAGES_PER_USER, userId);
      return sendMessage(context, userId, await getConversation(context, userId, params.id), body);
    },
  );

  app.post(
    '/conversations/:id/read',
    { schema: { params: idParamsSchema, body: readRequestSchema } },
    async ({ userId, params, body }, reply) => {
      const conversation = await getConversation(context, userId, params.id);
      await markMessagesRead(context, userId, conversation, body.sequence);
      return reply.status(204).send();
    },
  );
}
