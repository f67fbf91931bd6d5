import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  title: 'Paylaşım',
  sharedWith: '{{name}} ile paylaşılıyor',
  notShared: 'Eşinizi ya da bakıcınızı davet edin',
  self: '{{name}} (siz)',
  formerCarer: 'eski bir üye',
  roles: { owner: 'Ebeveyn', carer: 'Bakım ortağı' },
  roleHints: { owner: 'Profili ve paylaşımı yönetir', carer: 'Kayıt ekler, her şeyi görür' },
  yourName: 'Adınız',
  yourNameHint: 'Kayıtlarınızda görünür',
  invite: {
    title: 'Birini davet edin',
    explanation: 'İkiniz de aynı günlüğü görürsünüz; her dokunuş anında diğer telefona ulaşır.',
    create: 'Davet kodu oluştur',
    instructions:
      "Davet ettiğiniz kişi Aydede'ye girip “Davet kodum var”ı seçsin. Kod tek kullanımlıktır ve {{hours}} saat geçerlidir.",
    share: 'Daveti gönder',
    message: "{{name}} için Aydede'de birlikte günlük tutalım. Davet kodu: {{code}}\n{{link}}",
  },
  join: {
    title: 'Davetle katılın',
    message: 'Size gönderilen sekiz karakterli kodu yazın.',
    code: 'Davet kodu',
    submit: 'Katıl',
  },
  remove: {
    open: 'Çıkar',
    title: '{{name}} çıkarılsın mı?',
    message:
      'Günlük onun telefonundan kaldırılır. Eklediği kayıtlar sizde kalır. Acil durum kartının QR kodu yenilenir; basılı olanı değiştirin.',
    confirm: 'Erişimi kaldır',
  },
  leave: {
    open: 'Ayrıl',
    title: 'Bu günlükten ayrılmak istiyor musunuz?',
    message:
      'Günlük telefonunuzdan kaldırılır; dönmek için yeni davet gerekir. Eklediğiniz kayıtlar günlükte kalır.',
    confirm: 'Günlükten ayrıl',
    unsent:
      'Bazı kayıtlar ya da fotoğraflar henüz gönderilmedi. Gönderildikten sonra yeniden deneyin.',
  },
  errors: {
    invalid_invite: 'Kod yanlış, kullanılmış ya da süresi dolmuş. Yeni bir kod isteyin.',
    member_limit: 'Bir bebeğin günlüğünü en fazla iki kişi paylaşabilir.',
    already_member: 'Bu bebek zaten hesabınızda. Kodu davet ettiğiniz kişiye gönderin.',
  },
};
