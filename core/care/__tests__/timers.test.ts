import { expect, it } from 'vitest';
import {
  continueFeed,
  getDefaultSleepType,
  getElapsedMs,
  getNextSide,
  getSideDurationsMs,
  pauseFeed,
  stopTimer,
} from '..';
import { MINUTE_MS } from '../../time';
import { createEvent, getInstant, getTimeMs, TIME_ZONE } from './fixtures';

/** Left 10 min, pause 2 min, right 15 min, left 5 min. */
function createSwitchedFeed() {
  let feed = pauseFeed(createEvent('breast', '10:00', null, { side: 'L' }), getTimeMs('10:10'));
  feed = continueFeed(feed, 'R', getTimeMs('10:12'));
  feed = continueFeed(feed, 'L', getTimeMs('10:27'));
  return stopTimer(feed, getTimeMs('10:32'));
}

it('sums nursing time per side without the pause', () => {
  expect(getSideDurationsMs(createSwitchedFeed(), 0)).toEqual({
    L: 15 * MINUTE_MS,
    R: 15 * MINUTE_MS,
  });
});

it('includes the pause in the span of a feed', () => {
  expect(getElapsedMs(createSwitchedFeed(), 0)).toBe(32 * MINUTE_MS);
});

it('offers the side opposite to the one that the last feed ended on', () => {
  expect(getNextSide(createSwitchedFeed())).toBe('R');
});

it('ends a feed that is stopped while paused at the start of the pause', () => {
  const paused = pauseFeed(createEvent('breast', '10:00', null, { side: 'L' }), getTimeMs('10:10'));
  expect(stopTimer(paused, getTimeMs('12:00')).endAt).toBe(getInstant('10:10'));
});

it('never ends a timer before its start when the clock is behind', () => {
  expect(stopTimer(createEvent('sleep_nap', '10:03'), getTimeMs('10:01')).endAt).toBe(
    getInstant('10:03'),
  );
});

it.each([
  ['05:59', 'sleep_night'],
  ['06:00', 'sleep_nap'],
  ['17:59', 'sleep_nap'],
  ['18:00', 'sleep_night'],
])('defaults a sleep at %s to %s', (time, expected) => {
  expect(getDefaultSleepType(getTimeMs(time), TIME_ZONE)).toBe(expected);
});
