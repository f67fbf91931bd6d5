import type { Passage } from '../passage';

export const ACTIVITIES_FROM_15_MONTHS: Passage[] = [
  {
    title: { tr: 'İlk karalamalar', en: 'First scribbles' },
    text: {
      tr: 'Büyük bir kâğıdı masaya bantlayın ve kalın bir pastel boya verin.',
      en: 'Tape a big sheet to the table and offer one chunky crayon.',
    },
  },
  {
    title: { tr: 'Ayıcık acıktı', en: 'Teddy is hungry' },
    text: {
      tr: 'Bir kaşık ve kâseyle oyuncağını birlikte doyurun, sonra uyutun.',
      en: 'Feed a soft toy together with a spoon and bowl, then put it to bed.',
    },
  },
  {
    title: { tr: 'Çamaşır yardımcısı', en: 'Laundry helper' },
    text: {
      tr: 'Çorapları sepete taşımasını isteyin ve her birinin kimin olduğunu söyleyin.',
      en: 'Ask for socks to be carried to the basket, and say whose each one is.',
    },
  },
  {
    title: { tr: 'Kule ustası', en: 'Tower builder' },
    text: {
      tr: 'Sırayla birer küp koyun; yıkılınca birlikte gülün.',
      en: 'Take turns adding a block, and laugh together when it falls.',
    },
  },
  {
    title: { tr: 'Topa vur', en: 'Kick the ball' },
    text: {
      tr: 'Büyük, hafif bir topu ayağının önüne koyun; gerekirse elinden tutun.',
      en: 'Set a big, light ball by one foot, and hold a hand if needed.',
    },
  },
  {
    title: { tr: 'Resimde bul', en: 'Find it in the picture' },
    text: {
      tr: 'Kitapta “Kedi nerede?” diye sorun ve göstermesini bekleyin.',
      en: 'Ask “Where is the cat?” in a book and wait for a point.',
    },
  },
  {
    title: { tr: 'Kaptan kaba', en: 'Pouring' },
    text: {
      tr: 'Banyoda, siz yanındayken iki bardak arasında su aktarsın.',
      en: 'In the bath, with you right there, pour water between two cups.',
    },
  },
  {
    title: { tr: 'Onun hızında yürüyüş', en: 'A toddler-paced walk' },
    text: {
      tr: 'Güvenli bir yerde yolu o seçsin; durup baktığı şeylerin adını söyleyin.',
      en: 'Somewhere safe, let your child lead, and name whatever you stop for.',
    },
  },
  {
    title: { tr: 'Kapağı hangisi?', en: 'Which lid?' },
    text: {
      tr: 'Üç plastik kabı ve kapaklarını karıştırıp birlikte eşleştirin.',
      en: 'Mix up three plastic tubs and their lids, and match them together.',
    },
  },
  {
    title: { tr: 'Mutfakta dans', en: 'Kitchen dance' },
    text: {
      tr: 'Bir şarkı açın; dönün, çömelin ve ayaklarınızı yere vurun.',
      en: 'Put on a song, then turn, crouch and stamp.',
    },
  },
  {
    title: { tr: 'Göz, kulak, göbek', en: 'Eyes, ears, tummy' },
    text: {
      tr: 'Vücudun bölümlerini önce sizde, sonra oyuncağında bulsun.',
      en: 'Find body parts first on you, then on a toy.',
    },
  },
  {
    title: { tr: 'Püreyle resim', en: 'Edible painting' },
    text: {
      tr: 'Tepsiye daha önce yediği bir püreden koyun; parmağıyla iz bıraksın.',
      en: 'Spread a purée your child already eats on a tray, for drawing with fingers.',
    },
  },
  {
    title: { tr: 'Bana getirir misin?', en: 'Can you bring it?' },
    text: {
      tr: 'Tanıdığı bir eşyayı göstermeden isteyin ve getirince teşekkür edin.',
      en: 'Ask for a familiar thing without pointing, and say thank you when it arrives.',
    },
  },
  {
    title: { tr: 'Kolay saklambaç', en: 'Easy hide-and-seek' },
    text: {
      tr: 'Bir kısmınız görünecek şekilde saklanın ve ona seslenin.',
      en: 'Hide with part of you showing, and call out.',
    },
  },
  {
    title: { tr: 'Şarkıyı tamamla', en: 'Finish the song' },
    text: {
      tr: 'Bildiği bir şarkının son sözcüğünden önce durun ve bekleyin.',
      en: 'Pause before the last word of a familiar song and wait.',
    },
  },
];
