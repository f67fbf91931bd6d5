import { normalizeForSearch } from '../../text';

/** Folds letter case, diacritics, full-width forms and the no-break spaces U+00A0 and U+202F. */
export function foldText(text: string): string {
  return normalizeForSearch(text.normalize('NFKC')).trim();
}

/** Reduces a column name or an enumerated value to lowercase letters and digits. */
export function toKeyword(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** Looks `text` up in `valuesByKeyword`, ignoring inherited keys such as `constructor`. */
export function findByKeyword<Value>(
  valuesByKeyword: Readonly<Record<string, Value>>,
  text: string,
): Value | undefined {
  const keyword = toKeyword(text);
  return Object.hasOwn(valuesByKeyword, keyword) ? valuesByKeyword[keyword] : undefined;
}

/** Makes spellings of a child's name equal. Unlike a keyword, a name can be in any script. */
export function toNameKey(name = ''): string {
  return foldText(name).replace(/[\s.,'-]/g, '');
}

/** Gives one readable spelling to a term that is stored as text, such as `Under_10_minutes`. */
export function normalizeTerm(term: string): string {
  return term.normalize('NFKC').replaceAll('_', ' ').replace(/\.$/, '').toLowerCase();
}
