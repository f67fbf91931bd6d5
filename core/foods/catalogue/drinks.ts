import type { FoodEntry } from '../types';

export const DRINKS: FoodEntry[] = [
  {
    code: 'water',
    name: { tr: 'Su', en: 'Water' },
    aliases: { tr: ['içme suyu', 'kaynamış su'], en: ['drinking water'] },
    serving: {
      tr: 'Öğünlerde açık bardaktan birkaç yudum verin.',
      en: 'Offer sips from an open cup with meals.',
    },
  },
  {
    code: 'juice',
    name: { tr: 'Meyve suyu', en: 'Fruit juice' },
    aliases: { tr: ['suyu', 'komposto', 'hoşaf'], en: ['juice', 'smoothie', 'coconut water'] },
    rules: ['juice'],
    serving: {
      tr: 'Pastörize ve şekersiz olanı öğünde, bardakla verin; meyvenin kendisi daha iyidir.',
      en: 'Serve it pasteurised and unsweetened, in a cup with a meal; whole fruit is better.',
    },
  },
  {
    code: 'tea',
    name: { tr: 'Çay', en: 'Tea' },
    aliases: {
      tr: ['siyah çay', 'yeşil çay', 'paşa çayı'],
      en: ['black tea', 'green tea', 'iced tea'],
    },
    rules: ['caffeine'],
    serving: {
      tr: 'Demir emilimini azaltır; yemeğin yanında su verin.',
      en: 'It hinders iron uptake; offer water with meals.',
    },
  },
  {
    code: 'coffee',
    name: { tr: 'Kahve', en: 'Coffee' },
    aliases: { tr: ['türk kahvesi'] },
    rules: ['caffeine'],
    serving: { tr: 'Yerine su verin.', en: 'Offer water instead.' },
  },
  {
    code: 'cola',
    name: { tr: 'Kola ve gazlı içecekler', en: 'Cola and fizzy drinks' },
    aliases: {
      tr: ['kola', 'gazoz', 'limonata', 'gazlı içecek'],
      en: ['cola', 'coke', 'soda', 'lemonade', 'fizzy drink'],
    },
    rules: ['caffeine', 'sugar'],
    serving: { tr: 'Susadığında su verin.', en: 'Offer water for thirst.' },
  },
  {
    code: 'fennel-tea',
    name: { tr: 'Rezene çayı', en: 'Fennel tea' },
    aliases: { tr: ['rezene'] },
    rules: ['fennel'],
    serving: {
      tr: 'Gaz için karın masajını ve bacak hareketlerini deneyin.',
      en: 'For wind, try tummy massage and bicycling the legs.',
    },
  },
  {
    code: 'herbal-tea',
    name: { tr: 'Bitki çayı', en: 'Herbal tea' },
    aliases: {
      tr: [
        'ıhlamur',
        'ıhlamur çayı',
        'papatya',
        'papatya çayı',
        'anason',
        'anason çayı',
        'ada çayı',
        'adaçayı',
      ],
      en: ['chamomile', 'chamomile tea', 'camomile tea', 'linden tea', 'sage tea', 'anise'],
    },
    rules: ['herbalTea'],
    serving: {
      tr: 'Vermeden önce doktorunuza sorun; yıldız anasonu hiç kullanmayın.',
      en: 'Ask your doctor first, and never use star anise.',
    },
  },
  {
    code: 'soy-drink',
    name: { tr: 'Soya sütü', en: 'Soya drink' },
    aliases: { en: ['soy milk', 'soya milk'] },
    rules: ['plantDrink'],
    allergens: ['soy'],
    serving: {
      tr: 'Şekersiz ve kalsiyum eklenmiş olanı seçin.',
      en: 'Choose an unsweetened one with added calcium.',
    },
  },
  {
    code: 'oat-drink',
    name: { tr: 'Yulaf sütü', en: 'Oat drink' },
    aliases: { tr: ['bitkisel süt'], en: ['oat milk', 'plant milk'] },
    rules: ['plantDrink'],
    contains: ['oat'],
    serving: {
      tr: 'Şekersiz ve zenginleştirilmiş olanı seçin.',
      en: 'Choose an unsweetened, fortified one.',
    },
  },
  {
    code: 'almond-drink',
    name: { tr: 'Badem sütü', en: 'Almond drink' },
    aliases: { en: ['almond milk'] },
    rules: ['plantDrink'],
    contains: ['almond'],
    serving: {
      tr: 'Şekersiz olanı seçin; proteini azdır.',
      en: 'Choose an unsweetened one; it is low in protein.',
    },
  },
  {
    code: 'rice-drink',
    name: { tr: 'Pirinç sütü', en: 'Rice drink' },
    aliases: { en: ['rice milk'] },
    rules: ['riceDrink'],
    contains: ['rice'],
    serving: {
      tr: 'Pirincin kendisi 6. aydan itibaren verilebilir.',
      en: 'Rice itself is fine from 6 months.',
    },
  },
  {
    code: 'salgam',
    name: { tr: 'Şalgam suyu', en: 'Şalgam' },
    aliases: { tr: ['şalgam'] },
    rules: ['salty'],
    contains: ['bulgur', 'carrot'],
    serving: {
      tr: 'Acısız olandan en fazla birkaç yudum verin.',
      en: 'Offer a few sips of a mild one at most.',
    },
  },
  {
    code: 'sugar-water',
    name: { tr: 'Şekerli su', en: 'Sugar water' },
    rules: ['sugarWater'],
    serving: {
      tr: 'Yenidoğana yalnızca anne sütü ya da mama verin.',
      en: 'Give a newborn only breast milk or formula.',
    },
  },
  {
    code: 'star-anise',
    name: { tr: 'Yıldız anason', en: 'Star anise' },
    aliases: { tr: ['yıldız anason çayı'], en: ['star anise tea'] },
    rules: ['toxic'],
    serving: { tr: 'Gaz için çayını vermeyin.', en: 'Do not give it as a tea for colic.' },
  },
  {
    code: 'energy-drink',
    name: { tr: 'Enerji içeceği', en: 'Energy drink' },
    rules: ['toxic'],
    serving: {
      tr: 'Kutuları çocuğunuzun ulaşamayacağı yerde tutun.',
      en: "Keep cans out of your child's reach.",
    },
  },
  {
    code: 'alcohol',
    name: { tr: 'Alkol', en: 'Alcohol' },
    aliases: { tr: ['bira', 'şarap', 'rakı', 'likör'], en: ['beer', 'wine', 'whisky', 'brandy'] },
    rules: ['toxic'],
    serving: {
      tr: 'Diş etine sürmek için bile kullanmayın.',
      en: 'Do not even rub it on the gums.',
    },
  },
];
