import MiniSearch from 'minisearch';
import { normalizeForSearch, type Localized } from '../text';
import { formatAllergens } from './allergens';
import { ALL_FOODS, getFood } from './foods';
import { getRecipe, listRecipeFoods, RECIPES } from './recipeBook';
import type { Food, Recipe } from './types';

/** Shorter words differ from other foods by a single letter too often. */
const MIN_FUZZY_WORD_LENGTH = 5;

interface SearchDocument {
  id: string;
  name: string;
  aliases?: string;
  related: string;
}

const joinLanguages = ({ tr, en }: Localized) => `${tr} ${en}`;
const getMaxEditDistance = (word: string) => (word.length >= MIN_FUZZY_WORD_LENGTH ? 1 : 0);

/** Returns a getter that builds the index on first use. */
function createLazyIndex(listDocuments: () => SearchDocument[]) {
  let index: MiniSearch<SearchDocument> | undefined;
  return () => {
    if (!index) {
      index = new MiniSearch({
        fields: ['name', 'aliases', 'related'],
        processTerm: normalizeForSearch,
        searchOptions: {
          prefix: true,
          fuzzy: getMaxEditDistance,
          combineWith: 'AND',
          boost: { name: 4, aliases: 2 },
        },
      });
      index.addAll(listDocuments());
    }
    return index;
  };
}

const getFoodIndex = createLazyIndex(() =>
  ALL_FOODS.map(({ code, name, aliases = {}, allergens }) => ({
    id: code,
    name: joinLanguages(name),
    aliases: Object.values(aliases).flat().join(' '),
    related: joinLanguages(formatAllergens(allergens)),
  })),
);

const getRecipeIndex = createLazyIndex(() =>
  RECIPES.map((recipe) => ({
    id: recipe.code,
    name: joinLanguages(recipe.name),
    related: listRecipeFoods(recipe)
      .map(({ name }) => joinLanguages(name))
      .join(' '),
  })),
);

/** Searches the guide's foods by name, alias and allergen in both languages, best match first. */
export function searchFoods(query: string): Food[] {
  return getFoodIndex()
    .search(query)
    .map(({ id }) => getFood(id))
    .filter(({ category }) => category);
}

/** Searches recipes by name and ingredient in both languages, best match first. */
export function searchRecipes(query: string): Recipe[] {
  return getRecipeIndex()
    .search(query)
    .map(({ id }) => getRecipe(id));
}

function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Finds the food whose whole name is one edit or one transposition away from `word`. */
export function findMisspelledFood(word: string): Food | undefined {
  const queries = [word, { queries: listTranspositions(word), fuzzy: false }];
  const match = getFoodIndex()
    .search({ queries }, { combineWith: 'OR', prefix: false, fields: ['name'] })
    .find(({ id, terms }) =>
      Object.values(getFood(id).name).some((name) => terms.includes(normalizeForSearch(name))),
    );
  return match && getFood(match.id);
}
