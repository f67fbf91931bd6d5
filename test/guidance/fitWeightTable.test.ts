import { createLabelScorer } from '@aydede/core/wordWeights';
import { expect, it } from 'vitest';
import { fitWeightTable } from '../../dev/guidance/fitWeightTable';

const EXAMPLES = [
  ...Array(20).fill({ label: 'sleep', features: ['baby', 'nap'] }),
  ...Array(20).fill({ label: 'feed', features: ['baby', 'milk'] }),
  { label: 'feed', features: ['rare'] },
];
const OPTIONS = { minFrequency: 2, keptWeightCount: 4 };

it('predicts the label that a feature occurs with', () => {
  const getProbabilities = createLabelScorer(fitWeightTable(EXAMPLES, OPTIONS));
  expect(getProbabilities(['baby', 'milk']).get('feed')).toBeGreaterThan(0.9);
});

it('keeps only frequent, informative features', () => {
  expect(Object.keys(fitWeightTable(EXAMPLES, OPTIONS).weights)).toEqual(['milk', 'nap']);
});

it('fits the same weights on every run', () => {
  expect(fitWeightTable(EXAMPLES, OPTIONS)).toEqual(fitWeightTable(EXAMPLES, OPTIONS));
});
