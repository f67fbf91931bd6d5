import type { Language } from '../text';
import synonyms from './synonyms.json' with { type: 'json' };

/** Maps each entry of synonyms.json (one or two words; `*` marks a prefix) to its concept. */
function indexSynonyms(language: Language): Map<string, string> {
  return new Map(
    Object.entries(synonyms).flatMap(([concept, entries]) =>
      entries[language].split(', ').map((entry) => [entry, concept] as const),
    ),
  );
}

const CONCEPTS_BY_ENTRY = { en: indexSynonyms('en'), tr: indexSynonyms('tr') };

function findByLongestPrefix(
  text: string,
  minLength: number,
  language: Language,
): string | undefined {
  const concepts = CONCEPTS_BY_ENTRY[language];
  let concept = concepts.get(text);
  for (let length = text.length; !concept && length >= minLength; length--) {
    concept = concepts.get(`${text.slice(0, length)}*`);
  }
  return concept;
}

export function findWordConcept(word: string, language: Language): string | undefined {
  return findByLongestPrefix(word, 1, language);
}

/** Finds the concept of a two-word expression such as "threw up" or "ek gıdaya". */
export function findExpressionConcept(
  firstWord: string,
  secondWord: string,
  language: Language,
): string | undefined {
  return findByLongestPrefix(`${firstWord} ${secondWord}`, firstWord.length + 2, language);
}
