import { isKnownWord } from '@aydede/core/knowledge';
import { LANGUAGES, normalizeForSearch } from '@aydede/core/text';

const WORD_PATTERN = /\p{L}+(?:['’]\p{L}+)?/gu;
const EMAIL_PATTERN = /[^\s@]{1,64}@\S+/g;
const PHONE_OR_ID_PATTERN = /\+?\d(?:[ ()-]{0,2}\d){9,}/g;
/** Case endings that a name takes when it is typed without an apostrophe, as in "defnenin". */
const NAME_ENDING_PATTERN = /^(?:s|[iu]?m|c[iu][gk]\w*|n?[iu]n|y?[aeiu]|[dt][ae]n?|y?l[ae])?$/;

const toBaseWord = (word: string) => normalizeForSearch(word).replace(/['’].*/, '');

/**
 * Removes emails, phone and identity numbers, each word of `names`, and any capitalized word that
 * the knowledge base does not use, since that may be a name too.
 */
export function redactPersonalData(text: string, names: readonly string[]): string {
  const nameWords = names.flatMap((name) => name.match(WORD_PATTERN) ?? []).map(toBaseWord);
  const isName = (word: string) => {
    const baseWord = toBaseWord(word);
    const isListed = nameWords.some(
      (name) => baseWord.startsWith(name) && NAME_ENDING_PATTERN.test(baseWord.slice(name.length)),
    );
    const isCapitalized = /^\p{Lu}\p{Ll}/u.test(word);
    return (
      isListed || (isCapitalized && !LANGUAGES.some((language) => isKnownWord(baseWord, language)))
    );
  };
  return text
    .normalize('NFC')
    .replace(EMAIL_PATTERN, '[email]')
    .replace(PHONE_OR_ID_PATTERN, '[number]')
    .replace(WORD_PATTERN, (word) => (isName(word) ? '[name]' : word));
}
