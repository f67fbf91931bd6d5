import type { DraftChange } from '@aydede/core/records';
import { getSum } from '@aydede/core/statistics';
import { toInstant } from '@aydede/core/time';
import type { LocalStore } from '../database/localStore';
import { createBatchRunner, type ProgressListener } from './batches';
import {
  addUndoPeriod,
  clearLastImport,
  getLastImport,
  listImportedKeys,
  setLastImport,
} from './importHistory';
import { listStoredRows, toRecordKey, type RecordKey } from './storedRows';

export interface BabyChanges {
  babyId: string;
  changes: DraftChange[];
}

/** Writes the records as pending changes, which sync then uploads. Resolves to their number. */
export async function saveImport(
  store: LocalStore,
  babyChanges: readonly BabyChanges[],
  onProgress: ProgressListener,
): Promise<number> {
  const recordCount = getSum(babyChanges.map(({ changes }) => changes.length));
  if (recordCount === 0) return 0;
  const keysByBabyId = new Map<string, RecordKey[]>();
  for (const { babyId, changes } of babyChanges) {
    keysByBabyId.set(babyId, changes.map(toRecordKey).concat(keysByBabyId.get(babyId) ?? []));
  }
  // Stored first, so that an interrupted import can also be undone.
  const startedAt = toInstant(store.clock.getNowMs());
  await setLastImport(store, { startedAt, recordCount }, keysByBabyId);

  const runBatches = createBatchRunner(recordCount, onProgress);
  for (const { babyId, changes } of babyChanges) {
    await runBatches(changes, (batch) => store.writer.saveImportedChanges(babyId, batch));
  }
  return recordCount;
}

/** Deletes the records of the last import, except those edited since. Resolves to their number. */
export async function undoLastImport(
  store: LocalStore,
  onProgress: ProgressListener,
): Promise<number> {
  const lastImport = await getLastImport(store);
  if (!lastImport) return 0;
  const runBatches = createBatchRunner(lastImport.recordCount, onProgress);
  const startAt = toInstant(store.clock.getNowMs());
  let deletedCount = 0;
  for (const babyId of lastImport.babyIds) {
    await runBatches(await listImportedKeys(store, babyId), async (keys) => {
      const uneditedRows = (await listStoredRows(store, babyId, keys)).filter(
        // A record with another author was already in the log, from the co-carer's own import.
        ({ deleted, updatedAt, authorId }) =>
          !deleted && authorId === store.userId && updatedAt < lastImport.startedAt,
      );
      await store.writer.deleteRecords(babyId, uneditedRows);
      deletedCount += uneditedRows.length;
    });
  }
  await addUndoPeriod(store, { startAt, endAt: toInstant(store.clock.getNowMs()) });
  await clearLastImport(store);
  return deletedCount;
}
