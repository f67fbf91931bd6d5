import { useTranslation } from 'react-i18next';
import { deleteAccount } from '@/data/account/deleteAccount';
import { usePlan } from '@/hooks/account/usePlan';
import { useBabies } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { ActionButton } from './ActionButton';

export function DeleteAccountButton() {
  const { t } = useTranslation('account');
  const account = useAccount();
  const plan = usePlan();
  const ownedBabies = useBabies().filter(({ ownerId }) => ownerId === account.userId);

  async function confirmDeletion() {
    const paragraphs = [t('deletion.message')];
    if (ownedBabies.length > 0) {
      const names = ownedBabies.map(({ name }) => name).join(', ');
      paragraphs.push(t('deletion.ownedBabies', { names }));
    }
    if (plan === 'premium') paragraphs.push(t('deletion.subscription'));
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(account);
    showToast({ message: t('deletion.done') });
  }

  return (
    <ActionButton
      variant="plain"
      icon="trash-outline"
      label={t('deletion.open')}
      runAction={confirmDeletion}
    />
  );
}
