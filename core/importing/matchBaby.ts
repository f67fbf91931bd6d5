import type { Baby } from '../babies';
import type { ChildIdentity } from './types';
import { toNameKey } from './values/keywords';

/**
 * Returns the baby that `child` certainly is, or undefined if the user has to choose. `children`
 * are all the children of the import, including `child`.
 */
export function findMatchingBaby(
  child: ChildIdentity,
  children: readonly ChildIdentity[],
  babies: readonly Baby[],
): Baby | undefined {
  const exportedBaby = babies.find(({ id }) => id === child.sourceId);
  if (exportedBaby) return exportedBaby;

  const { name, birthDate } = child.profile;
  const fitsChild = (profile: ChildIdentity['profile']) =>
    (!name || toNameKey(name) === toNameKey(profile.name)) &&
    (!birthDate || birthDate === profile.birthDate);
  // Children that the files do not tell apart must not end up in one baby's log unasked.
  const isDistinct = children.filter(({ profile }) => fitsChild(profile)).length === 1;
  const candidates = babies.filter(fitsChild);
  return isDistinct && candidates.length === 1 ? candidates[0] : undefined;
}
