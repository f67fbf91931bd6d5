import Constants from 'expo-constants';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { getLanguage } from '@/locales/i18n';
import { createBaseServices } from '@/platform/base/phone';
import type { BaseServices } from '@/platform/base/types';
import { showToast } from '@/stores/toast';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';

const COPIED_MESSAGE = { en: 'Copied to the clipboard.', tr: 'Panoya kopyalandı.' };
const SETTINGS_MESSAGE = {
  en: "Change this in the browser's site settings.",
  tr: 'Bunu tarayıcının site ayarlarından değiştirin.',
};

async function openDatabase(name: string) {
  const database = await openDatabaseAsync(name);
  // WAL, as on the phone. The browser's file system supports it only with an exclusive lock.
  await database.execAsync('pragma locking_mode = exclusive; pragma journal_mode = wal;');
  return database;
}

function createBrowserServices(): BaseServices {
  return {
    // Browser tests store the address of their own server.
    apiUrl: localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`,
    secureStorage: {
      getItemAsync: async (key) => localStorage.getItem(key),
      setItemAsync: async (key, value) => localStorage.setItem(key, value),
      deleteItemAsync: async (key) => localStorage.removeItem(key),
    },
    databases: { openDatabase, deleteDatabase: deleteDatabaseAsync },
    DateTimeInput: BrowserDateTimeInput,
    async shareText(message) {
      await navigator.clipboard.writeText(message);
      showToast({ message: COPIED_MESSAGE[getLanguage()] });
    },
    openSystemSettings: async () => showToast({ message: SETTINGS_MESSAGE[getLanguage()] }),
  };
}

export function createDevBaseServices(): BaseServices {
  if (Platform.OS === 'web') return createBrowserServices();
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return createBaseServices(`http://${bundlerHost}:${API_PORT}`);
}
