import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { endSession } from '@/data/auth/session';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

const REVOKE_TIMEOUT_MS = 3000;

export function SignOutButton() {
  const { t } = useTranslation('auth');
  const { api, outbox } = useAccount();

  async function signOut() {
    const { pendingCount } = await outbox.countUnsynced();
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: t('unsent.title', { count: pendingCount }),
        message: t('unsent.message'),
        confirmLabel: t('unsent.confirm'),
      }));
    if (!isConfirmed) return;
    // Signing out must work offline; the tokens are then only deleted locally.
    await api.post('/auth/sign-out', {}, { timeout: REVOKE_TIMEOUT_MS }).catch(() => undefined);
    await endSession('signedOut');
  }

  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });
  return <Button variant="plain" label={t('signOut')} isLoading={isPending} onPress={mutate} />;
}
