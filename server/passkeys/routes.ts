import { sessionSchema } from '@aydede/core/auth';
import { idParamsSchema } from '@aydede/core/fields';
import {
  creationOptionsSchema,
  newPasskeySchema,
  passkeyListSchema,
  passkeySchema,
  passkeySignInSchema,
  requestOptionsSchema,
} from '@aydede/core/passkeys';
import { MINUTE_MS } from '@aydede/core/time';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { enforceRateLimit, getClientKey } from '../rateLimits/rateLimit';
import { deletePasskey, listPasskeys } from './queries';
import { createRegistrationOptions, registerPasskey } from './registration';
import { createSignInOptions, signInWithPasskey } from './signIn';

const REQUESTS_PER_CLIENT = {
  name: 'passkey-requests-per-client',
  maxHits: 240,
  windowMs: 10 * MINUTE_MS,
};

export function registerPasskeyRoutes(app: App, context: ServerContext): void {
  const config = { isPublic: true };
  const preHandler = (request: FastifyRequest) =>
    enforceRateLimit(context, REQUESTS_PER_CLIENT, getClientKey(request));

  app.post(
    '/auth/passkey/options',
    { config, preHandler, schema: { response: { 200: requestOptionsSchema } } },
    () => createSignInOptions(context),
  );

  app.post(
    '/auth/passkey',
    { config, preHandler, schema: { body: passkeySignInSchema, response: { 200: sessionSchema } } },
    ({ body }) => signInWithPasskey(context, body.credential),
  );

  app.post(
    '/me/passkeys/options',
    { preHandler, schema: { response: { 200: creationOptionsSchema } } },
    ({ userId }) => createRegistrationOptions(context, userId),
  );

  app.post(
    '/me/passkeys',
    { preHandler, schema: { body: newPasskeySchema, response: { 200: passkeySchema } } },
    ({ userId, body }) => registerPasskey(context, userId, body),
  );

  app.get(
    '/me/passkeys',
    { schema: { response: { 200: passkeyListSchema } } },
    async ({ userId }) => ({ passkeys: await listPasskeys(context, userId) }),
  );

  app.delete(
    '/me/passkeys/:id',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await deletePasskey(context, userId, params.id);
      return reply.status(204).send();
    },
  );
}
