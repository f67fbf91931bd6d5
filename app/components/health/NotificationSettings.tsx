import { REMINDER_KINDS } from '@aydede/core/reminders';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, SwitchRow, Text } from '@/components/ui';
import { setReminderPreference, useNotificationStore } from '@/stores/notifications';
import { showErrorToast } from '@/stores/toast';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettings() {
  const { t } = useTranslation('health');
  const { preferences, permission } = useNotificationStore();
  return (
    <Card className="gap-2">
      {permission === 'granted' && (
        <Text variant="caption" tone="muted">
          {t('notifications.permission.granted')}
        </Text>
      )}
      <PermissionNotice />
      <RowGroup>
        {REMINDER_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`notifications.kinds.${kind}.label`)}
            hint={t(`notifications.kinds.${kind}.hint`)}
            value={preferences[kind]}
            onChange={(isEnabled) => setReminderPreference(kind, isEnabled).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
