import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/stores/session';

/** Connects and syncs on mount, and without backoff on foregrounding or a network change. */
export function useServerConnection(): void {
  const { realtime, sync } = useAccount();
  useEffect(() => {
    function connectAndSync() {
      realtime.connect();
      void sync.requestFullSync();
    }

    connectAndSync();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') connectAndSync();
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
