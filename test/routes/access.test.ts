import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/serverFixture';
import { callRoute, createResources, createRouteCollector, createSampleInput } from './routeTable';

const { routes, extendApp } = createRouteCollector();
const server = await setUpTestServer({ extendApp });
const resources = await createResources(server, await server.createFamily());
const { owner, carer: removedCarer, baby } = resources;
const stranger = await server.createUser();
const deletedUser = await server.createUser();
await owner.api.delete(`/babies/${baby.id}/members/${removedCarer.id}`);
await deletedUser.api.delete('/me');

function isAboutBaby(route) {
  // Its babyId only picks which of the caller's own babies orders the list.
  if (route.name === 'GET /groups') return false;
  const { query, body } = createSampleInput(route, resources);
  return (
    /^\/(babies\/:id|photos)/.test(route.url) ||
    'babyId' in query ||
    (route.method === 'POST' && Boolean(body?.babyId))
  );
}

const privateRoutes = routes.filter((route) => !route.isPublic);
const babyRoutes = privateRoutes.filter(isAboutBaby);
const restrictedRoutes = privateRoutes.filter(({ name }) =>
  /\/moderation|\/conversations\/:id|^(PUT|DELETE) \/(posts|listings)\/:id/.test(name),
);

const getStatus = async ({ api }, route) =>
  (await callRoute(api, route, createSampleInput(route, resources))).status;

it('has no public routes other than these', () => {
  expect(
    routes
      .filter((route) => route.isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /card/:token',
    'GET /health',
    'GET /images/:id/:variant',
    'POST /auth/email-code',
    'POST /auth/passkey',
    'POST /auth/passkey/options',
    'POST /auth/refresh',
    'POST /auth/verify',
    'POST /billing/app-store/notifications',
  ]);
});

it.each(privateRoutes)('$name refuses a request without a token', async (route) => {
  expect(await getStatus(server, route)).toBe(401);
});

it.each(privateRoutes)("$name refuses a deleted account's token", async (route) => {
  expect(await getStatus(deletedUser, route)).toBe(401);
});

it.each([...babyRoutes, ...restrictedRoutes])('$name refuses a stranger', async (route) => {
  expect(await getStatus(stranger, route)).toBeOneOf([403, 404]);
});

it.each(babyRoutes)('$name refuses a removed carer', async (route) => {
  expect(await getStatus(removedCarer, route)).toBeOneOf([403, 404]);
});

it.each(routes)(
  "$name tells a stranger nothing of another family's baby or email",
  async (route) => {
    const { api } = await server.createUser();
    const { status, body } = await callRoute(
      api,
      route,
      createSampleInput(route, {
        ...resources,
        valuesByField: { babyId: baby.id, language: 'en' },
      }),
    );
    expect(status).toBeLessThan(500);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`${baby.name}|${owner.email}`));
  },
);
