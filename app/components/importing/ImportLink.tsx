import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';

export function ImportLink() {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="download"
      title={t('link.title')}
      subtitle={t('link.subtitle')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
