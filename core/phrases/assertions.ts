const CONTEXT_LENGTH = 80;

// Only filler words may separate a negation from its sign. A looser scope would drop the second
// sign of an unpunctuated message such as "not feeding lips are blue".
const NEGATION = 'no|not|never|without|nor|isnt|wasnt|arent|doesnt|dont|didnt|hasnt|havent';
const FILLER =
  'a|an|any|have|having|had|got|been|being|be|seem|seems|look|to|signs?|of|really|turn|turned|' +
  'turning|go|gone|get|see|seen|notice|noticed|running|feel|exactly|like|very|other';
const LISTED_ITEMS = '(?:\\w+ (?:, \\w+ ){0,3}(?:or|nor) (?:a |any )?)?';
const PRECEDING_NEGATION = new RegExp(`\\b(?:${NEGATION}) (?:(?:${FILLER}) )*${LISTED_ITEMS}$`);

const TURKISH_NEGATION =
  '(?:(?:falan|filan|da|de|hic|gibi|pek) )*' +
  '(?:yok|yoktu|degil\\w*|(?:ol|gecir|gor|yasa|cek|cik|yap|et)m(?:[ae]d|[iu]yo)\\w+)\\b';
const TURKISH_SYMPTOM_NOUN =
  '(?:ates|kusma|ishal|dokuntu|morarma|morluk|oksuru[kg]|sislik)(?:s?[iu])?';
const FOLLOWING_NEGATION = new RegExp(`^ ${TURKISH_NEGATION}`);
const NEGATED_NOUN_LIST = new RegExp(
  `^(?:${TURKISH_SYMPTOM_NOUN} (?:, |ve |veya |ya da )?)+${TURKISH_NEGATION}`,
);

const PRECEDING_HYPOTHESIS = new RegExp(
  '\\b(?:what if|do if|in case|prevent\\w*|avoid\\w*|risk of|(?:scared|afraid|terrified|fear) of|' +
    '(?:worried|scared|afraid|terrified) (?:that )?(?:hell|shell|s?he will))(?: \\w+){0,2} $',
);
const FOLLOWING_HYPOTHESIS = /^ (?:hazards?|risk\w*|tehlikesi (?:var|olur)|\w+[aeiu]rs[ae])\b/;

function isAssertedAt(message: string, startIndex: number, endIndex: number): boolean {
  const before = message.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const after = message.slice(endIndex, endIndex + CONTEXT_LENGTH);
  return !(
    PRECEDING_NEGATION.test(before) ||
    FOLLOWING_NEGATION.test(after) ||
    NEGATED_NOUN_LIST.test(message.slice(startIndex, endIndex + CONTEXT_LENGTH)) ||
    PRECEDING_HYPOTHESIS.test(before) ||
    FOLLOWING_HYPOTHESIS.test(after)
  );
}

/** Whether the normalized `message` states `pattern` at least once, not negated or as a "what if". */
export function isAsserted(message: string, pattern: RegExp): boolean {
  return [...message.matchAll(pattern)].some((match) =>
    isAssertedAt(message, match.index, match.index + match[0].length),
  );
}

function removeMatches(message: string, pattern: RegExp, removesAsserted: boolean): string {
  return message.replace(pattern, (phrase: string, index: number) =>
    isAssertedAt(message, index, index + phrase.length) === removesAsserted ? ',' : phrase,
  );
}

export const removeAsserted = (message: string, pattern: RegExp) =>
  removeMatches(message, pattern, true);
export const removeUnasserted = (message: string, pattern: RegExp) =>
  removeMatches(message, pattern, false);
