import { LANGUAGES, normalizeForSearch, type Language, type Localized } from '../text';
import { ALL_FOODS } from './foods';
import type { Food } from './types';
import { KEYWORDS, type KeywordType } from './vocabulary';

type Meaning = { type: 'food'; food: Food } | { type: KeywordType | 'unknown'; food?: undefined };

/** A phrase of the input, with `text` as the user typed it. */
export type Term = Meaning & { text: string };

/** Plural, then "with" (-li) or possessive, then case; matched without diacritics. */
const TURKISH_SUFFIXES = /^(l[ae]r)?(l[iu]|s?[iu])?(n?[iu]n|[yn]?[iuae]|n?[dt][ae]n?|y?l[ae])?$/;
const TURKISH_WITHOUT_SUFFIX = /s[iu]z$/;
const QUANTITY = /^\d+(g|gr|ml|cc)?$/i;
const HARD_CONSONANTS: Record<string, string> = { g: 'k', d: 't', b: 'p' };

const splitWords = (text: string) => text.split(/[\s-]+/).filter(Boolean);
const normalizeWord = (word: string) => normalizeForSearch(word).replace(/['’]/g, '');
const toPhraseKey = (phrase: string) => splitWords(phrase).map(normalizeWord).join(' ');

function createDictionary(language: Language): Map<string, Meaning> {
  const dictionary = new Map<string, Meaning>();
  for (const type of Object.keys(KEYWORDS) as KeywordType[]) {
    const phrases = KEYWORDS[type][language]?.split(',') ?? [];
    for (const phrase of phrases) dictionary.set(toPhraseKey(phrase), { type });
  }
  for (const food of ALL_FOODS) {
    const phrases = [food.name[language], ...(food.aliases?.[language] ?? [])];
    for (const phrase of phrases) dictionary.set(toPhraseKey(phrase), { type: 'food', food });
  }
  return dictionary;
}

const DICTIONARIES = { tr: createDictionary('tr'), en: createDictionary('en') };
const MAX_PHRASE_WORD_COUNT = 7;

/** Longest stem first, so that "balığı" resolves to "balık" and never to "bal". */
function listTurkishStems(word: string): string[] {
  const stems = [word];
  for (let length = word.length - 1; length >= 2; length--) {
    if (!TURKISH_SUFFIXES.test(word.slice(length))) continue;
    const stem = word.slice(0, length);
    stems.push(
      stem,
      stem.replace(/[gdb]$/, (consonant) => HARD_CONSONANTS[consonant] ?? consonant),
    );
  }
  return stems;
}

function listEnglishStems(word: string): string[] {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
}

const STEMMERS: Localized<(word: string) => string[]> = {
  tr: listTurkishStems,
  en: listEnglishStems,
};

/** Looks up normalized `words` as one phrase, of which only the last word may be inflected. */
function findMeaning(words: string[], languages: Language[]): Meaning | undefined {
  const [leadingWords, lastWord = ''] = [words.slice(0, -1), words.at(-1)];
  return languages
    .flatMap((language) =>
      STEMMERS[language](lastWord).map((stem) =>
        DICTIONARIES[language].get([...leadingWords, stem].join(' ')),
      ),
    )
    .find(Boolean);
}

/** Reads the longest known phrase at the start of `words`, or otherwise the first word. */
function readPhrase(words: string[], languages: Language[]): { terms: Term[]; wordCount: number } {
  const normalizedWords = words.map(normalizeWord);
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const meaning = findMeaning(normalizedWords.slice(0, wordCount), languages);
    if (meaning)
      return { terms: [{ ...meaning, text: words.slice(0, wordCount).join(' ') }], wordCount };
  }
  const [text = ''] = words;
  if (QUANTITY.test(text)) return { terms: [{ type: 'neutral', text }], wordCount: 1 };
  // "tuzsuz" yields the same two terms as "salt free".
  const excluded = findMeaning([normalizeWord(text).replace(TURKISH_WITHOUT_SUFFIX, '')], ['tr']);
  const meanings: Meaning[] = excluded?.food
    ? [excluded, { type: 'excludesPrevious' }]
    : [{ type: 'unknown' }];
  return { terms: meanings.map((meaning) => ({ ...meaning, text })), wordCount: 1 };
}

/**
 * Splits `text` into clauses of terms. Both languages are understood; `preferredLanguage` decides
 * a word that exists in both, such as "pasta".
 */
export function parseClauses(text: string, preferredLanguage: Language): Term[][] {
  const languages = [...new Set([preferredLanguage, ...LANGUAGES])];
  return text.split(/[,.;:!?\n+&/()"“”]/).map((clause) => {
    const words = splitWords(clause);
    const clauseTerms: Term[] = [];
    let index = 0;
    while (index < words.length) {
      const { terms, wordCount } = readPhrase(
        words.slice(index, index + MAX_PHRASE_WORD_COUNT),
        languages,
      );
      clauseTerms.push(...terms);
      index += wordCount;
    }
    return clauseTerms;
  });
}
