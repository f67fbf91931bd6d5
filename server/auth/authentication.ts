import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { verifyAccessToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
  interface FastifyContextConfig {
    /** Exempts the route from the bearer token check. */
    isPublic?: boolean;
  }
}

/** Requires a valid bearer token on every route that does not set `config.isPublic`. */
export function registerAuthentication(app: App, context: ServerContext): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const identity = await verifyAccessToken(context, token);
    request.userId = identity.userId;
    request.sessionId = identity.sessionId;
  });
}
