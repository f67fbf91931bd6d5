import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createDueBriefings } from '@aydede/server/briefing/briefingJob';
import { briefings } from '@aydede/server/briefing/tables';
import { expect, it } from 'vitest';
import { setServerTime } from '../../server/briefing/__tests__/briefingSupport';
import { setUpTestServer } from '../support/serverFixture';

const BABY_COUNT = 12;

const server = await setUpTestServer();
const { context } = server;
await context.jobs.offWork('create-due-briefings');

it('gives every baby one briefing after a process is killed during the 09:00 run', async () => {
  const owner = await server.createUser();
  for (let index = 0; index < BABY_COUNT; index++) await server.createBaby(owner);
  setServerTime(server, '09:00');
  const child = fork(new URL('./runBriefingJob.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...server.environment, NOW_MS: context.getNowMs() },
  });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  expect(await context.db.$count(briefings)).toBeLessThan(BABY_COUNT);

  await createDueBriefings(context);
  expect(await context.db.$count(briefings)).toBe(BABY_COUNT);
});
