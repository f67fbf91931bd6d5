import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { Button, EmptyState, LoadingState, Screen } from '@/components/ui';
import { useAccount } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';

/** Shown after the first sign-in on a device, until the list of babies arrives. */
export function LoadingBabiesScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isOffline } = useSyncStore();
  return (
    <Screen>
      {isOffline ? (
        <EmptyState icon="cloud-offline" message={t('errors.network')}>
          <Button label={t('retry')} onPress={() => sync.requestFullSync()} />
          <SignOutButton />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
