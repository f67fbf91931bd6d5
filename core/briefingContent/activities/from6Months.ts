import type { Passage } from '../passage';

export const ACTIVITIES_FROM_6_MONTHS: Passage[] = [
  {
    title: { tr: 'Ce-e', en: 'Peekaboo' },
    text: {
      tr: 'Yüzünüzü ellerinizle kapatın, bir an bekleyip gülerek açın.',
      en: 'Hide your face behind your hands, pause, and reappear with a smile.',
    },
  },
  {
    title: { tr: 'Tencere davulu', en: 'A saucepan drum' },
    text: {
      tr: 'Ters çevrilmiş bir kaba tahta kaşıkla vurun, sonra kaşığı ona verin.',
      en: 'Tap an upturned pan with a wooden spoon, then hand the spoon over.',
    },
  },
  {
    title: { tr: 'Yarısı saklı', en: 'Half hidden' },
    text: {
      tr: 'Oyuncağın yarısını bir bezle örtün ve bulmasını bekleyin.',
      en: 'Cover half of a toy with a cloth and wait for it to be found.',
    },
  },
  {
    title: { tr: 'Hazine sepeti', en: 'A treasure basket' },
    text: {
      tr: 'Ağzına sığmayacak üç dört güvenli ev eşyasını sepete koyun; kendisi seçsin.',
      en: 'Fill a basket with a few safe household things too big for the mouth, and let your baby choose.',
    },
  },
  {
    title: { tr: 'Biraz ötede', en: 'Just out of reach' },
    text: {
      tr: 'Sevdiği oyuncağı yerde biraz uzağa koyun ve ulaşması için zaman tanıyın.',
      en: 'Put a favourite toy a little way off on the floor and allow time to get there.',
    },
  },
  {
    title: { tr: 'Ba-ba, da-da', en: 'Ba-ba, da-da' },
    text: {
      tr: 'Ağzınızı görebileceği şekilde bir heceyi tekrarlayın ve yanıtını bekleyin.',
      en: 'Repeat one syllable where your mouth can be seen, and wait for an answer.',
    },
  },
  {
    title: { tr: 'Elden ele', en: 'Hand to hand' },
    text: {
      tr: 'Dolu olan eline ikinci bir oyuncak uzatın; ilkini ne yapacağını izleyin.',
      en: 'Offer a second toy to the hand that is already full, and watch what happens to the first.',
    },
  },
  {
    title: { tr: 'Hayvan sesleri', en: 'Animal sounds' },
    text: {
      tr: 'Karton kitaptaki hayvanları gösterip seslerini çıkarın.',
      en: 'Point to the animals in a board book and make their sounds.',
    },
  },
  {
    title: { tr: 'Su şapırtısı', en: 'Splashing' },
    text: {
      tr: 'Banyoda onu sıkıca tutarken suya vurmayı gösterin. Bir an bile yalnız bırakmayın.',
      en: 'Holding on firmly in the bath, show how to pat the water. Never step away, even for a moment.',
    },
  },
  {
    title: { tr: 'Kuleyi devir', en: 'Topple the tower' },
    text: {
      tr: 'Üç yumuşak küpü üst üste koyun ve devirmesine izin verin.',
      en: 'Stack three soft blocks and let them be knocked down.',
    },
  },
  {
    title: { tr: 'Dizde at binme', en: 'A knee ride' },
    text: {
      tr: 'Gövdesinden tutarak dizinize oturtun ve bir tekerlemeyle hafifçe sallayın.',
      en: 'Hold your baby by the body on your knee and rock gently to a rhyme.',
    },
  },
  {
    title: { tr: 'Sabun köpükleri', en: 'Bubbles' },
    text: {
      tr: 'Yüzünden uzağa köpük üfleyin ve süzülüşünü birlikte izleyin.',
      en: 'Blow bubbles away from the face and watch them drift together.',
    },
  },
  {
    title: { tr: 'Kim seslendi?', en: 'Who is calling?' },
    text: {
      tr: 'Odanın farklı yerlerinden adını söyleyin; bakınca el sallayın.',
      en: "Say your baby's name from different spots in the room, and wave when you get a look.",
    },
  },
  {
    title: { tr: 'Otururken uzanma', en: 'Sit and reach' },
    text: {
      tr: 'Yerde bacaklarınızın arasına oturtun; oyuncakları sağına ve soluna koyun.',
      en: 'Sit your baby between your legs on the floor, with toys to the left and right.',
    },
  },
  {
    title: { tr: 'Aile fotoğrafları', en: 'Family faces' },
    text: {
      tr: 'Yakınlarınızın fotoğraflarına bakın ve her birinin adını söyleyin.',
      en: 'Look at photos of people close to you and name each one.',
    },
  },
];
