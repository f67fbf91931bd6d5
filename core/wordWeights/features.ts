const PREFIX_LENGTHS = [3, 5];
const SUFFIX_LENGTH = 5;
const PAIR_STEM_LENGTH = 4;

/** Lists the words and numbers of a normalized `message`. */
export function splitWords(message: string): string[] {
  return message.split(' ').filter((token) => /\w/.test(token));
}

/**
 * Lists each word with its prefixes ("nef-"), its suffix ("-miyor") and its pair with the next
 * word ("nefe alam"). The affixes stand in for stemming in both languages and tolerate typos.
 */
export function listWordFeatures(words: readonly string[]): string[] {
  const features = [...words];
  for (const [index, word] of words.entries()) {
    for (const length of PREFIX_LENGTHS) features.push(`${word.slice(0, length)}-`);
    if (word.length > SUFFIX_LENGTH) features.push(`-${word.slice(-SUFFIX_LENGTH)}`);
    const nextWord = words[index + 1];
    if (nextWord)
      features.push(`${word.slice(0, PAIR_STEM_LENGTH)} ${nextWord.slice(0, PAIR_STEM_LENGTH)}`);
  }
  return features;
}
