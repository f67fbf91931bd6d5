import type { Passage } from '../passage';

export const WEEKS_14_TO_26: Passage[] = [
  {
    title: { tr: 'Oyuncaklara hamle yapıyor', en: 'Swiping at toys' },
    text: {
      tr: 'Gördüğü şeye kolunu savuruyor, bazen de tutturuyor. Iskaladığı her deneme, el ile gözün birlikte çalışmasını geliştirir.',
      en: 'Arms swing at whatever catches the eye, and sometimes connect. Every miss trains hand and eye to work together.',
    },
  },
  {
    title: { tr: 'Başı daha dik', en: 'A steadier head' },
    text: {
      tr: 'Kucakta başını daha iyi taşıyor, yüzüstüyken dirseklerine dayanabiliyor. Gün içine yayılmış toplam yarım saat yüzüstü oyun iyi bir hedeftir.',
      en: 'The head wobbles less in your arms, and forearms may prop up the chest. Half an hour of tummy time spread over the day is a good aim.',
    },
  },
  {
    title: { tr: 'Uyku olgunlaşıyor', en: 'Sleep is maturing' },
    text: {
      tr: '3–5. aylarda uyku döngüleri belirginleşir ve uyanmalar artabilir. Yanlış bir şey yapmıyorsunuz. Her akşam aynı kısa rutin işe yarar.',
      en: 'Between 3 and 5 months sleep cycles become distinct, and waking can increase. You are doing nothing wrong. The same short routine each evening helps.',
    },
  },
  {
    title: { tr: 'İlk kıkırdamalar', en: 'The first chuckles' },
    text: {
      tr: 'Dikkatinizi çekmek için gülümsüyor, komik seslere kıkırdayabiliyor. Ağızdan süt gelmesi bu sıralar en sık hâlindedir; keyfi ve kilosu iyiyse genellikle zararsızdır.',
      en: 'Smiles now come to get your attention, and silly sounds may earn a chuckle. Spitting up peaks around now and is usually harmless in a content, growing baby.',
    },
  },
  {
    title: { tr: 'Dünya çok ilginç', en: 'The world is distracting' },
    text: {
      tr: 'Her sese dönüp beslenmeyi yarıda bırakabilir. Sakin ve loş bir köşe, gündüz karnını doyurmasını kolaylaştırır.',
      en: 'Any sound can interrupt a feed. A quiet, dim corner makes it easier to fill up during the day.',
    },
  },
  {
    title: { tr: 'Dönmeye hazırlanıyor', en: 'Getting ready to roll' },
    text: {
      tr: 'İlk dönüş çoğu zaman habersiz gelir. Yatakta, koltukta ya da alt değiştirirken bir elinizi hep üzerinde tutun; en güvenli oyun yeri zemindir.',
      en: 'The first roll often comes without warning. Keep a hand on your baby on any bed, sofa or changing table; the floor is the safest place to play.',
    },
  },
  {
    title: { tr: 'Her şey ağza gidiyor', en: 'Everything goes in the mouth' },
    text: {
      tr: 'Nesneleri ağzıyla tanıyor, salyası da artıyor. Bu her zaman diş demek değildir. Küçük parçaları erişemeyeceği yere kaldırın.',
      en: 'The mouth is how things get explored, and drool increases. It does not always mean teeth. Move small objects out of reach.',
    },
  },
  {
    title: { tr: 'Sesini deniyor', en: 'Trying out that voice' },
    text: {
      tr: 'Çığlıklar, baloncuklar ve dudak sesleri konuşmanın ilk alıştırmalarıdır. Taklit ederseniz büyük olasılıkla karşılık verir.',
      en: 'Squeals, bubbles and raspberries are early practice for speech. Copy them and you will probably get a reply.',
    },
  },
  {
    title: { tr: 'Ayaklarını buldu', en: 'Finding those feet' },
    text: {
      tr: 'Ayaklarını yakalamak, dönmek ve oturmak için gereken karın kaslarını çalıştırır. Çıplak ayakla yerde bolca zaman geçirsin.',
      en: 'Grabbing the feet works the tummy muscles needed for rolling and sitting. Allow plenty of barefoot time on the floor.',
    },
  },
  {
    title: { tr: 'Uzanıp yakalıyor', en: 'Reaching and grabbing' },
    text: {
      tr: 'İstediği şeye artık bilerek uzanıyor. Kucağınızdayken sıcak çayı ve kahveyi uzak tutun.',
      en: 'Reaching is now deliberate and quick. Keep hot tea and coffee well away while your baby is on your lap.',
    },
  },
  {
    title: { tr: 'Tanıdık yüzleri seçiyor', en: 'Knowing familiar faces' },
    text: {
      tr: 'Sevdiklerini görünce canlanıyor, aynadaki bebeğe ilgi duyuyor. Yeni insanlara alışması için ona kucağınızda zaman tanıyın.',
      en: 'Favourite people get a big welcome, and the baby in the mirror is fascinating. Give time in your arms to warm up to new people.',
    },
  },
  {
    title: { tr: 'Sofrayı merak ediyor', en: 'Curious about your plate' },
    text: {
      tr: 'Ek gıda zamanı yaklaşıyor. Başını dik tutarak oturması, yiyeceği ağzına götürmesi ve yutabilmesi hazır olduğunu gösterir; gece uyanması göstermez.',
      en: 'Solids are getting close. Good head control when seated, picking up food and swallowing it show readiness; night waking does not.',
    },
  },
  {
    title: { tr: 'Destekle oturuyor', en: 'Sitting with support' },
    text: {
      tr: 'Ellerine dayanarak birkaç saniye oturabilir. Yumuşak bir zeminde, yanı başında olun; devrilmek de öğrenmenin parçasıdır.',
      en: 'Propped on the hands, your baby may sit for a few seconds. Stay close on a soft floor; toppling is part of learning.',
    },
  },
];
