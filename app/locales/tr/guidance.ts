import type { guidance as english } from '../en/guidance';

export const guidance: typeof english = {
  fromLog: 'Kayıtlarınızdan',
  showEarlier: 'Öncekileri göster',
  clear: {
    label: 'Geçmişi sil',
    title: 'Bu geçmiş silinsin mi?',
    message: 'Buradaki sorularınız ve yanıtları silinecek. Bu işlem geri alınamaz.',
  },
  explainer: {
    name: 'Davranış açıklayıcı',
    title: { f: 'Neden böyle yapıyor?', m: 'Neden böyle yapıyor?' },
    label: 'Ne görüyorsunuz?',
    placeholder: 'Ne gördüğünüzü, ne zaman olduğunu ve ne zamandır sürdüğünü anlatın.',
    submit: 'Açıkla',
    causes: 'Olası nedenler',
    warningSigns: 'Uyarı işaretleri',
    details: 'Ne yapmalı, ne zaman aramalı',
    doctor: 'Ne zaman doktora başvurmalı',
    source: 'Daha fazla bilgi: {{source}}',
    history: 'Önceki sorular',
    earlierTitle: 'Önceki soru',
    empty: 'Sorularınız burada saklanır. Diğer bakım verenler görmez.',
  },
  assistant: {
    title: 'Asistan',
    subtitle: '{{name}} ya da kayıtlarınız hakkında sorun',
    welcome:
      'Merhaba! {{name}} için uyku, beslenme, sağlık ya da gelişimle ilgili sorabilirsiniz. Kayıtlarınıza da bakabilirim.',
    label: 'Bir soru sorun',
    send: 'Gönder',
    starters: {
      sleep: 'Bu hafta ne kadar uyudu?',
      vaccine: 'Sıradaki aşı ne zaman?',
      waking: 'Gece neden sık uyanıyor?',
      play: 'Bu yaşta hangi oyunları oynayabiliriz?',
    },
  },
};
