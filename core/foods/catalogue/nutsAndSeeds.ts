import type { FoodEntry } from '../types';

export const NUTS_AND_SEEDS: FoodEntry[] = [
  {
    code: 'walnut',
    name: { tr: 'Ceviz', en: 'Walnut' },
    aliases: { tr: ['ceviz içi'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: {
      tr: 'Un gibi çekip yoğurda ya da püreye katın.',
      en: 'Grind finely and stir into yogurt or purée.',
    },
  },
  {
    code: 'hazelnut',
    name: { tr: 'Fındık', en: 'Hazelnut' },
    aliases: { tr: ['fındık unu'], en: ['hazelnut butter'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: {
      tr: 'Un gibi çekin ya da şekersiz ezmesini sulandırın.',
      en: 'Grind finely, or thin its unsweetened butter.',
    },
  },
  {
    code: 'almond',
    name: { tr: 'Badem', en: 'Almond' },
    aliases: { tr: ['badem unu'], en: ['almond butter', 'almond flour'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: { tr: 'İnce çekip lapaya karıştırın.', en: 'Grind finely and stir into porridge.' },
  },
  {
    code: 'pistachio',
    name: { tr: 'Antep fıstığı', en: 'Pistachio' },
    aliases: { tr: ['antep fıstıklı', 'şam fıstığı'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: { tr: 'Tuzsuz olanı toz hâline getirin.', en: 'Grind unsalted ones to a powder.' },
  },
  {
    code: 'cashew',
    name: { tr: 'Kaju', en: 'Cashew' },
    aliases: { en: ['cashew butter', 'cashew nut'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: {
      tr: 'Tuzsuz olanı ince çekip püreye katın.',
      en: 'Grind unsalted ones and stir into purée.',
    },
  },
  {
    code: 'pine-nut',
    name: { tr: 'Çam fıstığı', en: 'Pine nut' },
    aliases: { tr: ['dolmalık fıstık'] },
    rules: ['groundOnly'],
    allergens: ['treeNut'],
    serving: { tr: 'Ezip yemeğe karıştırın.', en: 'Crush and stir into dishes.' },
  },
  {
    code: 'peanut',
    name: { tr: 'Yer fıstığı', en: 'Peanut' },
    aliases: { tr: ['yerfıstığı', 'yer fıstıklı'], en: ['groundnut'] },
    rules: ['groundOnly'],
    allergens: ['peanut'],
    serving: {
      tr: 'Tuzsuz olanı un gibi çekip püreye katın.',
      en: 'Grind unsalted ones finely and stir into purée.',
    },
  },
  {
    code: 'peanut-butter',
    name: { tr: 'Fıstık ezmesi', en: 'Peanut butter' },
    aliases: { tr: ['yer fıstığı ezmesi', 'fıstık ezmeli'] },
    rules: ['choking'],
    // "Fıstık" means both peanut and pistachio.
    contains: ['peanut', 'pistachio'],
    serving: {
      tr: 'Şekersiz ve pürüzsüz olanı sulandırın; kaşıkla koyu hâlde vermeyin.',
      en: 'Thin a smooth, unsweetened one; never offer a thick spoonful.',
    },
  },
  {
    code: 'whole-nuts',
    name: { tr: 'Bütün kuruyemiş', en: 'Whole nuts' },
    aliases: { tr: ['çerez'], en: ['trail mix'] },
    rules: ['wholeNuts'],
    allergens: ['treeNut', 'peanut'],
    serving: { tr: 'Otururken ve gözünüzün önünde yesin.', en: 'Serve seated and watched.' },
  },
  {
    code: 'chestnut',
    name: { tr: 'Kestane', en: 'Chestnut' },
    rules: ['choking'],
    allergens: ['treeNut'],
    serving: { tr: 'Haşlayıp soyun ve püre yapın.', en: 'Boil, peel and purée.' },
  },
  {
    code: 'sesame',
    name: { tr: 'Susam', en: 'Sesame' },
    aliases: { tr: ['susam yağı'], en: ['sesame seed', 'sesame oil'] },
    allergens: ['sesame'],
    serving: { tr: 'Öğütüp yemeğin üzerine serpin.', en: 'Grind and sprinkle over food.' },
  },
  {
    code: 'tahini',
    name: { tr: 'Tahin', en: 'Tahini' },
    contains: ['sesame'],
    serving: {
      tr: 'Yoğurt ya da püreyle inceltin; koyu bir kaşık boğaza yapışabilir.',
      en: 'Thin with yogurt or purée; a thick spoonful can choke.',
    },
  },
  {
    code: 'seeds',
    name: { tr: 'Ay ve kabak çekirdeği', en: 'Sunflower and pumpkin seeds' },
    aliases: {
      tr: ['çekirdek', 'ay çekirdeği', 'kabak çekirdeği'],
      en: ['seed', 'sunflower seed', 'pumpkin seed'],
    },
    rules: ['groundOnly'],
    serving: { tr: 'Kabuksuz ve tuzsuz olanı öğütün.', en: 'Grind shelled, unsalted ones.' },
  },
  {
    code: 'flaxseed',
    name: { tr: 'Keten tohumu ve chia', en: 'Flax and chia seeds' },
    aliases: {
      tr: ['keten tohumu', 'chia', 'chia tohumu'],
      en: ['flaxseed', 'flax seed', 'linseed', 'chia seed'],
    },
    serving: {
      tr: 'Öğütün ya da iyice ıslatın; lapaya bir tutam yeter.',
      en: 'Grind or soak well; a pinch in porridge is enough.',
    },
  },
  {
    code: 'apricot-kernel',
    name: { tr: 'Acı kayısı çekirdeği', en: 'Bitter apricot kernel' },
    aliases: { tr: ['kayısı çekirdeği', 'acı badem'], en: ['apricot kernel', 'bitter almond'] },
    rules: ['toxic'],
    serving: {
      tr: 'Çocuğunuzun ulaşamayacağı yerde saklayın.',
      en: "Keep them out of your child's reach.",
    },
  },
];
