import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { getServices } from '@/platform/services';
import { requestNotificationPermission, useNotificationStore } from '@/stores/notifications';
import { showErrorToast } from '@/stores/toast';

/** Offers the permission prompt or the system settings. Renders nothing once permission is granted. */
export function PermissionNotice() {
  const { t } = useTranslation(['health', 'common']);
  const permission = useNotificationStore((state) => state.permission);
  if (permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  const enableNotifications = isDenied
    ? getServices().openSystemSettings
    : requestNotificationPermission;
  return (
    <Notice icon="notifications-off-outline" message={t(`notifications.permission.${permission}`)}>
      <Button
        variant="outline"
        label={isDenied ? t('common:openSettings') : t('notifications.allow')}
        onPress={() => enableNotifications().catch(showErrorToast)}
      />
    </Notice>
  );
}
