import type { CareEvent } from '@aydede/core/records';
import { predictNextSleep } from '@aydede/core/sleep';
import { useMemo } from 'react';
import { useBaby } from '@/stores/babies';
import { useMinuteClock } from '../useClock';
import { useRecentSleeps } from './useRecentSleeps';

export function useNextSleep(lastSleep: CareEvent | null) {
  const baby = useBaby();
  const nowMs = useMinuteClock();
  const { data: recentSleeps, isPending } = useRecentSleeps();
  const prediction = useMemo(() => {
    if (!recentSleeps || !lastSleep?.endAt) return null;
    // `lastSleep` comes from another query, which can deliver a change one render earlier.
    const sleeps = [...recentSleeps.filter(({ id }) => id !== lastSleep.id), lastSleep];
    return predictNextSleep({ ...baby, sleeps, now: nowMs });
  }, [baby, lastSleep, nowMs, recentSleeps]);
  return { prediction, isPending };
}
