import type { Passage } from '../passage';

export const ACTIVITIES_FROM_3_MONTHS: Passage[] = [
  {
    title: { tr: 'Aynadaki bebek', en: 'The baby in the mirror' },
    text: {
      tr: 'Yüzüstüyken önüne kırılmaz bir ayna koyun ve yanına uzanın.',
      en: 'Stand an unbreakable mirror in front during tummy time, and lie down alongside.',
    },
  },
  {
    title: { tr: 'Uzan ve dokun', en: 'Reach and touch' },
    text: {
      tr: 'Hafif bir oyuncağı göğsünün üzerinde tutun ve uzanmasını bekleyin.',
      en: 'Hold a light toy above the chest and wait for a reach.',
    },
  },
  {
    title: { tr: 'Agu sohbeti', en: 'A cooing chat' },
    text: {
      tr: 'Çıkardığı sesi tekrarlayın, sonra susup sırayı ona verin.',
      en: 'Repeat the sound you hear, then go quiet and leave room for a reply.',
    },
  },
  {
    title: { tr: 'Çıngırak', en: 'Shake the rattle' },
    text: {
      tr: 'Hafif bir çıngırağı önce bir eline, sonra ötekine verin.',
      en: 'Offer a light rattle to one hand, then to the other.',
    },
  },
  {
    title: { tr: 'Yana dönüş', en: 'Over to the side' },
    text: {
      tr: 'Sırtüstü yatarken oyuncağı yavaşça yana götürün; izlerken gövdesi de dönsün.',
      en: 'With your baby on the back, move a toy slowly to one side so that the body follows.',
    },
  },
  {
    title: { tr: 'Kumaşlara dokunma', en: 'Feeling fabrics' },
    text: {
      tr: 'Havlu, kadife ve pamuklu kumaşı sırayla ellerine değdirin ve adlarını söyleyin.',
      en: 'Brush towel, velvet and cotton over the hands in turn, naming each.',
    },
  },
  {
    title: { tr: 'Ayaklar nerede?', en: 'Where are those feet?' },
    text: {
      tr: 'Renkli çoraplar giydirin ve ayaklarını görebileceği yere nazikçe kaldırın.',
      en: 'Put on bright socks and gently lift the feet into view.',
    },
  },
  {
    title: { tr: 'İlk resimli kitap', en: 'A first picture book' },
    text: {
      tr: 'Kucağınızda büyük resimli bir kitaba bakın; her sayfaya bir cümle yeter.',
      en: 'Look at big pictures together on your lap; one sentence a page is plenty.',
    },
  },
  {
    title: { tr: 'Dudak sesleri', en: 'Raspberries' },
    text: {
      tr: 'Dudaklarınızı titreterek komik sesler çıkarın ve denemesini bekleyin.',
      en: 'Blow a raspberry, then wait to see whether one comes back.',
    },
  },
  {
    title: { tr: 'Havlu desteği', en: 'A towel prop' },
    text: {
      tr: 'Uyanıkken göğsünün altına rulo havlu koyun; önüne bir oyuncak bırakıp yanında kalın.',
      en: 'While awake, tuck a rolled towel under the chest, set a toy in front and stay close.',
    },
  },
  {
    title: { tr: 'Yaprakları seyretme', en: 'Watching leaves' },
    text: {
      tr: 'Bir ağacın gölgesinde durun ve kıpırdayan dalları birlikte izleyin.',
      en: 'Stop in the shade of a tree and watch the branches move together.',
    },
  },
  {
    title: { tr: 'Tekme oyunu', en: 'Something to kick' },
    text: {
      tr: 'Avuçlarınızı tabanlarına dayayın ve itmesine izin verin.',
      en: 'Rest your palms against the soles and let the legs push.',
    },
  },
  {
    title: { tr: 'Hareketli şarkı', en: 'An action song' },
    text: {
      tr: 'Kısa bir şarkı söylerken ellerini nazikçe birleştirip açın.',
      en: 'Sing a short song while gently bringing the hands together and apart.',
    },
  },
  {
    title: { tr: 'Geliyor, geliyor', en: 'Here it comes' },
    text: {
      tr: 'Parmaklarınızı ayağından karnına yavaşça yürütün ve bir öpücükle bitirin.',
      en: 'Walk your fingers slowly from foot to tummy, and finish with a kiss.',
    },
  },
  {
    title: { tr: 'Sesi bul', en: 'Find the sound' },
    text: {
      tr: 'Görmediği bir yerde çıngırağı hafifçe sallayın; dönünce gösterin.',
      en: 'Shake a rattle softly just out of sight, and show it when the head turns.',
    },
  },
];
