import { useEffect, useState, type PropsWithChildren } from 'react';
import { Text, View } from 'react-native';

const LOCK_NAME = 'aydede-database';
const NOTICE_DELAY_MS = 500;

/** The browser's SQLite files allow one connection, so a second tab waits for the first to close. */
export function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held until the promise settles, which is when the tab closes.
      return new Promise(() => undefined);
    });
  });
}

export function SingleTabGate({
  tabLock,
  children,
}: PropsWithChildren<{ tabLock: Promise<void> }>) {
  const [status, setStatus] = useState<'requested' | 'blocked' | 'acquired'>('requested');

  useEffect(() => {
    const timer = setTimeout(() => setStatus('blocked'), NOTICE_DELAY_MS);
    void tabLock.then(() => {
      clearTimeout(timer);
      setStatus('acquired');
    });
  }, [tabLock]);

  if (status !== 'blocked') return status === 'acquired' && children;
  return (
    <View className="flex-1 justify-center gap-4 p-8">
      <Text className="text-center text-lg text-white">
        Aydede başka bir sekmede açık. Burada devam etmek için o sekmeyi kapatın.
      </Text>
      <Text className="text-center text-lg text-white">
        Aydede is open in another tab. Close it to continue here, or use a private window for a
        second carer.
      </Text>
    </View>
  );
}
