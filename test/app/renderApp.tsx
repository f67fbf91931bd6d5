import { addDaysToDate } from '@aydede/core/time';
import { afterEach, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '@/App';
import { endSession, startSession } from '@/data/auth/session';
import { bootstrapApp } from '@/data/bootstrap';
import { openLocalStore } from '@/data/database/localStore';
import { createBaseServices } from '@/platform/base/phone';
import { createInMemoryBackend } from '../fakes/inMemoryBackend';
import { createFakeAccountServices } from '../fakes/services/account';
import { createFakeCompanionServices } from '../fakes/services/companion';
import { createFakeDocumentsServices } from '../fakes/services/documents';
import { createFakePhotosServices } from '../fakes/services/photos';
import { createFakePushServices } from '../fakes/services/push';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

const CREATED_AT = '2026-01-01T00:00:00.000Z';
const USER = {
  id: 'user-1',
  email: 'elif@example.com',
  displayName: 'Elif',
  language: 'en',
  timeZone: 'Europe/Istanbul',
  plan: 'free',
  trialEndsAt: null,
  storageUsedBytes: 0,
  createdAt: CREATED_AT,
};
const TOKEN_PAYLOAD = Buffer.from(JSON.stringify({ exp: Date.UTC(2099, 0) / 1000 })).toString(
  'base64url',
);

export const SESSION = {
  user: USER,
  token: `header.${TOKEN_PAYLOAD}.signature`,
  refreshToken: 'refresh',
};

class IdleWebSocket {
  addEventListener() {}
  close() {}
}

afterEach(async () => {
  await act(() => endSession('signedOut'));
  jest.useRealTimers();
});

/**
 * Renders the whole app, signed in with one baby, on real SQLite and the in-memory backend.
 * Timers are fake and start at the instant `now`; `changes` are stored before the app opens.
 */
export async function renderApp({
  now = '2026-06-15T14:00:00+03:00',
  changes = [],
  baby: profile = {},
  services: overrides = {},
} = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const baby = {
    id: 'baby-1',
    name: 'Defne',
    sex: 'f',
    birthDate: addDaysToDate(now.slice(0, 10), -168),
    timeZone: USER.timeZone,
    ownerId: USER.id,
    createdAt: CREATED_AT,
    members: [
      { userId: USER.id, displayName: USER.displayName, role: 'owner', joinedAt: CREATED_AT },
    ],
    ...profile,
  };
  const backend = createInMemoryBackend({ user: USER, babies: [baby] });
  axios.defaults.adapter = backend.adapter;
  globalThis.WebSocket = IdleWebSocket;

  const database = await createSqlJsDatabase();
  await (await openLocalStore(database, USER.id)).writer.saveChanges(baby.id, changes);
  const services = {
    ...createBaseServices('https://api.test'),
    ...createFakeAccountServices(),
    ...createFakeCompanionServices(),
    ...createFakeDocumentsServices(),
    ...createFakePhotosServices(),
    ...createFakePushServices(),
    secureStorage: {
      getItemAsync: async () => null,
      setItemAsync: async () => undefined,
      deleteItemAsync: async () => undefined,
    },
    databases: { openDatabase: async () => database, deleteDatabase: jest.fn() },
    ...overrides,
  };
  await bootstrapApp(services);
  await startSession(SESSION);
  render(<App services={services} />);
  await screen.findByTestId('quick-sleep');
  return { baby, backend, database, services };
}
