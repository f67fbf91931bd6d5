import { Platform } from 'react-native';
import { phoneExportFiles } from '@/platform/account/exportFiles';
import type { AccountServices, ExportFiles, PasskeyClient } from '@/platform/account/types';
import { createLocalBilling } from './localBilling';

const browserExportFiles: ExportFiles = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Export download returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteDownloads: async () => undefined,
};

/** Loaded on first use, because importing the library throws in Expo Go. */
const loadPasskeyClient = (): PasskeyClient =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@/platform/account/passkeyClient').passkeyClient;

export function createDevAccountServices(): AccountServices {
  const isBrowser = Platform.OS === 'web';
  return {
    createBilling: createLocalBilling,
    passkeys: {
      isSupported: () => isBrowser && loadPasskeyClient().isSupported(),
      createCredential: (options) => loadPasskeyClient().createCredential(options),
      getCredential: (options) => loadPasskeyClient().getCredential(options),
    },
    exportFiles: isBrowser ? browserExportFiles : phoneExportFiles,
  };
}
