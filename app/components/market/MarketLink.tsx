import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useUnreadMessageCount } from '@/hooks/market/useUnreadMessageCount';

export function MarketLink() {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  return (
    <LinkCard
      icon="pricetags"
      title={t('title')}
      subtitle={count > 0 ? t('inbox.unread', { count }) : t('linkHint')}
      onPress={() => navigation.navigate('Market')}
    />
  );
}
