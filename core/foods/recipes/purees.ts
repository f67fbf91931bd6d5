import type { Recipe } from '../types';

export const PUREES: Recipe[] = [
  {
    code: 'carrot-potato-puree',
    name: { tr: 'Havuçlu patates püresi', en: 'Carrot and potato purée' },
    texture: 'puree',
    minutes: 20,
    ingredients: [
      { foodCode: 'carrot', quantity: 1, unit: 'piece' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Sebzeleri soyup doğrayın ve 15 dakika buharda pişirin.',
        'Zeytinyağı ve biraz pişirme suyuyla ezin.',
      ],
      en: [
        'Peel and chop the vegetables, and steam for 15 minutes.',
        'Mash with the oil and a little cooking water.',
      ],
    },
  },
  {
    code: 'courgette-pea-puree',
    name: { tr: 'Kabaklı bezelye püresi', en: 'Courgette and pea purée' },
    texture: 'puree',
    minutes: 15,
    ingredients: [
      { foodCode: 'courgette', quantity: 1, unit: 'piece' },
      { foodCode: 'pea', quantity: 3, unit: 'tablespoon' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Kabağı doğrayıp bezelyeyle 10 dakika buharda pişirin.',
        'Zeytinyağını ekleyip kabuk kalmayana kadar ezin.',
      ],
      en: [
        'Chop the courgette and steam with the peas for 10 minutes.',
        'Add the oil and blend until no skins remain.',
      ],
    },
  },
  {
    code: 'pumpkin-lentil-puree',
    name: { tr: 'Balkabaklı mercimek', en: 'Pumpkin and lentil purée' },
    texture: 'puree',
    minutes: 25,
    ingredients: [
      { foodCode: 'pumpkin', quantity: 150, unit: 'gram' },
      { foodCode: 'red-lentil', quantity: 2, unit: 'tablespoon' },
      { foodCode: 'water', quantity: 250, unit: 'millilitre' },
    ],
    steps: {
      tr: ['Mercimeği yıkayın, balkabağını doğrayın.', 'Suda 20 dakika pişirip ezin.'],
      en: [
        'Rinse the lentils and dice the pumpkin.',
        'Simmer in the water for 20 minutes, then mash.',
      ],
    },
  },
  {
    code: 'broccoli-sweet-potato',
    name: { tr: 'Brokolili tatlı patates', en: 'Broccoli and sweet potato mash' },
    texture: 'puree',
    minutes: 20,
    ingredients: [
      { foodCode: 'broccoli', quantity: 60, unit: 'gram' },
      { foodCode: 'sweet-potato', quantity: 120, unit: 'gram' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Tatlı patatesi 15 dakika buharda pişirin; son 7 dakikada brokoliyi ekleyin.',
        'Zeytinyağıyla birlikte ezin.',
      ],
      en: [
        'Steam the sweet potato for 15 minutes, adding the broccoli for the last 7.',
        'Mash with the oil.',
      ],
    },
  },
  {
    code: 'apple-pear-puree',
    name: { tr: 'Tarçınlı elma ve armut', en: 'Apple and pear with cinnamon' },
    texture: 'puree',
    minutes: 15,
    ingredients: [
      { foodCode: 'apple', quantity: 1, unit: 'piece' },
      { foodCode: 'pear', quantity: 1, unit: 'piece' },
      { foodCode: 'cinnamon', quantity: 1, unit: 'pinch' },
    ],
    steps: {
      tr: ['Meyveleri soyup doğrayın ve 10 dakika buharda pişirin.', 'Ezip tarçını karıştırın.'],
      en: [
        'Peel, core and chop the fruit, and steam for 10 minutes.',
        'Mash and stir in the cinnamon.',
      ],
    },
  },
  {
    code: 'avocado-banana',
    name: { tr: 'Avokadolu muz', en: 'Avocado and banana' },
    texture: 'puree',
    minutes: 5,
    ingredients: [
      { foodCode: 'avocado', quantity: 40, unit: 'gram' },
      { foodCode: 'banana', quantity: 50, unit: 'gram' },
    ],
    steps: {
      tr: ['İkisini çatalla pürüzsüz olana kadar ezin.', 'Kararmadan hemen verin.'],
      en: ['Mash both with a fork until smooth.', 'Serve at once, before it browns.'],
    },
  },
  {
    code: 'peach-yogurt',
    name: { tr: 'Şeftalili yoğurt', en: 'Peach yogurt' },
    texture: 'puree',
    minutes: 5,
    ingredients: [
      { foodCode: 'peach', quantity: 1, unit: 'piece' },
      { foodCode: 'yogurt', quantity: 3, unit: 'tablespoon' },
    ],
    steps: {
      tr: ['Olgun şeftaliyi soyun, çekirdeğini çıkarıp ezin.', 'Yoğurda karıştırın.'],
      en: ['Peel, stone and mash a ripe peach.', 'Stir it into the yogurt.'],
    },
  },
  {
    code: 'celeriac-apple-puree',
    name: { tr: 'Elmalı kereviz püresi', en: 'Celeriac and apple purée' },
    texture: 'puree',
    minutes: 25,
    ingredients: [
      { foodCode: 'celeriac', quantity: 100, unit: 'gram' },
      { foodCode: 'apple', quantity: 1, unit: 'piece' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: ['Kerevizi ve elmayı soyup doğrayın; 20 dakika buharda pişirin.', 'Zeytinyağıyla ezin.'],
      en: ['Peel and dice the celeriac and apple; steam for 20 minutes.', 'Mash with the oil.'],
    },
  },
  {
    code: 'artichoke-puree',
    name: { tr: 'Zeytinyağlı enginar püresi', en: 'Artichoke purée with olive oil' },
    texture: 'puree',
    minutes: 30,
    ingredients: [
      { foodCode: 'artichoke', quantity: 1, unit: 'piece' },
      { foodCode: 'potato', quantity: 1, unit: 'piece' },
      { foodCode: 'herbs', quantity: 1, unit: 'pinch' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
    ],
    steps: {
      tr: [
        'Enginar çanağını ve patatesi 25 dakika haşlayın.',
        'Kıyılmış dereotu ve zeytinyağıyla ezin.',
      ],
      en: [
        'Boil the artichoke heart and potato for 25 minutes.',
        'Mash with chopped dill and the oil.',
      ],
    },
  },
  {
    code: 'baby-hummus',
    name: { tr: 'Tuzsuz humus', en: 'Salt-free hummus' },
    texture: 'puree',
    minutes: 10,
    ingredients: [
      { foodCode: 'chickpea', quantity: 4, unit: 'tablespoon' },
      { foodCode: 'tahini', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'olive-oil', quantity: 1, unit: 'teaspoon' },
      { foodCode: 'water', quantity: 30, unit: 'millilitre' },
    ],
    steps: {
      tr: [
        'İyice haşlanmış nohutların kabuklarını soyun.',
        'Diğer malzemelerle yoğurt kıvamına gelene kadar çekin.',
      ],
      en: [
        'Slip the skins off well-boiled chickpeas.',
        'Blend with the rest until as soft as yogurt.',
      ],
    },
  },
];
