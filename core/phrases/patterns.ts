import { normalizeForSearch } from '../text';

/** Frequent misspellings of words that the rules depend on. */
const SPELLING_CORRECTIONS: [RegExp, string][] = [
  [/\bs[eia]{1,3}[zs]u?re/g, 'seizure'],
  [/\bbr[ea]{1,3}the?i?ng?\b/g, 'breathing'],
  [/\bvom+[ie]t+/g, 'vomit'],
  [/\bsw[ao]l+ow/g, 'swallow'],
  [/\bdia?h?r+h?[eoi]+h?a\b/g, 'diarrhea'],
  [/\btemp[ae]?r[ae]?ture/g, 'temperature'],
  [/\bfe[ae]ver/g, 'fever'],
  [/\buncon[sc]+i?ous/g, 'unconscious'],
  [/\bl[ei]th[ae]r?gic/g, 'lethargic'],
  [/\bnef[ae]?s+\b/g, 'nefes'],
  [/\bchock(ing|ed)\b/g, 'chok$1'],
  [/\bb[iu]n?g[iu]l?[dt]a[kg]/g, 'bingildak'],
  [/([iu])yo\b/g, '$1yor'],
];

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
  return SPELLING_CORRECTIONS.reduce(
    (message, [misspelling, correction]) => message.replace(misspelling, correction),
    tokens.join(' '),
  );
}

/** Turkish endings that negate a verb ("morarmadı") or make it conditional ("yutarsa"). */
const UNASSERTED_ENDING =
  '[a-z]{0,4}m(?:[ae](?:d[iu]|m[iu]s|z|y[ae]n|s[iu]n\\b|m[ae]s[iu])|[iu]yo)|[a-z]{0,3}[aeiu]rs[ae]\\b';
const WORD_ENDING = `(?!${UNASSERTED_ENDING})[a-z]*`;
const GAP_STOP_WORDS = 'no|not|never|isnt|arent|wasnt|doesnt|dont|didnt|hasnt|but|ama|yok|degil';
const WORD_GAP = ` (?:(?!(?:${GAP_STOP_WORDS}) )\\w[\\w.]* ){0,5}?`;

function toPatternSource(phraseList: string): string {
  const alternatives = phraseList
    .split(/,\s/)
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .map((phrase) =>
      phrase
        .replace(/\((?!\?)/g, '(?:')
        .replace(/(\\w)?\*/g, (wildcard, wordClass) => (wordClass ? wildcard : WORD_ENDING))
        .replaceAll(' ~ ', WORD_GAP),
    );
  return `(?:${alternatives.join('|')})`;
}

/**
 * Compiles comma-separated phrases into a pattern for normalized messages. In a phrase, `*` is
 * any affirmative word ending, `~` is a gap of up to five words within the clause, and the rest is
 * regular-expression syntax.
 */
export function compilePhrases(phraseList: string): RegExp {
  return new RegExp(`\\b${toPatternSource(phraseList)}\\b`, 'g');
}

/** Compiles a pattern that needs a phrase of each list close together, in either order. */
export function compilePhrasePair(firstList: string, secondList: string): RegExp {
  const [first, second] = [toPatternSource(firstList), toPatternSource(secondList)];
  return new RegExp(`\\b(?:${first}${WORD_GAP}${second}|${second}${WORD_GAP}${first})\\b`, 'g');
}

/** Whether `pattern` occurs in the normalized `message`, negated or not. */
export function isMentioned(message: string, pattern: RegExp): boolean {
  return message.search(pattern) >= 0;
}
