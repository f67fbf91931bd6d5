import { watchSnapshotSchema, type WatchAction } from '@aydede/core/watch';
import { create } from 'zustand';
import { createId } from '@/data/ids';
import { openWatchChannel } from './watchChannel';
import { applySnapshot, enqueueCommand, getNextBatch, type WatchState } from './watchState';

const STORAGE_KEY = 'watchState';
const REFRESH_INTERVAL_MS = 20_000;

const batchChannel = openWatchChannel('toPhone');
const snapshotChannel = openWatchChannel('toWatch');

export const useWatchStore = create<WatchState & { isPhoneUnreachable: boolean }>(() => ({
  queue: [],
  isPhoneUnreachable: false,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
}));
useWatchStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

function sendPendingCommands(): void {
  const state = useWatchStore.getState();
  if (!state.isPhoneUnreachable) batchChannel.sendMessage(getNextBatch(state));
}

export function submitAction(action: WatchAction): void {
  const tap = { ...action, id: createId(), atMs: Date.now() };
  useWatchStore.setState((state) => enqueueCommand(state, tap));
  sendPendingCommands();
}

export function setPhoneUnreachable(isPhoneUnreachable: boolean): void {
  useWatchStore.setState({ isPhoneUnreachable });
  sendPendingCommands();
}

/** Returns the function that stops the periodic refresh. */
export function connectToPhone(): () => void {
  snapshotChannel.setMessageHandler((message) => {
    if (useWatchStore.getState().isPhoneUnreachable) return;
    const snapshot = watchSnapshotSchema.parse(message);
    useWatchStore.setState((state) => applySnapshot(state, snapshot, Date.now()));
  });
  sendPendingCommands();
  const timer = setInterval(sendPendingCommands, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}
