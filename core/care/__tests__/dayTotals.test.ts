import { expect, it } from 'vitest';
import { getDayTotals } from '..';
import { getDayInterval, MINUTE_MS, toEpochMs, toInstant } from '../../time';
import { createEvent, getInstant, getTimeMs, TIME_ZONE } from './fixtures';

const getTotals = (events, date = '2026-01-10', timeZone = TIME_ZONE) =>
  getDayTotals(events, getDayInterval(date, timeZone), getTimeMs('23:00'));

it('splits a sleep across midnight between both days', () => {
  const events = [
    { type: 'sleep_night', startAt: getInstant('22:00', '2026-01-09'), endAt: getInstant('06:00') },
  ];
  expect(
    ['2026-01-09', '2026-01-10'].map((date) => getTotals(events, date).sleepMs / MINUTE_MS),
  ).toEqual([120, 360]);
});

it('counts overlapping sleep once', () => {
  const events = [
    createEvent('sleep_nap', '13:00', '14:00'),
    createEvent('sleep_nap', '13:30', '14:30'),
  ];
  expect(getTotals(events).sleepMs).toBe(90 * MINUTE_MS);
});

it('counts a running sleep up to the current time', () => {
  expect(getTotals([createEvent('sleep_night', '22:15')]).sleepMs).toBe(45 * MINUTE_MS);
});

it('keeps the days around a clock change apart', () => {
  const dates = ['2026-03-07', '2026-03-08', '2026-03-09'];
  const events = dates.flatMap((date) =>
    ['00:30', '23:30'].map((time) => ({
      type: 'bottle',
      amountMl: 100,
      startAt: toInstant(toEpochMs(date, time, 'America/New_York')),
    })),
  );
  expect(dates.map((date) => getTotals(events, date, 'America/New_York').bottleMl)).toEqual([
    200, 200, 200,
  ]);
});

it('does not count pumping as intake', () => {
  expect(getTotals([createEvent('pump', '10:00', null, { amountMl: 90 })])).toMatchObject({
    pumpedMl: 90,
    bottleMl: 0,
    feedCount: 0,
  });
});

it('counts a wet and dirty diaper in both totals', () => {
  const events = ['wet', 'wet', 'dirty', 'both'].map((diaper) =>
    createEvent('diaper', '10:00', null, { diaper }),
  );
  expect(getTotals(events)).toMatchObject({ diaperCount: 4, wetCount: 3, dirtyCount: 2 });
});
