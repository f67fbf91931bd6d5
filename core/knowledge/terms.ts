import type { Language } from '../text';
import { findExpressionConcept, findWordConcept } from './concepts';
import { replaceClockTimes } from './rewrites';
import stopWords from './stopWords.json' with { type: 'json' };

export const STOP_WORDS = {
  en: new Set(stopWords.en.split(' ')),
  tr: new Set(stopWords.tr.split(' ')),
};

/** Truncation stands in for stemming: it also suits Turkish typed without its own letters. */
export const STEM_LENGTH = 5;
const LONG_STEM_LENGTH = 8;
const MAX_PAIR_DISTANCE = 4;
const TURKISH_NEGATIVE_ENDING = /..m(?:[iu]yor|[ae]d[iu]|[ae]z$)/;
const NEGATION_CONCEPT = 'not';
/** These qualify a neighboring word and mean nothing alone. */
const MODIFIER_CONCEPTS = new Set([
  NEGATION_CONCEPT,
  'still',
  'only',
  'start',
  'stop',
  'amount',
  'sudden',
  'frequent',
]);

export type TermType = 'stem' | 'word' | 'concept' | 'pair';

interface Token {
  word?: string;
  concept?: string;
}

function listTokens(sentence: string, language: Language): Token[] {
  return (sentence.match(/[a-z]{2,}|\bi\b/g) ?? []).flatMap((word, index, words): Token[] => {
    const expressionConcept = findExpressionConcept(word, words[index + 1] ?? '', language);
    if (STOP_WORDS[language].has(word))
      return expressionConcept ? [{ concept: expressionConcept }] : [];
    const isExpressionEnd = findExpressionConcept(words[index - 1] ?? '', word, language);
    const wordConcept = isExpressionEnd ? undefined : findWordConcept(word, language);
    const token = { word, concept: expressionConcept ?? wordConcept };
    const isNegativeVerb = language === 'tr' && TURKISH_NEGATIVE_ENDING.test(word);
    return isNegativeVerb ? [token, { concept: NEGATION_CONCEPT }] : [token];
  });
}

function listTokenTerms({ word, concept }: Token, language: Language): string[] {
  if (concept && MODIFIER_CONCEPTS.has(concept)) return [];
  const wordTerms = word
    ? [
        `stem:${language}:${word.slice(0, STEM_LENGTH)}`,
        `word:${language}:${word.slice(0, LONG_STEM_LENGTH)}`,
      ]
    : [];
  return concept ? [...wordTerms, `concept:${concept}`] : wordTerms;
}

function listPairTerms(tokens: Token[]): string[] {
  const keys = tokens.map(({ word, concept }) => concept ?? word?.slice(0, STEM_LENGTH));
  return keys.flatMap((key, index) =>
    keys
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .filter((otherKey) => otherKey !== key)
      .map((otherKey) => `pair:${[key, otherKey].sort().join('+')}`),
  );
}

/** "Won't eat" and "yemiyor" become a concept of their own, distinct from eating. */
function listNegatedConceptTerms(tokens: Token[], language: Language): string[] {
  const negationOffsets = language === 'tr' ? [1, 2] : [-1];
  return tokens.flatMap(({ concept }, index) => {
    const isNegated = negationOffsets.some(
      (offset) => tokens[index + offset]?.concept === NEGATION_CONCEPT,
    );
    return concept && isNegated && !MODIFIER_CONCEPTS.has(concept)
      ? [`concept:not-${concept}`]
      : [];
  });
}

/**
 * Converts a normalized `message` to index terms, each prefixed with its `TermType`. Concepts and
 * pairs carry no language, so a Turkish question also benefits from the English phrasings.
 */
export function extractTerms(message: string, language: Language): string[] {
  return replaceClockTimes(message)
    .split(' . ')
    .flatMap((sentence) => {
      const tokens = listTokens(sentence, language);
      return [
        ...new Set([
          ...tokens.flatMap((token) => listTokenTerms(token, language)),
          ...listNegatedConceptTerms(tokens, language),
          ...listPairTerms(tokens),
        ]),
      ];
    });
}

export function getTermType(term: string): TermType {
  return term.slice(0, term.indexOf(':')) as TermType;
}
