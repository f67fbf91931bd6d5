import type { Recipe } from '../types';

export const SOUPS: Recipe[] = [
  {
    code: 'red-lentil-soup',
    name: { tr: 'Bebek mercimek çorbası', en: 'Baby lentil soup' },
    texture: 'puree',
    minutes: 30,
    ingredients: [
      { foodCode: 'red-lentil', quantity: 3, unit: 'tablespoon' },
      { foodCode: 'carrot', quantity: 1, unit: 'piece' },
      { foodCode: 'onion', quantity: 20, unit: 'gram' },
      { foodCode: 'water', quantity: 400, unit: 'millilitre' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Mercimeği ve doğranmış sebzeleri suda 25 dakika pişirin.',
        'Zeytinyağını ekleyip pürüzsüz olana kadar çekin.',
      ],
      en: [
        'Simmer the lentils and chopped vegetables in the water for 25 minutes.',
        'Add the oil and blend until smooth.',
      ],
    },
  },
  {
    code: 'baby-yayla-soup',
    name: { tr: 'Tuzsuz yayla çorbası', en: 'Salt-free yayla soup' },
    texture: 'puree',
    minutes: 30,
    ingredients: [
      { foodCode: 'rice', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'yogurt', quantity: 3, unit: 'tablespoon' },
      { foodCode: 'wheat', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'water', quantity: 300, unit: 'millilitre' },
      { foodCode: 'herbs', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: [
        'Pirinci suda dağılana kadar haşlayın.',
        'Yoğurdu unla çırpıp yavaşça ekleyin.',
        'Karıştırarak 10 dakika kaynatın ve nane serpin.',
      ],
      en: [
        'Boil the rice in the water until it falls apart.',
        'Whisk the yogurt with the flour and pour in slowly.',
        'Simmer for 10 minutes, stirring, and add mint.',
      ],
    },
  },
  {
    code: 'chicken-orzo-soup',
    name: { tr: 'Şehriyeli tavuk çorbası', en: 'Chicken and orzo soup' },
    texture: 'chopped',
    minutes: 35,
    ingredients: [
      { foodCode: 'chicken', quantity: 60, unit: 'gram' },
      { foodCode: 'sehriye', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'carrot', quantity: 1, unit: 'piece' },
      { foodCode: 'water', quantity: 400, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Tavuğu suda 20 dakika haşlayıp ince didikleyin.',
        'Suyuna şehriyeyi ve havuç rendesini ekleyip 12 dakika pişirin; tavuğu geri katın.',
      ],
      en: [
        'Simmer the chicken for 20 minutes and shred it finely.',
        'Cook the orzo and grated carrot in the broth for 12 minutes, then return the chicken.',
      ],
    },
  },
  {
    code: 'leek-potato-soup',
    name: { tr: 'Pırasalı patates çorbası', en: 'Leek and potato soup' },
    texture: 'puree',
    minutes: 25,
    ingredients: [
      { foodCode: 'leek', quantity: 50, unit: 'gram' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'water', quantity: 300, unit: 'millilitre' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'İnce doğranmış pırasayı yağda yumuşatın.',
        'Patatesi ve suyu ekleyip 20 dakika pişirin, sonra çekin.',
      ],
      en: [
        'Soften the finely sliced leek in the oil.',
        'Add the potato and water, simmer for 20 minutes and blend.',
      ],
    },
  },
  {
    code: 'sea-bass-soup',
    name: { tr: 'Sebzeli levrek çorbası', en: 'Sea bass and vegetable soup' },
    texture: 'puree',
    minutes: 30,
    ingredients: [
      { foodCode: 'sea-bass', quantity: 60, unit: 'gram' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'carrot', quantity: 1, unit: 'piece' },
      { foodCode: 'water', quantity: 350, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Sebzeleri 15 dakika haşlayın; balığı ekleyip 10 dakika daha pişirin.',
        'Balığın bütün kılçıklarını ayıklayın ve hepsini ezin.',
      ],
      en: [
        'Boil the vegetables for 15 minutes; add the fish and cook for 10 more.',
        'Remove every bone from the fish and mash it all together.',
      ],
    },
  },
  {
    code: 'cauliflower-soup',
    name: { tr: 'Labneli karnabahar çorbası', en: 'Cauliflower soup with labneh' },
    texture: 'puree',
    minutes: 20,
    ingredients: [
      { foodCode: 'cauliflower', quantity: 120, unit: 'gram' },
      { foodCode: 'labne', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'water', quantity: 250, unit: 'millilitre' },
    ],
    steps: {
      tr: ['Karnabaharı suda 15 dakika pişirin.', 'Tuzsuz labneyi ekleyip çekin.'],
      en: ['Simmer the cauliflower in the water for 15 minutes.', 'Add unsalted labneh and blend.'],
    },
  },
  {
    code: 'baby-ezogelin',
    name: { tr: 'Salçasız ezogelin', en: 'Mild ezogelin soup' },
    texture: 'chopped',
    minutes: 35,
    ingredients: [
      { foodCode: 'red-lentil', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'bulgur', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'tomato', quantity: 1, unit: 'piece' },
      { foodCode: 'water', quantity: 400, unit: 'millilitre' },
      { foodCode: 'herbs', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: [
        'Mercimeği, bulguru ve domates rendesini suda 30 dakika pişirin.',
        'Naneyi ekleyip çatalla hafifçe ezin.',
      ],
      en: [
        'Simmer the lentils, bulgur and grated tomato in the water for 30 minutes.',
        'Add mint and crush lightly with a fork.',
      ],
    },
  },
  {
    code: 'green-lentil-noodle-soup',
    name: { tr: 'Erişteli yeşil mercimek', en: 'Green lentil and noodle soup' },
    texture: 'chopped',
    minutes: 45,
    ingredients: [
      { foodCode: 'green-lentil', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'eriste', quantity: 20, unit: 'gram' },
      { foodCode: 'onion', quantity: 20, unit: 'gram' },
      { foodCode: 'water', quantity: 450, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Mercimeği ve ince doğranmış soğanı 30 dakika haşlayın.',
        'Kırılmış erişteyi ekleyip 12 dakika pişirin ve hafifçe ezin.',
      ],
      en: [
        'Boil the lentils and finely chopped onion for 30 minutes.',
        'Add the broken noodles, cook for 12 minutes and crush lightly.',
      ],
    },
  },
  {
    code: 'lamb-vegetable-soup',
    name: { tr: 'Kuzu etli sebze çorbası', en: 'Lamb and vegetable soup' },
    texture: 'puree',
    minutes: 40,
    ingredients: [
      { foodCode: 'lamb', quantity: 50, unit: 'gram' },
      { foodCode: 'courgette', quantity: 1, unit: 'piece' },
      { foodCode: 'rice', quantity: 1, unit: 'tablespoon' },
      { foodCode: 'water', quantity: 400, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'Kıyılmış eti suda 20 dakika pişirin.',
        'Kabağı ve pirinci ekleyip 20 dakika daha pişirin, sonra çekin.',
      ],
      en: [
        'Simmer the minced lamb in the water for 20 minutes.',
        'Add the courgette and rice, cook for 20 more and blend.',
      ],
    },
  },
  {
    code: 'cold-cucumber-soup',
    name: { tr: 'Tuzsuz cacık', en: 'Salt-free cacık' },
    texture: 'chopped',
    minutes: 5,
    ingredients: [
      { foodCode: 'yogurt', quantity: 4, unit: 'tablespoon' },
      { foodCode: 'cucumber', quantity: 40, unit: 'gram' },
      { foodCode: 'herbs', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: ['Salatalığı soyup ince rendeleyin.', 'Yoğurt ve kıyılmış dereotuyla karıştırın.'],
      en: ['Peel the cucumber and grate it finely.', 'Mix with the yogurt and chopped dill.'],
    },
  },
];
