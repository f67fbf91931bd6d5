import type { FoodEntry } from '../types';

export const MEATS: FoodEntry[] = [
  {
    code: 'beef',
    name: { tr: 'Dana eti', en: 'Beef' },
    aliases: { tr: ['dana', 'sığır eti', 'biftek', 'dana kıyma'], en: ['veal', 'steak'] },
    serving: {
      tr: 'İyice pişirip kıyın ya da didikleyin; iri parça vermeyin. Demirden zengindir.',
      en: 'Cook through, then mince or shred; offer no chunks. Rich in iron.',
    },
  },
  {
    code: 'lamb',
    name: { tr: 'Kuzu eti', en: 'Lamb' },
    aliases: { tr: ['kuzu', 'koyun eti', 'kuzu kıyma'], en: ['mutton'] },
    serving: {
      tr: 'Ağır ateşte yumuşayana kadar pişirip didikleyin.',
      en: 'Cook slowly until tender, then shred.',
    },
  },
  {
    code: 'chicken',
    name: { tr: 'Tavuk', en: 'Chicken' },
    aliases: { tr: ['tavuk eti', 'piliç'], en: ['chicken breast', 'chicken thigh'] },
    serving: {
      tr: 'İyice pişirin; derisini ve kemiklerini ayırıp didikleyin.',
      en: 'Cook through, remove skin and bones, and shred.',
    },
  },
  {
    code: 'turkey',
    name: { tr: 'Hindi', en: 'Turkey' },
    aliases: { tr: ['hindi eti'] },
    serving: {
      tr: 'İyice pişirip didikleyin ve suyuyla yumuşatın.',
      en: 'Cook through, shred and moisten with its juices.',
    },
  },
  {
    code: 'liver',
    name: { tr: 'Ciğer', en: 'Liver' },
    aliases: { tr: ['karaciğer', 'tavuk ciğeri', 'kuzu ciğeri'], en: ['chicken liver'] },
    rules: ['liver'],
    serving: {
      tr: 'İyice pişirip küçük bir parçasını sebzeyle ezin.',
      en: 'Cook through and mash a small piece with vegetables.',
    },
  },
  {
    code: 'broth',
    name: { tr: 'Ev yapımı et suyu', en: 'Home-made broth' },
    aliases: {
      tr: ['et suyu', 'kemik suyu', 'tavuk suyu', 'ilikli kemik suyu'],
      en: ['broth', 'bone broth', 'chicken broth'],
    },
    contains: ['beef', 'lamb', 'chicken'],
    serving: {
      tr: 'Tuzsuz hazırlayıp yemeklere katın; etin yerini tutmaz.',
      en: 'Make it without salt and add to dishes; it does not replace meat.',
    },
  },
  {
    code: 'kofte',
    name: { tr: 'Köfte', en: 'Meatballs' },
    aliases: { en: ['meatball', 'kofta'] },
    rules: ['hiddenSalt'],
    contains: ['beef', 'lamb', 'egg', 'wheat', 'onion'],
    serving: {
      tr: 'Tuzsuz yoğurun, parmak şeklinde yapıp içi pembe kalmayana dek pişirin.',
      en: 'Mix without salt, shape into fingers and cook until no pink remains.',
    },
  },
  {
    code: 'sucuk',
    name: { tr: 'Sucuk', en: 'Sucuk' },
    aliases: { en: ['sujuk', 'pepperoni', 'chorizo'] },
    rules: ['processedMeat'],
    contains: ['beef', 'garlic'],
    serving: {
      tr: 'Zarını soyun, iyice pişirip küçük doğrayın.',
      en: 'Skin it, cook well and cut small.',
    },
  },
  {
    code: 'sausage',
    name: { tr: 'Sosis', en: 'Sausage' },
    aliases: { en: ['hot dog', 'hotdog'] },
    rules: ['processedMeat', 'choking'],
    contains: ['beef', 'chicken'],
    serving: {
      tr: 'Pişirip uzunlamasına ince şeritler kesin; halka kesmeyin.',
      en: 'Cook and cut lengthwise into thin strips, never rounds.',
    },
  },
  {
    code: 'salami',
    name: { tr: 'Salam ve pastırma', en: 'Salami and cured meat' },
    aliases: {
      tr: ['salam', 'pastırma', 'jambon', 'füme et'],
      en: ['salami', 'ham', 'bacon', 'pastrami'],
    },
    rules: ['processedMeat'],
    contains: ['beef', 'turkey'],
    serving: { tr: 'Pişirip küçük doğrayın.', en: 'Cook and cut small.' },
  },
  {
    code: 'cig-kofte',
    name: { tr: 'Çiğ köfte', en: 'Çiğ köfte' },
    aliases: { tr: ['çiğköfte'] },
    rules: ['foodPoisoning'],
    contains: ['bulgur', 'beef'],
    serving: {
      tr: 'Yerine tuzsuz, acısız mercimek köftesi yapın.',
      en: 'Make mild, unsalted lentil patties instead.',
    },
  },
  {
    code: 'kokorec',
    name: { tr: 'Kokoreç', en: 'Kokoreç' },
    rules: ['foodPoisoning'],
    contains: ['lamb'],
    serving: {
      tr: 'Yerine evde iyi pişmiş köfte verin.',
      en: 'Offer well-cooked home-made meatballs instead.',
    },
  },
  {
    code: 'undercooked-food',
    name: { tr: 'Çiğ ya da az pişmiş hayvansal gıda', en: 'Raw or undercooked animal food' },
    aliases: { tr: ['ev yapımı mayonez'], en: ['tartare', 'carpaccio', 'homemade mayonnaise'] },
    rules: ['undercooked'],
    serving: {
      tr: 'Eti, balığı ve yumurtayı içi tamamen pişene kadar pişirin; sütü pastörize seçin.',
      en: 'Cook meat, fish and egg all the way through, and choose pasteurised dairy.',
    },
  },
];
