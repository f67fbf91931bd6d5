import { normalizeForSearch } from '../text';

const MAX_TERM_LENGTH = 12;
const MIN_STEM_LENGTH = 4;
const VOICELESS_CONSONANTS: Record<string, string> = { b: 'p', d: 't', g: 'k' };

function splitWords(text: string): string[] {
  const words = normalizeForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.slice(0, MAX_TERM_LENGTH));
}

/** A Turkish suffix voices the stem's last consonant, yet "koltuk" must match "koltuğu". */
function devoiceEnding(term: string): string {
  const consonant = VOICELESS_CONSONANTS[term.slice(-1)];
  return consonant && term.length >= MIN_STEM_LENGTH ? term.slice(0, -1) + consonant : term;
}

/** Lists the terms under which `title` is indexed: every prefix of every word. */
export function listTitleTerms(title: string): string[] {
  const prefixes = splitWords(title).flatMap((word) =>
    Array.from({ length: word.length }, (_, index) => word.slice(0, index + 1)),
  );
  return [...new Set(prefixes.map(devoiceEnding))];
}

/** Lists the terms that a title must all have to match `query`. */
export function listQueryTerms(query: string): string[] {
  return splitWords(query).map(devoiceEnding);
}
