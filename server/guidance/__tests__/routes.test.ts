import { MEDICAL_NOTICE } from '@aydede/core/safety';
import { HOUR_MS, toInstant } from '@aydede/core/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';

const server = await setUpTestServer();

async function createFamily() {
  const family = await server.createFamily();
  const babyId = family.baby.id;
  return {
    ...family,
    postQuestion: (kind, text, user = family.owner) =>
      user.api.post(`/ai/${kind}`, { babyId, text, language: 'en' }),
    listQuestions: async (kind, user = family.owner) =>
      (await user.api.get(`/babies/${babyId}/ai/${kind}`)).body.exchanges.map(({ text }) => text),
  };
}

describe.each([
  ['explainer', 5, 500],
  ['assistant', 10, 2000],
])('/ai/%s', (kind, freeLimit, maxLength) => {
  it('carries the notice', async () => {
    const { postQuestion } = await createFamily();
    expect((await postQuestion(kind, 'hiccups')).body).toMatchObject({
      urgent: false,
      notice: MEDICAL_NOTICE.en,
    });
  });

  it('marks a red flag as urgent', async () => {
    const { postQuestion } = await createFamily();
    expect((await postQuestion(kind, 'nefes alamıyor')).body.urgent).toBe(true);
  });

  it('refuses a user who is not a member', async () => {
    const { postQuestion } = await createFamily();
    expect((await postQuestion(kind, 'hiccups', await server.createUser())).status).toBe(403);
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(maxLength + 1)],
  ])('refuses text that is %s', async (_, text) => {
    const { postQuestion } = await createFamily();
    expect((await postQuestion(kind, text)).status).toBe(400);
  });

  it('answers 429 past the free quota', async () => {
    const { postQuestion } = await createFamily();
    const replies = await Promise.all(
      Array.from({ length: freeLimit + 1 }, () => postQuestion(kind, 'hiccups')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(freeLimit).fill(200),
      429,
    ]);
  });

  it('lists the history newest first', async () => {
    const { postQuestion, listQuestions } = await createFamily();
    await postQuestion(kind, 'hiccups');
    await postQuestion(kind, 'teething');
    expect(await listQuestions(kind)).toEqual(['teething', 'hiccups']);
  });

  it('hides the history from the other carer', async () => {
    const { postQuestion, listQuestions, carer } = await createFamily();
    await postQuestion(kind, 'I feel low');
    expect(await listQuestions(kind, carer)).toEqual([]);
  });

  it("deletes only the caller's history", async () => {
    const { postQuestion, listQuestions, owner, carer, baby } = await createFamily();
    await postQuestion(kind, 'hiccups');
    await postQuestion(kind, 'teething', carer);
    await owner.api.delete(`/babies/${baby.id}/ai/${kind}`);
    expect([await listQuestions(kind), await listQuestions(kind, carer)]).toEqual([
      [],
      ['teething'],
    ]);
  });
});

it('stores questions encrypted', async () => {
  const { postQuestion, baby } = await createFamily();
  await postQuestion('assistant', 'hiccups');
  const { rows } = await server.context.pool.query(
    'select payload from ai_requests where baby_id = $1',
    [baby.id],
  );
  expect(rows[0].payload.includes('hiccups')).toBe(false);
});

it('answers from synced records', async () => {
  const { postQuestion, carer, baby } = await createFamily();
  await server.seedRecords(carer, baby, 'careEvent', [
    { type: 'bottle', amountMl: 135, startAt: toInstant(Date.now() - HOUR_MS) },
  ]);
  expect((await postQuestion('assistant', 'When was the last feed?')).body.answer).toContain(
    '135 ml',
  );
});

it('starts a new conversation after two hours', async () => {
  const { postQuestion, owner } = await createFamily();
  await postQuestion('assistant', 'She swallowed a battery');
  server.clock.offsetMs = 2 * HOUR_MS;
  const { body } = await postQuestion(
    'assistant',
    'Hello',
    await server.createUser({ email: owner.email }),
  );
  expect(body.urgent).toBe(false);
});
