import { create, get, isSupported } from 'react-native-passkeys';
import type { PasskeyClient } from './types';

/** react-native-passkeys reports a dismissed prompt by `code` on iOS and by `message` on Android. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (error.code === 'ERR_USER_CANCELLED' || error.message.includes('UserCancelled')) return null;
  throw error;
}

export const passkeyClient: PasskeyClient = {
  isSupported: () => isSupported(),
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getCredential: (options) => get(options).catch(ignoreCancellation),
};
