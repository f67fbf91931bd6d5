import type { Passage } from '../passage';

export const ACTIVITIES_FROM_2_YEARS: Passage[] = [
  {
    title: { tr: 'Renk avı', en: 'A colour hunt' },
    text: {
      tr: 'Bir renk seçin ve evde o renkten üç şey bulun.',
      en: 'Pick a colour and find three things at home that match.',
    },
  },
  {
    title: { tr: 'Oyun hamuru', en: 'Play dough' },
    text: {
      tr: 'Birlikte top ve yılan yapın; bastırın, koparın, yuvarlayın.',
      en: 'Make balls and snakes together by pressing, pinching and rolling.',
    },
  },
  {
    title: { tr: 'Hayvan yürüyüşleri', en: 'Animal walks' },
    text: {
      tr: 'Tavşan gibi zıplayın, ayı gibi yürüyün, kedi gibi gerinin.',
      en: 'Hop like a rabbit, plod like a bear and stretch like a cat.',
    },
  },
  {
    title: { tr: 'Misafircilik', en: 'A tea party' },
    text: {
      tr: 'Oyuncaklara boş bardaklarla ikram yapın; ev sahibi o olsun.',
      en: 'Serve the toys from empty cups, with your child as host.',
    },
  },
  {
    title: { tr: 'Çorap eşleştirme', en: 'Matching socks' },
    text: {
      tr: 'Dört çift çorabı karıştırın ve eşlerini birlikte bulun.',
      en: 'Jumble four pairs of socks and find the partners together.',
    },
  },
  {
    title: { tr: 'Çizgide yürü', en: 'Walk the line' },
    text: {
      tr: 'Yere bant yapıştırın; üzerinde yürüyün ve üstünden atlayın.',
      en: 'Stick tape on the floor to walk along and jump over.',
    },
  },
  {
    title: { tr: 'Resimde ne oluyor?', en: 'What is happening here?' },
    text: {
      tr: 'Kitabı okumak yerine resimleri o anlatsın; söylediklerine birer sözcük ekleyin.',
      en: 'Let your child tell the pictures of a book, and add a word to each remark.',
    },
  },
  {
    title: { tr: 'Küçük aşçı', en: 'Little cook' },
    text: {
      tr: 'Ocaktan uzakta sebzeleri yıkasın ya da marulu koparsın.',
      en: 'Away from the stove, hand over vegetables to wash or lettuce to tear.',
    },
  },
  {
    title: { tr: 'Müzik durunca don', en: 'Freeze dance' },
    text: {
      tr: 'Müzik çalarken dans edin, durunca heykel olun.',
      en: 'Dance while the music plays and turn into statues when it stops.',
    },
  },
  {
    title: { tr: 'Duygu yüzleri', en: 'Feeling faces' },
    text: {
      tr: 'Aynada mutlu, üzgün ve şaşkın yüzler yapıp adlarını söyleyin.',
      en: 'Make happy, sad and surprised faces in the mirror, and name them.',
    },
  },
  {
    title: { tr: 'Koliden otobüs', en: 'A cardboard bus' },
    text: {
      tr: 'Bir koliyi otobüs yapın ve nereye gittiğinizi ona sorun.',
      en: 'Turn a box into a bus and ask where you are going.',
    },
  },
  {
    title: { tr: 'Sepete basket', en: 'Into the basket' },
    text: {
      tr: 'Top yapılmış çorapları çamaşır sepetine sırayla atın.',
      en: 'Take turns throwing rolled-up socks into the laundry basket.',
    },
  },
  {
    title: { tr: 'Suyla boyama', en: 'Painting with water' },
    text: {
      tr: 'Fırça ve biraz suyla koyu renk bir kartonu boyasın; kurumasını izleyin.',
      en: 'Paint dark card with a brush and a little water, and watch it dry.',
    },
  },
  {
    title: { tr: 'Büyük ve küçük', en: 'Big and small' },
    text: {
      tr: 'Dışarıda yaprak toplayın ve büyüklerle küçükleri ayırın.',
      en: 'Collect leaves outside and sort the big from the small.',
    },
  },
  {
    title: { tr: 'Basamakları say', en: 'Count the steps' },
    text: {
      tr: 'El ele merdiven çıkarken her basamağı yüksek sesle sayın.',
      en: 'Hand in hand, count each stair aloud as you climb.',
    },
  },
];
