import {
  DAY_MS,
  getDayInterval,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '@aydede/core/time';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { TIME_ZONE } from '../../../test/support/testServer';
import { runWithQuota } from '../quota';

const server = await setUpTestServer({
  extendApp(app, context) {
    app.post('/counted', ({ userId }) =>
      runWithQuota(context, userId, 'briefing', async () => ({})),
    );
  },
});
const tomorrow = getDayInterval(getLocalDate(Date.now() + DAY_MS, TIME_ZONE), TIME_ZONE);

beforeEach(() => {
  server.clock.offsetMs = tomorrow.startMs + 14 * HOUR_MS - Date.now();
});

/** Makes `attemptCount` concurrent attempts and returns how many were allowed. */
async function countAllowed(user, quotaName, attemptCount) {
  const attempts = Array.from({ length: attemptCount }, () =>
    runWithQuota(server.context, user.id, quotaName, async () => 'done'),
  );
  return (await Promise.allSettled(attempts)).filter(({ value }) => value === 'done').length;
}

it.each([
  ['assistant', 10],
  ['explainer', 5],
  ['briefing', 2],
])('limits 20 concurrent %s requests to %i on the free plan', async (quotaName, limit) => {
  expect(await countAllowed(await server.createUser(), quotaName, 20)).toBe(limit);
});

it.each([
  ['assistant', 35],
  ['explainer', 30],
  ['briefing', 20],
])('allows a trial user %s %i times out of 35', async (quotaName, expectedCount) => {
  const user = await server.createUser();
  await user.api.post('/billing/trial');
  expect(await countAllowed(user, quotaName, 35)).toBe(expectedCount);
});

it('answers 429 with the limit and the next local midnight', async () => {
  const user = await server.createUser();
  await countAllowed(user, 'briefing', 2);
  expect(await user.api.post('/counted')).toMatchObject({
    status: 429,
    body: { code: 'quota_exceeded', limit: 2, resetsAt: toInstant(tomorrow.endMs) },
  });
});

it('does not count a failed request', async () => {
  const user = await server.createUser();
  const failWork = () => Promise.reject(new Error('work failed'));
  await expect(runWithQuota(server.context, user.id, 'briefing', failWork)).rejects.toThrow(
    'work failed',
  );
  expect(await countAllowed(user, 'briefing', 3)).toBe(2);
});

it('resets a daily quota at local midnight', async () => {
  const user = await server.createUser();
  await countAllowed(user, 'briefing', 2);
  server.clock.offsetMs += 10 * HOUR_MS;
  expect(await countAllowed(user, 'briefing', 3)).toBe(2);
});

it('gives no extra uses for moving to a time zone where it is already the next day', async () => {
  const user = await server.createUser();
  await countAllowed(user, 'briefing', 2);
  await user.api.patch('/me', { timeZone: 'Pacific/Kiritimati' });
  expect(await countAllowed(user, 'briefing', 1)).toBe(0);
});

it('frees each hourly use one hour after it was made', async () => {
  const user = await server.createUser();
  await countAllowed(user, 'assistant', 4);
  server.clock.offsetMs += 30 * MINUTE_MS;
  await countAllowed(user, 'assistant', 6);
  server.clock.offsetMs += 31 * MINUTE_MS;
  expect(await countAllowed(user, 'assistant', 10)).toBe(4);
});

it('reports when each use expires', async () => {
  const user = await server.createUser();
  await countAllowed(user, 'explainer', 1);
  expect((await user.api.get('/me/usage')).body).toEqual({
    assistant: [],
    explainer: [toInstant(tomorrow.endMs)],
    briefing: [],
  });
});
