import { emailCodeRequestSchema } from '@aydede/core/auth';
import { useTranslation } from 'react-i18next';
import { Field, SubmitButton, TextField } from '@/components/ui';
import { requestSignInCode } from '@/data/auth/emailSignIn';
import { submitForm, useSchemaForm } from '@/hooks/useSchemaForm';

export function EmailForm({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(email: string): void;
}) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(() => emailCodeRequestSchema.pick({ email: true }), {
    email: initialEmail,
  });

  async function sendCode({ email }: { email: string }) {
    await requestSignInCode(email);
    onCodeSent(email);
  }

  return (
    <>
      <Field form={form} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t('email')}
            placeholder={t('emailPlaceholder')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitForm(form, sendCode)}
          />
        )}
      </Field>
      <SubmitButton form={form} label={t('sendCode')} onSubmit={sendCode} />
    </>
  );
}
