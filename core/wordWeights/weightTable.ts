/** The coefficients of a multinomial logistic regression, written by `npm run fit-weights`. */
export interface WeightTable<Label extends string = string> {
  labels: Label[];
  /** One per label. */
  biases: number[];
  /** Each feature's nonzero weights as `labelIndex:weight`, separated by spaces. */
  weights: Record<string, string>;
}

interface LabelWeight {
  labelIndex: number;
  weight: number;
}

function parseWeights(entries: string): LabelWeight[] {
  return entries.split(' ').map((entry) => {
    const [labelIndex = 0, weight = 0] = entry.split(':').map(Number);
    return { labelIndex, weight };
  });
}

/** Keeps a message of one or two words from getting an extreme score. */
const SCALE_OFFSET = 8;

/** Keeps the scores of short and long messages comparable. */
export function getFeatureScale(featureCount: number): number {
  return 1 / Math.sqrt(featureCount + SCALE_OFFSET);
}

export function applySoftmax(scores: Float64Array): Float64Array {
  const maxScore = scores.reduce((max, score) => Math.max(max, score));
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / totalOdds);
}

/** Returns the probability of each label. A repeated feature counts once. */
export type LabelScorer<Label> = (features: readonly string[]) => Map<Label, number>;

export function createLabelScorer<Label extends string>(
  table: WeightTable<Label>,
): LabelScorer<Label> {
  // Parsing on first use keeps the table quick to load on a phone.
  const parsedWeights = new Map<string, LabelWeight[]>();

  function getWeights(feature: string): LabelWeight[] {
    let weights = parsedWeights.get(feature);
    if (!weights && Object.hasOwn(table.weights, feature)) {
      weights = parseWeights(table.weights[feature] ?? '');
      parsedWeights.set(feature, weights);
    }
    return weights ?? [];
  }

  return (features) => {
    const distinctFeatures = new Set(features);
    const scale = getFeatureScale(distinctFeatures.size);
    const scores = Float64Array.from(table.biases);
    for (const feature of distinctFeatures) {
      for (const { labelIndex, weight } of getWeights(feature))
        scores[labelIndex] = (scores[labelIndex] ?? 0) + weight * scale;
    }
    const probabilities = applySoftmax(scores);
    return new Map(table.labels.map((label, index) => [label, probabilities[index] ?? 0]));
  };
}
