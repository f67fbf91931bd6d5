import type { FoodEntry } from '../types';

export const FRUITS: FoodEntry[] = [
  {
    code: 'apple',
    name: { tr: 'Elma', en: 'Apple' },
    aliases: { en: ['applesauce'] },
    serving: {
      tr: 'Pişirip ezin ya da rendeleyin. Çiğ ve sert parçaları 4 yaşa kadar vermeyin.',
      en: 'Stew and mash, or grate. Offer no hard raw pieces until age 4.',
    },
  },
  {
    code: 'pear',
    name: { tr: 'Armut', en: 'Pear' },
    serving: {
      tr: 'Olgun olanı soyup ezin; sertse önce pişirin.',
      en: 'Peel and mash a ripe one; cook it first if firm.',
    },
  },
  {
    code: 'banana',
    name: { tr: 'Muz', en: 'Banana' },
    serving: {
      tr: 'Çatalla ezin ya da uzunlamasına bölün.',
      en: 'Mash with a fork or split lengthwise.',
    },
  },
  {
    code: 'avocado',
    name: { tr: 'Avokado', en: 'Avocado' },
    serving: { tr: 'Olgun olanı ezin ya da dilimleyin.', en: 'Mash or slice a ripe one.' },
  },
  {
    code: 'peach',
    name: { tr: 'Şeftali', en: 'Peach' },
    aliases: { tr: ['nektarin'], en: ['nectarine'] },
    serving: {
      tr: 'Soyun, çekirdeğini çıkarıp ezin ya da dilimleyin.',
      en: 'Peel and stone, then mash or slice.',
    },
  },
  {
    code: 'apricot',
    name: { tr: 'Kayısı', en: 'Apricot' },
    serving: {
      tr: 'Çekirdeğini çıkarın; olgun olanı ezin.',
      en: 'Remove the stone and mash a ripe one.',
    },
  },
  {
    code: 'plum',
    name: { tr: 'Erik', en: 'Plum' },
    aliases: { tr: ['mürdüm eriği'] },
    serving: {
      tr: 'Olgun ve yumuşak olanı soyun, çekirdeğini çıkarıp ezin.',
      en: 'Peel, stone and mash a soft, ripe one.',
    },
  },
  {
    code: 'green-plum',
    name: { tr: 'Can erik', en: 'Green plum' },
    aliases: { tr: ['can eriği', 'yeşil erik'] },
    rules: ['choking'],
    contains: ['plum'],
    serving: {
      tr: 'Çekirdeğini çıkarıp rendeleyin; bütün vermeyin.',
      en: 'Stone and grate; never offer whole.',
    },
  },
  {
    code: 'quince',
    name: { tr: 'Ayva', en: 'Quince' },
    serving: {
      tr: 'Şekersiz pişirip ezin; çiğken çok serttir.',
      en: 'Cook without sugar and mash; it is too hard raw.',
    },
  },
  {
    code: 'grape',
    name: { tr: 'Üzüm', en: 'Grapes' },
    aliases: { en: ['grape'] },
    rules: ['choking'],
    serving: {
      tr: 'Uzunlamasına dörde bölüp çekirdeklerini çıkarın.',
      en: 'Quarter lengthwise and remove the pips.',
    },
  },
  {
    code: 'cherry',
    name: { tr: 'Kiraz', en: 'Cherry' },
    aliases: { tr: ['vişne'], en: ['sour cherry'] },
    rules: ['choking'],
    serving: {
      tr: 'Çekirdeğini çıkarıp dörde bölün.',
      en: 'Remove the stone and cut into quarters.',
    },
  },
  {
    code: 'melon',
    name: { tr: 'Kavun', en: 'Melon' },
    aliases: { en: ['honeydew', 'honeydew melon', 'cantaloupe'] },
    serving: {
      tr: 'Kabuğunu ve çekirdeklerini alıp ince dilimleyin.',
      en: 'Remove rind and seeds, and slice thinly.',
    },
  },
  {
    code: 'watermelon',
    name: { tr: 'Karpuz', en: 'Watermelon' },
    aliases: { en: ['water melon'] },
    serving: {
      tr: 'Çekirdeklerini ayıklayıp ince dilimleyin.',
      en: 'Pick out the seeds and slice thinly.',
    },
  },
  {
    code: 'fig',
    name: { tr: 'İncir', en: 'Fig' },
    serving: { tr: 'Olgun incirin içini ezin.', en: 'Mash the inside of a ripe fig.' },
  },
  {
    code: 'pomegranate',
    name: { tr: 'Nar', en: 'Pomegranate' },
    aliases: { en: ['pomegranate seed'] },
    rules: ['choking'],
    serving: { tr: 'Taneleri ezerek verin.', en: 'Crush the seeds before serving.' },
  },
  {
    code: 'persimmon',
    name: { tr: 'Trabzon hurması', en: 'Persimmon' },
    aliases: { tr: ['cennet hurması', 'cennet elması'] },
    serving: { tr: 'İyice olgunlaşınca soyup ezin.', en: 'Peel and mash once fully ripe.' },
  },
  {
    code: 'kiwi',
    name: { tr: 'Kivi', en: 'Kiwi' },
    aliases: { en: ['kiwi fruit'] },
    serving: {
      tr: 'Olgun olanı soyup ezin. Ekşiliği ağız çevresini kızartabilir.',
      en: 'Peel and mash a ripe one. Its acid may redden the skin round the mouth.',
    },
  },
  {
    code: 'mango',
    name: { tr: 'Mango', en: 'Mango' },
    serving: {
      tr: 'Soyup ezin ya da uzun dilimler hâlinde verin.',
      en: 'Peel, then mash or cut into long slices.',
    },
  },
  {
    code: 'pineapple',
    name: { tr: 'Ananas', en: 'Pineapple' },
    serving: {
      tr: 'Sert göbeğini çıkarıp çok ince doğrayın.',
      en: 'Remove the hard core and chop very finely.',
    },
  },
  {
    code: 'coconut',
    name: { tr: 'Hindistan cevizi', en: 'Coconut' },
    aliases: {
      tr: ['hindistan cevizli', 'hindistan cevizi sütü', 'hindistan cevizi yağı'],
      en: ['coconut milk', 'coconut oil'],
    },
    serving: {
      tr: 'İnce rendesini ya da şekersiz sütünü yemeğe katın; parça hâlinde ya da içecek olarak vermeyin.',
      en: 'Cook with it finely grated or as unsweetened milk; offer neither chunks nor a drink.',
    },
  },
];
