import type { FoodReaction } from '../records';
import type { Localized } from '../text';
import { formatAllergens, type Allergen } from './allergens';
import type { Food } from './types';

export const BEFORE_SOLIDS_REASON: Localized = {
  tr: 'Yaklaşık 6. aya kadar yalnızca anne sütü ya da mama verilir.',
  en: 'Until about 6 months, babies have only breast milk or formula.',
};

export const PRETERM_REASON: Localized = {
  tr: 'Düzeltilmiş yaşı henüz 6 ay değil; ek gıdaya ne zaman başlayacağınızı doktorunuza sorun.',
  en: 'The corrected age is still under 6 months, so ask your doctor when to start solids.',
};

const REACTION_NAMES: Record<Exclude<FoodReaction, 'none'>, Localized> = {
  rash: { tr: 'döküntü', en: 'rash' },
  vomiting: { tr: 'kusma', en: 'vomiting' },
  diarrhea: { tr: 'ishal', en: 'diarrhoea' },
  swelling: { tr: 'şişlik', en: 'swelling' },
  breathing: { tr: 'nefes darlığı', en: 'breathing trouble' },
  other: { tr: 'başka bir belirti', en: 'another symptom' },
};

export function describeAllergy(substance: string): Localized {
  return {
    tr: `Kayıtlı alerjiyle (“${substance}”) eşleşiyor. Doktorunuz onaylamadan vermeyin.`,
    en: `It matches a recorded allergy (“${substance}”). Do not give it unless your doctor agrees.`,
  };
}

export function describeReaction({ name }: Food, reaction: keyof typeof REACTION_NAMES): Localized {
  const { tr, en } = REACTION_NAMES[reaction];
  return {
    tr: `Daha önce bir tepki kaydettiniz (${name.tr}: ${tr}). Vermeden önce doktorunuza danışın.`,
    en: `You recorded an earlier reaction (${name.en}: ${en}). Ask your doctor before offering it.`,
  };
}

export function describeInfantMilkRisk({ name }: Food): Localized {
  return {
    tr: `Süt içeren bir besine (${name.tr}) tepki kaydettiniz. Mamayı kendiniz kesmeyin ya da değiştirmeyin; doktorunuza danışın.`,
    en: `You recorded a reaction to a food with milk in it (${name.en}). Do not stop or switch formula on your own; ask your doctor.`,
  };
}

export function describeNewAllergens(allergens: Allergen[]): Localized {
  const { tr, en } = formatAllergens(allergens);
  return {
    tr: `Alerjen içerir: ${tr}. İlk kez verecekseniz çok az verin, 2 saat yanında kalın ve 3 gün başka yeni alerjen denemeyin.`,
    en: `Allergens: ${en}. The first time, offer very little, stay close for 2 hours and try no other new allergen for 3 days.`,
  };
}

export function describeAllergenRisk(allergens: Allergen[]): Localized {
  const { tr, en } = formatAllergens(allergens);
  return {
    tr: `Alerjen içerir: ${tr}. Kayıtlı bir besin alerjisi olduğu için ilk denemeden önce doktorunuza sorun.`,
    en: `Allergens: ${en}. As a food allergy is on record, ask your doctor before the first try.`,
  };
}

export function describeTexture(minAgeMonths: number): Localized {
  return {
    tr: `Bu kıvam yaklaşık ${minAgeMonths}. aydan itibaren uygundur.`,
    en: `This texture suits babies from about ${minAgeMonths} months.`,
  };
}

export function describeUnknownText(text: string): Localized {
  return {
    tr: `“${text}” rehberde yok, bu yüzden uygun olduğunu söyleyemeyiz. Malzemeleri tek tek yazın ya da doktorunuza sorun.`,
    en: `“${text}” is not in the guide, so we can't say that it is safe. List the ingredients one by one, or ask your doctor.`,
  };
}

export function describeSpellingGuess({ name }: Food): Localized {
  return { tr: `Şunu mu demek istediniz: ${name.tr}?`, en: `Did you mean: ${name.en}?` };
}
