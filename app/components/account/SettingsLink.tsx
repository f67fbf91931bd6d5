import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { usePlan } from '@/hooks/account/usePlan';
import { useUser } from '@/stores/session';

export function SettingsLink() {
  const { t } = useTranslation(['account', 'plans']);
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  const plan = usePlan();
  return (
    <LinkCard
      icon="settings"
      title={t('title')}
      subtitle={`${displayName || email} · ${t(`plans:names.${plan}`)}`}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
