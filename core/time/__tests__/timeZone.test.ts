import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDayInterval, getLocalDate, getLocalTime, HOUR_MS, toEpochMs, toInstant } from '..';

it.each([
  ['2026-10-24', '2026-10-25', 12],
  ['2026-03-28', '2026-03-29', 10],
])('measures 20:00 on %s to 07:00 on %s in Berlin as %i hours', (startDate, endDate, hours) => {
  const durationMs =
    toEpochMs(endDate, '07:00', 'Europe/Berlin') - toEpochMs(startDate, '20:00', 'Europe/Berlin');
  expect(durationMs).toBe(hours * HOUR_MS);
});

it.each([
  ['2026-07-24T21:50:00-04:00', 'America/New_York'],
  ['2026-07-24T01:30:00+03:00', 'Europe/Istanbul'],
])('dates %s by the calendar of %s', (instant, timeZone) => {
  expect(getLocalDate(Date.parse(instant), timeZone)).toBe('2026-07-24');
});

it('resolves a repeated time to its first occurrence', () => {
  expect(toInstant(toEpochMs('2026-11-01', '01:30', 'America/New_York'))).toBe(
    '2026-11-01T05:30:00.000Z',
  );
});

it('starts a day whose midnight is skipped at 01:00', () => {
  expect(
    getLocalTime(getDayInterval('2026-09-06', 'America/Santiago').startMs, 'America/Santiago'),
  ).toBe('01:00');
});

it('agrees with Intl on the wall-clock time of any instant', () => {
  const timeZones = fc.constantFrom(
    'Europe/Istanbul',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(timeZones, instants, (timeZone, epochMs) => {
      const expected = new Date(epochMs).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${getLocalDate(epochMs, timeZone)} ${getLocalTime(epochMs, timeZone)}`).toBe(
        expected,
      );
    }),
    { seed: 1 },
  );
});
