import type { Baby } from '../babies';
import type { ChildIdentity } from './types';
import { toNameKey } from './values/keywords';

/**
 * Returns the baby that `child` certainly is, or undefined if the user has to choose. `childCount`
 * is the number of children in the import.
 */
export function findMatchingBaby(
  { sourceId, profile }: ChildIdentity,
  babies: readonly Baby[],
  childCount: number,
): Baby | undefined {
  const { name, birthDate } = profile;
  const exportedBaby = babies.find(({ id }) => id === sourceId);
  if (exportedBaby) return exportedBaby;
  if (!name && childCount > 1) return undefined;
  const candidates = babies.filter(
    (baby) =>
      (!name || toNameKey(name) === toNameKey(baby.name)) &&
      (!birthDate || birthDate === baby.birthDate),
  );
  return candidates.length === 1 ? candidates[0] : undefined;
}
