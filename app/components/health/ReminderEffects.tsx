import { useEffect } from 'react';
import { EMPTY_PLAN, reconcileNotifications } from '@/data/health/reconcileNotifications';
import { ReminderScheduler } from '@/data/health/reminderScheduler';
import { useEmergencyCardPrefetch } from '@/hooks/health/useEmergencyCard';
import { useReminderNavigation } from '@/hooks/health/useReminderNavigation';
import { useNotificationStore } from '@/stores/notifications';
import { useAccount, useSessionStore } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function ReminderEffects() {
  const account = useAccount();
  useReminderNavigation();
  useEmergencyCardPrefetch();

  useEffect(() => {
    const scheduler = new ReminderScheduler(account);
    return () => {
      scheduler.stop();
      // Android also unmounts the app when it destroys the activity; reminders must survive that.
      if (useSessionStore.getState().account === account) return;
      useNotificationStore.setState({ inAppReminders: [] });
      reconcileNotifications(EMPTY_PLAN).catch(showErrorToast);
    };
  }, [account]);

  return null;
}
