import type { ServerContext } from '@aydede/server/context';
import type { App } from '@aydede/server/http/app';
import cors from '@fastify/cors';
import { registerLocalBillingRoutes } from './localBillingRoutes';

/** Adds what only the development server has. */
export async function extendDevApp(app: App, context: ServerContext): Promise<void> {
  // The browser preview runs on another origin; the phone app needs neither header.
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  registerLocalBillingRoutes(app, context);
}
