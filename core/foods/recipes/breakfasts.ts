import type { Recipe } from '../types';

export const BREAKFASTS: Recipe[] = [
  {
    code: 'banana-porridge',
    name: { tr: 'Muzlu yulaf lapası', en: 'Banana porridge' },
    texture: 'puree',
    minutes: 10,
    ingredients: [
      { foodCode: 'oat', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'banana', quantity: 50, unit: 'gram' },
      { foodCode: 'water', quantity: 120, unit: 'millilitre' },
    ],
    steps: {
      tr: ['Yulafı suda karıştırarak 5 dakika pişirin.', 'Ezilmiş muzu ekleyip ılıtın.'],
      en: [
        'Simmer the oats in the water for 5 minutes, stirring.',
        'Add the mashed banana and let it cool.',
      ],
    },
  },
  {
    code: 'apricot-semolina',
    name: { tr: 'Kayısılı irmik', en: 'Apricot semolina' },
    texture: 'puree',
    minutes: 12,
    ingredients: [
      { foodCode: 'semolina', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'apricot', quantity: 2, unit: 'piece' },
      { foodCode: 'water', quantity: 150, unit: 'millilitre' },
    ],
    steps: {
      tr: ['İrmiği suda karıştırarak 7 dakika pişirin.', 'Soyulmuş, ezilmiş kayısıları ekleyin.'],
      en: [
        'Cook the semolina in the water for 7 minutes, stirring.',
        'Add the peeled, stoned and mashed apricots.',
      ],
    },
  },
  {
    code: 'pear-muhallebi',
    name: { tr: 'Armutlu şekersiz muhallebi', en: 'Sugar-free pear muhallebi' },
    texture: 'puree',
    minutes: 15,
    ingredients: [
      { foodCode: 'rice', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'cooking-milk', quantity: 150, unit: 'millilitre' },
      { foodCode: 'pear', quantity: 1, unit: 'piece' },
    ],
    steps: {
      tr: [
        'Pirinci un gibi çekip sütle koyulaşana kadar pişirin.',
        'Rendelenmiş armudu ekleyip 3 dakika daha pişirin.',
      ],
      en: [
        'Grind the rice to flour and cook with the milk until thick.',
        'Add the grated pear and cook for 3 more minutes.',
      ],
    },
  },
  {
    code: 'peanut-porridge',
    name: { tr: 'Fıstık ezmeli lapa', en: 'Peanut butter porridge' },
    texture: 'puree',
    minutes: 10,
    ingredients: [
      { foodCode: 'oat', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'peanut-butter', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'water', quantity: 140, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Yulafı suda 5 dakika pişirin.',
        'Pürüzsüz fıstık ezmesini topak kalmayana kadar karıştırın.',
      ],
      en: [
        'Simmer the oats in the water for 5 minutes.',
        'Stir in smooth peanut butter until no lump remains.',
      ],
    },
  },
  {
    code: 'lor-walnut-breakfast',
    name: { tr: 'Cevizli lor kahvaltısı', en: 'Curd cheese and walnut breakfast' },
    texture: 'puree',
    minutes: 5,
    ingredients: [
      { foodCode: 'lor', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'walnut', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'pear', quantity: 50, unit: 'gram' },
    ],
    steps: {
      tr: ['Cevizi un gibi çekin, olgun armudu rendeleyin.', 'Tuzsuz lorla birlikte ezin.'],
      en: [
        'Grind the walnut to a powder and grate the ripe pear.',
        'Mash with unsalted curd cheese.',
      ],
    },
  },
  {
    code: 'egg-avocado-mash',
    name: { tr: 'Avokadolu yumurta', en: 'Egg and avocado mash' },
    texture: 'puree',
    minutes: 15,
    ingredients: [
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'avocado', quantity: 40, unit: 'gram' },
    ],
    steps: {
      tr: [
        'Yumurtayı katılaşana kadar 10 dakika haşlayın.',
        'Avokadoyla ezin; gerekirse suyla inceltin.',
      ],
      en: [
        'Boil the egg for 10 minutes, until firm.',
        'Mash with the avocado, thinning with water if needed.',
      ],
    },
  },
  {
    code: 'banana-pancakes',
    name: { tr: 'Muzlu pankek', en: 'Banana pancakes' },
    texture: 'finger',
    minutes: 15,
    ingredients: [
      { foodCode: 'banana', quantity: 1, unit: 'piece' },
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'oat', quantity: 3, unit: 'tablespoon' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Muzu ezip yumurta ve yulafla karıştırın.',
        'Yağlı tavada kaşık kaşık, içi pişene kadar çevirerek pişirin.',
        'Şeritler hâlinde kesin.',
      ],
      en: [
        'Mash the banana and mix with the egg and oats.',
        'Cook spoonfuls in the oiled pan, turning, until set inside.',
        'Cut into strips.',
      ],
    },
  },
  {
    code: 'spinach-omelette',
    name: { tr: 'Ispanaklı omlet şeritleri', en: 'Spinach omelette strips' },
    texture: 'finger',
    minutes: 10,
    ingredients: [
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'spinach', quantity: 20, unit: 'gram' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'İnce kıyılmış ıspanağı yağda soldurun.',
        'Çırpılmış yumurtayı ekleyip iki yüzünü iyice pişirin.',
        'Şerit kesip bekletmeden verin.',
      ],
      en: [
        'Wilt the finely chopped spinach in the oil.',
        'Add the beaten egg and cook both sides until firm.',
        'Cut into strips and serve fresh.',
      ],
    },
  },
  {
    code: 'mild-menemen',
    name: { tr: 'Acısız menemen', en: 'Mild menemen' },
    texture: 'chopped',
    minutes: 15,
    ingredients: [
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'tomato', quantity: 1, unit: 'piece' },
      { foodCode: 'bell-pepper', quantity: 30, unit: 'gram' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Soyulmuş domatesi ve biberi ince doğrayıp yağda yumuşatın.',
        'Yumurtayı ekleyip tamamen katılaşana kadar karıştırın.',
      ],
      en: [
        'Finely chop the peeled tomato and pepper, and soften in the oil.',
        'Add the egg and stir until fully set.',
      ],
    },
  },
  {
    code: 'simit-french-toast',
    name: { tr: 'Yumurtalı simit', en: 'Eggy simit' },
    texture: 'family',
    minutes: 15,
    ingredients: [
      { foodCode: 'simit', quantity: 40, unit: 'gram' },
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'cooking-milk', quantity: 50, unit: 'millilitre' },
      { foodCode: 'butter', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Simidi küçük doğrayıp sütlü yumurtada yumuşayana kadar bekletin.',
        'Tereyağında, yumurta katılaşana kadar pişirin.',
      ],
      en: [
        'Cut the simit small and soak in the beaten egg and milk until soft.',
        'Cook in the butter until the egg is firm.',
      ],
    },
  },
];
