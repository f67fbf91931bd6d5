import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { navigationRef } from './navigationRef';

export function createInviteLink(code: string): string {
  return Linking.createURL(`invite/${code}`);
}

/** Opens the Join screen for an invite link. A link opened while signed out waits for sign-in. */
export function useInviteLinks(isSignedIn: boolean): void {
  const [link, setLink] = useState<{ url: string | null }>();
  const handledLink = useRef(link);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => setLink({ url }));
    const subscription = Linking.addEventListener('url', setLink);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const code = link?.url?.match(/\binvite\/([\w-]+)/)?.[1];
    if (!code || !isSignedIn || handledLink.current === link) return;
    handledLink.current = link;
    navigationRef.navigate('Join', { code });
  }, [link, isSignedIn]);
}
