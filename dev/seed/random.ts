/** Returns a seeded generator of numbers in [min, max); a Park-Miller LCG. */
export function createRandom(seed: number): (min?: number, max?: number) => number {
  const modulus = 2_147_483_647;
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 1 || 1;
  return (min = 0, max = 1) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}
