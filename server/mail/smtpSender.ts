import { createTransport } from 'nodemailer';
import type { MailSender } from './mailSender';

const DEFAULT_TIMEOUT_MS = 8000;

export function createSmtpSender(
  url: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMessage(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
