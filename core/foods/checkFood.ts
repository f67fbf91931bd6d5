import { z } from 'zod';
import { createTextSchema, languageSchema, resourceIdSchema } from '../fields';
import { normalizeForSearch, type Language } from '../text';
import { assessFoods, combineFindings, listSolidsFindings, type Finding } from './assess';
import { parseDish } from './parseDish';
import type { FoodProfile } from './profile';
import { describeAllergy, describeSpellingGuess, describeUnknownText } from './reasons';
import { findMisspelledFood } from './search';
import { VERDICTS, type Food, type Verdict } from './types';

export const foodCheckFormSchema = z.object({ food: createTextSchema(200).min(1) });
export type FoodCheckForm = z.infer<typeof foodCheckFormSchema>;

export const foodCheckRequestSchema = foodCheckFormSchema.extend({
  babyId: resourceIdSchema,
  language: languageSchema,
});

export const foodCheckReplySchema = z.object({
  verdict: z.enum(VERDICTS),
  reason: z.string(),
  /** The recognized foods that the guide lists. */
  foods: z.array(z.object({ code: z.string(), name: z.string() })),
  urgent: z.boolean(),
  notice: z.string(),
});
export type FoodCheckReply = z.infer<typeof foodCheckReplySchema>;

export interface FoodCheck {
  verdict: Verdict;
  /** One finding per line, the strictest first. */
  reason: string;
  foods: Food[];
}

export function formatFinding(
  { food, reason }: Omit<Finding, 'verdict'>,
  language: Language,
): string {
  return food ? `${food.name[language]}: ${reason[language]}` : reason[language];
}

function listUnknownWordFindings(words: string[], profile: FoodProfile): Finding[] {
  if (words.length === 0) return [];
  const normalizedWords = words.map(normalizeForSearch);
  const matchingAllergies = profile.allergies.filter(({ unknownWords }) =>
    unknownWords.some((word) => normalizedWords.includes(word)),
  );
  return [
    ...matchingAllergies.map(({ substance }): Finding => ({
      verdict: 'not_yet',
      reason: describeAllergy(substance),
    })),
    ...listSolidsFindings(profile),
    { verdict: 'caution', reason: describeUnknownText(words.join(' ')) },
  ];
}

/** Judges the dish that `text` names. A dish with an unrecognized word is never `suitable`. */
export function checkFood(text: string, profile: FoodProfile, language: Language): FoodCheck {
  const { foods, unknownWords } = parseDish(text, language);
  const namesNothing = foods.length === 0 && unknownWords.length === 0;
  const { verdict, findings } = combineFindings([
    ...assessFoods(foods, profile).findings,
    ...listUnknownWordFindings(namesNothing ? [text] : unknownWords, profile),
  ]);
  const spellingGuesses = unknownWords
    .flatMap((word) => findMisspelledFood(word) ?? [])
    .map((food) => ({ reason: describeSpellingGuess(food) }));
  const servingTips =
    verdict === 'not_yet' ? [] : foods.map((food) => ({ food, reason: food.serving }));
  const lines = [...findings, ...spellingGuesses, ...servingTips].map((finding) =>
    formatFinding(finding, language),
  );
  return { verdict, reason: [...new Set(lines)].join('\n'), foods };
}
