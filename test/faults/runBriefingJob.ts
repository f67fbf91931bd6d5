import { createDueBriefings } from '@aydede/server/briefing/briefingJob';
import { createServer } from '@aydede/server/server';
import { parseSettings } from '@aydede/server/settings';
import { createFakeMailSender } from '../fakes/fakeMailSender';

// A child process that runs the briefing job at NOW_MS and is killed after its first briefing.
const { context } = await createServer({
  settings: parseSettings(process.env),
  mail: createFakeMailSender(),
  getNowMs: () => Number(process.env.NOW_MS),
});
context.realtime.publish = () => process.kill(process.pid, 'SIGKILL');
await createDueBriefings(context);
