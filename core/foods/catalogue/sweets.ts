import type { FoodEntry } from '../types';

export const SWEETS: FoodEntry[] = [
  {
    code: 'honey',
    name: { tr: 'Bal', en: 'Honey' },
    aliases: {
      tr: ['petek bal', 'süzme bal', 'çam balı', 'çiçek balı'],
      en: ['honeycomb', 'honeyed'],
    },
    rules: ['honey'],
    serving: {
      tr: '1 yaşından sonra da az miktarda verin.',
      en: 'Even after the first birthday, offer only a little.',
    },
  },
  {
    code: 'mad-honey',
    name: { tr: 'Deli bal', en: 'Mad honey' },
    aliases: { tr: ['acı bal'] },
    rules: ['toxic'],
    serving: {
      tr: 'Az miktarı bile nabzı ve tansiyonu düşürebilir.',
      en: 'Even a little can slow the pulse and lower blood pressure.',
    },
  },
  {
    code: 'sugar',
    name: { tr: 'Şeker', en: 'Sugar' },
    aliases: {
      tr: ['toz şeker', 'esmer şeker', 'tatlandırıcı', 'şerbet', 'tatlı'],
      en: ['sweetened', 'sweetener', 'sugary', 'maple syrup', 'agave', 'dessert'],
    },
    rules: ['sugar'],
    serving: {
      tr: 'Tat vermek için olgun meyve kullanın.',
      en: 'Sweeten with ripe fruit instead.',
    },
  },
  {
    code: 'pekmez',
    name: { tr: 'Pekmez', en: 'Grape molasses' },
    aliases: { tr: ['üzüm pekmezi', 'keçiboynuzu pekmezi', 'dut pekmezi'], en: ['molasses'] },
    rules: ['pekmez'],
    contains: ['grape', 'mulberry'],
    serving: {
      tr: 'Verecekseniz yemeğe çok az karıştırın; evde kaynatılmış olanı seçmeyin.',
      en: 'If you use it, stir in very little, and avoid home-boiled kinds.',
    },
  },
  {
    code: 'jam',
    name: { tr: 'Reçel', en: 'Jam' },
    aliases: { tr: ['marmelat'], en: ['marmalade'] },
    rules: ['sugar'],
    serving: { tr: 'Yerine ezilmiş meyve sürün.', en: 'Spread mashed fruit instead.' },
  },
  {
    code: 'chocolate',
    name: { tr: 'Çikolata', en: 'Chocolate' },
    aliases: { tr: ['kakao', 'nutella', 'gofret'], en: ['cocoa', 'chocolate spread'] },
    rules: ['sugar'],
    allergens: ['milk', 'treeNut', 'soy'],
    serving: {
      tr: 'Şeker ve kafein içerir; küçük bir parça yeter.',
      en: 'It holds sugar and caffeine; a small piece is enough.',
    },
  },
  {
    code: 'biscuit',
    name: { tr: 'Bisküvi', en: 'Biscuit' },
    aliases: {
      tr: ['bebe bisküvisi', 'bebek bisküvisi', 'cicibebe', 'kurabiye'],
      en: ['cookie', 'rusk'],
    },
    rules: ['sugar'],
    contains: ['wheat', 'egg', 'cooking-milk'],
    serving: {
      tr: 'Bebe bisküvilerinde de şeker vardır; etikete bakın.',
      en: 'Baby biscuits hold sugar too, so check the label.',
    },
  },
  {
    code: 'cake',
    name: { tr: 'Kek ve pasta', en: 'Cake' },
    aliases: { tr: ['kek', 'pasta', 'yaş pasta'], en: ['muffin', 'cupcake', 'doughnut'] },
    rules: ['sugar'],
    contains: ['wheat', 'egg', 'cooking-milk'],
    serving: {
      tr: 'Evde meyveyle tatlandırarak yapabilirsiniz.',
      en: 'At home you can sweeten it with fruit alone.',
    },
  },
  {
    code: 'ice-cream',
    name: { tr: 'Dondurma', en: 'Ice cream' },
    aliases: { en: ['icecream'] },
    rules: ['sugar'],
    contains: ['cooking-milk'],
    serving: { tr: 'Pastörize ve paketli olanı seçin.', en: 'Choose a pasteurised, packaged one.' },
  },
  {
    code: 'milk-pudding',
    name: { tr: 'Sütlaç ve muhallebi', en: 'Milk pudding' },
    aliases: { tr: ['sütlaç', 'muhallebi', 'puding'], en: ['pudding', 'rice pudding', 'custard'] },
    rules: ['sugar'],
    contains: ['cooking-milk', 'rice', 'wheat'],
    serving: {
      tr: 'Şekersiz, meyveyle yapılanı 6. aydan itibaren verilebilir.',
      en: 'One made with fruit and no sugar is fine from 6 months.',
    },
  },
  {
    code: 'sugar-free-pudding',
    name: { tr: 'Şekersiz muhallebi', en: 'Sugar-free milk pudding' },
    aliases: { tr: ['şekersiz sütlaç'], en: ['unsweetened rice pudding'] },
    contains: ['milk-pudding'],
    serving: {
      tr: 'Evde yalnızca meyveyle tatlandırın; şeker, bal ya da tatlandırıcı eklemeyin.',
      en: 'Make it at home with fruit alone; add no sugar, honey or sweetener.',
    },
  },
  {
    code: 'helva',
    name: { tr: 'Helva', en: 'Halva' },
    aliases: { tr: ['tahin helvası', 'irmik helvası'] },
    rules: ['sugar'],
    contains: ['tahini', 'semolina', 'pistachio', 'butter'],
    serving: { tr: 'Küçük bir parçayı ufalayarak verin.', en: 'Crumble a small piece.' },
  },
  {
    code: 'baklava',
    name: { tr: 'Baklava', en: 'Baklava' },
    aliases: { tr: ['künefe', 'kadayıf'] },
    rules: ['sugar'],
    contains: ['wheat', 'egg', 'walnut', 'pistachio', 'butter'],
    serving: {
      tr: 'İri kuruyemiş parçalarını ayıklayın; bal da içerebilir.',
      en: 'Pick out large pieces of nut; it may hold honey too.',
    },
  },
  {
    code: 'lokum',
    name: { tr: 'Lokum', en: 'Turkish delight' },
    aliases: { tr: ['cevizli sucuk', 'pestil'] },
    rules: ['chokingInAnyForm', 'sugar'],
    allergens: ['treeNut'],
    serving: { tr: 'Kuruyemişsiz olanı çok küçük kesin.', en: 'Cut a nut-free one very small.' },
  },
  {
    code: 'hard-sweets',
    name: { tr: 'Şekerleme ve sakız', en: 'Sweets and chewing gum' },
    aliases: {
      tr: [
        'şekerleme',
        'akide şekeri',
        'lolipop',
        'sakız',
        'jelibon',
        'jöle',
        'bonibon',
        'sert şeker',
      ],
      en: [
        'sweets',
        'candy',
        'hard candy',
        'lollipop',
        'chewing gum',
        'marshmallow',
        'gummy',
        'jelly',
      ],
    },
    rules: ['chokingInAnyForm', 'sugar'],
    serving: {
      tr: 'Koşarken, oynarken ya da arabada vermeyin.',
      en: 'Never offer them during play or in the car.',
    },
  },
];
