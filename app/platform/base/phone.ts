import { Linking, Share } from 'react-native';
import { encryptedDatabases } from './encryptedDatabases';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { secureStorage } from './secureStorage';
import type { BaseServices } from './types';

export function createBaseServices(apiUrl: string): BaseServices {
  return {
    apiUrl,
    secureStorage,
    databases: encryptedDatabases,
    DateTimeInput: NativeDateTimeInput,
    shareText: (message) => Share.share({ message }),
    openSystemSettings: () => Linking.openSettings(),
  };
}
