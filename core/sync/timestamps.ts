import { toInstant } from '../time';

/** Returns `nowMs` as an instant, moved past `previousUpdatedAt` if the clock is behind it. */
export function getNextUpdatedAt(nowMs: number, previousUpdatedAt?: string): string {
  return toInstant(Math.max(nowMs, previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0));
}

/**
 * Returns the `updatedAt` of a version derived from `sources`: just after them, so that a replay
 * of a source loses to it while a later edit by a user still wins.
 */
export function getDerivedUpdatedAt(...sources: { updatedAt: string }[]): string {
  return toInstant(Math.max(...sources.map(({ updatedAt }) => Date.parse(updatedAt))) + 1);
}
