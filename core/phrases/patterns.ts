import { normalizeForSearch } from '../text';
import { correctSpelling } from './spelling';

/**
 * Reduces `text` to lowercase ASCII words and numbers separated by single spaces. A sentence
 * boundary becomes the token "." and a clause boundary the token ",".
 */
export function normalizeMessage(text: string): string {
  const normalized = normalizeForSearch(text)
    .replace(/['’‘`´]/g, '')
    .replace(/[°º℃]/g, ' deg ')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/\bcan ?not\b/g, 'cant')
    .replace(/\bwill not\b/g, 'wont')
    .replace(/\b(is|was|are|does|do|did|has|have|could|would) not\b/g, '$1nt')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/[!?;\n]/g, '.');
  const tokens = normalized.match(/\d+(?:\.\d+)?|[a-z]+|[.,]/g) ?? [];
  return correctSpelling(tokens.join(' '));
}

/** Turkish endings that negate a verb ("morarmadı") or make it conditional ("yutarsa"). */
const UNASSERTED_ENDING =
  '[a-z]{0,4}m(?:[ae](?:d[iu]|m[iu]s|z|y[ae]n|s[iu]n\\b|m[ae]s[iu])|[iu]yo)|[a-z]{0,3}[aeiu]rs[ae]\\b';
const WORD_ENDING = `(?!${UNASSERTED_ENDING})[a-z]*`;
const GAP_STOP_WORDS = 'no|not|never|isnt|arent|wasnt|doesnt|dont|didnt|hasnt|but|ama|yok|degil';
const GAP_WORD = `(?!(?:${GAP_STOP_WORDS}) )\\w[\\w.]* `;
const WORD_GAP = ` (?:${GAP_WORD}){0,5}?`;
const PAIR_GAP = ` (?:${GAP_WORD}){0,7}?`;
// The Turkish past copula can follow any predicate: "mosmordu", "emmiyormuş". The bare forms "di"
// and "mis" are excluded, since they turn the noun "kusma" into the negated verb "kusmadı".
const PHRASE_END = '(?:yd[iu]|ym[iu]s|du|mus|tu)?\\b';
const OPTIONAL_DETERMINER =
  ' (?:(?:a|an|the|his|her|their|my|our) )?(?:(?:babys|sons|daughters) )?';

function toPatternSource(phraseList: string): string {
  const alternatives = phraseList
    .split(/,\s/)
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .map((phrase) =>
      phrase
        .replace(/\((?!\?)/g, '(?:')
        .replace(/(\\w)?\*/g, (wildcard, wordClass) => (wordClass ? wildcard : WORD_ENDING))
        .replaceAll(' ~ ', WORD_GAP)
        .replaceAll(' @ ', OPTIONAL_DETERMINER),
    );
  return `(?:${alternatives.join('|')})`;
}

/**
 * Compiles comma-separated phrases into a pattern for normalized messages. In a phrase, `*` is
 * any affirmative word ending, `~` is a gap of up to five words within the clause, `@` is an
 * optional article or possessive, and the rest is regular-expression syntax.
 */
export function compilePhrases(phraseList: string): RegExp {
  return new RegExp(`\\b${toPatternSource(phraseList)}${PHRASE_END}`, 'g');
}

/** Compiles a pattern that needs a phrase of each list close together, in either order. */
export function compilePhrasePair(firstList: string, secondList: string): RegExp {
  const [first, second] = [toPatternSource(firstList), toPatternSource(secondList)];
  return new RegExp(
    `\\b(?:${first}${PAIR_GAP}${second}|${second}${PAIR_GAP}${first})${PHRASE_END}`,
    'g',
  );
}

/** Whether `pattern` occurs in the normalized `message`, negated or not. */
export function isMentioned(message: string, pattern: RegExp): boolean {
  return message.search(pattern) >= 0;
}
