import type { DiaperType } from '../../records';
import { findByKeyword, toKeyword } from './keywords';

export type DiaperContents = DiaperType | 'dry';

/** The words that the supported apps use for a diaper's contents. */
export const DIAPER_KEYWORDS: Record<string, DiaperContents> = {
  wet: 'wet',
  pee: 'wet',
  dirty: 'dirty',
  poo: 'dirty',
  both: 'both',
  mixed: 'both',
  peeandpoo: 'both',
  dry: 'dry',
  clean: 'dry',
};

/** Any kind of milk other than plain formula or breast milk is also kept as a detail. */
export function parseMilk(text: string): { milk?: 'formula' | 'breast'; details: string[] } {
  const milk = findByKeyword({ formula: 'formula', breastmilk: 'breast' } as const, text);
  if (milk) return { milk, details: [] };
  const isFortified = toKeyword(text) === 'fortifiedbreastmilk';
  return { milk: isFortified ? 'breast' : undefined, details: [text] };
}
