import { createSmtpSender } from './mail/smtpSender';
import { createServer } from './server';
import { parseSettings } from './settings';

try {
  const settings = parseSettings(process.env);
  const mail = createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM);
  const { app } = await createServer({ settings, mail });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
