import { Platform } from 'react-native';
import { createWatchSnapshot } from '@/data/companion/watchSnapshot';
import type { Companion, CompanionServices } from '@/platform/companion/types';
import { openWatchChannel } from './watchChannel';

function createBrowserWatch(): Companion {
  const snapshotChannel = openWatchChannel('toWatch');
  return {
    publishState: async (state) => snapshotChannel.sendMessage(createWatchSnapshot(state)),
    setBatchHandler: openWatchChannel('toPhone').setMessageHandler,
  };
}

/** Expo Go has no watch, widget or background task support, so it gets no companion. */
export function createDevCompanionServices(): CompanionServices {
  return { companions: Platform.OS === 'web' ? [createBrowserWatch()] : [] };
}
