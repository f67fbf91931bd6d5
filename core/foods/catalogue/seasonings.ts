import type { FoodEntry } from '../types';

export const SEASONINGS: FoodEntry[] = [
  {
    code: 'olive-oil',
    name: { tr: 'Zeytinyağı', en: 'Olive oil' },
    aliases: { tr: ['zeytinyağ', 'zeytin yağı', 'zeytin yağlı'] },
    serving: { tr: 'Püreye bir çay kaşığı ekleyin.', en: 'Stir a teaspoon into purée.' },
  },
  {
    code: 'vegetable-oil',
    name: { tr: 'Ayçiçek yağı', en: 'Sunflower oil' },
    aliases: { tr: ['sıvı yağ'], en: ['vegetable oil'] },
    serving: { tr: 'Pişirirken az miktarda kullanın.', en: 'Use a little in cooking.' },
  },
  {
    code: 'spices',
    name: { tr: 'Acısız baharatlar', en: 'Mild spices' },
    aliases: {
      tr: ['baharat', 'kimyon', 'kekik', 'zerdeçal', 'zencefil', 'karabiber', 'kara biber'],
      en: ['spice', 'cumin', 'thyme', 'oregano', 'turmeric', 'ginger', 'black pepper'],
    },
    serving: {
      tr: 'Yemeğe bir tutam katın; tuzlu karışımlardan kaçının.',
      en: 'Cook a pinch into dishes; avoid salted blends.',
    },
  },
  {
    code: 'cinnamon',
    name: { tr: 'Tarçın', en: 'Cinnamon' },
    serving: { tr: 'Bir tutamını yemeğe iyice karıştırın.', en: 'Stir a pinch well into food.' },
  },
  {
    code: 'chilli',
    name: { tr: 'Acı biber', en: 'Chilli' },
    aliases: {
      tr: ['pul biber', 'isot', 'acı sos', 'acılı'],
      en: ['chili', 'hot pepper', 'chilli pepper', 'hot sauce', 'spicy'],
    },
    rules: ['chilli'],
    serving: {
      tr: 'Çocuğunuzun payını acı eklemeden ayırın.',
      en: "Set your child's share aside before adding heat.",
    },
  },
  {
    code: 'salt',
    name: { tr: 'Tuz', en: 'Salt' },
    aliases: { tr: ['kaya tuzu', 'deniz tuzu'], en: ['salted', 'salty', 'sea salt'] },
    rules: ['salt'],
    serving: {
      tr: 'Lezzet için ot, baharat ve limon kullanın.',
      en: 'Use herbs, mild spices and lemon for flavour.',
    },
  },
  {
    code: 'stock-cube',
    name: { tr: 'Bulyon', en: 'Stock cube' },
    aliases: { tr: ['hazır çorba'], en: ['bouillon', 'stock', 'gravy', 'instant soup'] },
    rules: ['salt'],
    allergens: ['celery', 'wheat'],
    serving: {
      tr: 'Yerine evde tuzsuz et suyu hazırlayın.',
      en: 'Make unsalted broth at home instead.',
    },
  },
  {
    code: 'soy-sauce',
    name: { tr: 'Soya sosu', en: 'Soy sauce' },
    aliases: { tr: ['soya soslu'] },
    rules: ['salt'],
    allergens: ['soy', 'wheat'],
    serving: {
      tr: 'Çok tuzludur; birkaç damlayı geçmeyin.',
      en: 'It is very salty; use a few drops at most.',
    },
  },
  {
    code: 'olive',
    name: { tr: 'Zeytin', en: 'Olives' },
    aliases: { tr: ['siyah zeytin', 'yeşil zeytin'], en: ['olive'] },
    rules: ['salty', 'choking'],
    serving: { tr: 'Suda bekletin, çekirdeğini çıkarıp doğrayın.', en: 'Soak, stone and chop.' },
  },
  {
    code: 'unsalted-olive',
    name: { tr: 'Tuzsuz zeytin', en: 'Salt-free olives' },
    aliases: { en: ['unsalted olive'] },
    rules: ['choking'],
    contains: ['olive'],
    serving: {
      tr: 'Çekirdeğini çıkarıp ezin ya da ince doğrayın.',
      en: 'Remove the stone, then mash or chop finely.',
    },
  },
  {
    code: 'pickle',
    name: { tr: 'Turşu', en: 'Pickles' },
    aliases: { en: ['pickle', 'pickled', 'gherkin'] },
    rules: ['salty'],
    serving: {
      tr: 'Durulayıp ince doğrayın; nadiren verin.',
      en: 'Rinse and chop finely; offer rarely.',
    },
  },
  {
    code: 'tomato-paste',
    name: { tr: 'Salça', en: 'Tomato paste' },
    aliases: { tr: ['domates salçası', 'biber salçası'], en: ['pepper paste'] },
    rules: ['salty'],
    contains: ['tomato', 'bell-pepper'],
    serving: {
      tr: 'Az kullanın ya da yerine taze domates rendeleyin.',
      en: 'Use little, or grate a fresh tomato instead.',
    },
  },
  {
    code: 'ketchup',
    name: { tr: 'Ketçap', en: 'Ketchup' },
    rules: ['sugar'],
    contains: ['tomato'],
    serving: {
      tr: 'Şeker ve tuz içerir; az verin.',
      en: 'It holds sugar and salt, so offer little.',
    },
  },
  {
    code: 'mayonnaise',
    name: { tr: 'Mayonez', en: 'Mayonnaise' },
    aliases: { en: ['mayo'] },
    rules: ['salty'],
    contains: ['egg'],
    allergens: ['mustard'],
    serving: {
      tr: 'Yalnızca pastörize yumurtalı olanı kullanın; ev yapımında çiğ yumurta bulunur.',
      en: 'Use only one made with pasteurised egg; home-made holds raw egg.',
    },
  },
  {
    code: 'mustard',
    name: { tr: 'Hardal', en: 'Mustard' },
    rules: ['salty'],
    allergens: ['mustard'],
    serving: {
      tr: 'Acısız olandan yemeğe çok az katın.',
      en: 'Cook a very little mild mustard into dishes.',
    },
  },
];
