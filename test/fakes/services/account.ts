import { jest } from '@jest/globals';
import { createLocalBilling } from '../../../dev/app/account/localBilling';

export function createFakeAccountServices() {
  return {
    createBilling: createLocalBilling,
    passkeys: {
      isSupported: () => true,
      createCredential: jest.fn(async () => null),
      getCredential: jest.fn(async () => null),
    },
    exportFiles: {
      shareDownload: jest.fn(async () => undefined),
      deleteDownloads: jest.fn(async () => undefined),
    },
  };
}
