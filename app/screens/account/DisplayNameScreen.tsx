import { userUpdateSchema } from '@aydede/core/auth';
import { useTranslation } from 'react-i18next';
import { Card, Field, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { updateUser } from '@/data/auth/session';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { submitForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useUser } from '@/stores/session';

const formSchema = userUpdateSchema.pick({ displayName: true }).required();

export function DisplayNameScreen() {
  const { t } = useTranslation('account');
  const account = useAccount();
  const form = useSchemaForm(() => formSchema, { displayName: useUser().displayName });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveName(update: { displayName: string }) {
    await updateUser(account, update);
    leaveScreen();
  }

  return (
    <Screen title={t('name.title')}>
      <Card padding="large" className="gap-3">
        <Field form={form} name="displayName">
          {(field) => (
            <TextField
              {...field}
              autoFocus
              label={t('name.label')}
              autoComplete="given-name"
              autoCapitalize="words"
              enterKeyHint="done"
              onSubmitEditing={() => submitForm(form, saveName)}
            />
          )}
        </Field>
        <Text variant="caption" tone="muted">
          {t('name.hint')}
        </Text>
        <SubmitButton form={form} onSubmit={saveName} />
      </Card>
    </Screen>
  );
}
