import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Ayarlar',
  name: {
    title: 'Adınız',
    label: 'Görünen ad',
    hint: 'Bu adı bebeğe birlikte baktığınız kişi görür; ilanlarınızda ve anonim olmayan gönderilerinizde diğer ebeveynlere de görünür.',
  },
  notifications: { title: 'Bildirimler', subtitle: 'Neleri hatırlatacağımızı seçin' },
  passkeys: {
    title: 'Geçiş anahtarları',
    subtitle: 'Yüzünüzle ya da parmak izinizle girin',
    heading: 'Kod beklemeye son',
    text: 'Geçiş anahtarı yüzünüzle, parmak izinizle ya da ekran kilidinizle giriş yapmanızı sağlar. E-posta koduyla da girebilirsiniz.',
    add: 'Geçiş anahtarı ekle',
    addFailed:
      'Geçiş anahtarı eklenemedi. Bu telefonda zaten bir tane olabilir ya da yüz, parmak izi veya ekran kilidi kapalı olabilir.',
    unsupported: 'Bu telefonda geçiş anahtarı kullanılamıyor.',
    unnamed: 'Geçiş anahtarı',
    added: 'Eklendi: {{time}}',
    lastUsed: 'Son kullanım: {{time}}',
    signIn: 'Geçiş anahtarıyla gir',
    signInFailed:
      'Burada geçiş anahtarı kullanılamadı. Kodla giriş yapın, ardından Ayarlar’dan bir tane ekleyin.',
    remove: {
      open: 'Geçiş anahtarını kaldır: {{name}}',
      title: 'Geçiş anahtarı kaldırılsın mı?',
      message: 'Artık bu anahtarla giriş yapılamaz. E-posta koduyla girmeye devam edebilirsiniz.',
      confirm: 'Kaldır',
    },
  },
  export: {
    title: 'Dışa aktar',
    subtitle: 'Kayıtlarınızın bir kopyasını alın',
    json: {
      title: 'Her şey (JSON)',
      text: 'Eklediğiniz ya da sizinle paylaşılan bebeklerin tüm kayıtları; sorularınız, gönderileriniz ve ilanlarınız. Bebek kayıtları Aydede’ye yeniden aktarılabilir. Fotoğraflar listelenir, ancak görseller dosyada yer almaz.',
      button: 'Her şeyi dışa aktar',
    },
    csv: {
      title: 'Bakım günlüğü (CSV)',
      text: 'Uyku, beslenme ve bez kayıtları; her hesap tablosu uygulamasında açılır.',
      button: 'Günlüğü dışa aktar',
    },
    notEncrypted:
      'Dışa aktarılan dosyalar şifreli değildir. Yalnızca güvendiğiniz kişilerle paylaşın.',
    failed: 'Dosya hazırlanamadı. Bağlantınızı kontrol edip biraz sonra yeniden deneyin.',
  },
  privacy: {
    title: 'Gizlilik',
    subtitle: 'Neleri saklıyoruz, kimler görebilir',
    openExport: 'Verilerimi dışa aktar',
    stored: {
      title: 'Neleri saklıyoruz',
      text: 'E-posta adresinizi, adınızı, dilinizi, saat diliminizi, planınızı ve eklediklerinizi: bebeğinizin kayıtları ve fotoğrafları, sorularınız, gönderileriniz, ilanlarınız ve mesajlarınız. Fotoğraflardaki konum bilgisi silinir.',
    },
    encryption: {
      title: 'Şifreli',
      text: 'Yazdıklarınız ve yükledikleriniz sunucumuza giderken de orada saklanırken de şifrelidir. Eşitleme yapabilmek ve sorularınızı yanıtlayabilmek için anahtarlar sunucumuzda durur. Bir kaydın zamanı, bir ilanın şehri, bedeni ve fiyatı gibi bazı ayrıntılar şifrelenmez.\n\nKayıtlarınız bu telefonda da şifrelidir. Önbellekteki fotoğrafları, hatırlatmaları ve widget’ları telefonun kendi güvenliği korur.',
    },
    visibility: {
      title: 'Kim neyi görür',
      text: 'Bebeğin kayıtlarını ve fotoğraflarını yalnızca siz ve birlikte baktığınız kişi açabilir. Gönderilerinizi ve ilanlarınızı diğer ebeveynler görür; şikâyet edilenleri moderatörler inceler. Anonim gönderide adınız onlardan gizlenir, ancak gönderi hesabınıza bağlı kalır. Acil durum kartı açıkken QR koduna sahip olan herkes kartı okuyabilir.',
    },
    thirdParties: {
      title: 'Reklam yok, takip yok',
      text: 'Verilerinizi satmayız, paylaşmayız; uygulamada analiz aracı yoktur. Giriş kodları size e-postayla ulaşır. Premium satın alırsanız mağazaya hesabınız için yalnızca rastgele bir numara iletilir.',
    },
    control: {
      title: 'Verileriniz sizindir',
      text: 'Verilerinizi dilediğiniz zaman dışa aktarabilir, hesabınızı silebilirsiniz. Hesapla birlikte eklediğiniz bebeklerin kayıtları ve fotoğrafları, sorularınız, gönderileriniz ve ilanlarınız silinir. Başkasının bebeği için tuttuğunuz kayıtlar, adınız olmadan onun günlüğünde kalır.',
    },
  },
  deletion: {
    open: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Hesabınız, sorularınız, gönderileriniz ve ilanlarınız silinir. Bu işlem geri alınamaz.',
    ownedBabies: '{{names}} için tüm kayıtlar ve fotoğraflar, paylaştığınız kişiden de silinir.',
    subscription: 'Mağaza aboneliğiniz bununla iptal olmaz.',
    confirm: 'Her şeyi sil',
    done: 'Hesabınız silindi.',
  },
  errors: {
    invalid_passkey: 'Bu geçiş anahtarı çalışmadı ya da kaldırılmış. Kodla giriş yapabilirsiniz.',
    passkey_rejected: 'Geçiş anahtarını doğrulayamadık. Lütfen yeniden deneyin.',
    too_many_passkeys: 'Çok fazla geçiş anahtarınız var. Önce birini kaldırın.',
  },
};
