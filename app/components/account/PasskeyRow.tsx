import type { Passkey } from '@aydede/core/passkeys';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, IconDisc, Text } from '@/components/ui';
import { removePasskey } from '@/data/account/passkeyRequests';
import { formatDateTime } from '@/locales/format';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { t } = useTranslation('account');
  const account = useAccount();
  const name = passkey.name || t('passkeys.unnamed');
  const time = formatDateTime(passkey.lastUsedAt ?? passkey.createdAt, getDeviceTimeZone());

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.remove.title'),
      message: t('passkeys.remove.message'),
      confirmLabel: t('passkeys.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removePasskey(account, passkey.id).catch(showErrorToast);
  }

  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconDisc name="key" />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {t(passkey.lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.added', { time })}
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label={t('passkeys.remove.open', { name })}
        onPress={confirmRemoval}
      />
    </View>
  );
}
