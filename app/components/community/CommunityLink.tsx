import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useCommunityOverview } from '@/hooks/community/useCommunityOverview';

export function CommunityLink() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const count = useCommunityOverview().data?.unreadThreadCount;
  return (
    <LinkCard
      icon="chatbubbles"
      title={t('title')}
      subtitle={count ? t('unreadThreads', { count }) : t('linkHint')}
      onPress={() => navigation.navigate('Community')}
    />
  );
}
