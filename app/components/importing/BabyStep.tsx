import type { BabyProfile } from '@aydede/core/babies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BabyFields } from '@/components/babies/BabyFields';
import { Button, StepCard, SubmitButton, TextLink } from '@/components/ui';
import { createId } from '@/data/ids';
import { useBabyForm } from '@/hooks/babies/useBabyForm';
import type { BabyPrompt } from '@/hooks/importing/importSteps';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useBabies } from '@/stores/babies';

function NewBabyForm({ child, onChoose }: Omit<BabyPrompt, 'babies'>) {
  const { t } = useTranslation('importing');
  const form = useBabyForm(child.profile);
  useDiscardGuard(form.formState.isDirty);
  const chooseNewBaby = async (profile: BabyProfile) => onChoose({ ...profile, id: createId() });
  return (
    <>
      <BabyFields form={form} />
      <SubmitButton form={form} label={t('continue')} onSubmit={chooseNewBaby} />
    </>
  );
}

export function BabyStep({ child, babies, onChoose }: BabyPrompt) {
  const { t } = useTranslation('importing');
  const { name, birthDate } = child.profile;
  const isBirthDateKnown = useBabies().some((baby) => baby.birthDate === birthDate);
  const isLikelyNew = babies.length === 0 || (birthDate !== undefined && !isBirthDateKnown);
  const [isAdding, setIsAdding] = useState(isLikelyNew);
  const message = t(name ? 'baby.named' : 'baby.unnamed', {
    name,
    count: child.entries.length,
    fileNames: child.fileNames.join(', '),
  });

  if (isAdding) {
    return (
      <StepCard title={t('baby.newTitle')} message={message}>
        <NewBabyForm child={child} onChoose={onChoose} />
        {babies.length > 0 && (
          <TextLink label={t('baby.chooseExisting')} onPress={() => setIsAdding(false)} />
        )}
      </StepCard>
    );
  }
  return (
    <StepCard title={t('baby.title')} message={message}>
      {babies.map((baby) => (
        <Button key={baby.id} variant="outline" label={baby.name} onPress={() => onChoose(baby)} />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('baby.addNew')}
        onPress={() => setIsAdding(true)}
      />
    </StepCard>
  );
}
