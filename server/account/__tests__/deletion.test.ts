import { SOCKET_UNAUTHORIZED_CODE } from '@aydede/core/realtime';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { openSocket } from '../../../test/support/socketClient';

const server = await setUpTestServer();
const DIAPER = { type: 'diaper', diaper: 'wet', startAt: '2026-01-10T09:00:00.000Z' };

const renewSession = ({ session }) =>
  server.api.post('/auth/refresh', { refreshToken: session.refreshToken });

it('refuses the tokens of every session at once', async () => {
  const user = await server.createUser();
  const otherPhone = await server.createUser({ email: user.email });
  await user.api.delete('/me');
  expect((await otherPhone.api.get('/babies')).status).toBe(401);
});

it('closes open sockets', async () => {
  const user = await server.createUser();
  const { closeCode } = await openSocket(server.url, user.session.token);
  await user.api.delete('/me');
  expect(await closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
});

it('tells a phone that renews its token that the account was deleted', async () => {
  const user = await server.createUser();
  await user.api.delete('/me');
  expect(await renewSession(user)).toMatchObject({ status: 401, body: { isAccountDeleted: true } });
});

it('does not report an account as deleted merely because the database lacks it', async () => {
  const user = await server.createUser();
  await server.context.pool.query('delete from users where id = $1', [user.id]);
  expect(await renewSession(user)).toMatchObject({
    status: 401,
    body: { isAccountDeleted: false },
  });
});

it('refuses a sign-in code that was sent before the deletion', async () => {
  const { api, email } = await server.createUser();
  await server.api.post('/auth/email-code', { email });
  await api.delete('/me');
  const code = server.mail.getLatestCode(email);
  expect((await server.api.post('/auth/verify', { email, code })).status).toBe(401);
});

it('starts an empty account when the same address signs in again', async () => {
  const { owner } = await server.createFamily();
  await owner.api.delete('/me');
  const newUser = await server.createUser({ email: owner.email });
  expect(newUser.id).not.toBe(owner.id);
  expect((await newUser.api.get('/babies')).body.babies).toEqual([]);
});

it("removes the owner's baby from the co-carer, whose account survives", async () => {
  const { owner, carer } = await server.createFamily();
  const { messages } = await openSocket(server.url, carer.session.token);
  await owner.api.delete('/me');
  await expect.poll(() => messages, { timeout: 20_000 }).toContainEqual({ type: 'babies.changed' });
  expect((await carer.api.get('/babies')).body.babies).toEqual([]);
});

it("keeps a deleted co-carer's records without the name", async () => {
  const { owner, carer, baby } = await server.createFamily();
  await server.seedRecords(carer, baby, 'careEvent', [DIAPER]);
  await carer.api.delete('/me');
  const { body } = await owner.api.get('/me/export');
  expect(body.events).toMatchObject([DIAPER]);
  expect(JSON.stringify(body)).not.toContain(`"${carer.displayName}"`);
});
