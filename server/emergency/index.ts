import {
  emergencyCardSchema,
  emergencyCardUpdateSchema,
  renderCardPage,
  renderUnavailablePage,
} from '@aydede/core/emergency';
import { idParamsSchema, languageSchema } from '@aydede/core/fields';
import type { Language } from '@aydede/core/text';
import { z } from 'zod';
import type { ServerArea } from '../area';
import { requireMember } from '../babies/access';
import { findPublicCard, getCard, listCards, updateCard } from './queries';
import { emergencyCards } from './tables';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

const cardRouteSchema = { params: idParamsSchema, response: { 200: emergencyCardSchema } };
const pageRouteSchema = {
  params: z.object({ token: z.string() }),
  querystring: z.object({ lang: languageSchema.optional() }),
  produces: ['text/html'],
  response: { 200: z.string(), 404: z.string() },
};

/** Browsers list languages by preference. A reader of neither language gets English. */
function getReaderLanguage(acceptLanguage = ''): Language {
  return /(?:^|,) *(tr|en)\b/.exec(acceptLanguage.toLowerCase())?.[1] === 'tr' ? 'tr' : 'en';
}

export const emergencyArea: ServerArea = {
  exportSections: [
    {
      name: 'emergencyCards',
      tables: [emergencyCards],
      async *readBatches(context, userId) {
        // The token is a credential, and an export file may be passed on.
        yield (await listCards(context, userId)).map(({ publicToken, url, ...card }) => card);
      },
    },
  ],
  registerRoutes(app, context) {
    app.get('/babies/:id/emergency-card', { schema: cardRouteSchema }, async ({ userId, params }) =>
      getCard(context, await requireMember(context, userId, params.id)),
    );

    app.put(
      '/babies/:id/emergency-card',
      { schema: { ...cardRouteSchema, body: emergencyCardUpdateSchema } },
      async ({ userId, params, body }) =>
        updateCard(context, await requireMember(context, userId, params.id), body),
    );

    app.post(
      '/babies/:id/emergency-card/token',
      { schema: cardRouteSchema },
      async ({ userId, params }) => {
        const access = await requireMember(context, userId, params.id);
        return updateCard(context, access, {}, { shouldReplaceToken: true });
      },
    );

    app.get(
      '/card/:token',
      { config: { isPublic: true }, schema: pageRouteSchema },
      async ({ params, query, headers }, reply) => {
        const language = query.lang ?? getReaderLanguage(headers['accept-language']);
        const card = await findPublicCard(context, params.token);
        reply.headers(PAGE_HEADERS);
        if (!card) return reply.status(404).send(renderUnavailablePage(language));
        return renderCardPage(card, language);
      },
    );
  },
};
