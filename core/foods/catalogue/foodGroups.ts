import type { FoodEntry } from '../types';

/** General words that the food check and allergy matching understand; the guide does not list them. */
export const FOOD_GROUPS: FoodEntry[] = [
  {
    code: 'any-vegetable',
    name: { tr: 'Sebze', en: 'Vegetables' },
    aliases: { tr: ['sebze suyu'], en: ['vegetable', 'veg', 'veggie'] },
    serving: {
      tr: 'Yumuşayana kadar tuzsuz pişirip ezin.',
      en: 'Cook without salt until soft, then mash.',
    },
  },
  {
    code: 'any-fruit',
    name: { tr: 'Meyve', en: 'Fruit' },
    serving: {
      tr: 'Olgun olanı ezin; sert olanı pişirin, yuvarlak olanı dörde bölün.',
      en: 'Mash ripe fruit, cook hard fruit and quarter round fruit.',
    },
  },
  {
    code: 'any-citrus',
    name: { tr: 'Turunçgil', en: 'Citrus' },
    aliases: { tr: ['narenciye'], en: ['citrus fruit'] },
    contains: ['orange', 'mandarin', 'lemon', 'grapefruit'],
    serving: {
      tr: 'Zarını ve çekirdeklerini alıp doğrayın.',
      en: 'Remove membrane and pips, then chop.',
    },
  },
  {
    code: 'any-berry',
    name: { tr: 'Orman meyvesi', en: 'Berries' },
    aliases: { tr: ['orman meyveleri', 'kırmızı meyve'], en: ['berry'] },
    contains: ['strawberry', 'blueberry', 'raspberry', 'blackberry', 'mulberry'],
    serving: { tr: 'Taneleri ezerek verin.', en: 'Flatten or mash each berry.' },
  },
  {
    code: 'any-lentil',
    name: { tr: 'Mercimek', en: 'Lentils' },
    aliases: { en: ['lentil'] },
    contains: ['red-lentil', 'green-lentil'],
    serving: { tr: 'İyice pişirip ezin.', en: 'Cook well and mash.' },
  },
  {
    code: 'any-legume',
    name: { tr: 'Baklagil', en: 'Legumes' },
    aliases: { tr: ['bakliyat', 'kuru baklagil'], en: ['legume', 'pulses'] },
    contains: [
      'red-lentil',
      'green-lentil',
      'chickpea',
      'white-bean',
      'borlotti-bean',
      'black-eyed-pea',
      'broad-bean',
      'pea',
    ],
    serving: {
      tr: 'İyice haşlayıp ezin. Baklayı 1 yaşından önce vermeyin.',
      en: 'Boil well and mash. Leave out broad beans before age 1.',
    },
  },
  {
    code: 'any-meat',
    name: { tr: 'Kırmızı et', en: 'Red meat' },
    aliases: { tr: ['et', 'kıyma'], en: ['meat', 'mince'] },
    contains: ['beef', 'lamb'],
    serving: {
      tr: 'İyice pişirip kıyın ya da didikleyin.',
      en: 'Cook through, then mince or shred.',
    },
  },
  {
    code: 'any-fish',
    name: { tr: 'Balık', en: 'Fish' },
    allergens: ['fish'],
    serving: {
      tr: 'İyice pişirip kılçıklarını ayıklayın. Kılıç ve köpek balığı gibi cıvalı türleri vermeyin.',
      en: 'Cook through and remove the bones. Avoid high-mercury kinds such as swordfish and shark.',
    },
  },
  {
    code: 'any-shellfish',
    name: { tr: 'Kabuklu deniz ürünleri', en: 'Shellfish' },
    aliases: { tr: ['kabuklu deniz ürünü'], en: ['crustacean', 'mollusc'] },
    rules: ['choking'],
    allergens: ['shellfish'],
    serving: {
      tr: 'İyice pişirip çok ince kıyın; asla çiğ vermeyin.',
      en: 'Cook through and chop very finely; never offer raw.',
    },
  },
  {
    code: 'any-seafood',
    name: { tr: 'Deniz ürünleri', en: 'Seafood' },
    aliases: { tr: ['deniz ürünü', 'deniz mahsulleri'], en: ['sea food'] },
    rules: ['choking'],
    allergens: ['fish', 'shellfish'],
    serving: {
      tr: 'İyice pişirin; kabuğunu ve kılçığını ayıklayıp kıyın.',
      en: 'Cook through, remove shells and bones, and chop.',
    },
  },
  {
    code: 'any-tree-nut',
    name: { tr: 'Sert kabuklu yemişler', en: 'Tree nuts' },
    aliases: { tr: ['kabuklu yemiş', 'ağaç yemişi', 'ağaç yemişleri'], en: ['tree nut'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: { tr: 'Un gibi çekip yemeğe katın.', en: 'Grind finely and stir into food.' },
  },
  {
    code: 'any-nut',
    name: { tr: 'Kuruyemiş', en: 'Nuts' },
    aliases: { tr: ['kuru yemiş', 'fıstık'], en: ['nut', 'nut butter'] },
    rules: ['groundOnly'],
    allergens: ['treeNut', 'peanut'],
    serving: {
      tr: 'Un gibi çekin ya da pürüzsüz ezmesini sulandırın.',
      en: 'Grind finely, or thin a smooth butter.',
    },
  },
  {
    code: 'any-dairy',
    name: { tr: 'Süt ürünleri', en: 'Dairy' },
    aliases: {
      tr: ['süt ürünü', 'süt proteini', 'laktoz', 'kazein', 'ispa'],
      en: ['dairy product', 'milk protein', 'lactose', 'casein', 'whey', 'cmpa', 'cmpi'],
    },
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize, sade yoğurt ve tuzsuz peynirle başlayın. İçecek olarak süt 1 yaşı bekler.',
      en: 'Start with pasteurised plain yogurt and unsalted cheese. Milk as a drink waits until age 1.',
    },
  },
  {
    code: 'any-gluten',
    name: { tr: 'Glüten', en: 'Gluten' },
    aliases: { tr: ['çölyak'], en: ['coeliac', 'celiac'] },
    allergens: ['wheat'],
    serving: {
      tr: 'İrmik ya da bulgur gibi yumuşak pişmiş tahıllarla başlayın.',
      en: 'Start with soft-cooked grains such as semolina or bulgur.',
    },
  },
  {
    code: 'whole-round-food',
    name: { tr: 'Bütün taneler', en: 'Whole round pieces' },
    rules: ['chokingInAnyForm'],
    serving: { tr: 'Uzunlamasına dörde bölün ya da ezin.', en: 'Quarter lengthwise or crush.' },
  },
  {
    code: 'raw-hard-food',
    name: { tr: 'Çiğ ve sert parçalar', en: 'Hard raw pieces' },
    rules: ['choking'],
    serving: {
      tr: 'Yumuşayana kadar pişirin ya da ince rendeleyin.',
      en: 'Cook until soft or grate finely.',
    },
  },
];
