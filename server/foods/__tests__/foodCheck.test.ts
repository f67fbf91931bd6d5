import { addMonthsToDate, getLocalDate } from '@aydede/core/time';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { TIME_ZONE } from '../../../test/support/testServer';
import { listAiRequests } from '../../guidance/history';

const server = await setUpTestServer();

const createFamily = () =>
  server.createFamily({ birthDate: addMonthsToDate(getLocalDate(Date.now(), TIME_ZONE), -8) });

const requestCheck = (user, baby, food, language = 'en') =>
  user.api.post('/ai/food', { babyId: baby.id, food, language });

test('answers with a verdict, a reason and the notice in the requested language', async () => {
  const { owner, baby } = await createFamily();
  const { body } = await requestCheck(owner, baby, 'ballı yoğurt', 'tr');
  expect(body).toMatchObject({
    verdict: 'not_yet',
    reason: expect.stringContaining('botulizm'),
    urgent: false,
    notice: expect.stringContaining('doktor'),
  });
});

test("shows the co-carer's recorded reaction", async () => {
  const { owner, carer, baby } = await createFamily();
  await server.seedRecords(carer, baby, 'foodTrial', [
    { id: 'egg', foodCode: 'egg', date: baby.birthDate, reaction: 'rash' },
  ]);
  const { body } = await requestCheck(owner, baby, 'egg');
  expect(body).toMatchObject({ verdict: 'not_yet', reason: expect.stringContaining('rash') });
});

test('applies a recorded allergy', async () => {
  const { owner, baby } = await createFamily();
  await server.seedRecords(owner, baby, 'allergy', [{ substance: 'İnek sütü', severity: 'mild' }]);
  expect((await requestCheck(owner, baby, 'yogurt')).body.verdict).toBe('not_yet');
});

test('marks a red flag in the text as urgent', async () => {
  const { owner, baby } = await createFamily();
  expect((await requestCheck(owner, baby, 'ate egg and her lips are blue')).body.urgent).toBe(true);
});

test('refuses the eleventh check in an hour on the free plan', async () => {
  const { owner, baby } = await createFamily();
  for (let index = 0; index < 10; index++) await requestCheck(owner, baby, 'pear');
  expect(await requestCheck(owner, baby, 'pear')).toMatchObject({
    status: 429,
    body: { quota: 'assistant' },
  });
});

test("stores the check in the user's request history", async () => {
  const { owner, baby } = await createFamily();
  await requestCheck(owner, baby, 'pear');
  expect(await listAiRequests(server.context, { userId: owner.id }, 10)).toMatchObject([
    { kind: 'food', input: 'pear', output: { verdict: 'suitable' } },
  ]);
});

test('refuses a user who is not a member', async () => {
  const { baby } = await createFamily();
  expect((await requestCheck(await server.createUser(), baby, 'pear')).status).toBe(403);
});

test.each([
  ['blank', '  '],
  ['too long', 'a'.repeat(201)],
  ['NUL', 'pear\0'],
])('rejects %s text', async (_label, food) => {
  const { owner, baby } = await createFamily();
  expect((await requestCheck(owner, baby, food)).status).toBe(400);
});
