import type { Session, User, UserUpdate } from '@aydede/core/auth';
import { getServices } from '@/platform/services';
import { useBabiesStore } from '@/stores/babies';
import { useSessionStore } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';
import { getDatabaseName, openAccount, type Account } from '../account';
import { ACCOUNT_SCOPE } from '../database/documentStore';
import { queryClient } from '../queryClient';
import { clearUnencryptedData } from './deviceCleanup';

const SESSION_KEY = 'session';
const USER_KEY = 'user';

function persistSession(session: Session): Promise<void> {
  return getServices().secureStorage.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

async function activateSession(session: Session, isRestored: boolean): Promise<void> {
  const account = await openAccount(session, {
    onRenewed: persistSession,
    onRefused: endSession,
  });
  const cachedUser = isRestored
    ? await account.documents.getDocument<User>(ACCOUNT_SCOPE, USER_KEY)
    : null;
  useSyncStore.setState({ isOffline: false });
  useSessionStore.setState({ account, user: cachedUser ?? session.user, wasExpired: false });
  account.realtime.messages.subscribe(({ type }) => {
    // A failed refresh is repeated by the `ready` message of the next connection.
    if (type === 'ready' || type === 'account.changed') refreshUser(account).catch(() => undefined);
  });
}

/** Opens the stored session, if there is one. Needs no network. */
export async function restoreSession(): Promise<void> {
  const storedSession = await getServices().secureStorage.getItemAsync(SESSION_KEY);
  if (!storedSession) return;
  useSessionStore.setState({ isRestoring: true });
  try {
    await activateSession(JSON.parse(storedSession) as Session, true);
  } finally {
    useSessionStore.setState({ isRestoring: false });
  }
}

export async function startSession(session: Session): Promise<void> {
  await persistSession(session);
  await activateSession(session, false);
}

/** Returns to Sign-in. The local database survives unless `reason` is `deleted`. */
export async function endSession(reason: 'signedOut' | 'expired' | 'deleted'): Promise<void> {
  const { account } = useSessionStore.getState();
  if (!account) return;
  const { secureStorage, databases } = getServices();
  useSessionStore.setState({ account: null, user: null, wasExpired: reason === 'expired' });
  useBabiesStore.setState(useBabiesStore.getInitialState());
  await secureStorage.deleteItemAsync(SESSION_KEY);
  await account.close();
  queryClient.clear();
  await clearUnencryptedData();
  if (reason === 'deleted') await databases.deleteDatabase(getDatabaseName(account.userId));
}

async function storeUser({ documents }: Account, user: User): Promise<void> {
  useSessionStore.setState({ user });
  await documents.setDocument(ACCOUNT_SCOPE, USER_KEY, user);
}

export async function refreshUser(account: Account): Promise<void> {
  await storeUser(account, (await account.api.get<User>('/me')).data);
}

export async function updateUser(account: Account, update: UserUpdate): Promise<void> {
  await storeUser(account, (await account.api.patch<User>('/me', update)).data);
}
