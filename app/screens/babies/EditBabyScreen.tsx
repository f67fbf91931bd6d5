import type { BabyProfile } from '@aydede/core/babies';
import { useTranslation } from 'react-i18next';
import { BabyFields } from '@/components/babies/BabyFields';
import { Button, Card, Screen, SubmitButton } from '@/components/ui';
import { deleteBaby, updateBaby } from '@/data/babies/babyRequests';
import { useBabyForm } from '@/hooks/babies/useBabyForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useBaby } from '@/stores/babies';
import { requestConfirmation } from '@/stores/dialog';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

export function EditBabyScreen() {
  const { t } = useTranslation('babies');
  const account = useAccount();
  const baby = useBaby();
  const form = useBabyForm(baby);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(profile: BabyProfile) {
    await updateBaby(account, baby.id, profile);
    leaveScreen();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: baby.name }),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteBaby(account, baby.id).catch(showErrorToast);
  }

  return (
    <Screen title={t('edit.title')}>
      <Card padding="large" className="gap-3">
        <BabyFields form={form} />
        <SubmitButton form={form} onSubmit={saveProfile} />
        {baby.ownerId === account.userId && (
          <Button variant="plain" label={t('delete.open')} onPress={confirmDeletion} />
        )}
      </Card>
    </Screen>
  );
}
