import { useEffect } from 'react';
import { AppState } from 'react-native';
import { publishCompanionState } from '@/data/companion/bridge';
import { i18n } from '@/locales/i18n';
import { useBabiesStore } from '@/stores/babies';
import { useAccount } from '@/stores/session';

const DEBOUNCE_MS = 700;

/** Keeps the watch, the widget and the timer displays current, and clears them on sign-out. */
export function CompanionEffects() {
  const { recordEvents } = useAccount();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publishNow(): void {
      clearTimeout(timer);
      // The read rejects if a sign-out closes the database; the cleanup below publishes again.
      publishCompanionState().catch(() => undefined);
    }
    function schedulePublication(): void {
      clearTimeout(timer);
      timer = setTimeout(publishNow, DEBOUNCE_MS);
    }

    schedulePublication();
    const unsubscribeFromRecords = recordEvents.subscribe(schedulePublication);
    const unsubscribeFromBabies = useBabiesStore.subscribe(schedulePublication);
    i18n.on('languageChanged', schedulePublication);
    // Not debounced: timers stop in the background, and a Live Activity cannot start there.
    const appStateSubscription = AppState.addEventListener('change', publishNow);
    return () => {
      unsubscribeFromRecords();
      unsubscribeFromBabies();
      i18n.off('languageChanged', schedulePublication);
      appStateSubscription.remove();
      publishNow();
    };
  }, [recordEvents]);

  return null;
}
