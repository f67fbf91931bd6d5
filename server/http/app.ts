import websocket from '@fastify/websocket';
import fastify, { LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Settings } from '../settings';
import { handleError, serializeError } from './errors';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 2048;

function createFastify(settings: Settings) {
  return fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL, serializers: { err: serializeError } },
    // URLs carry emergency-card tokens and photo signatures.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
}

export type App = ReturnType<typeof createFastify>;

export async function createApp(settings: Settings): Promise<App> {
  const app = createFastify(settings);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    reply
      .status(404)
      .send({ code: 'not_found', message: `No ${request.method} route matches the URL` }),
  );
  // Not @fastify/helmet, which rebuilds this middleware for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  return app;
}
