import { normalizeForSearch } from '../text';
import provinceNames from './provinces.json' with { type: 'json' };

/** The 81 provinces of Türkiye, in Turkish alphabetical order. */
export const PROVINCES: readonly string[] = provinceNames;

const toSearchKey = (text: string) => normalizeForSearch(text.trim());

/** Returns the official spelling of `name`, ignoring case and Turkish letters. */
export function findProvince(name: string): string | undefined {
  const searchKey = toSearchKey(name);
  return PROVINCES.find((province) => toSearchKey(province) === searchKey);
}

export function searchProvinces(query: string): string[] {
  const searchKey = toSearchKey(query);
  return PROVINCES.filter((province) => toSearchKey(province).includes(searchKey));
}
