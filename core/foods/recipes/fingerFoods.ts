import type { Recipe } from '../types';

export const FINGER_FOODS: Recipe[] = [
  {
    code: 'finger-kofte',
    name: { tr: 'Parmak köfte', en: 'Finger köfte' },
    texture: 'finger',
    minutes: 30,
    ingredients: [
      { foodCode: 'beef', quantity: 150, unit: 'gram' },
      { foodCode: 'courgette', quantity: 50, unit: 'gram' },
      { foodCode: 'oat', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'spices', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: [
        'Kıymayı kabak rendesi, yulaf ve kimyonla yoğurun.',
        'Parmak şekli verip 190 °C fırında, içi pembe kalmayana dek yaklaşık 20 dakika pişirin.',
      ],
      en: [
        'Knead the mince with grated courgette, oats and cumin.',
        'Shape into fingers and bake at 190 °C for about 20 minutes, until no pink remains.',
      ],
    },
  },
  {
    code: 'baked-mucver',
    name: { tr: 'Fırında mücver', en: 'Baked courgette fritters' },
    texture: 'finger',
    minutes: 30,
    ingredients: [
      { foodCode: 'courgette', quantity: 1, unit: 'piece' },
      { foodCode: 'egg', quantity: 1, unit: 'piece' },
      { foodCode: 'wheat', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'lor', quantity: 1, unit: 'tablespoon' },
    ],
    steps: {
      tr: [
        'Kabağı rendeleyip suyunu sıkın ve diğerleriyle karıştırın.',
        'Kaşık kaşık tepsiye koyup 180 °C fırında 20 dakika pişirin.',
      ],
      en: [
        'Grate the courgette, squeeze it dry and mix with the rest.',
        'Bake spoonfuls at 180 °C for 20 minutes.',
      ],
    },
  },
  {
    code: 'salmon-cakes',
    name: { tr: 'Somon köftesi', en: 'Salmon cakes' },
    texture: 'finger',
    minutes: 35,
    ingredients: [
      { foodCode: 'salmon', quantity: 80, unit: 'gram' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'herbs', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: [
        'Somonu ve patatesi buharda pişirin; kılçıkları ayıklayın.',
        'Dereotuyla ezip şekil verin ve 180 °C fırında 12 dakika pişirin.',
      ],
      en: [
        'Steam the salmon and potato, and remove all bones.',
        'Mash with dill, shape and bake at 180 °C for 12 minutes.',
      ],
    },
  },
  {
    code: 'lentil-patties',
    name: { tr: 'Acısız mercimek köftesi', en: 'Mild lentil patties' },
    texture: 'finger',
    minutes: 40,
    ingredients: [
      { foodCode: 'red-lentil', quantity: 4, unit: 'tablespoon' },
      { foodCode: 'bulgur', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'water', quantity: 250, unit: 'millilitre' },
      { foodCode: 'olive-oil', quantity: 2, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Mercimeği suda dağılana kadar pişirin.',
        'İnce bulguru ekleyip kapağı kapalı 20 dakika bekletin.',
        'Yağla yoğurup parmak şekli verin.',
      ],
      en: [
        'Cook the lentils in the water until they fall apart.',
        'Stir in fine bulgur, cover and leave for 20 minutes.',
        'Knead with the oil and shape into fingers.',
      ],
    },
  },
  {
    code: 'sweet-potato-wedges',
    name: { tr: 'Fırında tatlı patates', en: 'Sweet potato wedges' },
    texture: 'finger',
    minutes: 35,
    ingredients: [
      { foodCode: 'sweet-potato', quantity: 1, unit: 'piece' },
      { foodCode: 'olive-oil', quantity: 2, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Soyup parmak kalınlığında dilimleyin ve yağlayın.',
        '190 °C fırında, parmakla ezilene kadar 25–30 dakika pişirin.',
      ],
      en: [
        'Peel, cut into finger-thick wedges and coat with the oil.',
        'Bake at 190 °C for 25–30 minutes, until they squash easily.',
      ],
    },
  },
  {
    code: 'apple-oat-bites',
    name: { tr: 'Elmalı yulaf kurabiyesi', en: 'Soft apple and oat bites' },
    texture: 'finger',
    minutes: 25,
    ingredients: [
      { foodCode: 'apple', quantity: 1, unit: 'piece' },
      { foodCode: 'banana', quantity: 1, unit: 'piece' },
      { foodCode: 'oat', quantity: 6, unit: 'tablespoon' },
    ],
    steps: {
      tr: [
        'Elmayı ince rendeleyip ezilmiş muz ve yulafla karıştırın.',
        'Yassı şekil verip 180 °C fırında 15 dakika pişirin; yumuşak kalsın.',
      ],
      en: [
        'Grate the apple finely and mix with the mashed banana and oats.',
        'Shape flat and bake at 180 °C for 15 minutes, keeping them soft.',
      ],
    },
  },
];
