import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { secureStorage } from './secureStorage';
import type { DatabaseFiles } from './types';

interface DatabaseCredentials {
  fileName: string;
  keyHex: string;
}

function createRandomHex(byteCount: number): string {
  return Array.from(getRandomValues(new Uint8Array(byteCount)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function readCredentials(name: string): Promise<DatabaseCredentials | null> {
  return JSON.parse(
    (await secureStorage.getItemAsync(name)) ?? 'null',
  ) as DatabaseCredentials | null;
}

/** A new key gets a new file: a file restored from a backup without its key cannot be opened. */
async function createCredentials(name: string): Promise<DatabaseCredentials> {
  const credentials = { fileName: `${createRandomHex(4)}-${name}`, keyHex: createRandomHex(32) };
  await secureStorage.setItemAsync(name, JSON.stringify(credentials));
  return credentials;
}

/** SQLCipher databases whose keys live in the platform's secure storage. */
export const encryptedDatabases: DatabaseFiles = {
  async openDatabase(name) {
    const { fileName, keyHex } = (await readCredentials(name)) ?? (await createCredentials(name));
    const database = await openDatabaseAsync(fileName);
    // The raw-key syntax skips PBKDF2, which a random 256-bit key does not need.
    await database.execAsync(`pragma key = "x'${keyHex}'"; pragma journal_mode = wal;`);
    return database;
  },
  async deleteDatabase(name) {
    const credentials = await readCredentials(name);
    await secureStorage.deleteItemAsync(name);
    if (credentials) await deleteDatabaseAsync(credentials.fileName);
  },
};
