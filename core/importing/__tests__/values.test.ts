import { describe, expect, it } from 'vitest';
import { detectDateOrder, parseDateTime } from '../values/dates';
import { formatAmount, parseCelsius, parseQuantity } from '../values/quantities';

describe('parseDateTime', () => {
  const parseDayFirst = (text) => parseDateTime(text, () => 'day-first');

  it.each([
    '2026-08-04 19:40',
    '2026-08-04T19:40:00',
    '2026/8/4 19:40',
    '04.08.2026 19.40',
    '4/8/26, 7:40\u202fPM',
    '4.08.2026 ÖS 7:40',
    '4 Ağustos 2026 19:40',
    '04-AUG-26 7:40 p.m.',
    'August 4, 2026 at 7:40 PM',
    '46238,819444',
  ])('reads %s', (text) => {
    expect(parseDayFirst(text)).toMatchObject({ date: '2026-08-04', time: '19:40:00' });
  });

  it.each([
    ['12:10 AM', '00:10:00'],
    ['12:10 PM', '12:10:00'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseDayFirst(`2026-08-04 ${text}`).time).toBe(expectedTime);
  });

  it.each(['2026-02-30 10:00', '2026-08-04 24:10', '4/8/26 13:00 PM', '1970-01-01 00:00', '####'])(
    'rejects %s',
    (text) => expect(parseDayFirst(text)).toBeNull(),
  );
});

it.each([
  [['4/3/26', '24/3/26'], 'day-first'],
  [['03.04.2026', '3/24/26'], 'month-first'],
  [['4/3/26', '2026-03-24'], null],
  [['24/3/26', '3/24/26'], null],
])('detects the date order of %j as %s', (texts, expectedOrder) => {
  expect(detectDateOrder(texts)).toBe(expectedOrder);
});

it.each([
  ['4,5 OZ', 'volume', 'ml', 133.08],
  ['1.2E+02', 'volume', 'ml', 120],
  ['118.294', 'volume', 'ml', 118.29],
  ['1,200', 'volume', 'ml', NaN],
  ['120 kg', 'volume', 'ml', NaN],
  ['-5', 'volume', 'ml', NaN],
  ['6,625', 'weight', 'kg', 6.625],
  ['6.625', 'weight', 'g', 6.625],
  ['14 lb 6 oz', 'weight', 'kg', NaN],
  ['2,712', 'duration', 's', 2_712_000],
  ['1:30', 'duration', 'min', NaN],
])('parses %s as a %s in %s to %d', (text, dimension, unit, expectedValue) => {
  expect(parseQuantity(text, dimension, () => unit)).toBe(expectedValue);
});

it.each([
  ['37,8 °C', 37.8],
  ['100.4°F', 38],
  ['100.4', 38],
  ['310 K', NaN],
])('parses the temperature %s to %d °C', (text, expectedCelsius) => {
  expect(parseCelsius(text)).toBe(expectedCelsius);
});

it.each([
  ['2,50', 'ml', '2.5 ml'],
  ['1,000', 'IU', '1,000 iu'],
  ['half', 'spoon', 'half spoon'],
])('spells the dose %s %s as %s', (amount, unit, expectedText) => {
  expect(formatAmount(amount, unit)).toBe(expectedText);
});
