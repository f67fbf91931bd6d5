import type { Session } from '@aydede/core/auth';
import type { AxiosInstance } from 'axios';
import { getServices } from '@/platform/services';
import { getSelectedBaby, useBabiesStore } from '@/stores/babies';
import { createAuthenticatedClient, createPublicClient } from './api/httpClient';
import { RealtimeClient } from './api/realtimeClient';
import { TokenManager, type SessionCallbacks } from './api/tokenManager';
import { loadCachedBabies } from './babies/babyCache';
import { createCareStatusQuery } from './care/careQueries';
import { openLocalStore, type LocalStore } from './database/localStore';
import { invalidateRecordQueries, queryClient } from './queryClient';
import { SyncScheduler } from './sync/syncScheduler';

/** Everything that belongs to the signed-in user: the local store and the connections. */
export interface Account extends LocalStore {
  api: AxiosInstance;
  tokens: TokenManager;
  realtime: RealtimeClient;
  sync: SyncScheduler;
}

export interface OpenAccount extends Account {
  close(): Promise<void>;
}

/** Each account has its own file, so another user on this phone neither sees nor sends its data. */
export function getDatabaseName(userId: string): string {
  return `aydede-${userId}.db`;
}

export async function openAccount(
  session: Session,
  callbacks: SessionCallbacks,
): Promise<OpenAccount> {
  const { apiUrl, databases } = getServices();
  const database = await databases.openDatabase(getDatabaseName(session.user.id));
  const store = await openLocalStore(database, session.user.id);
  await loadCachedBabies(store);
  store.recordEvents.subscribe(invalidateRecordQueries);
  // Lets Home's first frame include the quick buttons.
  const baby = getSelectedBaby(useBabiesStore.getState());
  if (baby) await queryClient.prefetchQuery(createCareStatusQuery(store.reader, baby.id));

  const abortController = new AbortController();
  const tokens = new TokenManager(session, {
    ...callbacks,
    publicClient: createPublicClient(apiUrl, abortController.signal),
    getServerNowMs: () => store.clock.getNowMs(),
  });
  const api = createAuthenticatedClient(apiUrl, tokens, abortController.signal);
  const realtime = new RealtimeClient(apiUrl, tokens);
  const connectedStore = { ...store, api, tokens, realtime };
  const sync = new SyncScheduler(connectedStore);
  return {
    ...connectedStore,
    sync,
    async close() {
      sync.stop();
      realtime.close();
      abortController.abort();
      await database.closeAsync();
    },
  };
}
