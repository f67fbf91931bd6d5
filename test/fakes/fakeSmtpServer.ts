import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Accepts mail on a loopback port and keeps it in `messages`. */
export async function startFakeSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      messages.push({ recipient: session.envelope.rcptTo[0].address, source: await text(stream) });
      acknowledge();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    stop: () => smtpServer.close(),
  };
}
