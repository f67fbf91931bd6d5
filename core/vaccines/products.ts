import type { Localized } from '../text';

interface VaccineProduct {
  name: Localized;
  description: Localized;
  whoAdvice: Localized;
}

const DTP_WHO_ADVICE = {
  en: '3 doses from 6 weeks, then a booster at 12–23 months',
  tr: '6. haftadan itibaren 3 doz, 12–23. ayda pekiştirme',
};
const MENINGOCOCCAL_WHO_ADVICE = {
  en: 'For some countries and groups; doses depend on the product',
  tr: 'Bazı ülke ve gruplar için; dozlar ürüne göre değişir',
};

export const VACCINE_PRODUCTS = {
  hepB: {
    name: { en: 'Hepatitis B', tr: 'Hepatit B' },
    description: {
      en: 'Protects against hepatitis B, an infection of the liver.',
      tr: 'Bir karaciğer enfeksiyonu olan hepatit B’ye karşı korur.',
    },
    whoAdvice: {
      en: 'Within 24 hours of birth; 3 or 4 doses in all',
      tr: 'Doğumdan sonraki 24 saatte; toplam 3 ya da 4 doz',
    },
  },
  bcg: {
    name: { en: 'BCG (tuberculosis)', tr: 'BCG (verem)' },
    description: {
      en: 'Protects against tuberculosis. A bump that oozes, crusts and leaves a small scar is expected. Show the doctor any lump in the armpit.',
      tr: 'Vereme karşı korur. Aşı yerinin kabarması, akıp kabuk bağlaması ve küçük bir iz bırakması beklenir. Koltuk altında şişlik olursa doktora gösterin.',
    },
    whoAdvice: { en: '1 dose at birth', tr: 'Doğumda 1 doz' },
  },
  sixInOne: {
    name: { en: '6-in-1', tr: 'Altılı karma' },
    description: {
      en: 'DTaP-IPV-Hib-HepB: diphtheria, tetanus, whooping cough, polio, Hib and hepatitis B.',
      tr: 'DaBT-İPA-Hib-HepB: difteri, boğmaca, tetanos, çocuk felci, Hib ve hepatit B.',
    },
    whoAdvice: DTP_WHO_ADVICE,
  },
  fiveInOne: {
    name: { en: '5-in-1', tr: 'Beşli karma' },
    description: {
      en: 'DTaP-IPV-Hib: diphtheria, tetanus, whooping cough, polio and Hib. Since 14 April 2025 the series continues with the 6-in-1.',
      tr: 'DaBT-İPA-Hib: difteri, boğmaca, tetanos, çocuk felci ve Hib. 14 Nisan 2025’ten beri seriye altılı karma ile devam edilir.',
    },
    whoAdvice: DTP_WHO_ADVICE,
  },
  fourInOne: {
    name: { en: '4-in-1', tr: 'Dörtlü karma' },
    description: {
      en: 'DTaP-IPV: diphtheria, tetanus, whooping cough and polio.',
      tr: 'DaBT-İPA: difteri, boğmaca, tetanos ve çocuk felci.',
    },
    whoAdvice: { en: 'A booster at 4–7 years', tr: '4–7 yaşta pekiştirme' },
  },
  pcv: {
    name: { en: 'Pneumococcal (PCV)', tr: 'KPA (zatürre)' },
    description: {
      en: 'Protects against pneumococcal infections, such as pneumonia.',
      tr: 'Zatürre gibi pnömokok enfeksiyonlarına karşı korur.',
    },
    whoAdvice: {
      en: 'From 6 weeks: 3 doses, or 2 and a booster at 9–18 months',
      tr: '6. haftadan itibaren 3 doz ya da 2 doz ve 9–18. ayda pekiştirme',
    },
  },
  opv: {
    name: { en: 'Oral polio (OPV)', tr: 'OPA (çocuk felci)' },
    description: {
      en: 'Drops by mouth that protect against polio.',
      tr: 'Çocuk felcine karşı ağızdan verilen damla.',
    },
    whoAdvice: {
      en: '3 oral and 2 injected doses, among other plans',
      tr: 'Seçeneklerden biri: 3 doz ağızdan, 2 doz iğneyle',
    },
  },
  mmr: {
    name: { en: 'MMR (measles)', tr: 'KKK (kızamık)' },
    description: {
      en: 'Protects against measles, mumps and rubella.',
      tr: 'Kızamık, kızamıkçık ve kabakulağa karşı korur.',
    },
    whoAdvice: {
      en: '2 doses: at 9 or 12 months, then from 15 months',
      tr: '2 doz: ilki 9 ya da 12. ayda, ikincisi 15. aydan itibaren',
    },
  },
  varicella: {
    name: { en: 'Chickenpox', tr: 'Suçiçeği' },
    description: { en: 'Protects against chickenpox (varicella).', tr: 'Suçiçeğine karşı korur.' },
    whoAdvice: {
      en: '1 or 2 doses, the first at 12–18 months',
      tr: '1 ya da 2 doz; ilki 12–18. ayda',
    },
  },
  hepA: {
    name: { en: 'Hepatitis A', tr: 'Hepatit A' },
    description: {
      en: 'Protects against hepatitis A, an infection of the liver.',
      tr: 'Bir karaciğer enfeksiyonu olan hepatit A’ya karşı korur.',
    },
    whoAdvice: {
      en: 'From 12 months: 1 dose, or 2 doses 6 months apart',
      tr: '12. aydan itibaren 1 doz ya da 6 ay arayla 2 doz',
    },
  },
  td: {
    name: { en: 'Tetanus-diphtheria (Td)', tr: 'Td (tetanos-difteri)' },
    description: {
      en: 'The adult form of the tetanus and diphtheria vaccine.',
      tr: 'Erişkin tip difteri ve tetanos aşısı.',
    },
    whoAdvice: { en: 'A booster at 9–15 years', tr: '9–15 yaşta pekiştirme' },
  },
  rotavirus: {
    name: { en: 'Rotavirus', tr: 'Rotavirüs' },
    description: {
      en: 'Given by mouth, in 2 or 3 doses by brand. It has to start in about the first 3 months, so ask your doctor early.',
      tr: 'Ağızdan, markaya göre 2 ya da 3 doz verilir. Yaklaşık ilk 3 ayda başlanması gerekir; doktorunuza erkenden danışın.',
    },
    whoAdvice: {
      en: '2 or 3 doses from 6 weeks; none after 24 months',
      tr: '6. haftadan itibaren 2 ya da 3 doz; 24. aydan sonra verilmez',
    },
  },
  menAcwy: {
    name: { en: 'Meningococcal ACWY', tr: 'Meningokok ACWY' },
    description: {
      en: 'Protects against four groups of a germ that causes meningitis. The number of doses depends on the brand and the starting age.',
      tr: 'Menenjite yol açan bir mikrobun dört grubuna karşı korur. Doz sayısı markaya ve başlama yaşına göre değişir.',
    },
    whoAdvice: MENINGOCOCCAL_WHO_ADVICE,
  },
  menB: {
    name: { en: 'Meningococcal B', tr: 'Meningokok B' },
    description: {
      en: 'Protects against group B of a germ that causes meningitis. Usually 2 doses, with a booster if started before age 2.',
      tr: 'Menenjite yol açan bir mikrobun B grubuna karşı korur. Genellikle 2 dozdur; 2 yaşından önce başlanırsa pekiştirme yapılır.',
    },
    whoAdvice: MENINGOCOCCAL_WHO_ADVICE,
  },
  influenza: {
    name: { en: 'Flu', tr: 'Grip' },
    description: {
      en: 'Given every year from 6 months. The first year takes 2 doses, 4 weeks apart.',
      tr: '6. aydan itibaren her yıl yapılır. İlk yıl 4 hafta arayla 2 doz gerekir.',
    },
    whoAdvice: {
      en: 'Yearly from 6 months, for some groups',
      tr: 'Bazı gruplar için 6. aydan itibaren her yıl',
    },
  },
} satisfies Record<string, VaccineProduct>;

export type VaccineProductKey = keyof typeof VACCINE_PRODUCTS;
