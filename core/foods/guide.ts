import { assessFoods, assessRecipe, matchesAllergyOrReaction } from './assess';
import { GUIDE_FOODS } from './foods';
import { getReaction, type FoodProfile } from './profile';
import { getRecipeMinAgeMonths, listRecipeFoods, RECIPES } from './recipeBook';
import { searchFoods, searchRecipes } from './search';
import type { Food, Recipe, Verdict } from './types';
import type { FoodReaction } from '../records';

export const FOOD_FILTERS = ['all', 'toTry', 'tried', 'allergens', 'notYet'] as const;
export type FoodFilter = (typeof FOOD_FILTERS)[number];

export interface GuideStatus {
  verdict: Verdict;
  minAgeMonths: number;
  hasAllergyOrReaction: boolean;
}

export interface GuideFood extends GuideStatus {
  food: Food;
  /** Null if the food has not been tried. */
  reaction: FoodReaction | null;
}

export interface GuideRecipe extends GuideStatus {
  recipe: Recipe;
}

const FILTER_PREDICATES: Record<FoodFilter, (item: GuideFood) => boolean> = {
  all: () => true,
  toTry: ({ verdict, reaction }) => verdict !== 'not_yet' && reaction === null,
  tried: ({ reaction }) => reaction !== null,
  allergens: ({ food }) => food.allergens.length > 0,
  notYet: ({ verdict }) => verdict === 'not_yet',
};

/** Lists the foods that match `query` by relevance, or all foods by category if it is blank. */
export function listGuideFoods(
  profile: FoodProfile,
  query: string,
  filter: FoodFilter,
): GuideFood[] {
  return (query.trim() ? searchFoods(query) : GUIDE_FOODS)
    .map((food) => ({
      food,
      verdict: assessFoods([food], profile).verdict,
      minAgeMonths: food.minAgeMonths,
      hasAllergyOrReaction: matchesAllergyOrReaction(food, profile),
      reaction: getReaction(food, profile),
    }))
    .filter(FILTER_PREDICATES[filter]);
}

/** Lists the recipes that match `query` by relevance, or all recipes by age if it is blank. */
export function listGuideRecipes(profile: FoodProfile, query: string): GuideRecipe[] {
  const recipes = query.trim()
    ? searchRecipes(query)
    : [...RECIPES].sort((a, b) => getRecipeMinAgeMonths(a) - getRecipeMinAgeMonths(b));
  return recipes.map((recipe) => ({
    recipe,
    verdict: assessRecipe(recipe, profile).verdict,
    minAgeMonths: getRecipeMinAgeMonths(recipe),
    hasAllergyOrReaction: listRecipeFoods(recipe).some((food) =>
      matchesAllergyOrReaction(food, profile),
    ),
  }));
}

export function listRecipesWithFood(profile: FoodProfile, food: Food): GuideRecipe[] {
  return listGuideRecipes(profile, '').filter(({ recipe }) =>
    listRecipeFoods(recipe).includes(food),
  );
}
