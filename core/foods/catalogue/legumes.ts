import type { FoodEntry } from '../types';

export const LEGUMES: FoodEntry[] = [
  {
    code: 'red-lentil',
    name: { tr: 'Kırmızı mercimek', en: 'Red lentils' },
    aliases: { tr: ['sarı mercimek'], en: ['red lentil'] },
    serving: {
      tr: 'Dağılana kadar pişirin; iyi bir demir kaynağıdır.',
      en: 'Cook until they fall apart; a good source of iron.',
    },
  },
  {
    code: 'green-lentil',
    name: { tr: 'Yeşil mercimek', en: 'Green lentils' },
    aliases: { en: ['green lentil'] },
    serving: { tr: 'İyice haşlayıp ezin.', en: 'Boil well and mash.' },
  },
  {
    code: 'chickpea',
    name: { tr: 'Nohut', en: 'Chickpeas' },
    aliases: { tr: ['nohut unu'], en: ['chickpea', 'chick pea'] },
    serving: {
      tr: 'İyice haşlayıp ezin; bütün tane vermeyin.',
      en: 'Boil well and mash; do not offer them whole.',
    },
  },
  {
    code: 'white-bean',
    name: { tr: 'Kuru fasulye', en: 'White beans' },
    aliases: { tr: ['fasulye'], en: ['bean', 'white bean', 'black bean', 'butter bean'] },
    serving: { tr: 'Islatın, iyice haşlayıp ezin.', en: 'Soak, boil thoroughly and mash.' },
  },
  {
    code: 'borlotti-bean',
    name: { tr: 'Barbunya', en: 'Borlotti beans' },
    aliases: { en: ['kidney bean', 'pinto bean'] },
    serving: {
      tr: 'Islatın, iyice haşlayın ve kabuğunu ayırıp ezin.',
      en: 'Soak, boil thoroughly, skin and mash.',
    },
  },
  {
    code: 'black-eyed-pea',
    name: { tr: 'Börülce', en: 'Black-eyed peas' },
    serving: { tr: 'Yumuşayana kadar haşlayıp ezin.', en: 'Boil until soft and mash.' },
  },
  {
    code: 'broad-bean',
    name: { tr: 'Bakla', en: 'Broad beans' },
    aliases: {
      tr: ['fava', 'iç bakla', 'favizm', 'g6pd'],
      en: ['broad bean', 'fava bean', 'favism'],
    },
    rules: ['favism'],
    serving: {
      tr: 'İyice pişirip ezin. Koyu idrar ya da sararma görürseniz hemen hastaneye gidin.',
      en: 'Cook well and mash. Go straight to hospital if urine darkens or the skin or eyes turn yellow.',
    },
  },
  {
    code: 'tofu',
    name: { tr: 'Tofu', en: 'Tofu' },
    aliases: { tr: ['soya', 'soya fasulyesi'], en: ['soy', 'soya bean', 'soybean'] },
    allergens: ['soy'],
    serving: {
      tr: 'Yumuşak şeritler hâlinde ya da ezerek verin.',
      en: 'Offer in soft strips or mashed.',
    },
  },
  {
    code: 'hummus',
    name: { tr: 'Humus', en: 'Hummus' },
    aliases: { en: ['houmous'] },
    rules: ['hiddenSalt'],
    contains: ['chickpea', 'tahini', 'lemon', 'garlic'],
    serving: {
      tr: 'Evde tuzsuz yapın ve ince bir kat sürün.',
      en: 'Make it at home without salt and spread thinly.',
    },
  },
  {
    code: 'leblebi',
    name: { tr: 'Leblebi', en: 'Roasted chickpeas' },
    aliases: { en: ['roasted chickpea'] },
    rules: ['chokingInAnyForm'],
    contains: ['chickpea'],
    serving: {
      tr: 'Otururken verin. Tozu da soluk borusuna kaçabilir.',
      en: 'Serve seated. The powder can be inhaled too.',
    },
  },
];
