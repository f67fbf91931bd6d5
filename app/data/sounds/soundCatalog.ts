import brownNoise from '../../assets/sounds/brownNoise.wav';
import heartbeat from '../../assets/sounds/heartbeat.wav';
import rain from '../../assets/sounds/rain.wav';
import shush from '../../assets/sounds/shush.wav';
import whiteNoise from '../../assets/sounds/whiteNoise.wav';

export const SOUNDS = {
  whiteNoise: { source: whiteNoise, icon: 'radio' },
  brownNoise: { source: brownNoise, icon: 'airplane' },
  rain: { source: rain, icon: 'rainy' },
  shush: { source: shush, icon: 'moon' },
  heartbeat: { source: heartbeat, icon: 'heart' },
} as const;

export type SoundId = keyof typeof SOUNDS;
export const SOUND_IDS = Object.keys(SOUNDS) as SoundId[];
