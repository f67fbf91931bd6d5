import type { Member } from '@aydede/core/babies';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Text, TextLink } from '@/components/ui';
import { hasUnsentData, removeMember } from '@/data/babies/babyRequests';
import { formatMemberName } from '@/locales/memberNames';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const baby = useBaby();
  const isSelf = member.userId === account.userId;
  const name = formatMemberName(baby, member.userId);
  const action = isSelf ? 'leave' : 'remove';

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isSelf && (await hasUnsentData(account, baby.id))) {
      return showToast({ message: t('leave.unsent'), isError: true });
    }
    await removeMember(account, baby.id, member.userId);
  }

  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconDisc name="person" />
      <View className="flex-1">
        <Text variant="strong">{isSelf ? t('self', { name }) : name}</Text>
        <Text variant="caption" tone="muted">
          {t(`roleHints.${member.role}`)}
        </Text>
      </View>
      {member.role === 'carer' && (
        <TextLink
          label={t(`${action}.open`)}
          onPress={() => confirmRemoval().catch(showErrorToast)}
        />
      )}
    </View>
  );
}
