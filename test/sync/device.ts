import { openLocalStore } from '@/data/database/localStore';
import { syncBaby } from '@/data/sync/syncBaby';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { getSuccessBody } from '../support/apiClient';

class InjectedFault extends Error {}

/** The app's local store and sync code for `user`, with injectable faults and a skewed clock. */
export async function createDevice(user, baby, getNowMs = () => Date.now()) {
  const database = await createSqlJsDatabase();
  const runStatement = database.runAsync;
  const sentRequests = [];
  const postRequest = async (request) => getSuccessBody(await user.api.post('/sync', request));

  const device = {
    database,
    getNowMs,
    store: await openLocalStore(database, user.id, getNowMs),
    listEvents: () => device.store.reader.listRecords(baby.id, 'careEvent'),
    saveEvent: (event) => device.store.writer.saveRecord(baby.id, 'careEvent', event),

    async restart() {
      device.store = await openLocalStore(database, user.id, getNowMs);
    },

    /** Delivers an earlier request again, as a slow network or a proxy can. */
    async replayRequest(index) {
      if (sentRequests.length > 0) await postRequest(sentRequests[index % sentRequests.length]);
    },

    /** `onInFlight` runs once, between the first request and its reply. */
    async sync({ fault = 'none', onInFlight = undefined } = {}) {
      let inFlightCallback = onInFlight;
      async function sendRequest(request) {
        sentRequests.push(request);
        if (fault === 'lostRequest') throw new InjectedFault();
        const reply = await postRequest(request);
        await inFlightCallback?.();
        inFlightCallback = undefined;
        if (fault === 'lostReply') throw new InjectedFault();
        return reply;
      }
      database.runAsync = (sql, parameters) =>
        fault === 'crashBeforeCursor' && parameters.includes('syncCursor')
          ? Promise.reject(new InjectedFault())
          : runStatement(sql, parameters);
      await syncBaby(device.store, sendRequest, baby.id).catch((error) => {
        if (!(error instanceof InjectedFault)) throw error;
      });
      database.runAsync = runStatement;
    },
  };
  return device;
}

/** Two rounds: the first pushes every device's changes and the second pulls them. */
export async function syncDevices(devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}
