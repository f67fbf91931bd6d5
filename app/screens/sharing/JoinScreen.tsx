import { joinFormSchema } from '@aydede/core/babies';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/sharing/DisplayNameField';
import { Field, Screen, StepCard, SubmitButton, TextField } from '@/components/ui';
import { updateUser } from '@/data/auth/session';
import { redeemInvite } from '@/data/babies/babyRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount, useUser } from '@/stores/session';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const form = useSchemaForm(() => joinFormSchema, {
    code: '',
    displayName: useUser().displayName,
  });
  const linkedCode = route.params.code;

  useEffect(() => {
    if (linkedCode) form.setValue('code', linkedCode);
  }, [form, linkedCode]);

  async function joinBaby({ code, displayName }: { code: string; displayName: string }) {
    if (displayName) await updateUser(account, { displayName });
    await redeemInvite(account, code);
    navigation.popToTop();
  }

  return (
    <Screen>
      <StepCard title={t('join.title')} message={t('join.message')}>
        <Field form={form} name="code">
          {(field) => (
            <TextField
              {...field}
              label={t('join.code')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </Field>
        <Field form={form} name="displayName">
          {(field) => <DisplayNameField {...field} />}
        </Field>
        <SubmitButton form={form} label={t('join.submit')} onSubmit={joinBaby} />
      </StepCard>
    </Screen>
  );
}
