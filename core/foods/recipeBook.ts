import { SOLIDS_START_MONTHS } from './ageRules';
import type { Allergen } from './allergens';
import { createLookup, getFood } from './foods';
import { BREAKFASTS } from './recipes/breakfasts';
import { FAMILY_MEALS } from './recipes/familyMeals';
import { FINGER_FOODS } from './recipes/fingerFoods';
import { PUREES } from './recipes/purees';
import { SOUPS } from './recipes/soups';
import type { Food, Recipe, Texture } from './types';

export const TEXTURE_MIN_AGE_MONTHS: Record<Texture, number> = {
  puree: SOLIDS_START_MONTHS,
  finger: 8,
  chopped: 9,
  family: 12,
};

export const RECIPES = [...PUREES, ...BREAKFASTS, ...SOUPS, ...FINGER_FOODS, ...FAMILY_MEALS];

export const getRecipe = createLookup(RECIPES);

export function listRecipeFoods({ ingredients }: Recipe): Food[] {
  return ingredients.map(({ foodCode }) => getFood(foodCode));
}

export function getRecipeMinAgeMonths(recipe: Recipe): number {
  const ingredientAges = listRecipeFoods(recipe).map(({ minAgeMonths }) => minAgeMonths);
  return Math.max(TEXTURE_MIN_AGE_MONTHS[recipe.texture], ...ingredientAges);
}

export function listRecipeAllergens(recipe: Recipe): Allergen[] {
  return [...new Set(listRecipeFoods(recipe).flatMap(({ allergens }) => allergens))];
}
