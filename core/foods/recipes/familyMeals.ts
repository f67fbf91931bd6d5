import type { Recipe } from '../types';

export const FAMILY_MEALS: Recipe[] = [
  {
    code: 'vegetable-bulgur',
    name: { tr: 'Sebzeli bulgur pilavı', en: 'Vegetable bulgur pilaf' },
    texture: 'chopped',
    minutes: 25,
    ingredients: [
      { foodCode: 'bulgur', quantity: 3, unit: 'tablespoon' },
      { foodCode: 'tomato', quantity: 1, unit: 'piece' },
      { foodCode: 'courgette', quantity: 50, unit: 'gram' },
      { foodCode: 'water', quantity: 200, unit: 'millilitre' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Rendelenmiş sebzeleri yağda yumuşatın.',
        'Bulguru ve suyu ekleyip kısık ateşte 15 dakika pişirin.',
      ],
      en: [
        'Soften the grated vegetables in the oil.',
        'Add the bulgur and water, and cook gently for 15 minutes.',
      ],
    },
  },
  {
    code: 'mince-spinach',
    name: { tr: 'Kıymalı ıspanak', en: 'Spinach with mince' },
    texture: 'chopped',
    minutes: 30,
    ingredients: [
      { foodCode: 'beef', quantity: 50, unit: 'gram' },
      { foodCode: 'spinach', quantity: 100, unit: 'gram' },
      { foodCode: 'rice', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'water', quantity: 150, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Kıymayı rengi dönene kadar kavurun.',
        'Kıyılmış ıspanağı, pirinci ve suyu ekleyip 20 dakika pişirin. Bekletmeden verin.',
      ],
      en: [
        'Brown the mince.',
        'Add the chopped spinach, rice and water, and cook for 20 minutes. Serve fresh.',
      ],
    },
  },
  {
    code: 'white-bean-stew',
    name: { tr: 'Domatesli kuru fasulye', en: 'White bean stew' },
    texture: 'chopped',
    minutes: 25,
    ingredients: [
      { foodCode: 'white-bean', quantity: 4, unit: 'tablespoon' },
      { foodCode: 'tomato', quantity: 1, unit: 'piece' },
      { foodCode: 'onion', quantity: 20, unit: 'gram' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Soğanı ve domates rendesini yağda pişirin.',
        'İyice haşlanmış fasulyeyi ve biraz su ekleyip 15 dakika pişirin; taneleri ezin.',
      ],
      en: [
        'Cook the onion and grated tomato in the oil.',
        'Add well-boiled beans and a splash of water, simmer for 15 minutes and crush the beans.',
      ],
    },
  },
  {
    code: 'steamed-anchovies',
    name: { tr: 'Hamsi buğulama', en: 'Steamed anchovies' },
    texture: 'chopped',
    minutes: 30,
    ingredients: [
      { foodCode: 'anchovy', quantity: 80, unit: 'gram' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'tomato', quantity: 1, unit: 'piece' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'İnce patates ve domates dilimlerinin üzerine ayıklanmış hamsileri dizin.',
        'Yağ ve az suyla, kapağı kapalı 20 dakika pişirin.',
        'Kılçık kalmadığından emin olup doğrayın.',
      ],
      en: [
        'Lay the boned anchovies on thin slices of potato and tomato.',
        'Add the oil and a splash of water, cover and cook for 20 minutes.',
        'Check again for bones, then chop.',
      ],
    },
  },
  {
    code: 'mince-pasta',
    name: { tr: 'Kıymalı makarna', en: 'Pasta with mince' },
    texture: 'family',
    minutes: 25,
    ingredients: [
      { foodCode: 'pasta', quantity: 40, unit: 'gram' },
      { foodCode: 'beef', quantity: 50, unit: 'gram' },
      { foodCode: 'tomato-paste', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'kasar', quantity: 1, unit: 'tablespoon' },
    ],
    steps: {
      tr: [
        'Kıymayı kavurun; salça ve biraz suyla 10 dakika pişirin.',
        'Yumuşak haşlanmış makarnayla karıştırıp kaşar rendeleyin.',
      ],
      en: [
        'Brown the mince, then simmer with the paste and a little water for 10 minutes.',
        'Toss with soft-boiled pasta and grate the cheese over it.',
      ],
    },
  },
  {
    code: 'honey-baked-quince',
    name: { tr: 'Fırında ballı ayva', en: 'Baked quince with honey' },
    texture: 'family',
    minutes: 50,
    ingredients: [
      { foodCode: 'quince', quantity: 1, unit: 'piece' },
      { foodCode: 'honey', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'yogurt', quantity: 2, unit: 'tablespoon' },
    ],
    steps: {
      tr: [
        'Ayvayı soyup dilimleyin; üstü kapalı, 180 °C fırında 45 dakika pişirin.',
        'Ilıyınca doğrayıp yoğurt ve balla verin.',
      ],
      en: [
        'Peel, core and slice the quince; bake covered at 180 °C for 45 minutes.',
        'Cool, chop and serve with the yogurt and honey.',
      ],
    },
  },
];
