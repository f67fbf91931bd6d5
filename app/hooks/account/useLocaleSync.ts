import { useEffect, useEffectEvent, useState } from 'react';
import { updateUser } from '@/data/auth/session';
import { useServerMessage } from '@/hooks/useServerMessage';
import { useLanguage } from '@/locales/i18n';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { useAccount, useUser } from '@/stores/session';

const SYNC_DELAY_MS = 1000;

/**
 * Sends the phone's language and time zone after each connection and language change. A change
 * from the server does not trigger it, or two phones would overwrite each other forever.
 */
export function useLocaleSync(): void {
  const account = useAccount();
  const user = useUser();
  const language = useLanguage();
  const [connectionCount, setConnectionCount] = useState(0);

  useServerMessage(({ type }) => {
    if (type === 'ready') setConnectionCount((count) => count + 1);
  });

  const sendLocale = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    if (user.language === language && user.timeZone === timeZone) return;
    // A failed request is repeated after the next connection.
    updateUser(account, { language, timeZone }).catch(() => undefined);
  });

  useEffect(() => {
    const timer = setTimeout(() => sendLocale(), SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [language, connectionCount]);
}
