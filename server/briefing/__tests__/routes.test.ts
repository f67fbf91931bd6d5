import { addDaysToDate } from '@aydede/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { corruptLog, NEXT_DATE, setServerTime, TEST_DATE } from './briefingSupport';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

let owner, carer, baby;

beforeEach(async () => {
  setServerTime(server, '07:00');
  ({ owner, carer, baby } = await server.createFamily());
});

const requestBriefing = (user, language = 'en') =>
  user.api.get(`/babies/${baby.id}/briefing?language=${language}`);
const getBriefing = async (user, language?) => (await requestBriefing(user, language)).body;
const requestFocus = (user, focus) =>
  user.api.post(`/babies/${baby.id}/briefing/personalise`, { focus, language: 'en' });

async function getBriefingOnNextDay(time) {
  setServerTime(server, time, NEXT_DATE);
  return getBriefing(await server.createUser({ email: owner.email }));
}

describe('daily briefing', () => {
  test('a new baby has one before 09:00', async () => {
    expect(await getBriefing(owner)).toMatchObject({
      babyId: baby.id,
      date: TEST_DATE,
      personalisationsUsed: 0,
      notice: expect.stringContaining('Not medical advice'),
    });
  });

  test('each carer reads it in their own language', async () => {
    expect((await getBriefing(owner, 'en')).text).toContain('Curious about your plate');
    expect((await getBriefing(carer, 'tr')).text).toContain('Sofrayı merak ediyor');
  });

  test("yesterday's stays until 09:00", async () => {
    await getBriefing(owner);
    expect((await getBriefingOnNextDay('08:55')).date).toBe(TEST_DATE);
  });

  test('a request after 09:00 does not wait for the job', async () => {
    await getBriefing(owner);
    expect((await getBriefingOnNextDay('09:00')).date).toBe(NEXT_DATE);
  });

  test('the previous one is returned when composing fails', async () => {
    const previous = await getBriefing(owner);
    await corruptLog(server, baby);
    expect(await getBriefingOnNextDay('09:00')).toEqual(previous);
  });

  test('a corrected birth date replaces it', async () => {
    await getBriefing(owner);
    await owner.api.put(`/babies/${baby.id}`, { ...baby, birthDate: addDaysToDate(TEST_DATE, -2) });
    expect((await getBriefing(owner)).text).toContain('Getting to know each other');
  });

  test("it is in the co-carer's export", async () => {
    const briefing = await getBriefing(owner);
    expect((await carer.api.get('/me/export')).body.briefings).toEqual([briefing]);
  });

  test('a user who is not a member is refused', async () => {
    expect((await requestBriefing(await server.createUser())).status).toBe(403);
  });
});

describe('personalising', () => {
  test('changes the text', async () => {
    const { text } = await getBriefing(owner);
    const { body } = await requestFocus(owner, 'Sleep');
    expect(body).toMatchObject({ focus: 'Sleep', personalisationsUsed: 1 });
    expect(body.text).not.toBe(text);
  });

  test('persists, also in the other language', async () => {
    await requestFocus(owner, 'Sleep');
    expect((await getBriefing(owner, 'tr')).sections[0]).toMatchObject({
      type: 'focus',
      title: 'Uyku',
    });
  });

  test('is hidden from the co-carer', async () => {
    await requestFocus(owner, 'Looking after myself');
    expect(await getBriefing(carer)).toMatchObject({
      focus: null,
      text: expect.not.stringContaining('Looking after'),
    });
  });

  test('ends with the next briefing', async () => {
    await requestFocus(owner, 'Sleep');
    expect((await getBriefingOnNextDay('09:00')).focus).toBeNull();
  });

  test('is refused the third time in a day on the free plan', async () => {
    await requestFocus(owner, 'Sleep');
    await requestFocus(owner, 'Feeding');
    expect(await requestFocus(owner, 'Talking')).toMatchObject({
      status: 429,
      body: { quota: 'briefing' },
    });
  });

  test('does not count a focus that is not understood', async () => {
    expect((await requestFocus(owner, 'qwzx')).body.code).toBe('focus_not_understood');
    expect((await owner.api.get('/me/usage')).body.briefing).toEqual([]);
  });

  test('marks a red flag as urgent', async () => {
    expect((await requestFocus(owner, 'her lips are blue')).body.urgent).toBe(true);
  });

  test('is refused for a user who is not a member', async () => {
    expect((await requestFocus(await server.createUser(), 'Sleep')).status).toBe(403);
  });
});
