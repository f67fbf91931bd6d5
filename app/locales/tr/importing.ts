import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  title: 'İçe aktar',
  continue: 'Devam',
  count: '{{count, number}}',
  failed:
    'İşlem tamamlanamadı. Telefonunuzdaki boş alanı kontrol edip yeniden deneyin; hiçbir kayıt iki kez eklenmez.',
  link: {
    title: 'Başka uygulamadan aktar',
    subtitle: 'Huckleberry, Baby Tracker, Nara ve diğerleri',
  },
  start: {
    title: 'Kayıtlarınızı getirin',
    message:
      'Eski uygulamanızdan kayıtlarınızı dışa aktarın, sonra dosyaları buradan seçin. Nelerin ekleneceğini kaydetmeden önce görürsünüz.',
    chooseFiles: 'Dosya seç',
    layouts: {
      oneFile: 'Tek CSV dosyası',
      filePerKind: 'Tüm CSV dosyaları',
      jsonOrCsv: 'JSON ya da CSV',
    },
  },
  progress: {
    reading: 'Dosyalar okunuyor',
    comparing: 'Yeni kayıtlar aranıyor',
    saving: 'Taşınıyoruz',
    undoing: 'Aktarım geri alınıyor',
    message: 'Lütfen Aydede’yi kısa bir süre açık tutun.',
    percent: '%{{percent}}',
  },
  questions: {
    timeZone: {
      title: 'Neredeydiniz?',
      message: 'Dosyada saat dilimi yazmıyor. Bu kayıtları tuttuğunuz yerin saat dilimini seçin.',
    },
    dateOrder: {
      title: 'Bu hangi gün?',
      message: '{{fileName}} dosyasında “{{example}}” tarihi geçiyor.',
    },
    volumeUnit: {
      title: 'Hangi birim?',
      message: '{{fileName}} dosyasındaki miktarların birimi yazmıyor. Örnek: “{{example}}”.',
    },
    weightUnit: {
      title: 'Hangi birim?',
      message: '{{fileName}} dosyasındaki kiloların birimi yazmıyor. Örnek: “{{example}}”.',
    },
    lengthUnit: {
      title: 'Hangi birim?',
      message: '{{fileName}} dosyasındaki ölçülerin birimi yazmıyor. Örnek: “{{example}}”.',
    },
    milk: { title: 'Hangi süt?', message: '{{fileName}} dosyasında biberonda ne olduğu yazmıyor.' },
  },
  choices: {
    ml: 'Mililitre (ml)',
    oz: 'Ons (oz)',
    kg: 'Kilogram (kg)',
    g: 'Gram (g)',
    lb: 'Pound (lb)',
    cm: 'Santimetre (cm)',
    in: 'İnç (in)',
    formula: 'Mama',
    breast: 'Sağılmış anne sütü',
  },
  baby: {
    title: 'Kimin kayıtları?',
    newTitle: 'Bebeğinizi ekleyin',
    named_one: '{{name}} için {{count, number}} kayıt var: {{fileNames}}',
    named_other: '{{name}} için {{count, number}} kayıt var: {{fileNames}}',
    unnamed_one: '{{count, number}} kayıt var: {{fileNames}}',
    unnamed_other: '{{count, number}} kayıt var: {{fileNames}}',
    addNew: 'Yeni bir bebek',
    chooseExisting: 'Kayıtlı bir bebek seç',
  },
  preview: {
    title: 'Aktarıma hazır',
    nothingNew: 'Eklenecek yeni kayıt yok',
    recognized: 'Kaynak uygulama: {{apps}}',
    baby: 'Bebek',
    source: 'Dosyada: {{name}}',
    existing_one: '{{count, number}} kayıt zaten Aydede’de; olduğu gibi kalacak.',
    existing_other: '{{count, number}} kayıt zaten Aydede’de; olduğu gibi kalacak.',
    beforeBirth_one: '{{count, number}} kayıt doğumdan önceye ait. Doğru bebek seçili mi?',
    beforeBirth_other: '{{count, number}} kayıt doğumdan önceye ait. Doğru bebek seçili mi?',
    restoreDeleted_one: 'Silinen {{count, number}} kaydı geri getir',
    restoreDeleted_other: 'Silinen {{count, number}} kaydı geri getir',
    confirm_one: '{{count, number}} kaydı aktar',
    confirm_other: '{{count, number}} kaydı aktar',
    chooseOther: 'Başka dosya seç',
  },
  categories: {
    sleep: 'Uyku',
    breast: 'Emzirme',
    bottle: 'Biberon',
    solid: 'Ek gıda',
    diaper: 'Bez',
    pump: 'Süt sağma',
    measurement: 'Ölçüm',
    temperature: 'Ateş ölçümü',
    dose: 'İlaç dozu',
    medication: 'İlaç',
    vaccine: 'Aşı',
    allergy: 'Alerji',
    appointment: 'Randevu',
    tooth: 'Diş',
    milestone: 'Gelişim adımı',
    foodTrial: 'Denenen besin',
  },
  skipped: {
    title_one: '{{count, number}} satır atlanıyor',
    title_other: '{{count, number}} satır atlanıyor',
    location: '{{fileName}}, {{rowNumber}}. satır',
    showMore: 'Daha fazla göster',
  },
  skipReasons: {
    unsupportedType: {
      title: 'Başka türde kayıtlar',
      message: 'Aydede’de bunlara karşılık gelen bir kayıt türü yok.',
    },
    unfinished: {
      title: 'Bitirilmemiş',
      message: 'Bu sayaçların bitişi yok. Dilerseniz ana sayfadan elle ekleyebilirsiniz.',
    },
    endBeforeStart: {
      title: 'Bitişi başlangıçtan önce',
      message: 'Saatleri dosyada düzeltip yeniden aktarın ya da bu kayıtları elle ekleyin.',
    },
    tooLong: { title: 'Bir günden uzun', message: 'Bu sayaçlar açık unutulmuş gibi görünüyor.' },
    invalidDate: {
      title: 'Okunamayan tarih',
      message: 'Tarih ya da saat eksik veya hatalı. Düzeltip dosyayı yeniden aktarın.',
    },
    invalidValue: {
      title: 'Okunamayan değer',
      message: 'Bir değer eksik, hatalı ya da sınırların dışında. Düzeltip yeniden aktarın.',
    },
    extraCells: {
      title: 'Kaymış sütunlar',
      message: 'Bu satırlarda başlıktan fazla hücre var. Nedeni çoğu zaman fazladan bir virgüldür.',
    },
    duplicate: {
      title: 'Yinelenen satırlar',
      message: 'Bunlar başka bir satırın tekrarı; her kayıt yalnızca bir kez aktarılır.',
    },
    inFuture: {
      title: 'İleri tarihli',
      message: 'Bu tarihler henüz gelmedi. Gün ile ay yer değiştirmiş olabilir.',
    },
  },
  refusals: {
    tooLarge: 'Bu dosya {{limit}} MB’tan büyük. Daha kısa bir dönem seçin ya da dosyayı bölün.',
    notText:
      'Bu bir UTF-8 metin dosyası değil. Önce arşivi açın ya da “CSV UTF-8” olarak kaydedin.',
    empty: 'Bu dosyada kayıt yok. Lütfen yeniden dışa aktarın.',
    notAnExport: 'Bu dosya, Aydede’nin tanıdığı uygulamalardan gelmişe benzemiyor.',
    missingColumn: 'Bir sütun eksik ({{detail}}). Lütfen dosyanın değiştirilmemiş hâlini seçin.',
    unbalancedQuotes:
      '{{detail}}. satırda fazladan bir tırnak işareti var. Onu silin ya da yeniden dışa aktarın.',
    invalidJson: 'Bu dosya bozuk ya da yarım kalmış. Lütfen yeniden dışa aktarın.',
    newerVersion: 'Bu dosya Aydede’nin daha yeni bir sürümünden. Lütfen uygulamayı güncelleyin.',
    tooManyChildren: 'Bu dosyada çok fazla çocuk var. Her birini ayrı ayrı dışa aktarın.',
  },
  done: {
    title: 'Taşınma tamam',
    message_one: '{{count, number}} kayıt eklendi. Eşitleme arka planda sürer.',
    message_other: '{{count, number}} kayıt eklendi. Eşitleme arka planda sürer.',
    openTrends: 'Grafikleri gör',
  },
  undo: {
    button: 'Aktarımı geri al',
    last_one: 'Son aktarım: {{time}}, {{count, number}} kayıt.',
    last_other: 'Son aktarım: {{time}}, {{count, number}} kayıt.',
    title: 'Son aktarım geri alınsın mı?',
    message:
      'Sonradan düzenlenenler dışında, aktarılan kayıtlar silinir. Geri getirmek için dosyalar gerekir.',
    confirm: 'Kayıtları sil',
    done_one: '{{count, number}} kayıt silindi',
    done_other: '{{count, number}} kayıt silindi',
  },
};
