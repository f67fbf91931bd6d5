import { listWordFeatures } from '../../wordWeights';
import { SIX_MONTHS_DAYS, THREE_MONTHS_DAYS } from '../temperature';

const AGE_BAND_STARTS_DAYS = [0, 31, THREE_MONTHS_DAYS, SIX_MONTHS_DAYS, 365];
const YOUNG_INFANT_STEM_LENGTH = 4;

/** Under three months each word also has a second weight, since "feels warm" then means more. */
export function listUrgencyFeatures(words: readonly string[], ageDays: number | null): string[] {
  const features = listWordFeatures(words);
  if (ageDays === null) return features;
  features.push(`age:${AGE_BAND_STARTS_DAYS.filter((startDays) => ageDays >= startDays).length}`);
  if (ageDays < THREE_MONTHS_DAYS)
    features.push(...words.map((word) => `young:${word.slice(0, YOUNG_INFANT_STEM_LENGTH)}`));
  return features;
}
