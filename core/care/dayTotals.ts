import { isFeed, isSleep } from '../records';
import { getSum } from '../statistics';
import { getCoveredMs, type Interval } from '../time';
import { getSideDurationsMs, type CareEventDraft } from './breastFeed';
import { getTimerInterval } from './sleepTimer';

export interface DayTotals {
  sleepMs: number;
  feedCount: number;
  leftMs: number;
  rightMs: number;
  bottleMl: number;
  pumpedMl: number;
  diaperCount: number;
  wetCount: number;
  dirtyCount: number;
}

/** Sleep is split at the bounds of `day`; every other event counts on the day that it starts. */
export function getDayTotals(
  events: readonly CareEventDraft[],
  day: Interval,
  nowMs: number,
): DayTotals {
  const startedEvents = events.filter(({ startAt }) => {
    const startMs = Date.parse(startAt);
    return startMs >= day.startMs && startMs < day.endMs;
  });
  const filterByType = (type: CareEventDraft['type']) =>
    startedEvents.filter((event) => event.type === type);
  const sleepIntervals = events.filter(isSleep).map((sleep) => getTimerInterval(sleep, nowMs));
  const sideDurations = filterByType('breast').map((feed) => getSideDurationsMs(feed, nowMs));
  const diapers = filterByType('diaper');
  return {
    sleepMs: getCoveredMs(sleepIntervals, day),
    feedCount: startedEvents.filter(isFeed).length,
    leftMs: getSum(sideDurations.map((durations) => durations.L)),
    rightMs: getSum(sideDurations.map((durations) => durations.R)),
    bottleMl: getSum(filterByType('bottle').map(({ amountMl }) => amountMl ?? 0)),
    pumpedMl: getSum(filterByType('pump').map(({ amountMl }) => amountMl ?? 0)),
    diaperCount: diapers.length,
    wetCount: diapers.filter(({ diaper }) => diaper === 'wet' || diaper === 'both').length,
    dirtyCount: diapers.filter(({ diaper }) => diaper === 'dirty' || diaper === 'both').length,
  };
}
