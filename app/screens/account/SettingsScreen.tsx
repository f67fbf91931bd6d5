import { useTranslation } from 'react-i18next';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { ProfileCard } from '@/components/account/ProfileCard';
import { UsageCard } from '@/components/account/UsageCard';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { ImportLink } from '@/components/importing/ImportLink';
import { Card, LinkCard, RowGroup, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('title')}>
      <ProfileCard />
      <UsageCard />
      <LinkCard
        icon="notifications"
        title={t('notifications.title')}
        subtitle={t('notifications.subtitle')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <LinkCard
        icon="finger-print"
        title={t('passkeys.title')}
        subtitle={t('passkeys.subtitle')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <LinkCard
        icon="share"
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        onPress={() => navigation.navigate('Export')}
      />
      <ImportLink />
      <LinkCard
        icon="lock-closed"
        title={t('privacy.title')}
        subtitle={t('privacy.subtitle')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Card padding="rows">
        <RowGroup>
          <SignOutButton />
          <DeleteAccountButton />
        </RowGroup>
      </Card>
    </Screen>
  );
}
