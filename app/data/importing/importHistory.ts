import { ACCOUNT_SCOPE } from '../database/documentStore';
import type { LocalStore } from '../database/localStore';
import type { RecordKey } from './storedRows';

const LAST_IMPORT_KEY = 'import/last';
const IMPORTED_KEYS_KEY = 'import/recordKeys';
const UNDO_PERIODS_KEY = 'import/undoPeriods';

/** The most recent import on this device, which can be undone. */
export interface LastImport {
  startedAt: string;
  recordCount: number;
  babyIds: string[];
}

/** The span of the `updatedAt` values of the tombstones that one Undo wrote. */
export interface UndoPeriod {
  startAt: string;
  endAt: string;
}

export function getLastImport({ documents }: LocalStore): Promise<LastImport | null> {
  return documents.getDocument(ACCOUNT_SCOPE, LAST_IMPORT_KEY);
}

export async function listImportedKeys(store: LocalStore, babyId: string): Promise<RecordKey[]> {
  return (await store.documents.getDocument<RecordKey[]>(babyId, IMPORTED_KEYS_KEY)) ?? [];
}

export async function clearLastImport(store: LocalStore): Promise<void> {
  const lastImport = await getLastImport(store);
  await store.documents.deleteDocument(ACCOUNT_SCOPE, LAST_IMPORT_KEY);
  for (const babyId of lastImport?.babyIds ?? []) {
    await store.documents.deleteDocument(babyId, IMPORTED_KEYS_KEY);
  }
}

export async function setLastImport(
  store: LocalStore,
  summary: Omit<LastImport, 'babyIds'>,
  keysByBabyId: Map<string, RecordKey[]>,
): Promise<void> {
  await clearLastImport(store);
  const lastImport: LastImport = { ...summary, babyIds: [...keysByBabyId.keys()] };
  await store.documents.setDocument(ACCOUNT_SCOPE, LAST_IMPORT_KEY, lastImport);
  for (const [babyId, keys] of keysByBabyId) {
    await store.documents.setDocument(babyId, IMPORTED_KEYS_KEY, keys);
  }
}

export async function listUndoPeriods({ documents }: LocalStore): Promise<UndoPeriod[]> {
  return (await documents.getDocument<UndoPeriod[]>(ACCOUNT_SCOPE, UNDO_PERIODS_KEY)) ?? [];
}

export async function addUndoPeriod(store: LocalStore, period: UndoPeriod): Promise<void> {
  const periods = [...(await listUndoPeriods(store)), period];
  await store.documents.setDocument(ACCOUNT_SCOPE, UNDO_PERIODS_KEY, periods);
}
