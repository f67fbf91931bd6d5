import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PasskeySignInButton } from '@/components/account/PasskeySignInButton';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { Wordmark } from '@/components/brand/Wordmark';
import { Card, Notice, Screen, Text } from '@/components/ui';
import { useSessionStore } from '@/stores/session';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const wasExpired = useSessionStore((state) => state.wasExpired);
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <Screen>
      <View className="grow justify-center gap-6">
        <View>
          <Wordmark />
          <Text tone="muted" className="text-center">
            {t('tagline')}
          </Text>
        </View>
        {wasExpired && <Notice message={t('sessionExpired')} />}
        <Card padding="large" className="gap-3">
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <EmailForm
              initialEmail={email}
              onCodeSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })}
            />
          )}
          {!isCodeSent && <PasskeySignInButton />}
        </Card>
        <View className="items-center">
          <LanguageChips />
        </View>
      </View>
    </Screen>
  );
}
