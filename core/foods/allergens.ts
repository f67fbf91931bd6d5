import type { Localized } from '../text';

/** The nine main allergens, and the two others of Turkish labels that occur in the catalogue. */
export const ALLERGEN_NAMES = {
  milk: { tr: 'süt', en: 'milk' },
  egg: { tr: 'yumurta', en: 'egg' },
  peanut: { tr: 'yer fıstığı', en: 'peanut' },
  treeNut: { tr: 'sert kabuklu yemiş', en: 'tree nuts' },
  sesame: { tr: 'susam', en: 'sesame' },
  wheat: { tr: 'buğday (glüten)', en: 'wheat (gluten)' },
  soy: { tr: 'soya', en: 'soya' },
  fish: { tr: 'balık', en: 'fish' },
  shellfish: { tr: 'kabuklu deniz ürünü', en: 'shellfish' },
  celery: { tr: 'kereviz', en: 'celery' },
  mustard: { tr: 'hardal', en: 'mustard' },
} satisfies Record<string, Localized>;

export type Allergen = keyof typeof ALLERGEN_NAMES;

export function formatAllergens(allergens: readonly Allergen[]): Localized {
  const names = allergens.map((allergen) => ALLERGEN_NAMES[allergen]);
  return { tr: names.map(({ tr }) => tr).join(', '), en: names.map(({ en }) => en).join(', ') };
}
