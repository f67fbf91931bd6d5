import { once } from 'node:events';
import { createServer } from 'node:net';
import { createSmtpSender } from '@aydede/server/mail/smtpSender';
import { expect, it, onTestFinished } from 'vitest';
import { createEmail, startTestServer } from '../support/testServer';

const SMTP_TIMEOUT_MS = 300;

it.each(['down', 'unresponsive'])(
  'replies 503 to a code request when the SMTP server is %s',
  async (state) => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    await once(silentServer, 'listening');
    const mail = createSmtpSender(
      `smtp://127.0.0.1:${silentServer.address().port}`,
      'aydede@example.com',
      SMTP_TIMEOUT_MS,
    );
    const server = await startTestServer({ mail, environment: { LOG_LEVEL: 'silent' } });
    onTestFinished(() => Promise.all([silentServer.close(), server.stop()]));
    if (state === 'down') silentServer.close();

    expect(await server.api.post('/auth/email-code', { email: createEmail() })).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  },
);
