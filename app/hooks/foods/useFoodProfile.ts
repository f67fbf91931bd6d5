import { createFoodProfile } from '@aydede/core/foods';
import { useMemo } from 'react';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useBaby } from '@/stores/babies';

/** `profile` is undefined until the local records are read; show `pendingQuery` until then. */
export function useFoodProfile() {
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const allergiesQuery = useRecords(baby.id, 'allergy');
  const trialsQuery = useRecords(baby.id, 'foodTrial');
  const allergies = allergiesQuery.data;
  const trials = trialsQuery.data;
  const profile = useMemo(
    () => allergies && trials && createFoodProfile(baby, today, { allergies, trials }),
    [allergies, baby, today, trials],
  );
  return { profile, pendingQuery: allergies ? trialsQuery : allergiesQuery };
}
