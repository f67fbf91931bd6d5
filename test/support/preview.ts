import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { TIME_ZONE } from './testServer';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves the output of `npm run build:preview` on a loopback port. */
export async function startPreviewServer() {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: PREVIEW_DIRECTORY, maxAge: '1h', immutable: true });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await app.listen({ host: '127.0.0.1', port: 0 });
  // WebAuthn accepts `localhost` as a relying party, but no IP address.
  return { url: `http://localhost:${app.server.address().port}`, stop: () => app.close() };
}

/** Returns the browser context options of a phone that is signed in as `user`, if given. */
export function getPhoneOptions({
  previewUrl,
  apiUrl,
  user = undefined,
  language = 'en',
  width = 390,
  timeZone = TIME_ZONE,
}) {
  const localStorage = [{ name: 'apiUrl', value: apiUrl }];
  if (user) localStorage.push({ name: 'session', value: JSON.stringify(user.session) });
  return {
    baseURL: previewUrl,
    viewport: { width, height: width === 320 ? 568 : 844 },
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    timezoneId: timeZone,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  };
}
