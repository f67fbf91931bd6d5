import { SIGN_IN_CODE_TTL_MINUTES } from '@aydede/core/auth';
import type { Language } from '@aydede/core/text';
import type { MailMessage } from '../mail/mailSender';

export function createSignInMail(to: string, code: string, language: Language): MailMessage {
  if (language === 'tr') {
    return {
      to,
      subject: `Aydede giriş kodunuz: ${code}`,
      text: `Giriş kodunuz: ${code}\n\nKod ${SIGN_IN_CODE_TTL_MINUTES} dakika geçerlidir. Siz istemediyseniz bu iletiyi yok sayabilirsiniz.\n`,
    };
  }
  return {
    to,
    subject: `Your Aydede sign-in code: ${code}`,
    text: `Your sign-in code: ${code}\n\nIt works for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you didn't ask for it, you can ignore this email.\n`,
  };
}
