import { expect, it } from 'vitest';
import { predictNextSleep } from '..';
import { getLocalTime, listDates, MINUTE_MS, toEpochMs, toInstant } from '../../time';
import { createSleep, TIME_ZONE } from './sleepFixtures';

const TODAY = '2026-06-15';
const PAST_WEEK = listDates('2026-06-08', '2026-06-14');

/** Repeats `spans`, each `HH:mm-HH:mm`, on every day of the past week. */
function createWeek(spans) {
  return PAST_WEEK.flatMap((date) => spans.map((span) => createSleep(date, ...span.split('-'))));
}

const STEADY_WEEK = createWeek(['09:00-10:00', '12:00-13:30', '15:30-17:00', '19:00-07:00']);
const LAST_NIGHT = createSleep('2026-06-14', '20:00', '07:00');

/** Predicts for a five-month-old and returns the instants as local times. */
function predictAt(time, sleeps, profile = {}) {
  const prediction = predictNextSleep({
    birthDate: '2026-01-01',
    timeZone: TIME_ZONE,
    sleeps,
    now: toInstant(toEpochMs(TODAY, time, TIME_ZONE)),
    ...profile,
  });
  if (!prediction) return null;
  const [earliest, at, latest] = [prediction.earliest, prediction.at, prediction.latest].map(
    (instant) => getLocalTime(Date.parse(instant), TIME_ZONE),
  );
  return { ...prediction, earliest, at, latest };
}

it('learns a steady wake window', () => {
  expect(predictAt('07:00', STEADY_WEEK)).toEqual({
    kind: 'nap',
    basis: 'history',
    earliest: '08:55',
    at: '09:00',
    latest: '09:05',
  });
});

it('predicts the same when a 3-minute waking splits every sleep', () => {
  const splitSleeps = STEADY_WEEK.flatMap(({ startAt, endAt }) => [
    { startAt, endAt: toInstant(Date.parse(startAt) + 30 * MINUTE_MS) },
    { startAt: toInstant(Date.parse(startAt) + 33 * MINUTE_MS), endAt },
  ]);
  expect(predictAt('07:00', splitSleeps)).toEqual(predictAt('07:00', STEADY_WEEK));
});

it('starts from the range for the age and says so', () => {
  expect(predictAt('07:00', [LAST_NIGHT])).toMatchObject({
    basis: 'age',
    earliest: '09:00',
    latest: '10:00',
  });
});

it('uses the corrected age of a preterm baby', () => {
  expect(predictAt('07:00', [LAST_NIGHT], { dueDate: '2026-03-01' }).earliest).toBe('08:15');
});

it('learns that the window before bed is longer than the morning one', () => {
  const week = createWeek(['08:30-10:00', '12:00-13:00', '15:00-16:00', '19:30-07:00']);
  const sleeps = [...week, createSleep(TODAY, '15:00', '16:00')];
  expect(predictAt('16:00', sleeps)).toMatchObject({ kind: 'bedtime', at: '19:30' });
});

it('calls an evening sleep a nap when bedtime is usually much later', () => {
  const week = createWeek(['15:00-16:00', '18:15-18:45-sleep_nap', '21:30-07:00']);
  const sleeps = [...week, createSleep(TODAY, '15:00', '16:00')];
  expect(predictAt('16:00', sleeps)).toMatchObject({ kind: 'nap', at: '18:15' });
});

it('is not moved by one unlogged nap', () => {
  const missedNap = createSleep('2026-06-14', '09:00', '10:00');
  const sleeps = STEADY_WEEK.filter(({ startAt }) => startAt !== missedNap.startAt);
  expect(predictAt('07:00', sleeps).at).toBe('09:00');
});

it('accepts sleeps in any order', () => {
  expect(predictAt('07:00', STEADY_WEEK.toReversed()).at).toBe('09:00');
});

it('stays constant while the baby is awake', () => {
  expect(predictAt('09:30', STEADY_WEEK)).toEqual(predictAt('07:00', STEADY_WEEK));
});

it('predicts bedtime after an evening sleep that the parent marked as a nap', () => {
  const sleeps = [createSleep(TODAY, '18:40', '19:15', 'sleep_nap')];
  expect(predictAt('19:20', sleeps).kind).toBe('bedtime');
});

it.each([
  ['with an empty log', '09:00', []],
  ['during a running sleep', '09:30', [LAST_NIGHT, createSleep(TODAY, '09:00', null)]],
  ['after a waking at 02:00', '02:05', [createSleep('2026-06-14', '20:00', '02:00')]],
  ['after a waking soon after bedtime', '20:15', [createSleep(TODAY, '19:30', '20:10')]],
  ['after midnight', '00:30', [createSleep('2026-06-14', '20:00', '20:30', 'sleep_nap')]],
  ['when the log is stale', '15:00', STEADY_WEEK],
])('gives no prediction %s', (_name, time, sleeps) => {
  expect(predictAt(time, sleeps)).toBeNull();
});
