/** Frequent misspellings and spoken forms of words that the rules depend on. */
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
  [/\bble+t?ch\b/g, 'bleach'],
  [/\bnef[ae]?s+\b/g, 'nefes'],
  [/\bhav(?:le|ele)\b/g, 'havale'],
  [/\bchock(ing|ed)\b/g, 'chok$1'],
  [/\bb[iu]n?g[iu]l?[dt]a[kg]/g, 'bingildak'],
  [/\bbi ?(?:sey|si)\b/g, 'bir sey'],
  [/([iu])yo(du|mus|lar)?\b/g, '$1yor$2'],
  [/([iu])yo([mz])\b/g, '$1yoru$2'],
];

/** No typo of a listed word may be another word: "bleach" is absent because of "beach". */
const TYPO_PRONE_WORDS = `breathing breathe choking swallowed battery batteries magnets seizure
  convulsion unconscious unresponsive responding vomiting vomited bleeding fontanelle bulging
  swollen purple temperature twitching jerking grunting struggling wheezing
  jaundice detergent medicine morardi morariyor mosmor dudaklari uyandiramiyorum
  boguluyor bogazina kasiliyor miknatis camasir deterjan zehirlendi kaburgalari
  merdivenden yataktan koltuktan dokuntu intihar`.split(/\s+/);

/** Lists `word` with one inner letter omitted, doubled or swapped with the next. */
function listTypos(word: string): string[] {
  return Array.from(word.slice(1, -1)).flatMap((letter, innerIndex) => {
    const prefix = word.slice(0, innerIndex + 1);
    const suffix = word.slice(innerIndex + 2);
    return [
      prefix + suffix,
      prefix + letter + letter + suffix,
      prefix + suffix.charAt(0) + letter + suffix.slice(1),
    ];
  });
}

const WORD_BY_TYPO = new Map(
  TYPO_PRONE_WORDS.flatMap((word) => listTypos(word).map((typo) => [typo, word] as const)),
);

/** Corrects the spelling in `message`, which must be lowercase ASCII. */
export function correctSpelling(message: string): string {
  return SPELLING_CORRECTIONS.reduce(
    (text, [misspelling, correction]) => text.replace(misspelling, correction),
    message,
  ).replace(/[a-z]+/g, (word) => WORD_BY_TYPO.get(word) ?? word);
}
