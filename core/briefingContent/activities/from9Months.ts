import type { Passage } from '../passage';

export const ACTIVITIES_FROM_9_MONTHS: Passage[] = [
  {
    title: { tr: 'Kutuya at', en: 'Into the box' },
    text: {
      tr: 'Büyük küpleri bir kaba atıp sesini dinleyin, sonra birlikte boşaltın.',
      en: 'Drop big blocks into a tub, listen to the clunk, then tip them out together.',
    },
  },
  {
    title: { tr: 'Hangi kabın altında?', en: 'Under which cup?' },
    text: {
      tr: 'O bakarken oyuncağı iki kaptan birinin altına saklayın.',
      en: 'While your baby watches, hide a toy under one of two bowls.',
    },
  },
  {
    title: { tr: 'Minder tepesi', en: 'Cushion hill' },
    text: {
      tr: 'Yere birkaç minder koyun ve öbür taraftan onu çağırın.',
      en: 'Lay a few cushions on the floor and call from the other side.',
    },
  },
  {
    title: { tr: 'Alkış şarkısı', en: 'A clapping song' },
    text: {
      tr: 'El çırpmalı bir şarkı söyleyin; ortasında durup devamını istemesini bekleyin.',
      en: 'Sing a clapping song, stop halfway and wait to be asked for more.',
    },
  },
  {
    title: { tr: 'Top yuvarlama', en: 'Roll the ball' },
    text: {
      tr: 'Karşılıklı oturup topu ona yuvarlayın ve ellerinizi açıp bekleyin.',
      en: 'Sit facing each other, roll a ball over and hold out your hands for it.',
    },
  },
  {
    title: { tr: 'Bay bay', en: 'Bye-bye' },
    text: {
      tr: 'Odadan çıkarken oyuncaklara tek tek el sallayın.',
      en: 'Wave goodbye to the toys one by one as you leave the room.',
    },
  },
  {
    title: { tr: 'Koltuk boyunca', en: 'Along the sofa' },
    text: {
      tr: 'Oyuncakları koltuğun üzerine aralıklı dizin ve arkasında durun.',
      en: 'Space toys along the sofa seat and stay right behind.',
    },
  },
  {
    title: { tr: 'Sayfayı sen çevir', en: 'You turn the page' },
    text: {
      tr: 'Karton kitabın sayfasını biraz kaldırın ve çevirmesini bekleyin.',
      en: "Lift the edge of a board book's page and wait for it to be turned.",
    },
  },
  {
    title: { tr: 'Al, ver', en: 'Give and take' },
    text: {
      tr: 'Elinizi açıp oyuncağı isteyin, teşekkür edip hemen geri verin.',
      en: 'Hold out a hand for a toy, say thank you and give it straight back.',
    },
  },
  {
    title: { tr: 'Onun çekmecesi', en: 'A drawer to empty' },
    text: {
      tr: 'Alçak bir çekmeceye plastik kaplar koyun; siz yanındayken boşaltsın.',
      en: 'Fill a low drawer with plastic tubs to empty while you are close by.',
    },
  },
  {
    title: { tr: 'Burnum nerede?', en: 'Where is my nose?' },
    text: {
      tr: 'Önce kendi burnunuza, sonra onunkine dokunup adını söyleyin.',
      en: "Touch your nose, then your baby's, and name it each time.",
    },
  },
  {
    title: { tr: 'Tak tak', en: 'Bang together' },
    text: {
      tr: 'İki eline birer küp verin ve birbirine vurmayı gösterin.',
      en: 'Give a block to each hand and show how to knock them together.',
    },
  },
  {
    title: { tr: 'Koli tüneli', en: 'A box tunnel' },
    text: {
      tr: 'Büyük bir kolinin zımbalarını ve bantlarını çıkarıp iki ucunu açın; öbür uçtan bakın.',
      en: 'Clear a big box of staples and tape, open both ends and peep through from the far side.',
    },
  },
  {
    title: { tr: 'Pencereden dışarı', en: 'Out of the window' },
    text: {
      tr: 'Kucağınızda, kapalı pencereden kedileri, kuşları ve arabaları gösterin.',
      en: 'From your arms, at a closed window, point out cats, birds and cars.',
    },
  },
  {
    title: { tr: 'Aynısını yap', en: 'Copy me' },
    text: {
      tr: 'Masaya vurun ya da kollarınızı kaldırın; sonra siz onun yaptığını yapın.',
      en: 'Pat the table or raise your arms, then copy whatever your baby does.',
    },
  },
];
