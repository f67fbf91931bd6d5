import type { Baby } from '@aydede/core/babies';
import { create } from 'zustand';

interface BabiesState {
  /** Null until the list has been loaded once on this device. */
  babies: Baby[] | null;
  selectedBabyId: string | null;
  /** The baby for which the First Record Guide is showing. */
  guidedBabyId: string | null;
}

const NO_BABIES: Baby[] = [];

export const useBabiesStore = create<BabiesState>(() => ({
  babies: null,
  selectedBabyId: null,
  guidedBabyId: null,
}));

export function getSelectedBaby({ babies, selectedBabyId }: BabiesState): Baby | undefined {
  return babies?.find(({ id }) => id === selectedBabyId) ?? babies?.[0];
}

export function useBabies(): Baby[] {
  return useBabiesStore((state) => state.babies ?? NO_BABIES);
}

export function useOptionalBaby(): Baby | undefined {
  return useBabiesStore(getSelectedBaby);
}

export function useBaby(): Baby {
  const baby = useOptionalBaby();
  if (!baby) throw new Error('useBaby requires a tab or a route with scope "baby"');
  return baby;
}
