import type { Localized } from '../text';
import type { AgeRuleCode } from './ageRules';
import type { Allergen } from './allergens';

/** Ordered from the mildest to the strictest. */
export const VERDICTS = ['suitable', 'caution', 'not_yet'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const FOOD_CATEGORIES = [
  'vegetable',
  'fruit',
  'grain',
  'legume',
  'dairyAndEgg',
  'meat',
  'seafood',
  'nutAndSeed',
  'dish',
  'seasoning',
  'sweet',
  'drink',
] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

/** A food as the data files define it. */
export interface FoodEntry {
  /** The id of the food's trial record, so it must never change. */
  code: string;
  name: Localized;
  aliases?: Partial<Localized<string[]>>;
  /** Suitable from birth. */
  isInfantMilk?: boolean;
  rules?: AgeRuleCode[];
  /** Codes of the usual ingredients. Their allergens and reactions apply; their age rules do not. */
  contains?: string[];
  allergens?: Allergen[];
  serving: Localized;
}

export interface Food extends Pick<
  FoodEntry,
  'code' | 'name' | 'aliases' | 'isInfantMilk' | 'serving'
> {
  /** Null for a general word, such as "fish", that the guide does not list. */
  category: FoodCategory | null;
  rules: AgeRuleCode[];
  /** Infinity for a food to avoid at every age. */
  minAgeMonths: number;
  /** The food's own code and the codes of its ingredients, at any depth. */
  componentCodes: string[];
  /** Includes the allergens of its ingredients. */
  allergens: Allergen[];
}

export type Texture = 'puree' | 'finger' | 'chopped' | 'family';

export interface RecipeIngredient {
  foodCode: string;
  quantity: number;
  unit: 'piece' | 'gram' | 'millilitre' | 'tablespoon' | 'teaspoon' | 'pinch';
}

export interface Recipe {
  code: string;
  name: Localized;
  texture: Texture;
  minutes: number;
  ingredients: RecipeIngredient[];
  steps: Localized<string[]>;
}
