import type { FoodEntry } from '../types';

export const DISHES: FoodEntry[] = [
  {
    code: 'soup',
    name: { tr: 'Çorba', en: 'Soup' },
    rules: ['hiddenSalt'],
    contains: ['wheat', 'cooking-milk', 'egg'],
    serving: {
      tr: 'Bebeğin payını tuz, salça ve bulyon eklemeden ayırın. İçindeki un, süt ve yumurtaya dikkat edin.',
      en: "Set your baby's share aside before adding salt, paste or stock cubes. Check for flour, milk and egg.",
    },
  },
  {
    code: 'tarhana',
    name: { tr: 'Tarhana', en: 'Tarhana' },
    aliases: { tr: ['tarhana çorbası'], en: ['tarhana soup'] },
    rules: ['hiddenSalt'],
    contains: ['wheat', 'yogurt', 'tomato', 'bell-pepper', 'onion'],
    serving: { tr: 'Tuzsuz ve acısız olanı pişirin.', en: 'Cook only an unsalted, mild one.' },
  },
  {
    code: 'lentil-soup',
    name: { tr: 'Mercimek çorbası', en: 'Lentil soup' },
    aliases: { tr: ['ezogelin', 'ezogelin çorbası'] },
    rules: ['hiddenSalt'],
    contains: ['red-lentil', 'carrot', 'onion', 'potato', 'wheat', 'butter'],
    serving: {
      tr: 'Tuzsuz ve salçasız, koyu kıvamda pişirin.',
      en: 'Cook it thick, without salt or paste.',
    },
  },
  {
    code: 'yayla-soup',
    name: { tr: 'Yayla çorbası', en: 'Yogurt soup' },
    aliases: { tr: ['yoğurt çorbası'] },
    rules: ['hiddenSalt'],
    contains: ['yogurt', 'rice', 'egg', 'wheat'],
    serving: {
      tr: 'Tuz eklemeden, iyice kaynatarak pişirin.',
      en: 'Boil it well and add no salt.',
    },
  },
  {
    code: 'pilaf',
    name: { tr: 'Pilav', en: 'Pilaf' },
    aliases: { en: ['pilau'] },
    rules: ['hiddenSalt'],
    contains: ['rice', 'butter', 'sehriye'],
    serving: { tr: 'Tuzsuz ve lapaya yakın pişirin.', en: 'Cook it soft and moist, without salt.' },
  },
  {
    code: 'cacik',
    name: { tr: 'Cacık', en: 'Cacık' },
    aliases: { en: ['tzatziki'] },
    rules: ['hiddenSalt'],
    contains: ['yogurt', 'cucumber', 'garlic'],
    serving: {
      tr: 'Salatalığı rendeleyin ve tuz eklemeyin.',
      en: 'Grate the cucumber and add no salt.',
    },
  },
  {
    code: 'omelette',
    name: { tr: 'Omlet', en: 'Omelette' },
    aliases: { en: ['omelet'] },
    contains: ['egg', 'butter'],
    serving: {
      tr: 'İçi tamamen pişsin; tuz eklemeden şerit kesin.',
      en: 'Cook it right through without salt, and cut into strips.',
    },
  },
  {
    code: 'menemen',
    name: { tr: 'Menemen', en: 'Menemen' },
    rules: ['hiddenSalt'],
    contains: ['egg', 'tomato', 'bell-pepper', 'onion'],
    serving: {
      tr: 'Acısız ve tuzsuz yapın; yumurtası sulu kalmasın.',
      en: 'Make it mild and unsalted, with the egg fully set.',
    },
  },
  {
    code: 'dolma',
    name: { tr: 'Dolma ve sarma', en: 'Dolma' },
    aliases: { tr: ['dolma', 'sarma', 'yaprak sarma'], en: ['stuffed vine leaves'] },
    rules: ['hiddenSalt'],
    contains: ['rice', 'beef', 'onion', 'tomato', 'pine-nut'],
    serving: {
      tr: 'Tuzsuz içini ezin; salamura yaprağı vermeyin.',
      en: 'Mash the unsalted filling; leave out brined leaves.',
    },
  },
  {
    code: 'manti',
    name: { tr: 'Mantı', en: 'Mantı' },
    aliases: { en: ['dumpling'] },
    rules: ['hiddenSalt'],
    contains: ['wheat', 'egg', 'beef', 'onion', 'yogurt'],
    serving: {
      tr: 'Yumuşak haşlayıp küçük kesin; acı sos eklemeyin.',
      en: 'Boil until soft and cut small; skip the chilli butter.',
    },
  },
  {
    code: 'borek',
    name: { tr: 'Börek ve poğaça', en: 'Börek' },
    aliases: { tr: ['börek', 'poğaça', 'gözleme', 'açma'], en: ['pastry'] },
    rules: ['hiddenSalt'],
    contains: ['wheat', 'egg', 'white-cheese', 'sesame'],
    serving: {
      tr: 'Evde tuzsuz yapın; yumuşak iç kısmından küçük parçalar verin.',
      en: 'Make it at home without salt and offer small pieces of the soft inside.',
    },
  },
  {
    code: 'pancake',
    name: { tr: 'Pankek', en: 'Pancake' },
    aliases: { tr: ['krep', 'akıtma'], en: ['crepe'] },
    contains: ['wheat', 'egg', 'cooking-milk'],
    serving: {
      tr: 'Şekersiz ve tuzsuz yapıp şerit kesin.',
      en: 'Make it without sugar or salt, and cut into strips.',
    },
  },
  {
    code: 'pizza',
    name: { tr: 'Pizza ve lahmacun', en: 'Pizza and lahmacun' },
    aliases: { tr: ['pizza', 'lahmacun'] },
    rules: ['salty'],
    contains: ['wheat', 'kasar', 'tomato', 'beef'],
    serving: {
      tr: 'Ara sıra, acısız ve küçük parçalar hâlinde verin.',
      en: 'Offer now and then, mild and in small pieces.',
    },
  },
  {
    code: 'pide',
    name: { tr: 'Pide', en: 'Pide' },
    rules: ['hiddenSalt'],
    contains: ['wheat', 'cooking-milk', 'egg'],
    allergens: ['sesame'],
    serving: {
      tr: 'Yumuşak yerinden ince şeritler kesin.',
      en: 'Cut thin strips from the soft part.',
    },
  },
  {
    code: 'porridge',
    name: { tr: 'Sütlü yulaf lapası', en: 'Porridge' },
    contains: ['oat', 'cooking-milk'],
    serving: {
      tr: 'Şekersiz pişirin; meyveyle tatlandırın.',
      en: 'Cook without sugar, and sweeten with fruit.',
    },
  },
  {
    code: 'mashed-potato',
    name: { tr: 'Patates püresi', en: 'Mashed potato' },
    contains: ['potato', 'cooking-milk'],
    serving: {
      tr: 'Bebeğin payını tuz eklemeden ayırın.',
      en: "Set your baby's share aside before salting.",
    },
  },
  {
    code: 'kebab',
    name: { tr: 'Döner ve kebap', en: 'Döner and kebab' },
    aliases: { tr: ['döner', 'kebap', 'hamburger'], en: ['kebab', 'burger', 'nugget'] },
    rules: ['salty'],
    contains: ['beef', 'lamb', 'chicken', 'wheat', 'yogurt', 'egg'],
    allergens: ['sesame'],
    serving: {
      tr: 'İyi pişmiş ve acısız olanı küçük doğrayın.',
      en: 'Choose a mild, well-cooked one and cut it small.',
    },
  },
  {
    code: 'fries',
    name: { tr: 'Patates kızartması', en: 'French fries' },
    aliases: { tr: ['kızarmış patates'], en: ['fries', 'chips'] },
    rules: ['salty'],
    contains: ['potato'],
    serving: {
      tr: 'Fırında tuzsuz patates dilimleri daha iyi bir seçimdir.',
      en: 'Unsalted oven wedges are a better choice.',
    },
  },
  {
    code: 'crisps',
    name: { tr: 'Cips ve kraker', en: 'Crisps and crackers' },
    aliases: {
      tr: ['cips', 'kraker', 'çubuk kraker'],
      en: ['crisp', 'cracker', 'pretzel', 'potato chips'],
    },
    rules: ['salty', 'choking'],
    contains: ['potato', 'wheat'],
    serving: {
      tr: 'Sert ve keskin parçaları vermeyin; nadiren sunun.',
      en: 'Avoid hard, sharp pieces, and offer rarely.',
    },
  },
];
