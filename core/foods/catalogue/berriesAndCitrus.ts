import type { FoodEntry } from '../types';

export const BERRIES_AND_CITRUS: FoodEntry[] = [
  {
    code: 'strawberry',
    name: { tr: 'Çilek', en: 'Strawberry' },
    serving: {
      tr: 'Ezin ya da ince dilimleyin. Çoğu aile 1 yaşı bekler, ama bu şart değildir.',
      en: 'Mash or slice thinly. Many families wait until age 1, but there is no need to.',
    },
  },
  {
    code: 'blueberry',
    name: { tr: 'Yaban mersini', en: 'Blueberry' },
    aliases: { tr: ['yaban mersinli', 'yabanmersini'] },
    rules: ['choking'],
    serving: { tr: 'Her taneyi parmağınızla ezin.', en: 'Flatten each berry with your finger.' },
  },
  {
    code: 'raspberry',
    name: { tr: 'Ahududu', en: 'Raspberry' },
    aliases: { tr: ['frambuaz'] },
    serving: { tr: 'Yıkayıp çatalla ezin.', en: 'Wash and mash with a fork.' },
  },
  {
    code: 'blackberry',
    name: { tr: 'Böğürtlen', en: 'Blackberry' },
    serving: { tr: 'Ezin ya da uzunlamasına bölün.', en: 'Mash or split lengthwise.' },
  },
  {
    code: 'mulberry',
    name: { tr: 'Dut', en: 'Mulberry' },
    aliases: { tr: ['karadut'] },
    serving: { tr: 'Yıkayın, sapını alıp ezin.', en: 'Wash, remove the stalk and mash.' },
  },
  {
    code: 'orange',
    name: { tr: 'Portakal', en: 'Orange' },
    serving: {
      tr: 'Zarını ve çekirdeklerini alıp doğrayın. 1 yaşı beklemek gerekmez.',
      en: 'Remove membrane and pips, then chop. There is no need to wait until age 1.',
    },
  },
  {
    code: 'mandarin',
    name: { tr: 'Mandalina', en: 'Mandarin' },
    aliases: { en: ['tangerine', 'clementine', 'satsuma'] },
    serving: {
      tr: 'Zarını soyup küçük doğrayın; bütün dilim vermeyin.',
      en: 'Peel off the membrane and chop; do not offer whole segments.',
    },
  },
  {
    code: 'lemon',
    name: { tr: 'Limon', en: 'Lemon' },
    aliases: { tr: ['limon suyu'], en: ['lime', 'lemon juice'] },
    serving: { tr: 'Yemeğe birkaç damla sıkın.', en: 'Squeeze a few drops into food.' },
  },
  {
    code: 'grapefruit',
    name: { tr: 'Greyfurt', en: 'Grapefruit' },
    serving: {
      tr: 'Zarını alıp doğrayın. Çocuğunuz ilaç kullanıyorsa önce doktora sorun.',
      en: 'Remove the membrane and chop. Ask the doctor first if your child takes medicine.',
    },
  },
];
