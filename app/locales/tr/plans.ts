import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  title: 'Planlar',
  plan: 'Plan',
  current: 'Planınız',
  names: { free: 'Ücretsiz', trial: 'Premium deneme', premium: 'Premium' },
  features: {
    assistant: 'Asistan ve besin kontrolü',
    explainer: 'Davranış açıklayıcı',
    briefing: 'Size özel günlük özet',
    storage: 'Fotoğraf alanı',
  },
  alwaysFree:
    'Kayıt tutma, grafikler, sağlık kayıtları, paylaşım ve dışa aktarma her planda ücretsizdir.',
  unlimited: 'Sınırsız',
  limit: { day: 'Günde {{limit}}', hour: 'Saatte {{limit}}' },
  remaining: {
    day: 'Bugün kalan hak: {{remaining}}/{{limit}}',
    hour: 'Bu saat kalan hak: {{remaining}}/{{limit}}',
    short: '{{remaining}}/{{limit}} kaldı',
  },
  reached: {
    assistant: 'Son bir saatte {{limit}} soru sordunuz',
    explainer: 'Bugünkü {{limit}} açıklama hakkınızı kullandınız',
    briefing: 'Bugünkü {{limit}} özel özet hakkınızı kullandınız',
    storage: '{{limit}} fotoğraf alanınız doldu',
  },
  resetsAt: 'Hakkınızın yenileneceği saat',
  availableAgain: 'Hakkınız yenilendi. Geri dönüp devam edebilirsiniz.',
  storageHint: 'Fotoğraflarınız güvende. Yer açıldığında yenilerini ekleyebilirsiniz.',
  trial: {
    start: '{{days}} gün ücretsiz dene',
    terms: 'Kart gerekmez. Deneme kendiliğinden biter.',
    started: 'Premium denemeniz başladı.',
    endsAt: 'Deneme bitişi: {{time}}. Sizden ücret alınmaz.',
    cancel: {
      open: 'Denemeyi bitir',
      title: 'Deneme şimdi bitsin mi?',
      message:
        'Ücretsiz plana dönersiniz; tüm kayıtlarınız ve fotoğraflarınız sizde kalır. Deneme yeniden başlatılamaz.',
      confirm: 'Şimdi bitir',
      keep: 'Denemeye devam et',
    },
  },
  store: {
    buy: 'Satın al: aylık {{price}}',
    renewingTerms: 'Siz mağazadan iptal edene kadar her ay yenilenir.',
    prepaidTerms: 'Bir aylık ödersiniz. Kendiliğinden yenilenmez.',
    restore: 'Satın alımı geri yükle',
    manage: 'Yönet veya iptal et',
    paidUntil:
      'Ödenen dönemin sonu: {{time}}. İptal etseniz de kayıtlarınız ve fotoğraflarınız kalır.',
    purchased: 'Premium açıldı. Teşekkür ederiz!',
    pending: 'Ödemeniz onaylanır onaylanmaz Premium açılacak.',
    nothingToRestore: 'Bu mağaza hesabında geçerli bir satın alım bulamadık.',
    unavailable: 'Mağazaya ulaşılamıyor. Bağlantınızı kontrol edip yeniden deneyin.',
    failed: 'Mağaza satın alımı tamamlayamadı. Yeniden deneyin; ödeme yaptıysanız geri yükleyin.',
  },
  errors: {
    quota_exceeded: 'Şimdilik planınızın sınırına ulaştınız.',
    trial_used: 'Ücretsiz deneme hakkınızı daha önce kullandınız.',
    invalid_purchase: 'Bu satın alımı mağazanın imzasıyla doğrulayamadık.',
    foreign_purchase: 'Bu satın alım başka bir Aydede hesabına ait. O hesapla giriş yapın.',
  },
};
