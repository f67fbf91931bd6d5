import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SoundId } from '@/data/sounds/soundCatalog';

interface SoundsState {
  soundId: SoundId | null;
  /** Paused from the lock screen or by another app's audio. */
  isPaused: boolean;
  /** From 0 to 1. */
  volume: number;
  /** The length of the off timer; 0 plays until stopped. */
  timerMinutes: number;
  stopAtMs: number | null;
}

export const useSoundsStore = create<SoundsState>()(
  persist(
    (): SoundsState => ({
      soundId: null,
      isPaused: false,
      volume: 0.5,
      timerMinutes: 30,
      stopAtMs: null,
    }),
    {
      name: 'soundSettings',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ volume, timerMinutes }) => ({ volume, timerMinutes }),
    },
  ),
);
