import { useTranslation } from 'react-i18next';
import { NotificationSettings } from '@/components/health/NotificationSettings';
import { Screen } from '@/components/ui';

export function NotificationsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('notifications.title')}>
      <NotificationSettings />
    </Screen>
  );
}
