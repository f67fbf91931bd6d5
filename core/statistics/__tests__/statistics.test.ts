import { expect, it } from 'vitest';
import { getMean, getQuantile, getWeightedQuantile } from '..';

it('has no mean for an empty list', () => {
  expect(getMean([])).toBeNull();
});

it('interpolates a quantile between ranks', () => {
  expect(getQuantile([40, 10, 30, 20], 0.25)).toBe(17.5);
});

it('moves the weighted median to the heavy sample', () => {
  const samples = [
    { value: 30, weight: 5 },
    { value: 10, weight: 1 },
    { value: 20, weight: 1 },
  ];
  expect(getWeightedQuantile(samples, 0.5)).toBe(30);
});
