import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { formatMemberName } from '@/locales/memberNames';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function SharingLink() {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const baby = useBaby();
  const coCarer = baby.members.find((member) => member.userId !== userId);
  const subtitle = coCarer
    ? t('sharedWith', { name: formatMemberName(baby, coCarer.userId) })
    : t('notShared');
  return (
    <LinkCard
      icon="people"
      title={t('title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}
