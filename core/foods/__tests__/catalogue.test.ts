import { expect, test } from 'vitest';
import { idSchema } from '../../fields';
import { LANGUAGES } from '../../text';
import {
  assessRecipe,
  getRecipe,
  getRecipeMinAgeMonths,
  GUIDE_FOODS,
  listRecipeAllergens,
  RECIPES,
} from '..';
import { ALL_FOODS } from '../foods';
import { findFoodsInText } from '../parseDish';
import { createProfile } from './createProfile';

test('the guide has at least 150 foods and 40 recipes', () => {
  expect(GUIDE_FOODS.length).toBeGreaterThanOrEqual(150);
  expect(RECIPES.length).toBeGreaterThanOrEqual(40);
});

test.each([
  ['food', ALL_FOODS],
  ['recipe', RECIPES],
])('%s codes are unique, valid ids', (_label, items) => {
  expect(new Set(items.map(({ code }) => idSchema.parse(code))).size).toBe(items.length);
});

test.each(LANGUAGES)('every %s name and alias resolves to its own food', (language) => {
  const ambiguousPhrases = ALL_FOODS.flatMap((food) =>
    [food.name[language], ...(food.aliases?.[language] ?? [])].filter(
      (phrase) =>
        findFoodsInText(phrase, language)
          .map(({ code }) => code)
          .join() !== food.code,
    ),
  );
  expect(ambiguousPhrases).toEqual([]);
});

test('every recipe has the same number of steps in both languages', () => {
  expect(RECIPES.filter(({ steps }) => steps.tr.length !== steps.en.length)).toEqual([]);
});

test('every recipe is allowed from its stated age and not before', () => {
  const isAllowed = (recipe, ageMonths) =>
    assessRecipe(recipe, createProfile(ageMonths)).verdict !== 'not_yet';
  const inconsistentRecipes = RECIPES.filter((recipe) => {
    const minAgeMonths = getRecipeMinAgeMonths(recipe);
    return !isAllowed(recipe, minAgeMonths) || isAllowed(recipe, minAgeMonths - 1);
  });
  expect(inconsistentRecipes).toEqual([]);
});

test("an ingredient raises a recipe's age", () => {
  const recipe = {
    ...getRecipe('peach-yogurt'),
    ingredients: [{ foodCode: 'honey', quantity: 1, unit: 'teaspoon' }],
  };
  expect(getRecipeMinAgeMonths(recipe)).toBe(12);
});

test("a recipe's allergens include those of nested ingredients", () => {
  expect(listRecipeAllergens(getRecipe('green-lentil-noodle-soup'))).toEqual(['wheat', 'egg']);
});
