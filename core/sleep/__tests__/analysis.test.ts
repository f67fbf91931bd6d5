import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeSleep, getTotalSleepRange } from '..';
import { getSum } from '../../statistics';
import { HOUR_MS, MINUTE_MS, toEpochMs, toInstant } from '../../time';
import { createSleep, TIME_ZONE } from './sleepFixtures';

function analyzeAt(today, sleeps, timeZone = TIME_ZONE) {
  return analyzeSleep(sleeps, { timeZone, nowMs: toEpochMs(today, '15:00', timeZone) });
}

const findDay = ({ days }, date) => days.find((day) => day.date === date);

function createNights(bedtimes) {
  return bedtimes.map((time, index) => createSleep(`2026-01-0${index + 1}`, time, '01:30'));
}

describe('heatmap', () => {
  it('splits a sleep at midnight', () => {
    const { days } = analyzeAt('2026-01-10', [createSleep('2026-01-09', '22:00', '06:00')]);
    expect(days.slice(-2).map(({ minutesByHour }) => getSum(minutesByHour))).toEqual([120, 360]);
  });

  it('counts overlapping sleeps once', () => {
    const sleeps = [
      createSleep('2026-01-09', '13:00', '14:00'),
      createSleep('2026-01-09', '13:30', '14:30'),
    ];
    const { minutesByHour } = findDay(analyzeAt('2026-01-10', sleeps), '2026-01-09');
    expect(minutesByHour.slice(13, 15)).toEqual([60, 30]);
  });

  it('has 14 different dates across a clock change', () => {
    const { days } = analyzeAt('2026-03-12', [], 'America/New_York');
    expect(new Set(days.map(({ date }) => date)).size).toBe(14);
  });

  it('keeps wall-clock columns after the clocks go forward', () => {
    const nap = { startAt: '2026-03-08T13:00:00-04:00', endAt: '2026-03-08T14:00:00-04:00' };
    const analysis = analyzeAt('2026-03-09', [nap], 'America/New_York');
    expect(findDay(analysis, '2026-03-08').minutesByHour[13]).toBe(60);
  });

  it('loses no minute of a sleep in any zone', () => {
    const timeZones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kathmandu');
    const property = fc.property(
      timeZones,
      fc.integer({ min: 0, max: 9 * 1440 }),
      fc.integer({ min: 1, max: 900 }),
      (timeZone, startMinute, minutes) => {
        const startMs = Date.parse('2026-10-24') + startMinute * MINUTE_MS;
        const sleep = {
          startAt: toInstant(startMs),
          endAt: toInstant(startMs + minutes * MINUTE_MS),
        };
        const { days } = analyzeAt('2026-11-05', [sleep], timeZone);
        expect(getSum(days.flatMap(({ minutesByHour }) => minutesByHour))).toBe(minutes);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('counts a running sleep until now', () => {
    const analysis = analyzeAt('2026-01-10', [createSleep('2026-01-10', '14:20', null)]);
    expect(findDay(analysis, '2026-01-10').totalMs).toBe(40 * MINUTE_MS);
  });

  it('ignores a timer that has run for days', () => {
    const { days } = analyzeAt('2026-01-10', [createSleep('2026-01-07', '14:00', null)]);
    expect(days.filter(({ isLogged }) => isLogged)).toEqual([]);
  });
});

describe('an unlogged day', () => {
  const createNaps = (days) => days.map((day) => createSleep(`2026-08-${day}`, '13:00', '14:00'));

  it('keeps its row without shifting its neighbours', () => {
    const { days } = analyzeAt('2026-08-19', createNaps([17, 19]));
    expect(
      days.slice(-3).map(({ isLogged, minutesByHour }) => [isLogged, minutesByHour[13]]),
    ).toEqual([
      [true, 60],
      [false, 0],
      [true, 60],
    ]);
  });

  it('is not a wake window', () => {
    expect(analyzeAt('2026-08-19', createNaps([17, 19])).averageWakeWindowMs).toBeNull();
  });

  it('is not a zero in the daily average', () => {
    expect(analyzeAt('2026-08-21', createNaps([16, 17, 19, 20])).averageDailyMs).toBe(HOUR_MS);
  });
});

describe('bedtime', () => {
  it('needs three nights', () => {
    expect(analyzeAt('2026-01-10', createNights(['20:00', '20:00'])).bedtime).toBeNull();
  });

  it('gives the mean and the quartiles', () => {
    const sleeps = createNights(['19:00', '19:30', '20:00', '20:30', '23:30']);
    expect(analyzeAt('2026-01-10', sleeps).bedtime).toEqual({
      average: '20:30',
      p25: '19:30',
      p75: '20:30',
    });
  });

  it('averages across midnight', () => {
    const sleeps = [
      ...createNights(['23:30', '23:30']),
      createSleep('2026-01-05', '01:00', '07:00'),
    ];
    expect(analyzeAt('2026-01-10', sleeps).bedtime.average).toBe('00:00');
  });

  it('is not the return to sleep at 02:00', () => {
    const sleeps = [
      ...createNights(['20:00', '20:00', '20:00']),
      createSleep('2026-01-04', '02:00', '07:00'),
    ];
    expect(analyzeAt('2026-01-10', sleeps).bedtime.average).toBe('20:00');
  });

  it('is not an evening sleep that the parent marked as a nap', () => {
    const sleeps = [
      ...createNights(['20:00', '20:00', '20:00']),
      createSleep('2026-01-02', '18:10', '18:40', 'sleep_nap'),
    ];
    expect(analyzeAt('2026-01-10', sleeps).bedtime.average).toBe('20:00');
  });
});

describe('nights', () => {
  it('counts a sleep across midnight as one window', () => {
    const { longestNight } = analyzeAt('2026-01-10', [createSleep('2026-01-09', '22:00', '06:00')]);
    expect(longestNight.endMs - longestNight.startMs).toBe(8 * HOUR_MS);
  });

  it('ends the longest window at a waking', () => {
    const sleeps = [
      createSleep('2026-01-09', '20:00', '23:00'),
      createSleep('2026-01-09', '23:10', '04:10'),
    ];
    const { longestNight } = analyzeAt('2026-01-10', sleeps);
    expect(longestNight.endMs - longestNight.startMs).toBe(5 * HOUR_MS);
  });

  it('adds a morning sleep marked as night to the night before', () => {
    const sleeps = [
      createSleep('2026-01-09', '22:00', '06:00'),
      createSleep('2026-01-10', '06:10', '07:30', 'sleep_night'),
    ];
    expect(analyzeAt('2026-01-10', sleeps).averageNightWakingCount).toBe(1);
  });
});

it('measures a wake window from the end of one sleep to the start of the next', () => {
  const sleeps = [
    createSleep('2026-01-10', '09:00', '10:00'),
    createSleep('2026-01-10', '12:15', '13:00'),
  ];
  expect(analyzeAt('2026-01-10', sleeps).averageWakeWindowMs).toBe(135 * MINUTE_MS);
});

it('leaves the partly logged first and last days out of the daily average', () => {
  const sleeps = ['07', '08'].map((day) => createSleep(`2026-01-${day}`, '20:00', '07:00'));
  expect(analyzeAt('2026-01-10', sleeps).averageDailyMs).toBe(11 * HOUR_MS);
});

it.each([
  [3, 14, 17],
  [4, 12, 16],
  [12, 11, 14],
  [36, 10, 13],
])('recommends at %i months %i to %i hours of sleep', (ageMonths, minHours, maxHours) => {
  expect(getTotalSleepRange(ageMonths)).toEqual({
    minMs: minHours * HOUR_MS,
    maxMs: maxHours * HOUR_MS,
  });
});
