import type { Localized } from '../text';

export const SOLIDS_START_MONTHS = 6;

export interface AgeRule {
  /** Below this age the verdict is `not_yet`. */
  minAgeMonths?: number;
  /** Below this age the verdict is at least `caution`. */
  cautionUntilMonths?: number;
  reason: Localized;
}

const AGE_RULES = {
  honey: {
    minAgeMonths: 12,
    cautionUntilMonths: 24,
    reason: {
      tr: '1 yaşından önce, pişmiş bile olsa verilmez: bebek botulizmine yol açabilir. Sonrasında şeker sayılır.',
      en: 'None before 12 months, even cooked: it can cause infant botulism. After that it counts as sugar.',
    },
  },
  milkDrink: {
    minAgeMonths: 12,
    reason: {
      tr: 'İçecek olarak 1 yaşından önce verilmez: demir eksikliğine yol açar ve böbrekleri yorar. Yemeğin içinde 6. aydan itibaren kullanılabilir.',
      en: 'Not as a drink before 12 months: it leads to iron deficiency and strains the kidneys. In cooking it is fine from 6 months.',
    },
  },
  homemadeFormula: {
    minAgeMonths: Infinity,
    reason: {
      tr: 'Anne sütünün ya da hazır mamanın yerine verilmez: tuz ve besin dengesi bebeği ciddi biçimde hasta edebilir.',
      en: 'Never use it in place of breast milk or shop-bought formula: its salts and nutrients can make a baby seriously ill.',
    },
  },
  plantDrink: {
    minAgeMonths: 12,
    reason: {
      tr: '1 yaşından önce içecek olarak verilmez; şekersiz olanı 6. aydan itibaren yemekte kullanılabilir.',
      en: 'Not as a drink before 12 months; an unsweetened one is fine in cooking from 6 months.',
    },
  },
  riceDrink: {
    minAgeMonths: 60,
    reason: {
      tr: 'Arsenik içerdiği için 5 yaşından önce verilmez.',
      en: 'Not before age 5, because it contains arsenic.',
    },
  },
  salt: {
    minAgeMonths: 12,
    cautionUntilMonths: Infinity,
    reason: {
      tr: '1 yaşından önce tuz eklenmez, çünkü böbrekler hazır değildir. Sonrasında da çok az kullanın.',
      en: 'Add no salt before 12 months, as the kidneys are not ready. Use very little after that.',
    },
  },
  salty: {
    minAgeMonths: 12,
    cautionUntilMonths: 24,
    reason: {
      tr: 'Çok tuzludur: 1 yaşından önce verilmez, sonrasında az verilir.',
      en: 'It is very salty: none before 12 months, and little after that.',
    },
  },
  hiddenSalt: {
    cautionUntilMonths: 12,
    reason: {
      tr: 'Genellikle tuz içerir. 1 yaşından önce yalnızca tuzsuz olanı verin.',
      en: 'It is usually salted. Before 12 months, offer only an unsalted version.',
    },
  },
  sugar: {
    minAgeMonths: 24,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Eklenmiş şeker 2 yaşından önce önerilmez; sonrasında da ara sıra verilir.',
      en: 'Added sugar is best avoided before age 2, and kept occasional after that.',
    },
  },
  sugarWater: {
    minAgeMonths: Infinity,
    reason: {
      tr: 'Sütün yerini alır ve sarılığı iyileştirmez; verilmez.',
      en: 'Do not give it: it reduces feeding and is no cure for jaundice.',
    },
  },
  pekmez: {
    cautionUntilMonths: 24,
    reason: {
      tr: 'Şeker sayılır; 2 yaşından önce gerekli değildir.',
      en: 'It counts as sugar, and is not needed before age 2.',
    },
  },
  juice: {
    minAgeMonths: 12,
    cautionUntilMonths: Infinity,
    reason: {
      tr: '1 yaşından önce verilmez; sonrasında günde en çok 120 ml.',
      en: 'None before 12 months, then at most 120 ml a day.',
    },
  },
  caffeine: {
    minAgeMonths: 24,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Kafein içerir: 2 yaşından önce verilmez, sonrasında da kaçınmak en iyisidir.',
      en: 'It contains caffeine: none before age 2, and best avoided after that.',
    },
  },
  fennel: {
    minAgeMonths: 48,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Estragol içerdiği için 4 yaşından önce önerilmez.',
      en: 'Not advised before age 4, because it contains estragole.',
    },
  },
  herbalTea: {
    minAgeMonths: 12,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Bitki çayları bebeklere uygun değildir: sütün yerini alır ve etkisinin gücü bilinmez.',
      en: 'Herbal teas are not for babies: they leave less room for milk and vary in strength.',
    },
  },
  chilli: {
    minAgeMonths: 12,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Ağzı ve mideyi yakabilir; bebeklere verilmez, sonrasında çok az kullanılır.',
      en: 'It can burn the mouth and stomach: none for babies, and very little after that.',
    },
  },
  choking: {
    cautionUntilMonths: 48,
    reason: {
      tr: '4 yaşa kadar boğulma riski taşır; yalnızca uygun şekilde hazırlayıp verin.',
      en: 'It is a choking risk until age 4, so offer it only when safely prepared.',
    },
  },
  chokingInAnyForm: {
    minAgeMonths: 48,
    cautionUntilMonths: 60,
    reason: {
      tr: 'Boğulma riski yüzünden 4 yaşından önce verilmez.',
      en: 'Not before age 4, because of the risk of choking.',
    },
  },
  groundOnly: {
    cautionUntilMonths: 60,
    reason: {
      tr: '5 yaşa kadar yalnızca öğütülmüş ya da pürüzsüz ezme olarak verilir; bütünü boğulmaya yol açabilir.',
      en: 'Until age 5, offer it only ground or as a smooth butter; whole pieces can choke.',
    },
  },
  wholeNuts: {
    minAgeMonths: 60,
    reason: {
      tr: 'Boğulma riski yüzünden 5 yaşından önce verilmez. Öğütülmüşü 6. aydan itibaren verilebilir.',
      en: 'Not before age 5, because of the risk of choking. Ground nuts are fine from 6 months.',
    },
  },
  favism: {
    minAgeMonths: 12,
    cautionUntilMonths: Infinity,
    reason: {
      tr: '1 yaşından önce verilmez. G6PD eksikliği olan çocukta alyuvarları parçalar (favizm); önce doktorunuza sorun.',
      en: 'Not before 12 months. In a child with G6PD deficiency it destroys red blood cells (favism), so ask your doctor first.',
    },
  },
  processedMeat: {
    minAgeMonths: 24,
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'İşlenmiş et tuzludur ve boğulma riski taşır: 2 yaşından önce verilmez, sonrasında nadiren.',
      en: 'It is high in salt and easy to choke on: none before age 2, and rarely after that.',
    },
  },
  liver: {
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'A vitamini çok yüksektir; haftada en çok bir kez verin.',
      en: 'It is very high in vitamin A, so offer it once a week at most.',
    },
  },
  tuna: {
    cautionUntilMonths: Infinity,
    reason: {
      tr: 'Küçük balıklardan daha çok cıva içerir; seyrek verin, kocagöz orkinosu hiç vermeyin.',
      en: 'It holds more mercury than small fish: offer it seldom, and never bigeye tuna.',
    },
  },
  mercury: {
    minAgeMonths: Infinity,
    reason: {
      tr: 'Cıvası yüksek olduğu için çocuklara verilmez.',
      en: 'Not for children, because it is high in mercury.',
    },
  },
  undercooked: {
    minAgeMonths: Infinity,
    reason: {
      tr: 'Çiğ, az pişmiş ya da pastörize edilmemiş hâli ağır enfeksiyona yol açabilir; küçük çocuklara verilmez.',
      en: 'Not for young children: raw, undercooked or unpasteurised, it can cause a serious infection.',
    },
  },
  foodPoisoning: {
    minAgeMonths: Infinity,
    reason: {
      tr: 'Gıda zehirlenmesi riski yüzünden küçük çocuklara verilmez.',
      en: 'Not for young children, because of the risk of food poisoning.',
    },
  },
  toxic: {
    minAgeMonths: Infinity,
    reason: {
      tr: "Çocukları zehirleyebilir; hiç verilmez. Yediyse ya da içtiyse hemen 114'ü, durumu kötüyse 112'yi arayın.",
      en: 'Never give it: it can poison a child. If any was swallowed, call 114 at once, or 112 if your child is unwell.',
    },
  },
} satisfies Record<string, AgeRule>;

export type AgeRuleCode = keyof typeof AGE_RULES;

export function getAgeRule(code: AgeRuleCode): AgeRule {
  return AGE_RULES[code];
}
