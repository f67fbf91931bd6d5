import { writeFile } from 'node:fs/promises';
import { createRandom } from '../seed/random';

// Every signal is periodic in its own length, so the loop has no discontinuity. The files are PCM
// because MP3 and AAC add padding, which plays as a gap.

const TARGET_RMS = 0.12;
const MAX_PEAK = 0.9;
const getRandom = createRandom(1);

type Signal = Float64Array;

function createNoise(sampleCount: number): Signal {
  return Float64Array.from({ length: sampleCount }, () => getRandom(-1, 1));
}

/** A one-pole filter. Its first pass only primes the state with the end of the loop. */
function applyLowPass(signal: Signal, sampleRate: number, cutoffHz: number): Signal {
  const gain = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
  let state = 0;
  const filterSample = (sample: number) => (state += gain * (sample - state));
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

function mixSignals(first: Signal, second: Signal, secondGain: number): Signal {
  return first.map((sample, index) => sample + secondGain * (second[index] ?? 0));
}

function applyBandPass(signal: Signal, sampleRate: number, lowHz: number, highHz: number): Signal {
  const highPassed = mixSignals(signal, applyLowPass(signal, sampleRate, lowHz), -1);
  return applyLowPass(highPassed, sampleRate, highHz);
}

function renderWhiteNoise(sampleRate: number): Signal {
  return applyLowPass(createNoise(6 * sampleRate), sampleRate, 5000);
}

function renderBrownNoise(sampleRate: number): Signal {
  return applyBandPass(createNoise(10 * sampleRate), sampleRate, 40, 150);
}

/** A steady hiss, with sparse impulses as drops. */
function renderRain(sampleRate: number): Signal {
  const dropsPerSecond = 90;
  const hiss = applyBandPass(createNoise(8 * sampleRate), sampleRate, 300, 1800);
  const drops = hiss.map(() =>
    getRandom() < dropsPerSecond / sampleRate ? getRandom(-1, 1) ** 3 : 0,
  );
  return mixSignals(hiss, applyBandPass(drops, sampleRate, 900, 2500), 7);
}

/** Noise in the band of "sh", in four breaths. */
function renderShush(sampleRate: number): Signal {
  const breathSampleCount = 1.75 * sampleRate;
  const exhaleFraction = 0.8;
  const filterBand = (signal: Signal) => applyBandPass(signal, sampleRate, 1600, 2200);
  return filterBand(filterBand(filterBand(createNoise(4 * breathSampleCount)))).map(
    (sample, index) => {
      const phase = (index % breathSampleCount) / breathSampleCount / exhaleFraction;
      return phase < 1 ? sample * Math.sin(Math.PI * phase) ** 0.6 : 0;
    },
  );
}

/** Two damped tones a beat, at 75 beats a minute. The overtone is what a phone's speaker can play. */
function renderHeartbeat(sampleRate: number): Signal {
  const beatSampleCount = 0.8 * sampleRate;
  function getToneSample(seconds: number, frequencyHz: number): number {
    if (seconds < 0) return 0;
    const angle = 2 * Math.PI * frequencyHz * seconds;
    return (Math.sin(angle) + 0.5 * Math.sin(3 * angle)) * seconds * Math.exp(-45 * seconds);
  }
  return Float64Array.from({ length: 6 * beatSampleCount }, (_, index) => {
    const seconds = (index % beatSampleCount) / sampleRate;
    return getToneSample(seconds - 0.05, 70) + 0.7 * getToneSample(seconds - 0.33, 90);
  });
}

/** Equal loudness keeps a change of sound from startling the baby. */
function normalizeLoudness(signal: Signal): Signal {
  const peak = signal.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const rms = Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);
  const gain = Math.min(TARGET_RMS / rms, MAX_PEAK / peak);
  return signal.map((sample) => sample * gain);
}

/** Encodes `signal` as 16-bit mono PCM. */
function encodeWav(signal: Signal, sampleRate: number): Buffer {
  const samples = Int16Array.from(signal, (sample) => sample * 0x7fff);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const SOUNDS = [
  { name: 'whiteNoise', sampleRate: 22_050, renderSignal: renderWhiteNoise },
  { name: 'brownNoise', sampleRate: 8000, renderSignal: renderBrownNoise },
  { name: 'rain', sampleRate: 16_000, renderSignal: renderRain },
  { name: 'shush', sampleRate: 16_000, renderSignal: renderShush },
  { name: 'heartbeat', sampleRate: 8000, renderSignal: renderHeartbeat },
];

for (const { name, sampleRate, renderSignal } of SOUNDS) {
  await writeFile(
    new URL(`../../app/assets/sounds/${name}.wav`, import.meta.url),
    encodeWav(normalizeLoudness(renderSignal(sampleRate)), sampleRate),
  );
}
