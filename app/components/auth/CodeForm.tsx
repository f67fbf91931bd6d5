import { verifyRequestSchema } from '@aydede/core/auth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, SubmitButton, Text, TextField, TextLink } from '@/components/ui';
import { requestSignInCode, signInWithCode } from '@/data/auth/emailSignIn';
import { submitForm, useSchemaForm } from '@/hooks/useSchemaForm';
import { showErrorToast, showToast } from '@/stores/toast';

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(() => verifyRequestSchema.pick({ code: true }), { code: '' });
  const verifyCode = ({ code }: { code: string }) => signInWithCode(email, code);
  const resendCode = () =>
    requestSignInCode(email).then(() => showToast({ message: t('codeResent') }), showErrorToast);
  return (
    <>
      <Text tone="muted">{t('codeSent', { email })}</Text>
      <Field form={form} name="code">
        {(field) => (
          <TextField
            {...field}
            autoFocus
            label={t('code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={() => submitForm(form, verifyCode)}
          />
        )}
      </Field>
      <SubmitButton form={form} label={t('signIn')} onSubmit={verifyCode} />
      <View className="flex-row flex-wrap justify-around">
        <TextLink label={t('resendCode')} onPress={resendCode} />
        <TextLink label={t('changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
