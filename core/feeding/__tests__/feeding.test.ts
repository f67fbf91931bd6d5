import { expect, it } from 'vitest';
import { analyzeFeeding } from '..';
import { addDaysToDate, MINUTE_MS, toEpochMs, toInstant } from '../../time';

const TIME_ZONE = 'America/New_York';

const getInstant = (date, time) => toInstant(toEpochMs(date, time, TIME_ZONE));
const createBottle = (date, amountMl, time = '10:00') => ({
  type: 'bottle',
  startAt: getInstant(date, time),
  amountMl,
});
const createDiaper = (date, diaper) => ({
  type: 'diaper',
  startAt: getInstant(date, '10:00'),
  diaper,
});

function analyzeWeek(today, events, birthDate = '2026-01-01') {
  return analyzeFeeding(events, {
    birthDate,
    timeZone: TIME_ZONE,
    firstDate: addDaysToDate(today, -6),
    lastDate: today,
    nowMs: toEpochMs(today, '23:45', TIME_ZONE),
  });
}

it('keeps days apart across a clock change', () => {
  const bottles = ['07', '08', '09'].flatMap((day) =>
    ['00:30', '23:30'].map((time) => createBottle(`2026-03-${day}`, 100, time)),
  );
  const { days } = analyzeWeek('2026-03-09', bottles);
  expect(days.map(({ bottleMl }) => bottleMl)).toEqual([0, 0, 0, 0, 200, 200, 200]);
});

it('lists no day before birth', () => {
  const { days } = analyzeWeek('2026-07-08', [], '2026-07-07');
  expect(days.map(({ date }) => date)).toEqual(['2026-07-07', '2026-07-08']);
});

it('averages over the one finished day since birth', () => {
  const bottles = [createBottle('2026-07-07', 330), createBottle('2026-07-08', 40)];
  expect(analyzeWeek('2026-07-08', bottles, '2026-07-07').feeds).toMatchObject({
    bottleMl: 330,
    dayCount: 1,
  });
});

it('does not count a day with only diapers as a day without feeds', () => {
  const events = [createBottle('2026-07-05', 600), createDiaper('2026-07-06', 'wet')];
  expect(analyzeWeek('2026-07-08', events).feeds.bottleMl).toBe(600);
});

it('has no average while only today is logged', () => {
  expect(analyzeWeek('2026-07-08', [createBottle('2026-07-08', 90)]).feeds).toBeNull();
});

it('counts a wet and dirty diaper as both', () => {
  const diapers = ['wet', 'wet', 'dirty', 'both'].map((type) => createDiaper('2026-07-07', type));
  expect(analyzeWeek('2026-07-08', diapers).diapers).toMatchObject({
    diaperCount: 4,
    wetCount: 3,
    dirtyCount: 2,
  });
});

it('totals nursing time by side', () => {
  const [startAt, endAt] = ['10:00', '10:12'].map((time) => getInstant('2026-07-07', time));
  const { feeds } = analyzeWeek('2026-07-08', [{ type: 'breast', side: 'R', startAt, endAt }]);
  expect(feeds).toMatchObject({ leftMs: 0, rightMs: 12 * MINUTE_MS });
});

it('does not count pumping as intake', () => {
  const pumping = { ...createBottle('2026-07-07', 90), type: 'pump' };
  expect(analyzeWeek('2026-07-08', [pumping])).toMatchObject({
    feeds: null,
    pumping: { pumpedMl: 90 },
  });
});
