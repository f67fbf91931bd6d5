import { Emitter } from '@/data/emitter';
import type {
  DeviceNotification,
  NotificationPermission,
  PushGateway,
} from '@/platform/push/types';

const STORAGE_KEY = 'pendingNotifications';
const POLL_INTERVAL_MS = 5000;

function readPending(): DeviceNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as DeviceNotification[];
}

function replacePending(id: string, replacements: DeviceNotification[]): void {
  const others = readPending().filter((notification) => notification.id !== id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...others, ...replacements]));
}

async function getPermission(): Promise<NotificationPermission> {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser cannot schedule notifications, so this one delivers them while its tab is open. */
export function createBrowserPushGateway(): PushGateway {
  const taps = new Emitter<string>();

  setInterval(() => {
    for (const { id, text } of readPending().filter(({ at }) => Date.parse(at) <= Date.now())) {
      replacePending(id, []);
      new Notification(text.title, { body: text.body, tag: id }).onclick = () => taps.emit(id);
    }
  }, POLL_INTERVAL_MS);

  return {
    schedule: async (id, at, text) => replacePending(id, [{ id, at, text }]),
    cancel: async (id) => replacePending(id, []),
    registerDevice: () => Notification.requestPermission().then(getPermission),
    getPermission,
    listNotifications: async () => readPending(),
    subscribeToTaps: (onTap) => taps.subscribe(onTap),
  };
}
