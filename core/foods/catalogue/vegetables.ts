import type { FoodEntry } from '../types';

export const VEGETABLES: FoodEntry[] = [
  {
    code: 'carrot',
    name: { tr: 'Havuç', en: 'Carrot' },
    serving: {
      tr: 'Yumuşayana kadar pişirip ezin ya da parmak boyunda verin. Çiğ havucu 4 yaşa kadar rendeleyin.',
      en: 'Cook until soft, then mash or cut into fingers. Grate raw carrot until age 4.',
    },
  },
  {
    code: 'courgette',
    name: { tr: 'Kabak', en: 'Courgette' },
    aliases: { tr: ['sakız kabağı'], en: ['zucchini', 'marrow'] },
    serving: {
      tr: 'Buharda pişirip ezin ya da yumuşak dilimler hâlinde verin.',
      en: 'Steam, then mash or offer in soft wedges.',
    },
  },
  {
    code: 'pumpkin',
    name: { tr: 'Balkabağı', en: 'Pumpkin' },
    aliases: {
      tr: ['bal kabağı', 'balkabak', 'bal kabaklı'],
      en: ['butternut squash', 'butternut', 'squash'],
    },
    serving: {
      tr: 'Şeker eklemeden fırınlayın ya da buharda pişirip ezin.',
      en: 'Roast or steam without sugar, then mash.',
    },
  },
  {
    code: 'potato',
    name: { tr: 'Patates', en: 'Potato' },
    serving: {
      tr: 'Yeşil ve filizli yerlerini atın; haşlayıp ezin.',
      en: 'Cut away green or sprouting parts, then boil and mash.',
    },
  },
  {
    code: 'sweet-potato',
    name: { tr: 'Tatlı patates', en: 'Sweet potato' },
    aliases: { en: ['yam'] },
    serving: {
      tr: 'Fırınlayıp ezin ya da yumuşak dilimler hâlinde verin.',
      en: 'Bake, then mash or offer in soft wedges.',
    },
  },
  {
    code: 'broccoli',
    name: { tr: 'Brokoli', en: 'Broccoli' },
    serving: {
      tr: 'Parmakla ezilecek kadar pişirin; sapından tutup yiyebilir.',
      en: 'Steam until it squashes between your fingers; the stalk makes a handle.',
    },
  },
  {
    code: 'cauliflower',
    name: { tr: 'Karnabahar', en: 'Cauliflower' },
    aliases: { tr: ['karnıbahar'] },
    serving: {
      tr: 'Çiçeklerini iyice yumuşatın; ezerek ya da bütün verin.',
      en: 'Cook the florets until very soft; mash or offer whole.',
    },
  },
  {
    code: 'pea',
    name: { tr: 'Bezelye', en: 'Peas' },
    aliases: { en: ['pea', 'green pea'] },
    serving: {
      tr: 'Pişirin ve taneleri çatalla ezin.',
      en: 'Cook, and flatten each pea with a fork.',
    },
  },
  {
    code: 'green-bean',
    name: { tr: 'Taze fasulye', en: 'Green beans' },
    aliases: { tr: ['yeşil fasulye'], en: ['green bean', 'runner bean'] },
    serving: {
      tr: 'Kılçığını alın, iyice pişirip doğrayın.',
      en: 'Remove the strings, cook well and chop.',
    },
  },
  {
    code: 'tomato',
    name: { tr: 'Domates', en: 'Tomato' },
    serving: {
      tr: 'Soyup doğrayın. Ağız çevresini geçici olarak kızartabilir; 1 yaşı beklemek gerekmez.',
      en: 'Peel and chop. It may redden the skin round the mouth for a while; there is no need to wait until age 1.',
    },
  },
  {
    code: 'cherry-tomato',
    name: { tr: 'Çeri domates', en: 'Cherry tomato' },
    aliases: { tr: ['kiraz domates'] },
    rules: ['choking'],
    contains: ['tomato'],
    serving: {
      tr: 'Uzunlamasına dörde bölün; bütün vermeyin.',
      en: 'Quarter lengthwise; never offer whole.',
    },
  },
  {
    code: 'aubergine',
    name: { tr: 'Patlıcan', en: 'Aubergine' },
    aliases: { en: ['eggplant'] },
    serving: {
      tr: 'Közleyip soyun ve ezin. Çoğu aile 1 yaşı bekler, ama bu şart değildir.',
      en: 'Roast, peel and mash. Many families wait until age 1, but there is no need to.',
    },
  },
  {
    code: 'bell-pepper',
    name: { tr: 'Biber', en: 'Sweet pepper' },
    aliases: {
      tr: ['tatlı biber', 'kapya biber', 'dolmalık biber', 'kırmızı biber', 'yeşil biber'],
      en: ['bell pepper', 'red pepper', 'green pepper', 'pepper'],
    },
    serving: {
      tr: 'Acı olmayanını közleyin, soyup şeritler hâlinde verin.',
      en: 'Roast a mild one, peel it and cut into strips.',
    },
  },
  {
    code: 'cucumber',
    name: { tr: 'Salatalık', en: 'Cucumber' },
    aliases: { tr: ['hıyar'] },
    serving: {
      tr: 'Soyup rendeleyin ya da uzun ince dilimleyin; halka kesmeyin.',
      en: 'Peel, then grate or slice long and thin; avoid rounds.',
    },
  },
  {
    code: 'corn',
    name: { tr: 'Mısır', en: 'Sweetcorn' },
    aliases: { tr: ['süt mısır'], en: ['corn', 'sweet corn'] },
    rules: ['choking'],
    serving: {
      tr: 'Haşlayıp taneleri ezin ya da püre yapın.',
      en: 'Boil, then crush or blend the kernels.',
    },
  },
  {
    code: 'okra',
    name: { tr: 'Bamya', en: 'Okra' },
    serving: {
      tr: 'Yumuşayana kadar pişirip ince doğrayın.',
      en: 'Stew until soft and chop finely.',
    },
  },
  {
    code: 'artichoke',
    name: { tr: 'Enginar', en: 'Artichoke' },
    serving: {
      tr: 'Çanağını haşlayıp zeytinyağıyla ezin.',
      en: 'Boil the heart and mash it with olive oil.',
    },
  },
  {
    code: 'mushroom',
    name: { tr: 'Kültür mantarı', en: 'Cultivated mushroom' },
    aliases: { tr: ['mantar', 'istiridye mantarı'], en: ['mushroom', 'oyster mushroom'] },
    serving: {
      tr: 'Yalnızca kültür mantarı kullanın; iyice pişirip ince doğrayın.',
      en: 'Use only farmed mushrooms; cook well and chop finely.',
    },
  },
];
