import SearchableMap from 'minisearch/SearchableMap';
import { normalizeMessage } from '../phrases';
import type { Language } from '../text';
import { findWordConcept } from './concepts';
import { STEM_LENGTH, STOP_WORDS } from './terms';
import { TOPICS } from './topics';

const WORD_PATTERN = /[a-z]+/g;
const MIN_CORRECTED_LENGTH = 5;
const MIN_SUBSTITUTION_LENGTH = 8;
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

function isFamiliarWord(word: string, language: Language): boolean {
  const vocabulary = VOCABULARIES[language];
  const hasKnownStem =
    word.length < STEM_LENGTH
      ? vocabulary.has(word)
      : vocabulary.atPrefix(word.slice(0, STEM_LENGTH)).size > 0;
  return hasKnownStem || findWordConcept(word, language) !== undefined;
}

export function isMostlyUnfamiliar(message: string, language: Language): boolean {
  const words = (message.match(WORD_PATTERN) ?? []).filter(
    (word) => !STOP_WORDS[language].has(word),
  );
  return words.filter((word) => isFamiliarWord(word, language)).length <= words.length / 2;
}

const sortLetters = (word: string) => [...word].sort().join('');

function isLikelyTypo(word: string, candidate: string, editDistance: number): boolean {
  if (word[0] !== candidate[0]) return false;
  if (editDistance === 2) return sortLetters(word) === sortLetters(candidate);
  // In a short word, one different letter usually makes another real word: "write", "white".
  return word.length !== candidate.length || word.length >= MIN_SUBSTITUTION_LENGTH;
}

function correctWord(word: string, language: Language): string {
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) return word;
  const vocabulary = VOCABULARIES[language];
  if (isFamiliarWord(word, language)) return word;
  const [bestMatch] = [...vocabulary.fuzzyGet(word, 2)]
    .map(([candidate, [count, distance]]) => ({ candidate, count, distance }))
    .filter(({ candidate, distance }) => isLikelyTypo(word, candidate, distance))
    .sort((first, second) => second.count - first.count);
  return bestMatch?.candidate ?? word;
}

/** Replaces each unknown word of a normalized `message` with the commonest word one typo away. */
export function correctSpelling(message: string, language: Language): string {
  return message.replace(WORD_PATTERN, (word) => correctWord(word, language));
}
