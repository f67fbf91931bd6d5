import { DAY_MS, MINUTE_MS } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { getUser } from '../../users/queries';

const server = await setUpTestServer();
const getPlan = async (user) => (await getUser(server.context, user.id)).plan;

it('ends the trial by the clock after 7 days', async () => {
  const user = await server.createUser();
  await user.api.post('/billing/trial');
  server.clock.offsetMs = 7 * DAY_MS - MINUTE_MS;
  expect(await getPlan(user)).toBe('trial');
  server.clock.offsetMs = 7 * DAY_MS;
  expect(await getPlan(user)).toBe('free');
});

it('falls back to free on cancellation and keeps the data', async () => {
  const { owner } = await server.createFamily();
  await owner.api.post('/billing/trial');
  expect((await owner.api.delete('/billing/trial')).body.plan).toBe('free');
  expect((await owner.api.get('/babies')).body.babies).toHaveLength(1);
});

it('refuses a second trial', async () => {
  const user = await server.createUser();
  await user.api.post('/billing/trial');
  await user.api.delete('/billing/trial');
  expect((await user.api.post('/billing/trial')).body.code).toBe('trial_used');
});

it('keeps the trial available after a cancellation before it started', async () => {
  const user = await server.createUser();
  await user.api.delete('/billing/trial');
  expect((await user.api.post('/billing/trial')).body.plan).toBe('trial');
});

it("does not grant Premium on the client's word", async () => {
  const user = await server.createUser();
  await user.api.post('/dev/premium');
  await user.api.patch('/me', { plan: 'premium', premiumEndsAt: '2099-01-01T00:00:00Z' });
  await user.api.post('/billing/purchases', { store: 'appStore', signedData: 'paid' });
  expect(await getPlan(user)).toBe('free');
});

it('offers no store without keys in the settings', async () => {
  const user = await server.createUser();
  expect((await user.api.get('/billing/stores')).body.stores).toEqual([]);
});
