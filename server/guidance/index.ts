import { idParamsSchema } from '@aydede/core/fields';
import {
  createGuidanceRequestSchema,
  createHistoryPageSchema,
  EXCHANGE_SCHEMAS,
  GUIDANCE_KINDS,
  historyQuerySchema,
  type GuidanceKind,
  type GuidanceReplies,
} from '@aydede/core/guidance';
import { toInstant } from '@aydede/core/time';
import type { ServerArea } from '../area';
import { requireMember } from '../babies/access';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { runWithQuota } from '../quotas/quota';
import {
  aiRequestsExportSection,
  deleteAiRequests,
  listAiRequests,
  saveAiRequest,
} from './history';

const HISTORY_PAGE_SIZE = 20;

function registerQuestionRoute(app: App, context: ServerContext, kind: GuidanceKind): void {
  const schema = {
    body: createGuidanceRequestSchema(kind),
    response: { 200: EXCHANGE_SCHEMAS[kind] },
  };
  app.post(`/ai/${kind}`, { schema }, async ({ userId, body }) => {
    const access = await requireMember(context, userId, body.babyId);
    // Loaded on first use, because building the search index would delay every start.
    const { REPLY_CREATORS } = await import('./replies');
    return runWithQuota(context, userId, kind, async () => {
      const reply = await REPLY_CREATORS[kind](context, { ...body, userId, access });
      const id = await saveAiRequest(context, access, {
        userId,
        kind,
        input: body.text,
        output: reply,
      });
      return { ...reply, id, text: body.text, createdAt: toInstant(context.getNowMs()) };
    });
  });
}

function registerHistoryRoutes(app: App, context: ServerContext, kind: GuidanceKind): void {
  const path = `/babies/:id/ai/${kind}`;
  const schema = {
    params: idParamsSchema,
    querystring: historyQuerySchema,
    response: { 200: createHistoryPageSchema(kind) },
  };

  app.get(path, { schema }, async ({ userId, params, query }) => {
    const { babyId } = await requireMember(context, userId, params.id);
    const filter = { userId, babyId, kind, beforeSequence: query.cursor };
    const requests = await listAiRequests<GuidanceReplies[GuidanceKind]>(
      context,
      filter,
      HISTORY_PAGE_SIZE + 1,
    );
    const page = requests.slice(0, HISTORY_PAGE_SIZE);
    return {
      exchanges: page.map(({ id, createdAt, input, output }) => ({
        ...output,
        id,
        createdAt,
        text: input,
      })),
      nextCursor: requests.length > page.length ? (page.at(-1)?.sequence ?? null) : null,
    };
  });

  app.delete(path, { schema: { params: idParamsSchema } }, async ({ userId, params }, reply) => {
    const { babyId } = await requireMember(context, userId, params.id);
    await deleteAiRequests(context, { userId, babyId, kind });
    return reply.status(204).send();
  });
}

export const guidanceArea: ServerArea = {
  exportSections: [aiRequestsExportSection],
  registerRoutes(app, context) {
    if (context.settings.MODEL_URL && !context.settings.MODEL_NAME) {
      throw new Error('MODEL_NAME: must be set when MODEL_URL is set');
    }
    for (const kind of GUIDANCE_KINDS) {
      registerQuestionRoute(app, context, kind);
      registerHistoryRoutes(app, context, kind);
    }
  },
};
