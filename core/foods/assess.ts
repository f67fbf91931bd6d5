import type { FoodReaction } from '../records';
import type { Localized } from '../text';
import { getAgeRule, SOLIDS_START_MONTHS } from './ageRules';
import type { Allergen } from './allergens';
import type { FoodProfile } from './profile';
import {
  BEFORE_SOLIDS_REASON,
  describeAllergenRisk,
  describeAllergy,
  describeInfantMilkRisk,
  describeNewAllergens,
  describeReaction,
  describeTexture,
  PRETERM_REASON,
} from './reasons';
import { listRecipeFoods, TEXTURE_MIN_AGE_MONTHS } from './recipeBook';
import { VERDICTS, type Food, type Recipe, type Verdict } from './types';

export interface Finding {
  verdict: Verdict;
  reason: Localized;
  /** Absent when the finding is about the whole dish or `reason` already names the food. */
  food?: Food;
}

export interface Assessment {
  verdict: Verdict;
  /** The strictest first. */
  findings: Finding[];
}

/** From this age, an allergen without a trial record has most likely been eaten already. */
const ALLERGEN_INTRODUCTION_END_MONTHS = 24;

/** Reactions that often have a cause other than allergy. */
const UNSPECIFIC_REACTIONS: FoodReaction[] = ['diarrhea', 'other'];

export function combineFindings(findings: Finding[]): Assessment {
  const getStrictness = ({ verdict }: Finding) => VERDICTS.indexOf(verdict);
  const sortedFindings = [...findings].sort((a, b) => getStrictness(b) - getStrictness(a));
  return { verdict: sortedFindings[0]?.verdict ?? 'suitable', findings: sortedFindings };
}

function areRelated(first: Food, second: Food): boolean {
  return (
    first.componentCodes.some((code) => second.componentCodes.includes(code)) ||
    first.allergens.some((allergen) => second.allergens.includes(allergen))
  );
}

function listAllergyFindings(food: Food, { allergies }: FoodProfile): Finding[] {
  return allergies
    .filter(({ foods }) => foods.some((allergyFood) => areRelated(food, allergyFood)))
    .map(({ substance }) => ({ verdict: 'not_yet', reason: describeAllergy(substance), food }));
}

function listReactionFindings(food: Food, { triedFoods }: FoodProfile): Finding[] {
  return triedFoods.flatMap(({ food: triedFood, reaction }): Finding[] => {
    if (reaction === 'none' || !areRelated(food, triedFood)) return [];
    // A reaction to a solid food must not read as advice to stop a baby's main milk.
    if (food.isInfantMilk && triedFood !== food)
      return [{ verdict: 'caution', reason: describeInfantMilkRisk(triedFood), food }];
    const verdict = UNSPECIFIC_REACTIONS.includes(reaction) ? 'caution' : 'not_yet';
    const reason = describeReaction(triedFood, reaction);
    return [triedFood === food ? { verdict, reason } : { verdict, reason, food }];
  });
}

export function matchesAllergyOrReaction(food: Food, profile: FoodProfile): boolean {
  return listAllergyFindings(food, profile).length + listReactionFindings(food, profile).length > 0;
}

function listAgeRuleFindings(food: Food, { ageMonths }: FoodProfile): Finding[] {
  return food.rules
    .map(getAgeRule)
    .flatMap(({ minAgeMonths = 0, cautionUntilMonths = 0, reason }): Finding[] => {
      if (ageMonths < minAgeMonths) return [{ verdict: 'not_yet', reason, food }];
      return ageMonths < cautionUntilMonths ? [{ verdict: 'caution', reason, food }] : [];
    });
}

/** The findings that apply to anything other than breast milk and formula. */
export function listSolidsFindings({ ageMonths, correctedAgeMonths }: FoodProfile): Finding[] {
  if (ageMonths < SOLIDS_START_MONTHS)
    return [{ verdict: 'not_yet', reason: BEFORE_SOLIDS_REASON }];
  return correctedAgeMonths < SOLIDS_START_MONTHS
    ? [{ verdict: 'caution', reason: PRETERM_REASON }]
    : [];
}

function listNewAllergenFindings(foods: Food[], profile: FoodProfile): Finding[] {
  // A mixed dish may have lacked the allergen, and one tree nut says nothing about another.
  const isTried = (food: Food, allergen: Allergen) =>
    profile.triedFoods.some(({ food: triedFood }) => {
      if (food.componentCodes.includes(triedFood.code))
        return triedFood.allergens.includes(allergen);
      return (
        allergen !== 'treeNut' &&
        triedFood.allergens.length === 1 &&
        triedFood.allergens[0] === allergen
      );
    });
  const newAllergens = [
    ...new Set(
      foods.flatMap((food) => food.allergens.filter((allergen) => !isTried(food, allergen))),
    ),
  ];
  if (newAllergens.length === 0 || profile.ageMonths >= ALLERGEN_INTRODUCTION_END_MONTHS) return [];
  const hasFoodAllergy = profile.allergies.some((allergy) => allergy.foods.length > 0);
  return hasFoodAllergy
    ? [{ verdict: 'caution', reason: describeAllergenRisk(newAllergens) }]
    : [{ verdict: 'suitable', reason: describeNewAllergens(newAllergens) }];
}

/** Assesses `foods` as one dish, in which the strictest finding decides. */
export function assessFoods(foods: Food[], profile: FoodProfile): Assessment {
  const solids = foods.filter(({ isInfantMilk }) => !isInfantMilk);
  const assessment = combineFindings([
    ...foods.flatMap((food) => listAllergyFindings(food, profile)),
    ...foods.flatMap((food) => listReactionFindings(food, profile)),
    ...(solids.length > 0 ? listSolidsFindings(profile) : []),
    ...foods.flatMap((food) => listAgeRuleFindings(food, profile)),
  ]);
  if (assessment.verdict === 'not_yet') return assessment;
  return combineFindings([...assessment.findings, ...listNewAllergenFindings(solids, profile)]);
}

export function assessRecipe(recipe: Recipe, profile: FoodProfile): Assessment {
  const assessment = assessFoods(listRecipeFoods(recipe), profile);
  const textureAgeMonths = TEXTURE_MIN_AGE_MONTHS[recipe.texture];
  const isTextureSuitable =
    recipe.texture === 'puree' || profile.correctedAgeMonths >= textureAgeMonths;
  if (isTextureSuitable) return assessment;
  return combineFindings([
    ...assessment.findings.filter(({ verdict }) => verdict !== 'suitable'),
    { verdict: 'not_yet', reason: describeTexture(textureAgeMonths) },
  ]);
}
