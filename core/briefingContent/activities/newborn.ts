import type { Passage } from '../passage';

export const NEWBORN_ACTIVITIES: Passage[] = [
  {
    title: { tr: 'Ten tene', en: 'Skin to skin' },
    text: {
      tr: 'Siz uyanıkken onu yalnızca beziyle göğsünüze yatırın. Sırtını örtün, yüzü açık kalsın.',
      en: 'While you are wide awake, rest your baby on your chest in just a diaper. Cover the back and keep the face clear.',
    },
  },
  {
    title: { tr: 'Yüz yüze', en: 'Face to face' },
    text: {
      tr: 'Yüzünüzü bir karış uzakta tutun, yavaşça gülümseyin ve yanıtını bekleyin.',
      en: 'Hold your face a hand span or so away, smile slowly and wait for a response.',
    },
  },
  {
    title: { tr: 'Bir ninni', en: 'One lullaby' },
    text: {
      tr: 'Sevdiğiniz bir ninniyi alçak sesle birkaç kez söyleyin. Sesinizi zaten tanıyor.',
      en: 'Sing a lullaby you love, softly, a few times over. Your voice is already familiar.',
    },
  },
  {
    title: { tr: 'Göğsünüzde yüzüstü', en: 'Tummy time on you' },
    text: {
      tr: 'Arkanıza yaslanıp onu göğsünüze yüzüstü koyun. Başını kaldırması için onunla konuşun.',
      en: 'Lean back with your baby tummy-down on your chest, and talk to invite a lift of the head.',
    },
  },
  {
    title: { tr: 'Siyah ve beyaz', en: 'Black and white' },
    text: {
      tr: 'Kâğıda kalın siyah çizgiler çizin ve 25 cm kadar uzaktan gösterin.',
      en: 'Draw thick black stripes on paper and show them from about 25 cm away.',
    },
  },
  {
    title: { tr: 'Bisiklet bacaklar', en: 'Bicycle legs' },
    text: {
      tr: 'Altını değiştirdikten sonra bacaklarını pedal çevirir gibi nazikçe oynatın.',
      en: 'After a diaper change, move the legs gently as if pedalling.',
    },
  },
  {
    title: { tr: 'Ev turu', en: 'A tour of home' },
    text: {
      tr: 'Başını destekleyerek odaları gezin ve gördüklerinizi anlatın.',
      en: 'Supporting the head, walk from room to room and describe what you see.',
    },
  },
  {
    title: { tr: 'Ayak masajı', en: 'A foot massage' },
    text: {
      tr: 'Ilık ellerle tabanlarını ve parmaklarını tek tek, hafifçe ovun.',
      en: 'With warm hands, lightly stroke each sole and each toe.',
    },
  },
  {
    title: { tr: 'Ses nereden geliyor?', en: 'Where is that voice?' },
    text: {
      tr: 'Önce bir yanından, sonra öbür yanından usulca seslenin.',
      en: 'Call softly from one side, then from the other.',
    },
  },
  {
    title: { tr: 'Parmak tutmaca', en: 'A finger to hold' },
    text: {
      tr: 'Parmağınızı avucuna koyun ve kavramasını bekleyin; sonra öbür elini deneyin.',
      en: 'Lay a finger in one palm and wait for the grip, then try the other hand.',
    },
  },
  {
    title: { tr: 'Sabah ışığı', en: 'Morning light' },
    text: {
      tr: 'Doğrudan güneş almayan bir pencerenin önünde birlikte birkaç dakika geçirin.',
      en: 'Spend a few minutes together by a window, out of direct sun.',
    },
  },
  {
    title: { tr: 'Yavaş dans', en: 'A slow dance' },
    text: {
      tr: 'Sakin bir müzik açın; başını destekleyerek yavaşça salının.',
      en: 'Put on quiet music and sway slowly, with the head supported.',
    },
  },
  {
    title: { tr: 'Gözle takip', en: 'Follow my face' },
    text: {
      tr: 'Size bakarken yüzünüzü yavaşça sağa, sonra sola götürün.',
      en: 'Once you have eye contact, move your face slowly to one side and back.',
    },
  },
  {
    title: { tr: 'Sesli okuma', en: 'Read anything aloud' },
    text: {
      tr: 'Elinizdeki kitabı yumuşak bir sesle okuyun. Önemli olan sesinizin ezgisidir.',
      en: 'Read whatever you are reading in a gentle voice. The melody is what counts.',
    },
  },
  {
    title: { tr: 'Kısa bir hava alma', en: 'A breath of air' },
    text: {
      tr: 'Havaya uygun giydirip gölgede on dakika yürüyün. Size de iyi gelir.',
      en: 'Dress for the weather and walk for ten minutes in the shade. It helps you too.',
    },
  },
];
