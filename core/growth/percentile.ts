export const PERCENTILE_CURVES = [
  { percentile: 3, z: -1.8807936 },
  { percentile: 15, z: -1.0364334 },
  { percentile: 50, z: 0 },
  { percentile: 85, z: 1.0364334 },
  { percentile: 97, z: 1.8807936 },
] as const;

// Abramowitz and Stegun, formula 26.2.17; its absolute error is below 7.5e-8.
const TAIL_SCALE = 0.2316419;
const TAIL_COEFFICIENTS = [0.31938153, -0.356563782, 1.781477937, -1.821255978, 1.330274429];

/** Converts score `z` to a percentile from 0 to 100. */
export function getPercentile(z: number): number {
  const t = 1 / (1 + TAIL_SCALE * Math.abs(z));
  const density = Math.exp(-(z ** 2) / 2) / Math.sqrt(2 * Math.PI);
  const polynomial = TAIL_COEFFICIENTS.reduceRight((sum, factor) => (sum + factor) * t, 0);
  const tailProbability = density * polynomial;
  return 100 * (z > 0 ? 1 - tailProbability : tailProbability);
}

/** Returns a label such as "P50"; the extremes read "<P1" and ">P99". */
export function formatPercentile(percentile: number): string {
  if (percentile < 1) return '<P1';
  if (percentile > 99) return '>P99';
  return `P${Math.round(percentile)}`;
}
