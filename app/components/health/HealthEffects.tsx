import { useEffect } from 'react';
import { ReminderScheduler } from '@/data/health/reminderScheduler';
import { useEmergencyCardPrefetch } from '@/hooks/health/useEmergencyCard';
import { useReminderNavigation } from '@/hooks/health/useReminderNavigation';
import { useAccount } from '@/stores/session';

export function HealthEffects() {
  const account = useAccount();
  useReminderNavigation();
  useEmergencyCardPrefetch();

  useEffect(() => {
    const scheduler = new ReminderScheduler(account);
    return () => scheduler.stop();
  }, [account]);

  return null;
}
