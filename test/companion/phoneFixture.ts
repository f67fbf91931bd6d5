import { MINUTE_MS, toInstant } from '@aydede/core/time';
import { parseCommandBatch, toWatchStatus } from '@aydede/core/watch';
import { readAcknowledgedIds, storeCommands } from '@/data/companion/commandInbox';
import { openLocalStore } from '@/data/database/localStore';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

export const USER_ID = 'user-1';
export const BABY = { id: 'baby-1', timeZone: 'Europe/Istanbul' };

const BASE_MS = Date.parse('2026-06-15T13:00:00+03:00');

/** `minute` counts from 13:00 in Istanbul. */
export const getTimeMs = (minute) => BASE_MS + minute * MINUTE_MS;
export const getInstant = (minute) => toInstant(getTimeMs(minute));

/** A phone's local store on real SQLite, with the phone's side of the watch protocol. */
export async function createPhone() {
  const store = await openLocalStore(await createSqlJsDatabase(), USER_ID);
  return {
    store,
    receiveBatch: (batch) => storeCommands(store, [BABY], parseCommandBatch(batch)),
    listEvents: () => store.reader.listRecords(BABY.id, 'careEvent'),
    createSnapshot: async (createdAtMs) => ({
      createdAtMs,
      acknowledgedIds: await readAcknowledgedIds(store),
      baby: {
        id: BABY.id,
        userId: USER_ID,
        ...toWatchStatus(await store.reader.getCareStatus(BABY.id)),
      },
    }),
  };
}
