import { afterAll, expect, it } from 'vitest';
import { runStatement } from '../../dev/server/database';
import { createApiClient } from '../support/apiClient';
import { startReleaseServer } from '../support/releaseServer';
import { setUpTestServer } from '../support/serverFixture';
import { openSocket } from '../support/socketClient';
import { createEventChange, pullRecords, pushChanges } from '../support/syncRequests';
import { createEmail } from '../support/testServer';

const first = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const second = await startReleaseServer(first.environment);
afterAll(() => second.stop());

const POLL_OPTIONS = { timeout: 20_000 };

const createSecondApi = (user?) => createApiClient(second.url, user?.session.token);

function terminateDatabaseConnections() {
  return runStatement(
    first.environment.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid != pg_backend_pid()`,
  );
}

async function expectCrossProcessDelivery({ owner, carer, baby }) {
  const { messages } = await openSocket(second.url, carer.session.token);
  await pushChanges(owner.api, baby, [createEventChange()]);
  await expect
    .poll(() => messages, POLL_OPTIONS)
    .toEqual([{ type: 'ready' }, { type: 'care.changed', babyId: baby.id, revision: 1 }]);
}

it('announces a write on one process to a socket on the other', async () => {
  await expectCrossProcessDelivery(await first.createFamily());
});

it('closes a socket on one process when the account is deleted on the other', async () => {
  const user = await first.createUser();
  const { closeCode } = await openSocket(second.url, user.session.token);
  await user.api.delete('/me');
  expect(await closeCode).toBe(4401);
});

it('shares a rate limit', async () => {
  const body = { email: createEmail() };
  for (let index = 0; index < 5; index++) await first.api.post('/auth/email-code', body);
  expect((await createSecondApi().post('/auth/email-code', body)).status).toBe(429);
});

it('shares a quota under parallel requests', async () => {
  const { owner, baby } = await first.createFamily();
  const apis = [owner.api, createSecondApi(owner)];
  const body = { babyId: baby.id, text: 'She wakes up every hour at night', language: 'en' };
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, index) => apis[index % 2].post('/ai/explainer', body)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill(429),
  ]);
});

it('stores each retried write once after the database connections are cut', async () => {
  const { owner, baby } = await first.createFamily();
  const api = createSecondApi(owner);
  const changes = Array.from({ length: 40 }, () => createEventChange());
  const { closeCode } = await openSocket(second.url, owner.session.token);
  const writes = changes.map(async (change) => {
    await expect
      .poll(async () => (await pushChanges(api, baby, [change])).status, POLL_OPTIONS)
      .toBe(200);
  });
  await Promise.any(writes);
  await terminateDatabaseConnections();
  await Promise.all([...writes, closeCode]);
  expect(await pullRecords(api, baby)).toHaveLength(changes.length);
});

it('makes clients resync and delivers again after the listener connection is cut', async () => {
  const family = await first.createFamily();
  const { closeCode } = await openSocket(second.url, family.carer.session.token);
  await terminateDatabaseConnections();
  expect(await closeCode).toBe(1012);
  await expectCrossProcessDelivery(family);
});
