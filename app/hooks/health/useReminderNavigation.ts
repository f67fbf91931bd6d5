import { parseReminderId, type ReminderKind, type ReminderTarget } from '@aydede/core/reminders';
import { useEffect } from 'react';
import { create } from 'zustand';
import { selectBaby } from '@/data/babies/babyCache';
import { navigationRef } from '@/navigation/navigationRef';
import { getServices } from '@/platform/services';
import { useBabies, useOptionalBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

const SCREEN_OPENERS: Record<ReminderKind, () => void> = {
  medicine: () => navigationRef.navigate('Medicines'),
  appointment: () => navigationRef.navigate('Appointments'),
  vaccine: () => navigationRef.navigate('Vaccines'),
  nap: () => navigationRef.navigate('Main', { screen: 'Home' }, { pop: true }),
  briefing: () => navigationRef.navigate('Briefing'),
};

const useTargetStore = create<{ target: ReminderTarget | null }>(() => ({ target: null }));

/** Selects the baby of the reminder `id` and opens the screen for its kind. */
export function openReminder(id: string): void {
  useTargetStore.setState({ target: parseReminderId(id) });
}

export function useReminderNavigation(): void {
  const account = useAccount();
  const babies = useBabies();
  const selectedBabyId = useOptionalBaby()?.id;
  const target = useTargetStore((state) => state.target);

  useEffect(() => getServices().push.subscribeToTaps(openReminder), []);

  useEffect(() => {
    if (!target || !babies.some(({ id }) => id === target.babyId)) return;
    // Switching baby closes every baby route, so navigation waits for the render after the switch.
    if (target.babyId !== selectedBabyId) {
      selectBaby(account, target.babyId).catch(showErrorToast);
      return;
    }
    useTargetStore.setState({ target: null });
    SCREEN_OPENERS[target.kind]();
  }, [account, babies, selectedBabyId, target]);
}
