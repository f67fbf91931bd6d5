import { getAgeRule, SOLIDS_START_MONTHS } from './ageRules';
import { BERRIES_AND_CITRUS } from './catalogue/berriesAndCitrus';
import { DAIRY_AND_EGGS } from './catalogue/dairyAndEggs';
import { DISHES } from './catalogue/dishes';
import { DRIED_FRUITS } from './catalogue/driedFruits';
import { DRINKS } from './catalogue/drinks';
import { FOOD_GROUPS } from './catalogue/foodGroups';
import { FRUITS } from './catalogue/fruits';
import { GRAINS } from './catalogue/grains';
import { GREENS_AND_ROOTS } from './catalogue/greensAndRoots';
import { LEGUMES } from './catalogue/legumes';
import { MEATS } from './catalogue/meats';
import { NUTS_AND_SEEDS } from './catalogue/nutsAndSeeds';
import { SEAFOOD } from './catalogue/seafood';
import { SEASONINGS } from './catalogue/seasonings';
import { SWEETS } from './catalogue/sweets';
import { VEGETABLES } from './catalogue/vegetables';
import { FOOD_CATEGORIES, type Food, type FoodCategory, type FoodEntry } from './types';

const ENTRIES_BY_CATEGORY: Record<FoodCategory, FoodEntry[]> = {
  vegetable: [...VEGETABLES, ...GREENS_AND_ROOTS],
  fruit: [...FRUITS, ...BERRIES_AND_CITRUS, ...DRIED_FRUITS],
  grain: GRAINS,
  legume: LEGUMES,
  dairyAndEgg: DAIRY_AND_EGGS,
  meat: MEATS,
  seafood: SEAFOOD,
  nutAndSeed: NUTS_AND_SEEDS,
  dish: DISHES,
  seasoning: SEASONINGS,
  sweet: SWEETS,
  drink: DRINKS,
};

/** Returns a function that gets one of `items` by code and throws for an unknown code. */
export function createLookup<Item extends { code: string }>(items: readonly Item[]) {
  const itemsByCode = new Map(items.map((item) => [item.code, item]));
  return (code: string): Item => {
    const item = itemsByCode.get(code);
    if (!item) throw new Error(`Unknown catalogue code "${code}"`);
    return item;
  };
}

const getEntry = createLookup([...Object.values(ENTRIES_BY_CATEGORY).flat(), ...FOOD_GROUPS]);

function listComponents(entry: FoodEntry): FoodEntry[] {
  return [entry, ...(entry.contains ?? []).map(getEntry).flatMap(listComponents)];
}

function createFood(entry: FoodEntry, category: FoodCategory | null): Food {
  const components = listComponents(entry);
  const rules = entry.rules ?? [];
  return {
    ...entry,
    category,
    rules,
    minAgeMonths: Math.max(
      entry.isInfantMilk ? 0 : SOLIDS_START_MONTHS,
      ...rules.map((rule) => getAgeRule(rule).minAgeMonths ?? 0),
    ),
    componentCodes: components.map(({ code }) => code),
    allergens: [...new Set(components.flatMap(({ allergens = [] }) => allergens))],
  };
}

export const GUIDE_FOODS = FOOD_CATEGORIES.flatMap((category) =>
  ENTRIES_BY_CATEGORY[category].map((entry) => createFood(entry, category)),
);

export const ALL_FOODS = [...GUIDE_FOODS, ...FOOD_GROUPS.map((entry) => createFood(entry, null))];

export const getFood = createLookup(ALL_FOODS);
