import { readdirSync, readFileSync } from 'node:fs';
import { getQuantile } from '@aydede/core/statistics';
import { describe, expect, it } from 'vitest';

const SOUND_DIRECTORY = new URL('../../app/assets/sounds/', import.meta.url);
const WAV_HEADER_BYTES = 44;

describe.each(readdirSync(SOUND_DIRECTORY))('%s', (fileName) => {
  const data = readFileSync(new URL(fileName, SOUND_DIRECTORY)).subarray(WAV_HEADER_BYTES);
  const samples = Array.from({ length: data.length / 2 }, (_, index) =>
    data.readInt16LE(2 * index),
  );

  it('is smaller than 300 kB', () => {
    expect(data.length).toBeLessThan(300_000);
  });

  it('has no larger step at the loop point than between its other samples', () => {
    const steps = samples.slice(1).map((sample, index) => Math.abs(sample - samples[index]));
    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(getQuantile(steps, 0.99));
  });
});
