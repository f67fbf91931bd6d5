import {
  emailCodeRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  SIGN_IN_CODE_TTL_MINUTES,
  verifyRequestSchema,
} from '@aydede/core/auth';
import { DAY_MS, MINUTE_MS } from '@aydede/core/time';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/errors';
import { enforceRateLimit, getClientKey } from '../rateLimits/rateLimit';
import { findOrCreateUser } from '../users/queries';
import { createSession, refreshSession, revokeSession } from './sessions';
import { consumeSignInCode, createSignInCode } from './signInCodes';
import { createSignInMail } from './signInMail';

const CODES_PER_ADDRESS = { name: 'codes-per-address', maxHits: 5, windowMs: 15 * MINUTE_MS };
const DAILY_CODES_PER_ADDRESS = { name: 'daily-codes-per-address', maxHits: 20, windowMs: DAY_MS };
// Mobile carriers put many subscribers behind one IP address, so the client limits are higher.
const CODES_PER_CLIENT = { name: 'codes-per-client', maxHits: 60, windowMs: 10 * MINUTE_MS };
const GUESSES_PER_CLIENT = { name: 'guesses-per-client', maxHits: 120, windowMs: 10 * MINUTE_MS };

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const config = { isPublic: true };
  const response = { 200: sessionSchema };

  app.post(
    '/auth/email-code',
    { config, schema: { body: emailCodeRequestSchema } },
    async (request) => {
      const { email, language } = request.body;
      await enforceRateLimit(context, CODES_PER_CLIENT, getClientKey(request));
      await enforceRateLimit(context, CODES_PER_ADDRESS, email);
      await enforceRateLimit(context, DAILY_CODES_PER_ADDRESS, email);
      const code = await createSignInCode(context, email);
      await context.mail
        .sendMessage(createSignInMail(email, code, language))
        .catch((error: unknown) => {
          request.log.error({ err: error }, 'sending the sign-in code failed');
          throw new HttpError(
            503,
            'mail_unavailable',
            'The mail server did not accept the message',
          );
        });
      return { expiresInMinutes: SIGN_IN_CODE_TTL_MINUTES };
    },
  );

  app.post(
    '/auth/verify',
    { config, schema: { body: verifyRequestSchema, response } },
    async (request) => {
      await enforceRateLimit(context, GUESSES_PER_CLIENT, getClientKey(request));
      if (!(await consumeSignInCode(context, request.body.email, request.body.code))) {
        throw new HttpError(401, 'invalid_code', 'code is incorrect, expired or already used');
      }
      const user = await findOrCreateUser(context, request.body);
      return createSession(context, user.id);
    },
  );

  app.post(
    '/auth/refresh',
    { config, schema: { body: refreshRequestSchema, response } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post('/auth/sign-out', async (request, reply) => {
    await revokeSession(context, request);
    return reply.status(204).send();
  });
}
