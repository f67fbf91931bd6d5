import type { FoodEntry } from '../types';

export const GREENS_AND_ROOTS: FoodEntry[] = [
  {
    code: 'spinach',
    name: { tr: 'Ispanak', en: 'Spinach' },
    serving: {
      tr: 'Pişirip ince doğrayın. Bekleyen pürede nitrit birikir; taze verin ya da hemen dondurun.',
      en: 'Cook and chop finely. Nitrite builds up in stored purée, so serve fresh or freeze at once.',
    },
  },
  {
    code: 'chard',
    name: { tr: 'Pazı', en: 'Chard' },
    aliases: { en: ['swiss chard'] },
    serving: {
      tr: 'Pişirip ince doğrayın. Bekletmeden verin ya da hemen dondurun.',
      en: 'Cook and chop finely. Serve fresh or freeze at once.',
    },
  },
  {
    code: 'beetroot',
    name: { tr: 'Pancar', en: 'Beetroot' },
    aliases: { tr: ['kırmızı pancar'], en: ['beet'] },
    serving: {
      tr: 'Haşlayıp rendeleyin; taze verin ya da hemen dondurun. Bezi kırmızıya boyayabilir.',
      en: 'Boil and grate; serve fresh or freeze at once. It can turn diapers red.',
    },
  },
  {
    code: 'purslane',
    name: { tr: 'Semizotu', en: 'Purslane' },
    aliases: { tr: ['semiz otu'] },
    serving: {
      tr: 'İyice yıkayın, pişirip doğrayın ve bekletmeden verin.',
      en: 'Wash well, cook, chop and serve fresh.',
    },
  },
  {
    code: 'leek',
    name: { tr: 'Pırasa', en: 'Leek' },
    serving: {
      tr: 'Lifleri uzun kalmasın diye ince doğrayıp pişirin.',
      en: 'Slice finely so that no long fibres remain, then cook.',
    },
  },
  {
    code: 'celeriac',
    name: { tr: 'Kereviz', en: 'Celeriac' },
    aliases: { tr: ['kereviz sapı'], en: ['celery'] },
    allergens: ['celery'],
    serving: {
      tr: 'Kökünü haşlayıp ezin; çiğ sapını vermeyin.',
      en: 'Boil and mash the root; do not offer raw stalks.',
    },
  },
  {
    code: 'cabbage',
    name: { tr: 'Lahana', en: 'Cabbage' },
    aliases: { tr: ['karalahana', 'kara lahana'], en: ['kale'] },
    serving: {
      tr: 'İnce kıyıp yumuşayana kadar pişirin.',
      en: 'Shred finely and cook until soft.',
    },
  },
  {
    code: 'brussels-sprout',
    name: { tr: 'Brüksel lahanası', en: 'Brussels sprouts' },
    aliases: { en: ['brussels sprout'] },
    serving: { tr: 'İyice pişirip dörde bölün.', en: 'Cook well and cut into quarters.' },
  },
  {
    code: 'onion',
    name: { tr: 'Soğan', en: 'Onion' },
    aliases: { tr: ['kuru soğan', 'yeşil soğan'], en: ['spring onion'] },
    serving: {
      tr: 'İnce doğrayıp yemeğin içinde pişirin.',
      en: 'Chop finely and cook into dishes.',
    },
  },
  {
    code: 'garlic',
    name: { tr: 'Sarımsak', en: 'Garlic' },
    aliases: { tr: ['sarmısak'] },
    serving: {
      tr: 'Az miktarda ezip yemeğin içinde pişirin.',
      en: 'Crush a little and cook it into dishes.',
    },
  },
  {
    code: 'jerusalem-artichoke',
    name: { tr: 'Yer elması', en: 'Jerusalem artichoke' },
    aliases: { tr: ['yerelması'] },
    serving: {
      tr: 'Soyup haşlayın ve ezin; gaz yapabildiği için azla başlayın.',
      en: 'Peel, boil and mash; start small, as it can cause wind.',
    },
  },
  {
    code: 'radish',
    name: { tr: 'Turp', en: 'Radish' },
    aliases: { en: ['turnip'] },
    serving: {
      tr: 'Pişirin ya da ince rendeleyin; sert parça vermeyin.',
      en: 'Cook or grate finely; offer no hard pieces.',
    },
  },
  {
    code: 'asparagus',
    name: { tr: 'Kuşkonmaz', en: 'Asparagus' },
    serving: {
      tr: 'Sert ucunu kesin, pişirip uzunlamasına bölün.',
      en: 'Trim the woody end, cook and split lengthwise.',
    },
  },
  {
    code: 'lettuce',
    name: { tr: 'Marul', en: 'Lettuce' },
    aliases: { tr: ['roka'], en: ['rocket'] },
    serving: {
      tr: 'Yapraklar damağa yapışabilir; yıkayıp çok ince kıyın.',
      en: 'Leaves can stick to the palate, so wash and shred very finely.',
    },
  },
  {
    code: 'herbs',
    name: { tr: 'Taze otlar', en: 'Fresh herbs' },
    aliases: {
      tr: ['maydanoz', 'dereotu', 'dereotlu', 'nane', 'fesleğen'],
      en: ['herb', 'parsley', 'dill', 'mint', 'basil'],
    },
    serving: {
      tr: 'İyice yıkayıp ince kıyın; tuz yerine lezzet verir.',
      en: 'Wash well and chop finely; they add flavour in place of salt.',
    },
  },
  {
    code: 'wild-mushroom',
    name: { tr: 'Yabani mantar', en: 'Wild mushroom' },
    aliases: { tr: ['dağ mantarı', 'orman mantarı'], en: ['foraged mushroom'] },
    rules: ['toxic'],
    serving: { tr: 'Yerine kültür mantarı kullanın.', en: 'Use farmed mushrooms instead.' },
  },
];
