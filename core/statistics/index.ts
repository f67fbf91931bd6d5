export interface WeightedValue {
  value: number;
  weight: number;
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null if `values` is empty. */
export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

/** Interpolates linearly between ranks, as spreadsheets do. `fraction` is from 0 to 1. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const rank = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(rank)];
  const upper = sortedValues[Math.ceil(rank)];
  if (lower === undefined || upper === undefined) throw new RangeError('values must not be empty');
  return lower + (upper - lower) * (rank % 1);
}

/** Returns the smallest value at which the cumulative weight reaches `fraction` of the total. */
export function getWeightedQuantile(samples: readonly WeightedValue[], fraction: number): number {
  const sortedSamples = [...samples].sort((first, second) => first.value - second.value);
  const targetWeight = fraction * getSum(sortedSamples.map(({ weight }) => weight));
  let cumulativeWeight = 0;
  for (const { value, weight } of sortedSamples) {
    cumulativeWeight += weight;
    if (cumulativeWeight >= targetWeight) return value;
  }
  throw new RangeError('samples must not be empty');
}
