import type { Passage } from '../passage';

export const WEEKS_1_TO_13: Passage[] = [
  {
    title: { tr: 'Birbirinizi tanıyorsunuz', en: 'Getting to know each other' },
    text: {
      tr: 'Midesi çok küçük; günde 8–12 kez beslenmesi olağandır. İlk günlerde biraz kilo verir, ıslak bezleri ise her gün artar. Ten tene temas ikinize de iyi gelir.',
      en: 'A tiny stomach means 8–12 feeds a day. Some weight loss is expected at first, while wet diapers increase each day. Skin-to-skin time helps you both.',
    },
  },
  {
    title: { tr: 'Doğum kilosuna dönüş', en: 'Heading back to birth weight' },
    text: {
      tr: 'Çoğu bebek ikinci haftanın sonuna doğru doğum kilosuna ulaşır. Göbek bağı bu günlerde düşebilir; temiz ve kuru tutmanız yeterli.',
      en: 'Most babies regain their birth weight by about two weeks. The cord stump may come off around now; just keep it clean and dry.',
    },
  },
  {
    title: { tr: 'Art arda beslenmeler', en: 'Feeds come in clusters' },
    text: {
      tr: 'Özellikle akşamları üst üste emmek isteyebilir. Bu tek başına sütünüzün yetmediğini göstermez; ıslak bezler ve kilo artışı daha iyi birer işarettir.',
      en: 'Your baby may want feed after feed, especially in the evening. That alone does not mean low supply; wet diapers and weight gain are better guides.',
    },
  },
  {
    title: { tr: 'En sevdiği manzara yüzünüz', en: 'Your face is the best view' },
    text: {
      tr: 'En net, kucağınızdan yüzünüze kadar olan mesafeyi görür. Sakin ve uyanık anları uzuyor, ama bir saat dolmadan yeniden yorulabilir.',
      en: 'Sight is sharpest at about the distance from your arms to your face. Calm, alert spells are growing, though tiredness can return within the hour.',
    },
  },
  {
    title: { tr: 'Akşamlar zorlaşabilir', en: 'Evenings can get fussier' },
    text: {
      tr: 'Bu haftalarda ağlama çoğu bebekte artar ve akşamları toplanır. Loş ışık, kucak ve tekdüze bir ses yardımcı olur. Yapabiliyorsanız nöbetleşin.',
      en: 'Crying rises for most babies in these weeks and gathers in the evening. Dim light, holding and a steady sound help. Take turns if you can.',
    },
  },
  {
    title: { tr: 'İlk gülücükler yolda', en: 'First smiles are on the way' },
    text: {
      tr: 'Gülümsemenize karşılık vermeye bu sıralar başlayabilir. Ağlama da çoğu kez bu günlerde zirve yapar; bunalırsanız onu yatağına güvenle bırakıp biraz soluklanın.',
      en: 'A smile in answer to yours may appear around now. Crying often peaks too; if it gets too much, lay your baby safely in the cot and take a breather.',
    },
  },
  {
    title: { tr: 'Başını kaldırmayı deniyor', en: 'Trying to lift that head' },
    text: {
      tr: 'Yüzüstüyken başını bir anlığına kaldırabilir. Uyanıkken, gözünüzün önünde birkaç dakikalık denemeler yeter. Uyku için her zaman sırtüstü yatırın.',
      en: 'On the tummy, the head may lift for a moment. A few watched minutes at a time while awake are enough. For sleep, always lay your baby on the back.',
    },
  },
  {
    title: { tr: 'Gözleriyle sizi izliyor', en: 'Following you with the eyes' },
    text: {
      tr: 'Yavaş hareket eden bir yüzü ya da oyuncağı daha uzun izler. Başını çevirmesi çoğu zaman mola istediğini anlatır.',
      en: 'A slowly moving face or toy now holds attention for longer. Looking away usually means a break is needed.',
    },
  },
  {
    title: { tr: 'İlk agular', en: 'The first coos' },
    text: {
      tr: 'Ağlamanın yanına yumuşak sesler ekleniyor. Yanıt verip biraz beklediğinizde ona sohbetin sırasını öğretmiş olursunuz.',
      en: 'Soft sounds are joining the cries. When you answer and then wait, you are teaching how a conversation takes turns.',
    },
  },
  {
    title: { tr: 'Gece ile gündüz ayrılıyor', en: 'Night and day drift apart' },
    text: {
      tr: 'İç saati olgunlaştıkça en uzun uykusu geceye kayar. Sabah gün ışığı, gece ise loş ve sessiz beslenmeler bunu destekler.',
      en: 'As the body clock matures, the longest sleep moves into the night. Morning daylight and dim, quiet night feeds help it along.',
    },
  },
  {
    title: { tr: 'Yumruklar açılıyor', en: 'Fists are opening' },
    text: {
      tr: 'Elleri daha sık açık duruyor ve ağzının yolunu buluyor. Elini emmesi artık her zaman açlık demek değil; kendini böyle de yatıştırır.',
      en: 'Hands stay open more and find their way to the mouth. Sucking them no longer always means hunger; it is also a way to settle.',
    },
  },
  {
    title: { tr: 'Ellerini keşfediyor', en: 'Discovering hands' },
    text: {
      tr: 'Ellerini uzun uzun seyredip göğsünde birleştirebilir. Dönmeye çalıştığını gördüğünüz ilk gün kundağı bırakın.',
      en: 'Your baby may gaze at both hands and bring them together. Stop swaddling at the very first attempt to roll.',
    },
  },
  {
    title: { tr: 'Daha sakin günler', en: 'Calmer days ahead' },
    text: {
      tr: 'Akşam ağlamaları çoğu bebekte azalmaya başlar. Daha ustaca emdiği için beslenmeleri kısalabilir.',
      en: 'Evening crying starts to fade for most babies. Feeds may get shorter as your baby becomes more skilled at them.',
    },
  },
];
