import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Her öğün, her uyku, her ilk: tek dokunuşla.',
  language: 'Dil',
  email: 'E-posta',
  emailPlaceholder: 'siz@example.com',
  sendCode: 'Kod gönder',
  codeSent: '{{email}} adresine altı haneli bir kod gönderdik.',
  code: 'Kod',
  signIn: 'Giriş yap',
  resendCode: 'Yeniden gönder',
  codeResent: 'Yeni kod yolda.',
  changeEmail: 'Adresi değiştir',
  sessionExpired: 'Lütfen yeniden giriş yapın. Kayıtlarınız bu telefonda güvende.',
  signOut: 'Çıkış yap',
  unsent: {
    title_one: '{{count}} kayıt henüz gönderilmedi',
    title_other: '{{count}} kayıt henüz gönderilmedi',
    message:
      'Gönderilmeyen kayıtlar, bağlantınız varken burada yeniden giriş yapana kadar yalnızca bu telefonda kalır.',
    confirm: 'Yine de çıkış yap',
  },
  errors: {
    invalid_code: 'Kod yanlış ya da süresi dolmuş. Kontrol edin veya yeni kod isteyin.',
    mail_unavailable: 'E-postayı gönderemedik. Birkaç dakika sonra yeniden deneyin.',
  },
};
