import { describe, expect, it } from 'vitest';
import { getBarChart, getSleepChart, listTimelineBlocks } from '..';
import { analyzeSleep } from '../../sleep';
import { listDates } from '../../time';

const SIZE = { width: 320, height: 200 };
const timeZone = 'Europe/Istanbul';
const getInstant = (day, time) => `2026-01-${day}T${time}:00+03:00`;
const nowMs = Date.parse(getInstant('10', '15:00'));
const countRectangles = (path) => path.split('z').length - 1;

describe('sleep chart', () => {
  const nap = { startAt: getInstant('09', '13:00'), endAt: getInstant('09', '14:30') };
  const { days } = analyzeSleep([nap], { timeZone, nowMs });

  it('shades the 24 cells of a logged day by minutes asleep', () => {
    const { shades } = getSleepChart({ days, timeZone, ...SIZE });
    expect(shades.map(({ fraction, path }) => [fraction, countRectangles(path)])).toEqual([
      [0, 22],
      [0.5, 1],
      [1, 1],
    ]);
  });

  it('marks a feed at its local day and hour', () => {
    const feeds = [{ startAt: getInstant('10', '06:00') }];
    const { feedMarks, hourTicks, rows } = getSleepChart({ days, timeZone, feeds, ...SIZE });
    expect(feedMarks).toEqual([{ x: hourTicks[1].x, y: rows.at(-1).centerY }]);
  });
});

describe('bar chart', () => {
  const columns = listDates('2026-01-01', '2026-01-30').map((date) => ({ date, values: [40, 40] }));

  it.each([
    [true, 80],
    [false, 40],
  ])('with isStacked %s, scales to %i', (isStacked, expected) => {
    expect(getBarChart({ columns, isStacked, ...SIZE }).valueTicks.at(-1).value).toBe(expected);
  });

  it('labels the latest date', () => {
    expect(getBarChart({ columns, ...SIZE }).dateTicks.at(-1).date).toBe('2026-01-30');
  });

  it('extends the axis to a reference range above every bar', () => {
    const chart = getBarChart({ columns, referenceRange: { min: 50, max: 100 }, ...SIZE });
    expect(chart.referenceBand).toEqual({ ...chart.plot, height: chart.plot.height / 2 });
  });
});

describe('timeline blocks', () => {
  const createEntry = (startAt, endAt = startAt) => ({
    startMs: Date.parse(startAt),
    endMs: Date.parse(endAt),
  });
  const night = createEntry(getInstant('09', '22:00'), getInstant('10', '06:00'));

  it.each([
    ['the evening part of a night', '09', night, [1320, 1439]],
    ['the morning part of a night', '10', night, [0, 360]],
    ['an instant at the minimum length', '10', createEntry(getInstant('10', '08:00')), [480, 510]],
    ['a late instant inside its day', '09', createEntry(getInstant('09', '23:55')), [1409, 1439]],
  ])('spans %s', (_name, day, entry, expected) => {
    const options = { date: `2026-01-${day}`, timeZone, minBlockMinutes: 30 };
    const [{ startMinute, endMinute }] = listTimelineBlocks([entry], options);
    expect([startMinute, endMinute]).toEqual(expected);
  });
});
