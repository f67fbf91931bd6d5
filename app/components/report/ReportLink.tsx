import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';

export function ReportLink() {
  const { t } = useTranslation('report');
  const { navigate } = useNavigation();
  return (
    <LinkCard
      icon="document-text"
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigate('Report')}
    />
  );
}
