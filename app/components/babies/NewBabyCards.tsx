import type { BabyProfile } from '@aydede/core/babies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportLink } from '@/components/importing/ImportLink';
import { LinkCard, StepCard, SubmitButton } from '@/components/ui';
import { createBaby } from '@/data/babies/babyRequests';
import { createId } from '@/data/ids';
import type { BabyForm } from '@/hooks/babies/useBabyForm';
import { useBabiesStore } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { BabyFields } from './BabyFields';

/** The ways to get a baby into the account: the form, an invite code or an import. */
export function NewBabyCards({ form, onCreated }: { form: BabyForm; onCreated?(): void }) {
  const { t } = useTranslation('babies');
  const navigation = useNavigation();
  const account = useAccount();
  const [babyId] = useState(createId);

  async function saveBaby(profile: BabyProfile) {
    useBabiesStore.setState({ guidedBabyId: babyId });
    await createBaby(account, babyId, profile);
    onCreated?.();
  }

  return (
    <>
      <StepCard title={t('add.title')}>
        <BabyFields form={form} />
        <SubmitButton form={form} label={t('add.submit')} onSubmit={saveBaby} />
      </StepCard>
      <LinkCard
        icon="key"
        title={t('add.haveInvite')}
        subtitle={t('add.haveInviteHint')}
        onPress={() => navigation.navigate('Join', {})}
      />
      <ImportLink />
    </>
  );
}
