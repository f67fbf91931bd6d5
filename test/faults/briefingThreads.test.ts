import { briefingRetries, briefings } from '@aydede/server/briefing/tables';
import { afterAll, expect, it, vi } from 'vitest';
import { corruptLog } from '../../server/briefing/__tests__/briefingSupport';
import { findZonePastBriefingTime, queueBriefingJob } from '../support/dueBriefings';
import { startReleaseServer } from '../support/releaseServer';
import { setUpTestServer } from '../support/serverFixture';

const JOB_TIMEOUT_MS = 25_000;

const server = await setUpTestServer();
const { db, jobs } = server.context;
await jobs.offWork('create-due-briefings');
const timeZone = findZonePastBriefingTime();
const { owner, baby } = await server.createFamily({ timeZone });
const { baby: corruptBaby } = await server.createFamily({ timeZone });
await corruptLog(server, corruptBaby);
await queueBriefingJob(server.context);
const releaseServer = await startReleaseServer(server.environment);
afterAll(() => releaseServer.stop());

const waitForRow = (table) => vi.waitUntil(() => db.$count(table), { timeout: JOB_TIMEOUT_MS });

it('composes the same briefing on a worker thread as on request', async () => {
  await waitForRow(briefings);
  const [{ language }] = await db.select().from(briefings);
  const path = `/babies/${baby.id}/briefing?language=${language}`;
  const threadReply = await owner.api.get(path);
  await db.delete(briefings);
  expect(await owner.api.get(path)).toMatchObject({ status: 200, body: threadReply.body });
});

it('schedules a retry when a worker thread cannot compose a briefing', async () => {
  await waitForRow(briefingRetries);
  expect(await db.select().from(briefingRetries)).toMatchObject([{ babyId: corruptBaby.id }]);
});
