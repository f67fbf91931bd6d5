import { getCorrectedAge, type BirthDates } from '../correctedAge';
import type { Allergy, FoodReaction, FoodTrial } from '../records';
import { LANGUAGES, normalizeForSearch } from '../text';
import { getAge } from '../time';
import { ALL_FOODS } from './foods';
import { findMisspelledFood } from './search';
import { parseClauses } from './terms';
import type { Food } from './types';

export interface ParsedAllergy {
  substance: string;
  foods: Food[];
  /** Normalized words of `substance` that are not in the catalogue. */
  unknownWords: string[];
}

export interface TriedFood {
  food: Food;
  reaction: FoodReaction;
}

/** What the verdict for one child depends on. */
export interface FoodProfile {
  ageMonths: number;
  correctedAgeMonths: number;
  allergies: ParsedAllergy[];
  triedFoods: TriedFood[];
}

export interface FoodRecords {
  allergies: readonly Pick<Allergy, 'substance'>[];
  trials: readonly Pick<FoodTrial, 'foodCode' | 'reaction'>[];
}

/** Takes every reading of `substance`: both languages, likely typos, and "gluten-free" as gluten. */
function parseAllergy(substance: string): ParsedAllergy {
  const terms = LANGUAGES.flatMap((language) => parseClauses(substance, language).flat());
  const unknownWords = terms
    .filter(({ type }) => type === 'unknown')
    .map(({ text }) => normalizeForSearch(text));
  const foods = [...terms.map(({ food }) => food), ...unknownWords.map(findMisspelledFood)];
  return {
    substance,
    unknownWords,
    foods: [...new Set(foods)].filter((food) => food !== undefined),
  };
}

export function createFoodProfile(
  baby: BirthDates,
  today: string,
  { allergies, trials }: FoodRecords,
): FoodProfile {
  const reactionsByCode = new Map(trials.map(({ foodCode, reaction }) => [foodCode, reaction]));
  return {
    ageMonths: getAge(baby.birthDate, today).months,
    correctedAgeMonths: getAge(getCorrectedAge(baby, today).originDate, today).months,
    allergies: allergies.map(({ substance }) => parseAllergy(substance)),
    triedFoods: ALL_FOODS.flatMap((food) => {
      const reaction = reactionsByCode.get(food.code);
      return reaction ? [{ food, reaction }] : [];
    }),
  };
}

/** Returns null if `food` has not been tried. */
export function getReaction(food: Food, { triedFoods }: FoodProfile): FoodReaction | null {
  return triedFoods.find((tried) => tried.food === food)?.reaction ?? null;
}
