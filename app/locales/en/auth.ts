export const auth = {
  tagline: 'Every feed, nap and first, in one tap.',
  language: 'Language',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Send me a code',
  codeSent: 'We sent a six-digit code to {{email}}.',
  code: 'Code',
  signIn: 'Sign in',
  resendCode: 'Send again',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Change email',
  sessionExpired: 'Please sign in again. Your records are safe on this phone.',
  signOut: 'Sign out',
  unsent: {
    title_one: '{{count}} record is not sent yet',
    title_other: '{{count}} records are not sent yet',
    message:
      'Unsent records stay on this phone only, until you sign in here again with a connection.',
    confirm: 'Sign out anyway',
  },
  errors: {
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    mail_unavailable: "We couldn't send the email. Please try again in a few minutes.",
  },
};
