import { useTranslation } from 'react-i18next';
import { signInWithPasskey } from '@/data/account/passkeyRequests';
import { getServices } from '@/platform/services';
import { ActionButton } from './ActionButton';

export function PasskeySignInButton() {
  const { t } = useTranslation('account');
  if (!getServices().passkeys.isSupported()) return null;
  return (
    <ActionButton
      variant="outline"
      icon="finger-print"
      label={t('passkeys.signIn')}
      runAction={signInWithPasskey}
      fallbackError={t('passkeys.signInFailed')}
    />
  );
}
