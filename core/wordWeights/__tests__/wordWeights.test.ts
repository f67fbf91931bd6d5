import { describe, expect, it } from 'vitest';
import { createLabelScorer, listWordFeatures } from '..';

it('lists the words, affixes and pairs of a message', () => {
  expect(listWordFeatures(['su', 'icemiyor']).sort()).toEqual(
    ['su', 'su-', 'su-', 'su icem', 'icemiyor', 'ice-', 'icemi-', '-miyor'].sort(),
  );
});

describe('createLabelScorer', () => {
  const getProbabilities = createLabelScorer({
    labels: ['sleep', 'feed'],
    biases: [0, 0],
    weights: { nap: '0:3', milk: '0:-1.5 1:4.5' },
  });

  it('applies the softmax to the scaled weights', () => {
    // One feature has the scale 1/3, so the scores differ by (4.5 + 1.5) / 3 = 2.
    expect(getProbabilities(['milk']).get('feed')).toBeCloseTo(1 / (1 + Math.exp(-2)));
  });

  it('counts a repeated feature once', () => {
    expect(getProbabilities(['nap', 'nap'])).toEqual(getProbabilities(['nap']));
  });

  it('gives no weight to a word that names an inherited property', () => {
    expect(getProbabilities(['constructor']).get('feed')).toBe(0.5);
  });
});
