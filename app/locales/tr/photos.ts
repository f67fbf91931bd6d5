import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Fotoğraflar',
  linkHint: 'Ay ay büyüyen bir günlük',
  photo: 'Fotoğraf',
  caption: 'Açıklama',
  beforeBirth: 'Doğumdan önce',
  editTitle: 'Fotoğrafı düzenle',
  empty: {
    title: 'Henüz fotoğraf yok',
    message: 'İlk fotoğrafı ekleyin; {{name}} büyüdükçe anılar ay ay burada biriksin.',
  },
  add: {
    title: 'Fotoğraf ekle',
    hint: 'Her fotoğraf çekildiği güne eklenir. Konum bilgisi silinir.',
  },
  picker: {
    camera: 'Kamera',
    library: 'Galeri',
    remove: 'Bu fotoğrafı çıkar',
    denied: "Aydede'nin kamera izni yok. Ayarlardan izin verebilir ya da galeriden seçebilirsiniz.",
    unavailable: 'Kamera açılamadı. Yeniden deneyin ya da galeriden seçin.',
    unreadable: 'Seçtiğiniz bir dosya fotoğraf değil ya da bozuk; bu yüzden eklenmedi.',
  },
  storage: { title: 'Depolama', usage: '{{used}} / {{limit}}' },
  upload: {
    pending: 'henüz yedeklenmedi',
    progress: 'Yedekleme durumu',
    getSpace: 'Alanı büyüt',
    waitingCount_one: '{{count}} fotoğraf henüz yedeklenmedi',
    waitingCount_other: '{{count}} fotoğraf henüz yedeklenmedi',
    waiting_one: '{{count}} fotoğraf bu telefonda kayıtlı. Bağlantı gelince yedeklenecek.',
    waiting_other: '{{count}} fotoğraf bu telefonda kayıtlı. Bağlantı gelince yedeklenecek.',
    sending_one: '{{count}} fotoğraf yedekleniyor…',
    sending_other: '{{count}} fotoğraf yedekleniyor…',
    storageFull_one: 'Depolama alanınız doldu; {{count}} fotoğraf yalnızca bu telefonda.',
    storageFull_other: 'Depolama alanınız doldu; {{count}} fotoğraf yalnızca bu telefonda.',
    refused_one: '{{count}} fotoğraf yedeklenemedi. Bu telefonda duruyor.',
    refused_other: '{{count}} fotoğraf yedeklenemedi. Bu telefonda duruyor.',
  },
  viewer: {
    newer: 'Daha yeni fotoğraf',
    older: 'Daha eski fotoğraf',
    shareFailed: 'Fotoğraf paylaşılamadı. Bağlantınızı kontrol edip yeniden deneyin.',
  },
  delete: {
    title: 'Bu fotoğraf silinsin mi?',
    message: 'Günlüğü paylaşan herkes için silinir. Bu işlem geri alınamaz.',
    confirm: 'Fotoğrafı sil',
  },
  errors: {
    invalid_image: 'Bu dosya fotoğraf değil ya da bozuk. Lütfen başka bir tane seçin.',
    image_too_large: 'Bu fotoğraf çok büyük. Lütfen başka bir tane seçin.',
    photo_not_found: 'Bu fotoğraf silinmiş.',
    disk_full: 'Aydede şu anda fotoğraf kaydedemiyor. Lütfen daha sonra yeniden deneyin.',
  },
};
