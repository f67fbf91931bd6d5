import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatPercentile,
  getPercentile,
  getValueAtZScore,
  GROWTH_INDICATORS,
  PERCENTILE_CURVES,
  zScore,
} from '..';

// P3, P15, P50, P85 and P97 as printed in WHO's percentile tables.
it.each([
  ['length', 'f', 730, 3, [80.335, 83.058, 86.401, 89.744, 92.467]],
  ['length', 'f', 731, 3, [79.661, 82.385, 85.73, 89.074, 91.799]],
  ['weight', 'm', 0, 3, [2.507, 2.865, 3.346, 3.878, 4.35]],
  ['weight', 'm', 1826, 3, [14.287, 15.962, 18.335, 21.124, 23.761]],
  ['weight', 'f', 183, 3, [5.816, 6.438, 7.302, 8.291, 9.204]],
  ['head', 'm', 84, 1, [38, 39, 40.2, 41.4, 42.4]],
  ['head', 'f', 365.25, 1, [42.3, 43.5, 44.9, 46.3, 47.5]],
])(
  'matches the published curves: %s, %s, day %d',
  (indicator, sex, ageDays, fractionDigits, expected) => {
    const values = PERCENTILE_CURVES.map(({ z }) =>
      getValueAtZScore({ indicator, sex, ageDays }, z),
    );
    expect(values.map((value) => Number(value.toFixed(fractionDigits)))).toEqual(expected);
  },
);

it('scores a girl of 7.3 kg on day 183 at the median', () => {
  const z = zScore({ indicator: 'weight', sex: 'f', ageDays: 183, value: 7.3 });
  expect(getPercentile(z)).toBeCloseTo(49.9, 1);
});

it('inverts the curves within three standard deviations', () => {
  const references = fc.record({
    indicator: fc.constantFrom(...GROWTH_INDICATORS),
    sex: fc.constantFrom('f', 'm'),
    ageDays: fc.integer({ min: 0, max: 1826 }),
  });
  fc.assert(
    fc.property(references, fc.double({ min: -3, max: 3, noNaN: true }), (reference, z) => {
      expect(zScore({ ...reference, value: getValueAtZScore(reference, z) })).toBeCloseTo(z, 6);
    }),
    { seed: 1 },
  );
});

it.each([1, -1])('restricts a weight score beyond 3 SD with sign %i', (sign) => {
  const reference = { indicator: 'weight', sex: 'm', ageDays: 365 };
  const [valueAt2Sd, valueAt3Sd] = [2, 3].map((z) => getValueAtZScore(reference, sign * z));
  const value = valueAt3Sd + (valueAt3Sd - valueAt2Sd);
  expect(zScore({ ...reference, value })).toBeCloseTo(sign * 4, 9);
});

it.each([-1, 1827, NaN])('has no score on day %d', (ageDays) => {
  expect(zScore({ indicator: 'weight', sex: 'f', ageDays, value: 10 })).toBeNull();
});

it.each([0, -1, NaN, Infinity])('has no score for the value %d', (value) => {
  expect(zScore({ indicator: 'weight', sex: 'f', ageDays: 10, value })).toBeNull();
});

it.each(PERCENTILE_CURVES)('converts z $z to percentile $percentile', ({ percentile, z }) => {
  expect(getPercentile(z)).toBeCloseTo(percentile, 4);
});

it.each([
  [0.2, '<P1'],
  [49.9, 'P50'],
  [99.8, '>P99'],
])('labels percentile %d as %s', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});
