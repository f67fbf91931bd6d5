import type { babies as english } from '../en/babies';

export const babies: typeof english = {
  name: 'Adı',
  birthDate: 'Doğum tarihi',
  sex: 'Cinsiyeti',
  sexes: { f: 'Kız', m: 'Erkek' },
  optionalFields: 'Büyüme grafikleri için, isteğe bağlı',
  birthWeight: 'Doğum kilosu',
  birthLength: 'Doğum boyu',
  dueDate: 'Erken doğduysa beklenen tarih',
  timeZone: 'Saat dilimi',
  useKilograms: '{{weight}} kg olarak yaz',
  add: {
    title: 'Bebeğinizi tanıyalım',
    submit: 'Bebeği ekle',
    haveInvite: 'Davet kodum var',
    haveInviteHint: 'Daha önce eklenmiş bir bebeğin günlüğüne katılın',
  },
  edit: { open: 'Profili düzenle', title: 'Bebek profili' },
  delete: {
    open: 'Bu profili sil',
    title: '{{name}} profili silinsin mi?',
    message:
      'Tüm kayıtlar ve fotoğraflar hem sizden hem de paylaştığınız kişiden silinir. Bu işlem geri alınamaz.',
    confirm: 'Hepsini sil',
  },
  switcher: {
    open: '{{name}}, {{age}}. Bebek değiştir',
    title: 'Bebekleriniz',
    addBaby: 'Bebek ekle',
  },
  guide: {
    start: {
      title: 'İlk kaydı yapalım',
      message: '{{name}} şu an ne yapıyor? Bir düğmeye dokunun. Doldurulacak form yok.',
      button: 'Atla',
    },
    done: {
      title: 'İşte bu kadar',
      message: 'İnternet olsa da olmasa da kaydedilir. Bu düğmeler ana sayfada sizi bekliyor.',
      button: 'Ana sayfaya geç',
    },
  },
  errors: { too_many_babies: 'Bu hesaba daha fazla bebek eklenemez.' },
};
