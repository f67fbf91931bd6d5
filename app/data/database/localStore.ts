import { Outbox } from '../sync/outbox';
import { ServerClock } from '../sync/serverClock';
import { DocumentStore } from './documentStore';
import { migrateDatabase } from './migrations';
import { RecordReader } from './recordReader';
import { RecordTable } from './recordTable';
import { RecordWriter } from './recordWriter';
import type { SqlDatabase } from './sqlDatabase';

/** Migrates one account's `database` and returns the objects that read and write it. */
export async function openLocalStore(
  database: SqlDatabase,
  userId: string,
  getDeviceNowMs = () => Date.now(),
) {
  await migrateDatabase(database);
  const documents = new DocumentStore(database);
  const clock = new ServerClock(documents, getDeviceNowMs);
  await clock.loadOffset();
  const table = new RecordTable(database);
  return {
    userId,
    database,
    documents,
    clock,
    reader: new RecordReader(database),
    writer: new RecordWriter(table, userId, () => clock.getNowMs()),
    outbox: new Outbox(table),
    recordEvents: table.events,
    async deleteBabyData(babyId: string): Promise<void> {
      // The cursor goes first: a cursor without its records would hide them from later syncs.
      await documents.deleteBabyDocuments(babyId);
      await table.deleteBabyRows(babyId);
    },
  };
}

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;
