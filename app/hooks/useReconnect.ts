import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/stores/session';

/** Syncs without waiting for the backoff when the app is foregrounded or the network changes. */
export function useReconnect(): void {
  const { realtime, sync } = useAccount();
  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      realtime.connect();
      void sync.requestFullSync();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) realtime.connect();
      void sync.requestFullSync();
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [realtime, sync]);
}
