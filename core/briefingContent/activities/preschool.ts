import type { Passage } from '../passage';

export const PRESCHOOL_ACTIVITIES: Passage[] = [
  {
    title: { tr: 'Sırayla masal', en: 'A story in turns' },
    text: {
      tr: 'Bir cümleyle masala başlayın; sonraki cümleyi o söylesin.',
      en: 'Start a story with one sentence and let your child add the next.',
    },
  },
  {
    title: { tr: 'Bakkalcılık', en: 'Playing shop' },
    text: {
      tr: 'Mutfaktaki paketlerle dükkân kurun ve kâğıt paralarla sayarak alışveriş yapın.',
      en: 'Set up shop with kitchen packets and count out paper money.',
    },
  },
  {
    title: { tr: 'Seksek', en: 'Hopscotch' },
    text: {
      tr: 'Yere kareler çizin; önce çift, sonra tek ayakla deneyin.',
      en: 'Draw squares on the ground; try two feet first, then one.',
    },
  },
  {
    title: { tr: 'Uyak bulmaca', en: 'Find a rhyme' },
    text: {
      tr: '“Taş” deyin ve benzeyen sözcükler bulun: kaş, baş, yaş. Uydurmak serbest.',
      en: 'Say “cat” and hunt for rhymes: hat, mat, bat. Made-up words count.',
    },
  },
  {
    title: { tr: 'Aile resmi', en: 'A family portrait' },
    text: {
      tr: 'Ailenizi çizsin, sonra resimde kimin ne yaptığını anlatsın.',
      en: 'Ask for a drawing of your family, and for what everyone in it is doing.',
    },
  },
  {
    title: { tr: 'Hangisi kayboldu?', en: 'What is missing?' },
    text: {
      tr: 'Tepsiye beş eşya koyun; gözünü kapatınca birini saklayın.',
      en: 'Put five things on a tray and remove one while eyes are shut.',
    },
  },
  {
    title: { tr: 'Yüzer mi, batar mı?', en: 'Float or sink?' },
    text: {
      tr: 'Bir kâse suya kaşık, kapak ve yaprak atmadan önce tahmin edin.',
      en: 'Guess first, then drop a spoon, a lid and a leaf into a bowl of water.',
    },
  },
  {
    title: { tr: 'Engel parkuru', en: 'An obstacle course' },
    text: {
      tr: 'Minderlerin üstünden, masanın altından geçen bir yolu birlikte kurun.',
      en: 'Build a route together that goes over cushions and under the table.',
    },
  },
  {
    title: { tr: 'Sofrayı kur', en: 'Lay the table' },
    text: {
      tr: 'Kaç kişi olduğunuzu saysın ve herkese birer kaşık koysun.',
      en: 'Have your child count the family and set out a spoon for each.',
    },
  },
  {
    title: { tr: 'Adının harfleri', en: 'Letters in a name' },
    text: {
      tr: 'Tepsiye kum dökün; adının ilk harfini parmağıyla çizsin.',
      en: "Pour sand on a tray and trace the first letter of your child's name.",
    },
  },
  {
    title: { tr: 'Sıcak, soğuk', en: 'Hot and cold' },
    text: {
      tr: 'Bir oyuncak saklayın ve “sıcak”, “soğuk” diyerek yol gösterin; sonra yer değişin.',
      en: 'Hide a toy and guide with “warmer” and “colder”, then swap roles.',
    },
  },
  {
    title: { tr: 'Balon nefesi', en: 'Balloon breaths' },
    text: {
      tr: 'Eller karında, balon şişirir gibi yavaşça nefes alıp verin.',
      en: 'With hands on tummies, breathe slowly in and out as if filling a balloon.',
    },
  },
  {
    title: { tr: 'Örüntü kur', en: 'Make a pattern' },
    text: {
      tr: 'Kaşık, mandal, kaşık, mandal diye dizin ve sıradakini sorun.',
      en: 'Line up spoon, peg, spoon, peg, and ask what comes next.',
    },
  },
  {
    title: { tr: 'Gölge oyunu', en: 'Shadow theatre' },
    text: {
      tr: 'Fenerle duvarda gölgeler yapın ve onları Karagöz ile Hacivat gibi konuşturun.',
      en: 'Cast shadows on the wall with a torch and give them voices, like Karagöz and Hacivat.',
    },
  },
  {
    title: { tr: 'Günün en güzel anı', en: 'The best bit of today' },
    text: {
      tr: 'Yatmadan önce günün en güzel ve en zor anını birbirinize anlatın.',
      en: 'Before bed, tell each other the best and the hardest part of the day.',
    },
  },
];
