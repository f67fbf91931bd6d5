import { isSlotProminent } from '@aydede/core/medications';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useMedicationState } from '@/hooks/health/useHealthRecords';
import { openReminder } from '@/hooks/health/useReminderNavigation';
import { formatReminder } from '@/locales/healthText';
import { useBaby } from '@/stores/babies';
import { useNotificationStore } from '@/stores/notifications';
import { DosesCard } from './DosesCard';
import { PermissionNotice } from './PermissionNotice';
import { LatestTemperatureBanner } from './TemperatureBanner';

function ProminentDoses() {
  const { t } = useTranslation('health');
  const { state, nowMs } = useMedicationState();
  const rows = state?.slots.filter((slot) => isSlotProminent(slot, nowMs)) ?? [];
  return <DosesCard title={t('doses.due')} rows={rows} />;
}

function InAppReminders() {
  const { t } = useTranslation('health');
  const babyId = useBaby().id;
  const reminders = useNotificationStore((state) => state.inAppReminders);
  if (reminders.length === 0) return null;
  // `ProminentDoses` already shows the selected baby's medicines.
  const linkedReminders = reminders.filter(
    ({ kind, baby }) => kind !== 'medicine' || baby.id !== babyId,
  );
  return (
    <>
      {linkedReminders.map((reminder) => (
        <LinkCard
          key={reminder.id}
          icon="notifications"
          title={t(`reminders.titles.${reminder.kind}`, { name: reminder.baby.name })}
          subtitle={formatReminder(reminder).body}
          onPress={() => openReminder(reminder.id)}
        />
      ))}
      <PermissionNotice />
    </>
  );
}

/** Memoized, so that a quick log on Home does not render it again. */
export const HomeHealthNotices = memo(function HomeHealthNotices() {
  return (
    <>
      <LatestTemperatureBanner />
      <ProminentDoses />
      <InAppReminders />
    </>
  );
});
