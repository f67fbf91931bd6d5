import type { Language } from '../text';
import type { Allergen } from './allergens';
import { getFood } from './foods';
import { parseClauses, type Term } from './terms';
import type { Food } from './types';
import type { KeywordType } from './vocabulary';

export interface Dish {
  foods: Food[];
  unknownWords: string[];
}

const ANIMAL_ALLERGENS: Allergen[] = ['milk', 'egg', 'fish', 'shellfish'];

function isAnimalFood({ allergens, componentCodes }: Food): boolean {
  return (
    allergens.some((allergen) => ANIMAL_ALLERGENS.includes(allergen)) ||
    componentCodes.some((code) => getFood(code).category === 'meat')
  );
}

/** A keyword next to a matching food adds the catalogue entry `foodCode` to the dish. */
const PREPARATIONS: { keyword: KeywordType; appliesTo(food: Food): boolean; foodCode: string }[] = [
  { keyword: 'raw', appliesTo: isAnimalFood, foodCode: 'undercooked-food' },
  {
    keyword: 'raw',
    appliesTo: ({ category }) => category === 'vegetable' || category === 'fruit',
    foodCode: 'raw-hard-food',
  },
  {
    keyword: 'whole',
    appliesTo: ({ rules }) => rules.includes('groundOnly'),
    foodCode: 'whole-nuts',
  },
  {
    keyword: 'whole',
    appliesTo: ({ rules }) => rules.includes('choking'),
    foodCode: 'whole-round-food',
  },
];

function parseClause(terms: Term[]): Dish {
  const isExcluded = (index: number) =>
    terms[index - 1]?.type === 'excludesNext' || terms[index + 1]?.type === 'excludesPrevious';
  const foods = terms.flatMap(({ food }, index) => (food && !isExcluded(index) ? [food] : []));
  const preparations = PREPARATIONS.filter(
    ({ keyword, appliesTo }) => terms.some(({ type }) => type === keyword) && foods.some(appliesTo),
  );
  const isUnusedPreparation = ({ type }: Term) =>
    (type === 'raw' || type === 'whole') && !preparations.some(({ keyword }) => keyword === type);
  return {
    foods: [...foods, ...preparations.map(({ foodCode }) => getFood(foodCode))],
    unknownWords: terms
      .filter((term) => term.type === 'unknown' || isUnusedPreparation(term))
      .map(({ text }) => text),
  };
}

/** Joins a clause that names no food to the one before it, as in "egg, runny". */
function attachPreparations(clauses: Term[][]): Term[][] {
  const joinedClauses: Term[][] = [];
  for (const terms of clauses.filter((clause) => clause.length > 0)) {
    const isPreparation =
      terms.some(({ type }) => type === 'raw' || type === 'whole') &&
      !terms.some(({ food }) => food);
    const previousTerms = joinedClauses.at(-1);
    if (isPreparation && previousTerms) previousTerms.push(...terms);
    else joinedClauses.push([...terms]);
  }
  return joinedClauses;
}

export function parseDish(text: string, language: Language): Dish {
  const clauses = attachPreparations(parseClauses(text, language)).map(parseClause);
  return {
    foods: [...new Set(clauses.flatMap(({ foods }) => foods))],
    unknownWords: [...new Set(clauses.flatMap(({ unknownWords }) => unknownWords))],
  };
}

/** Lists the foods that `text` names, without those it leaves out ("tuzsuz", "no salt"). */
export function findFoodsInText(text: string, language: Language = 'tr'): Food[] {
  return parseDish(text, language).foods;
}
