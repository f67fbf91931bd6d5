import type { Passage } from '../passage';

export const PRESCHOOL_SEASONS: Passage[] = [
  {
    title: { tr: '“Hayır” dönemi', en: 'The age of “no”' },
    text: {
      tr: 'Karşı çıkmak, ayrı bir kişi olduğunu keşfetmesinin yoludur. İkisi de size uyan iki seçenek sunun; kurallarınız az ve tutarlı olsun.',
      en: 'Refusing is how a two-year-old discovers being a separate person. Offer two choices that both suit you, and keep rules few and steady.',
    },
  },
  {
    title: { tr: 'Tuvalete ilgi', en: 'Interest in the potty' },
    text: {
      tr: 'Bezinin uzun süre kuru kalması ve yaptığını haber vermesi hazır olduğunu düşündürür. İlgisi yoksa beklemekle bir şey kaybetmezsiniz.',
      en: 'Long dry spells and telling you about a wet diaper suggest readiness. If there is no interest, nothing is lost by waiting.',
    },
  },
  {
    title: { tr: 'Hayal gücü büyüyor', en: 'Imagination takes off' },
    text: {
      tr: 'Bir kutu araba, bir gölge canavar olabilir. Korkusunu ciddiye alın; loş bir gece lambası ve tanıdık bir rutin güven verir.',
      en: 'A box can be a car, and a shadow a monster. Take fears seriously; a dim night light and a familiar routine reassure.',
    },
  },
  {
    title: { tr: 'Kendi giyinmek istiyor', en: 'Getting dressed alone' },
    text: {
      tr: 'Bol giysileri çıkarıp giymeyi deniyor. Sabahları birkaç dakika fazla ayırın ve yalnızca takıldığı yerde yardım edin.',
      en: 'Loose clothes come off and sometimes go on. Allow a few extra minutes in the morning and help only with the tricky part.',
    },
  },
  {
    title: { tr: 'Neden, neden, neden?', en: 'Why, why, why?' },
    text: {
      tr: 'Sorular hem öğrenmenin hem sohbeti sürdürmenin yoludur. Kısa yanıt verin, sonra “Sence neden?” diye sorun.',
      en: 'Questions are a way to learn and to keep you talking. Give a short answer, then ask, “What do you think?”',
    },
  },
  {
    title: { tr: 'İlk arkadaşlıklar', en: 'First friendships' },
    text: {
      tr: 'Yan yana oyun, birlikte oyuna dönüşüyor. Anlaşmazlık olağandır; “Sonra ben alabilir miyim?” gibi cümleleri birlikte deneyin.',
      en: 'Playing side by side is turning into playing together. Squabbles are normal; rehearse lines such as “Can I have it next?”',
    },
  },
  {
    title: { tr: 'Gündüz uykusu azalıyor', en: 'The nap may fade' },
    text: {
      tr: 'Çoğu çocuk 3–5 yaş arasında gündüz uykusunu bırakır. Yerine sessiz bir dinlenme saati koyun; toplamda 10–13 saat uyku gerekir.',
      en: 'Most children stop napping between 3 and 5. Keep a quiet hour in its place; 10–13 hours of sleep in all are still needed.',
    },
  },
  {
    title: { tr: 'Duygularına ad veriyor', en: 'Naming feelings' },
    text: {
      tr: 'Kızdığını ya da üzüldüğünü söylemeye başlıyor. Sakinleşme yollarını kriz anında değil, keyfi yerindeyken çalışın.',
      en: '“Cross” and “sad” are becoming words to use. Practise ways to calm down in happy moments, not in the middle of a storm.',
    },
  },
  {
    title: { tr: 'Hikâye anlatıcısı', en: 'A storyteller' },
    text: {
      tr: 'Gününü anlatırken gerçekle hayali karıştırabilir. Bu yaşta olağandır; doğruyu söylediğinde bunu fark ettiğinizi belli edin.',
      en: 'Tales of the day may mix fact and fancy. That is usual at four; show that you notice when the truth is told.',
    },
  },
  {
    title: { tr: 'Eller ustalaşıyor', en: 'More skilful hands' },
    text: {
      tr: 'Kalem tutuşu gelişiyor, resimlerinde insanlar beliriyor. Hamur, düğme ve çocuk makası ellerini yazıya hazırlar.',
      en: 'The pencil grip is maturing and people appear in drawings. Dough, buttons and child scissors get hands ready for writing.',
    },
  },
  {
    title: { tr: 'Yardım etmeyi seviyor', en: 'Proud to help' },
    text: {
      tr: 'Sofraya kaşık koymak gibi gerçek bir görev özgüvenini besler. Sonucu değil, çabasını övün.',
      en: 'A real job, such as laying out the spoons, builds confidence. Praise the effort more than the result.',
    },
  },
  {
    title: { tr: 'Kurallı oyunlar', en: 'Games with rules' },
    text: {
      tr: 'Sıra beklemeyi öğreniyor, ama kaybetmek hâlâ zor. Kısa oyunlar seçin ve kaybettiğinizde nasıl davrandığınızı görsün.',
      en: 'Taking turns is coming along, but losing still hurts. Pick short games and let your child see you lose gracefully.',
    },
  },
  {
    title: { tr: 'Harfler ve sayılar', en: 'Letters and numbers' },
    text: {
      tr: 'Adındaki harfleri tanıyabilir, ona kadar sayabilir. Tekerlemeler ve birlikte okumak, çalışma kâğıtlarından daha çok işe yarar.',
      en: 'The letters of a name and counting to ten are within reach. Rhymes and reading together do more than worksheets.',
    },
  },
  {
    title: { tr: 'Kendini korumayı öğreniyor', en: 'Learning to stay safe' },
    text: {
      tr: 'Adını soyadını ve telefonunuzu öğrenebilir. Bedeninin kendisine ait olduğunu ve size her şeyi anlatabileceğini konuşun.',
      en: 'A full name and your phone number can be learned now. Talk about how their body is their own, and that they can tell you anything.',
    },
  },
  {
    title: { tr: 'Arkadaşlar önem kazanıyor', en: 'Friends matter more' },
    text: {
      tr: 'Küsmeler ve barışmalar gününün büyük olaylarıdır. Çözüm önermeden önce dinleyin ve ne yapabileceğini ona sorun.',
      en: "Falling out and making up are the day's big events. Listen before offering a fix, and ask what might be worth trying.",
    },
  },
  {
    title: { tr: 'Okula doğru', en: 'Getting ready for school' },
    text: {
      tr: 'Çantasını toplamak, yardım istemek ve düzenli uyumak okula en iyi hazırlıktır. İlk süt dişi de yakında sallanabilir.',
      en: 'Packing a bag, asking for help and a regular bedtime are the best preparation for school. A first tooth may wobble soon too.',
    },
  },
];
