import { addDaysToDate } from '@aydede/core/time';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { openSocket } from '../../../test/support/socketClient';
import { createServer } from '../../server';
import { createDueBriefings } from '../briefingJob';
import { corruptLog, NEXT_DATE, setServerTime, TEST_DATE } from './briefingSupport';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { context } = server;
// The tests start every run themselves.
await context.jobs.offWork('create-due-briefings');

beforeEach(() => context.pool.query('delete from babies'));

async function runJobAt(time, date?) {
  setServerTime(server, time, date);
  await createDueBriefings(context);
}

async function listStoredBriefings() {
  const { rows } = await context.pool.query(
    'select date::text, language from briefings order by 1, 2',
  );
  return rows.map(({ date, language }) => `${date} ${language}`);
}

async function startSecondServer() {
  const { settings, mail, getNowMs } = context;
  const secondServer = await createServer({ settings, mail, getNowMs });
  await secondServer.context.jobs.offWork('create-due-briefings');
  return secondServer;
}

async function createBabies(babyCount) {
  const owner = await server.createUser();
  for (let index = 0; index < babyCount; index++) await server.createBaby(owner);
}

test('is scheduled', async () => {
  expect((await context.jobs.getSchedules()).map(({ name }) => name)).toContain(
    'create-due-briefings',
  );
});

test('creates nothing before 09:00', async () => {
  await createBabies(1);
  await runJobAt('08:58');
  expect(await listStoredBriefings()).toEqual([]);
});

test("at 09:00 creates a briefing in each carer's language", async () => {
  const { carer } = await server.createFamily();
  await server.createUser({ email: carer.email, language: 'tr' });
  await runJobAt('09:00');
  expect(await listStoredBriefings()).toEqual([`${TEST_DATE} en`, `${TEST_DATE} tr`]);
});

test("waits for 09:00 in the baby's own time zone", async () => {
  await server.createFamily({ timeZone: 'Europe/London' });
  await runJobAt('09:30');
  expect(await listStoredBriefings()).toEqual([]);
});

test("after days of downtime creates only today's briefing", async () => {
  await createBabies(1);
  await runJobAt('17:40', NEXT_DATE);
  expect(await listStoredBriefings()).toEqual([`${NEXT_DATE} en`]);
});

test('announces the briefing over the socket', async () => {
  const { carer, baby } = await server.createFamily();
  const { socket, messages } = await openSocket(server.url, carer.session.token);
  onTestFinished(() => socket.close());
  await runJobAt('09:00');
  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'briefing.ready', babyId: baby.id, date: TEST_DATE });
});

test('two servers that run at once announce each briefing once', async () => {
  await createBabies(6);
  const secondServer = await startSecondServer();
  onTestFinished(() => secondServer.app.close());
  const realtime = { publish: vi.fn() };
  setServerTime(server, '09:00');
  await Promise.all(
    [context, secondServer.context].map((serverContext) =>
      createDueBriefings({ ...serverContext, realtime }),
    ),
  );
  expect(realtime.publish).toHaveBeenCalledTimes(6);
});

test('completes a run that lost its database connections midway', async () => {
  await createBabies(15);
  const { context: failingContext } = await startSecondServer();
  await Promise.all([failingContext.jobs.stop(), failingContext.realtime.stop()]);
  const realtime = { publish: vi.fn().mockImplementationOnce(() => failingContext.pool.end()) };
  setServerTime(server, '09:00');
  await expect(createDueBriefings({ ...failingContext, realtime })).rejects.toThrow();
  expect((await listStoredBriefings()).length).toBeLessThan(15);
  await runJobAt('09:05');
  expect(await listStoredBriefings()).toHaveLength(15);
});

test('a failure for one baby does not affect the others', async () => {
  await corruptLog(server, (await server.createFamily()).baby);
  await createBabies(2);
  await runJobAt('09:00');
  expect(await listStoredBriefings()).toHaveLength(2);
});

test('retries a failed briefing after an hour and not sooner', async () => {
  const repairLog = await corruptLog(server, (await server.createFamily()).baby);
  await runJobAt('09:00');
  await repairLog();
  await runJobAt('09:55');
  expect(await listStoredBriefings()).toEqual([]);
  await runJobAt('10:05');
  expect(await listStoredBriefings()).toEqual([`${TEST_DATE} en`]);
});

test('deletes a briefing after 30 days', async () => {
  const laterDate = addDaysToDate(TEST_DATE, 30);
  await createBabies(1);
  await runJobAt('09:00');
  await runJobAt('09:00', laterDate);
  expect(await listStoredBriefings()).toEqual([`${laterDate} en`]);
});
