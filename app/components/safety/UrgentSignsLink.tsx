import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/components/ui';

export function UrgentSignsLink() {
  const { t } = useTranslation('safety');
  const navigation = useNavigation();
  return <TextLink label={t('signs.link')} onPress={() => navigation.navigate('UrgentSigns')} />;
}
