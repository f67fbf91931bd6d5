import { createHash } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { MailSender } from '@aydede/server/mail/mailSender';
import { createServer } from '@aydede/server/server';
import { parseSettings } from '@aydede/server/settings';
import { DEMO_LOGINS } from '../seed/demoFamily';
import { extendDevApp } from './extendApp';

/** Fixed, so that the development database stays readable from any checkout. */
const DEV_SECRET_KEY = createHash('sha256').update('aydede development key').digest('base64');

const consoleMailSender: MailSender = {
  sendMessage: async ({ to, subject }) => console.log(`\n  Mail to ${to}: ${subject}\n`),
};

/** Returns the address by which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

export async function startDevServer(databaseUrl: string, appUrl: string) {
  const port = process.env.PORT ?? '3000';
  const settings = parseSettings({
    SECRET_KEY: DEV_SECRET_KEY,
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'aydede@example.com',
    PHOTO_DIR: fileURLToPath(new URL('../../.data/photos', import.meta.url)),
    MODERATOR_EMAILS: DEMO_LOGINS.owner.email,
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_ORIGINS: appUrl,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
  });
  const server = await createServer({ settings, mail: consoleMailSender, extendApp: extendDevApp });
  await server.app.listen({ host: settings.HOST, port: settings.PORT });
  return server;
}
