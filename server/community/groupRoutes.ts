import {
  communityOverviewSchema,
  groupIdSchema,
  groupQuerySchema,
  mentorPageSchema,
  mentorProfileSchema,
  newThreadSchema,
  postPageSchema,
  postSchema,
} from '@aydede/core/community';
import { pageQuerySchema } from '@aydede/core/social';
import { HOUR_MS } from '@aydede/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { isModerator } from '../moderation/moderators';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { listGroups, requireMentorEligibility } from './groups';
import { deleteMentor, listMentors, saveMentor } from './mentors';
import { createThread } from './postCommands';
import { countUnreadThreads, listGroupThreads } from './postQueries';

const THREADS_PER_USER = { name: 'threads-per-user', maxHits: 10, windowMs: HOUR_MS };

const groupParamsSchema = z.object({ id: groupIdSchema });

export function registerGroupRoutes(app: App, context: ServerContext): void {
  const pageRequest = { params: groupParamsSchema, querystring: pageQuerySchema };

  app.get(
    '/groups',
    { schema: { querystring: groupQuerySchema, response: { 200: communityOverviewSchema } } },
    async ({ userId, query }) => ({
      groups: await listGroups(context, userId, query.babyId),
      unreadThreadCount: await countUnreadThreads(context, userId),
      isModerator: await isModerator(context, userId),
    }),
  );

  app.get(
    '/groups/:id/posts',
    { schema: { ...pageRequest, response: { 200: postPageSchema } } },
    ({ userId, params, query }) => listGroupThreads(context, userId, params.id, query.cursor),
  );

  app.post(
    '/groups/:id/posts',
    { schema: { params: groupParamsSchema, body: newThreadSchema, response: { 200: postSchema } } },
    async ({ userId, params, body }) => {
      await enforceRateLimit(context, THREADS_PER_USER, userId);
      return createThread(context, userId, params.id, body);
    },
  );

  app.get(
    '/groups/:id/mentors',
    { schema: { ...pageRequest, response: { 200: mentorPageSchema } } },
    ({ userId, params, query }) => listMentors(context, userId, params.id, query.cursor),
  );

  app.put(
    '/groups/:id/mentors/me',
    { schema: { params: groupParamsSchema, body: mentorProfileSchema } },
    async ({ userId, params, body }, reply) => {
      await requireMentorEligibility(context, userId, params.id);
      await saveMentor(context, userId, params.id, body.intro);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/groups/:id/mentors/me',
    { schema: { params: groupParamsSchema } },
    async ({ userId, params }, reply) => {
      await deleteMentor(context, userId, params.id);
      return reply.status(204).send();
    },
  );
}
