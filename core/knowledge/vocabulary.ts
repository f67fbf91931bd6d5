import SearchableMap from 'minisearch/SearchableMap';
import { normalizeMessage } from '../phrases';
import type { Language } from '../text';
import { findWordConcept } from './concepts';
import { STEM_LENGTH, STOP_WORDS } from './terms';
import { TOPICS } from './topics';

const WORD_PATTERN = /[a-z]+/g;
const MIN_CORRECTED_LENGTH = 5;
const MAX_CORRECTED_LENGTH = 20;

/** Counts how often each word occurs in the topics. */
function buildVocabulary(language: Language): SearchableMap<number> {
  const text = TOPICS.flatMap((topic) => Object.values(topic[language]).flat()).join(' ');
  const vocabulary = new SearchableMap<number>();
  for (const word of [
    ...(normalizeMessage(text).match(WORD_PATTERN) ?? []),
    ...STOP_WORDS[language],
  ]) {
    vocabulary.update(word, (count = 0) => count + 1);
  }
  return vocabulary;
}

const VOCABULARIES = { en: buildVocabulary('en'), tr: buildVocabulary('tr') };

export function isKnownWord(word: string, language: Language): boolean {
  return VOCABULARIES[language].has(word);
}

/** Returns the language of a normalized `message`, or `fallback` if its words do not tell. */
export function detectLanguage(message: string, fallback: Language): Language {
  const words = message.match(WORD_PATTERN) ?? [];
  const countWords = (language: Language) =>
    words.filter((word) => isKnownWord(word, language) || findWordConcept(word, language)).length;
  const otherLanguage = fallback === 'tr' ? 'en' : 'tr';
  return countWords(otherLanguage) > countWords(fallback) ? otherLanguage : fallback;
}

const sortLetters = (word: string) => [...word].sort().join('');

function correctWord(word: string, language: Language): string {
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) return word;
  const vocabulary = VOCABULARIES[language];
  const hasKnownStem = vocabulary.atPrefix(word.slice(0, STEM_LENGTH)).size > 0;
  if (hasKnownStem || findWordConcept(word, language)) return word;
  // Two swapped letters have an edit distance of 2.
  const [bestMatch] = [...vocabulary.fuzzyGet(word, 2)]
    .map(([candidate, [count, distance]]) => ({ candidate, count, distance }))
    .filter(({ candidate }) => candidate[0] === word[0])
    .filter(
      ({ candidate, distance }) => distance === 1 || sortLetters(candidate) === sortLetters(word),
    )
    .sort((first, second) => second.count - first.count);
  return bestMatch?.candidate ?? word;
}

/** Replaces each unknown word of a normalized `message` with the commonest word one typo away. */
export function correctSpelling(message: string, language: Language): string {
  return message.replace(WORD_PATTERN, (word) => correctWord(word, language));
}
