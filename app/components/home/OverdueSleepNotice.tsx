import { isSleepOverdue, type CareStatus } from '@aydede/core/care';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useClock } from '@/hooks/useClock';

export function OverdueSleepNotice({ status: { lastSleep } }: { status: CareStatus }) {
  const { t } = useTranslation('care');
  const navigation = useNavigation();
  const isOverdue = useClock((nowMs) => lastSleep !== null && isSleepOverdue(lastSleep, nowMs));
  if (!isOverdue) return null;
  return (
    <Notice icon="alarm-outline" message={t('overdue.message')}>
      <Button
        label={t('overdue.action')}
        onPress={() => navigation.navigate('LogEditor', { eventId: lastSleep?.id })}
      />
    </Notice>
  );
}
