import { createThreadedComposer } from './briefing/threadedComposer';
import { createSmtpSender } from './mail/smtpSender';
import { createServer } from './server';
import { parseSettings } from './settings';

const BRIEFING_WORKER_URL = new URL('./briefingWorker.js', import.meta.url);

try {
  const settings = parseSettings(process.env);
  const mail = createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM);
  const composeDueBriefing = createThreadedComposer(BRIEFING_WORKER_URL, settings);
  const { app } = await createServer({ settings, mail, composeDueBriefing });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
