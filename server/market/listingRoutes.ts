import { idParamsSchema } from '@aydede/core/fields';
import {
  listingDetailsSchema,
  listingPageSchema,
  listingQuerySchema,
  listingSchema,
  listingStatusSchema,
  newListingSchema,
} from '@aydede/core/market';
import { pageQuerySchema } from '@aydede/core/social';
import { HOUR_MS } from '@aydede/core/time';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { fileFieldSchema, registerUploadRoutes } from '../images/multipart';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { notifyBuyers } from './conversations';
import {
  createListing,
  deleteListing,
  deleteListingPhoto,
  setListingPhoto,
  setListingStatus,
  updateListing,
} from './listingCommands';
import { getListing, listOwnListings, searchListings } from './listingQueries';

const LISTINGS_PER_USER = { name: 'listings-per-user', maxHits: 30, windowMs: HOUR_MS };

export async function registerListingRoutes(app: App, context: ServerContext): Promise<void> {
  const schema = { params: idParamsSchema };
  const response = { 200: listingSchema };
  const pageResponse = { 200: listingPageSchema };

  app.get(
    '/listings',
    { schema: { querystring: listingQuerySchema, response: pageResponse } },
    ({ userId, query }) => searchListings(context, userId, query),
  );

  app.get(
    '/me/listings',
    { schema: { querystring: pageQuerySchema, response: pageResponse } },
    ({ userId, query }) => listOwnListings(context, userId, query.cursor),
  );

  app.post(
    '/listings',
    { schema: { body: newListingSchema, response } },
    async ({ userId, body }) => {
      const { id = nanoid(), ...details } = body;
      await enforceRateLimit(context, LISTINGS_PER_USER, userId);
      await createListing(context, userId, id, details);
      return getListing(context, userId, id);
    },
  );

  app.get('/listings/:id', { schema: { ...schema, response } }, ({ userId, params }) =>
    getListing(context, userId, params.id),
  );

  app.put(
    '/listings/:id',
    { schema: { ...schema, body: listingDetailsSchema, response } },
    async ({ userId, params, body }) => {
      await updateListing(context, userId, params.id, body);
      return getListing(context, userId, params.id);
    },
  );

  app.put(
    '/listings/:id/status',
    { schema: { ...schema, body: listingStatusSchema, response } },
    async ({ userId, params, body }) => {
      await setListingStatus(context, userId, params.id, body.status);
      await notifyBuyers(context, params.id);
      return getListing(context, userId, params.id);
    },
  );

  await registerUploadRoutes(app, context, (scope) =>
    scope.post(
      '/listings/:id/photo',
      { schema: { ...schema, consumes: ['multipart/form-data'], body: fileFieldSchema, response } },
      async ({ userId, params, body }) => {
        await setListingPhoto(context, userId, params.id, body.file);
        return getListing(context, userId, params.id);
      },
    ),
  );

  app.delete('/listings/:id/photo', { schema }, async ({ userId, params }, reply) => {
    await deleteListingPhoto(context, userId, params.id);
    return reply.status(204).send();
  });

  app.delete('/listings/:id', { schema }, async ({ userId, params }, reply) => {
    await deleteListing(context, userId, params.id);
    return reply.status(204).send();
  });
}
