import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/components/account/InfoCard';
import { Button, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

const SECTIONS = [
  { name: 'stored', icon: 'albums' },
  { name: 'encryption', icon: 'lock-closed' },
  { name: 'visibility', icon: 'eye' },
  { name: 'thirdParties', icon: 'shield-checkmark' },
  { name: 'control', icon: 'hand-left' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('privacy.title')}>
      {SECTIONS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`privacy.${name}.title`)}
          text={t(`privacy.${name}.text`)}
        />
      ))}
      <Button
        variant="outline"
        label={t('privacy.openExport')}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
