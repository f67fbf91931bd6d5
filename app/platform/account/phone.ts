import { requireNativeModule } from 'expo';
import { phoneExportFiles } from './exportFiles';
import { passkeyClient } from './passkeyClient';
import { createStoreBilling, type StoreModule } from './storeBilling';
import type { AccountServices } from './types';

export function createAccountServices(): AccountServices {
  return {
    createBilling: (api) =>
      createStoreBilling(api, requireNativeModule<StoreModule>('StoreBilling')),
    passkeys: passkeyClient,
    exportFiles: phoneExportFiles,
  };
}
