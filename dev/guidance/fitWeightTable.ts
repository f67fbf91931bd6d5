import type { WeightTable } from '@aydede/core/wordWeights';
import { createRandom } from '../seed/random';
import { SoftmaxRegression } from './softmaxRegression';

export interface TrainingExample {
  label: string;
  features: string[];
}

export interface FitOptions {
  /** A feature of fewer examples gets no weight. */
  minFrequency: number;
  keptWeightCount: number;
  /** Features of irrelevant text. One list is added to half of the examples. */
  distractors?: string[][];
}

/** Hiding features at random spreads the weight over every word that tells the label. */
const DROPOUT_RATE = 0.55;
const EPOCH_COUNT = 25;
const PRUNED_EPOCH_COUNT = 10;

const roundWeight = (weight: number) => Math.round(weight * 10) / 10;

function countFeatures(examples: TrainingExample[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of new Set(features)) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return counts;
}

function toWeightTable(
  { weights, biases }: SoftmaxRegression,
  labels: string[],
  vocabulary: string[],
): WeightTable {
  const rows = vocabulary.flatMap((feature, featureIndex) => {
    const offset = featureIndex * labels.length;
    const entries = Array.from(
      weights.subarray(offset, offset + labels.length),
      roundWeight,
    ).flatMap((weight, labelIndex) => (weight === 0 ? [] : `${labelIndex}:${weight}`));
    return entries.length > 0 ? [[feature, entries.join(' ')] as const] : [];
  });
  return { labels, biases: Array.from(biases, roundWeight), weights: Object.fromEntries(rows) };
}

/** Fits a sparse table. The same `examples` always give the same weights. */
export function fitWeightTable(
  examples: TrainingExample[],
  { minFrequency, keptWeightCount, distractors = [[]] }: FitOptions,
): WeightTable {
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const counts = countFeatures(examples);
  const getFrequency = (feature: string) => counts.get(feature) ?? 0;
  const vocabulary = [...counts.keys()]
    .filter((feature) => getFrequency(feature) >= minFrequency)
    .sort();
  const indexesByFeature = new Map(vocabulary.map((feature, index) => [feature, index]));
  const toIndexes = (features: string[]) =>
    [...new Set(features)].flatMap((feature) => indexesByFeature.get(feature) ?? []);
  const rows = examples.map(({ label, features }) => ({
    labelIndex: labels.indexOf(label),
    featureIndexes: toIndexes(features),
  }));
  const distractorRows = distractors.map(toIndexes);
  const regression = new SoftmaxRegression(vocabulary.length, labels.length);
  const getRandom = createRandom(1);
  const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom(0, items.length))] as Item;

  function runEpochs(epochCount: number): void {
    for (let step = 0; step < epochCount * rows.length; step++) {
      const { featureIndexes, labelIndex } = pickItem(rows);
      const addedIndexes = getRandom() < 0.5 ? pickItem(distractorRows) : [];
      const keptIndexes = [...featureIndexes, ...addedIndexes].filter(
        () => getRandom() > DROPOUT_RATE,
      );
      regression.fitExample(keptIndexes, labelIndex);
    }
  }

  runEpochs(EPOCH_COUNT);
  regression.pruneWeights(keptWeightCount, vocabulary.map(getFrequency));
  runEpochs(PRUNED_EPOCH_COUNT);
  return toWeightTable(regression, labels, vocabulary);
}
