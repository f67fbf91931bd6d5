import type { FoodEntry } from '../types';

export const GRAINS: FoodEntry[] = [
  {
    code: 'rice',
    name: { tr: 'Pirinç', en: 'Rice' },
    aliases: { tr: ['pirinç unu', 'pirinç unlu'], en: ['rice flour', 'brown rice', 'baby rice'] },
    serving: {
      tr: 'Yumuşak pişirin ve başka tahıllarla dönüşümlü verin. Artanı hemen soğutun.',
      en: 'Cook until soft and alternate with other grains. Chill leftovers at once.',
    },
  },
  {
    code: 'oat',
    name: { tr: 'Yulaf', en: 'Oats' },
    aliases: { tr: ['yulaf ezmesi', 'yulaf unu'], en: ['oat', 'oatmeal', 'oat flour'] },
    serving: {
      tr: 'İnce yulafı lapa kıvamında pişirin. Buğday karışmış olabilir; etikete bakın.',
      en: 'Cook fine oats into porridge. They can carry traces of wheat, so check the label.',
    },
  },
  {
    code: 'bulgur',
    name: { tr: 'Bulgur', en: 'Bulgur' },
    allergens: ['wheat'],
    serving: {
      tr: 'İnce bulguru tuzsuz ve yumuşak pişirin.',
      en: 'Cook fine bulgur until soft, without salt.',
    },
  },
  {
    code: 'semolina',
    name: { tr: 'İrmik', en: 'Semolina' },
    allergens: ['wheat'],
    serving: {
      tr: 'Şekersiz, topaksız bir lapa yapın.',
      en: 'Cook into a smooth porridge without sugar.',
    },
  },
  {
    code: 'wheat',
    name: { tr: 'Buğday unu', en: 'Wheat flour' },
    aliases: {
      tr: ['buğday', 'un', 'tam buğday', 'ruşeym', 'yarma'],
      en: ['wheat', 'flour', 'whole wheat', 'wholemeal'],
    },
    allergens: ['wheat'],
    serving: {
      tr: 'Her zaman pişirerek kullanın; çiğ hamur tattırmayın.',
      en: 'Always cook it; give no tastes of raw dough.',
    },
  },
  {
    code: 'bread',
    name: { tr: 'Ekmek', en: 'Bread' },
    aliases: { tr: ['ekmek içi', 'lavaş', 'bazlama'], en: ['toast', 'pitta', 'flatbread'] },
    rules: ['hiddenSalt'],
    contains: ['wheat'],
    serving: {
      tr: 'Hafif kızartıp şerit kesin; taze ekmek içi ağızda topaklanabilir.',
      en: 'Toast lightly and cut into strips; fresh crumb can ball up in the mouth.',
    },
  },
  {
    code: 'pasta',
    name: { tr: 'Makarna', en: 'Pasta' },
    aliases: { tr: ['spagetti'], en: ['spaghetti', 'macaroni'] },
    contains: ['wheat'],
    serving: {
      tr: 'Tuzsuz suda iyice yumuşayana kadar haşlayın.',
      en: 'Boil in unsalted water until very soft.',
    },
  },
  {
    code: 'sehriye',
    name: { tr: 'Şehriye', en: 'Orzo' },
    aliases: { tr: ['arpa şehriye', 'tel şehriye'], en: ['vermicelli'] },
    contains: ['wheat'],
    serving: { tr: 'Çorbanın içinde iyice yumuşatın.', en: 'Cook in soup until very soft.' },
  },
  {
    code: 'eriste',
    name: { tr: 'Erişte', en: 'Egg noodles' },
    aliases: { en: ['noodle'] },
    contains: ['wheat', 'egg'],
    serving: { tr: 'Yumuşak haşlayıp kısa kesin.', en: 'Boil until soft and cut short.' },
  },
  {
    code: 'couscous',
    name: { tr: 'Kuskus', en: 'Couscous' },
    contains: ['wheat'],
    serving: {
      tr: 'Yumuşak pişirip sebze püresiyle karıştırın.',
      en: 'Cook until soft and stir into vegetable purée.',
    },
  },
  {
    code: 'barley',
    name: { tr: 'Arpa ve çavdar', en: 'Barley and rye' },
    aliases: { tr: ['arpa', 'çavdar'], en: ['barley', 'rye'] },
    allergens: ['wheat'],
    serving: {
      tr: 'İyice pişirip ezin. Buğday gibi glüten içerirler.',
      en: 'Cook well and mash. Like wheat, they contain gluten.',
    },
  },
  {
    code: 'cornmeal',
    name: { tr: 'Mısır unu', en: 'Cornmeal' },
    aliases: { tr: ['mısır irmiği', 'mısır nişastası'], en: ['polenta', 'cornflour'] },
    contains: ['corn'],
    serving: { tr: 'Suyla yumuşak bir lapa yapın.', en: 'Cook with water into a soft porridge.' },
  },
  {
    code: 'quinoa',
    name: { tr: 'Kinoa', en: 'Quinoa' },
    serving: {
      tr: 'İyice durulayıp pişirin ve püreye katın.',
      en: 'Rinse well, cook and stir into purée.',
    },
  },
  {
    code: 'buckwheat',
    name: { tr: 'Karabuğday', en: 'Buckwheat' },
    aliases: { tr: ['greçka', 'kara buğday'] },
    serving: { tr: 'Yumuşayana kadar haşlayıp ezin.', en: 'Boil until soft and mash.' },
  },
  {
    code: 'millet',
    name: { tr: 'Darı', en: 'Millet' },
    serving: { tr: 'Lapa kıvamında pişirin.', en: 'Cook into a porridge.' },
  },
  {
    code: 'simit',
    name: { tr: 'Simit', en: 'Simit' },
    aliases: { tr: ['gevrek'], en: ['bagel'] },
    rules: ['salty'],
    contains: ['wheat', 'sesame'],
    serving: {
      tr: 'Kabuğu serttir; yumuşatıp küçük parçalar hâlinde verin.',
      en: 'The crust is hard, so soften it and offer small pieces.',
    },
  },
  {
    code: 'popcorn',
    name: { tr: 'Patlamış mısır', en: 'Popcorn' },
    aliases: { tr: ['patlak mısır', 'mısır patlağı'], en: ['pop corn'] },
    rules: ['chokingInAnyForm'],
    contains: ['corn'],
    serving: {
      tr: 'Otururken ve gözünüzün önünde yesin; patlamamış taneleri ayıklayın.',
      en: 'Serve seated and watched, with unpopped kernels removed.',
    },
  },
];
