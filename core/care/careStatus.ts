import { isFeed, isRunning, isSleep, type CareEvent } from '../records';
import type { CareStatus } from './commands';

/** Picks the running or else the latest event of each category. */
export function getCareStatus(events: readonly CareEvent[]): CareStatus {
  const newestFirst = [...events].sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
  const findLatest = (matches: (event: CareEvent) => boolean) =>
    newestFirst.filter(matches).find(isRunning) ?? newestFirst.find(matches) ?? null;
  return {
    lastSleep: findLatest(isSleep),
    lastBreastFeed: findLatest(({ type }) => type === 'breast'),
    lastFeed: findLatest(isFeed),
    lastDiaper: findLatest(({ type }) => type === 'diaper'),
  };
}
