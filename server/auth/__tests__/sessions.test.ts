import { MINUTE_MS } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { openSocket } from '../../../test/support/socketClient';

const server = await setUpTestServer();

const renewSession = ({ refreshToken }) => server.api.post('/auth/refresh', { refreshToken });

it('refuses an access token after 15 minutes', async () => {
  const user = await server.createUser();
  server.clock.offsetMs = 16 * MINUTE_MS;
  expect((await user.api.get('/me')).status).toBe(401);
});

it('refuses an expired access token that it has accepted before', async () => {
  const user = await server.createUser();
  await user.api.get('/me');
  server.clock.offsetMs = 16 * MINUTE_MS;
  expect((await user.api.get('/me')).status).toBe(401);
});

it('returns the same successor when a renewal is repeated', async () => {
  const { session } = await server.createUser();
  const first = await renewSession(session);
  expect(await renewSession(session)).toMatchObject({
    status: 200,
    body: { refreshToken: first.body.refreshToken },
  });
});

it('refuses a refresh token once its successor has been used', async () => {
  const { session } = await server.createUser();
  await renewSession((await renewSession(session)).body);
  expect((await renewSession(session)).status).toBe(401);
});

it('revokes both tokens and the socket on sign-out', async () => {
  const user = await server.createUser();
  const { closeCode } = await openSocket(server.url, user.session.token);
  await user.api.post('/auth/sign-out');
  expect([
    (await user.api.get('/me')).status,
    (await renewSession(user.session)).status,
    await closeCode,
  ]).toEqual([401, 401, 4401]);
});
