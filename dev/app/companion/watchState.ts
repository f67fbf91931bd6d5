import {
  MAX_BATCH_SIZE,
  type CommandBatch,
  type WatchAction,
  type WatchBaby,
  type WatchCommand,
  type WatchSnapshot,
} from '@aydede/core/watch';

/** The watch's side of the protocol. app/targets/watch/WatchState.swift follows it. */
export interface WatchState {
  snapshot?: WatchSnapshot;
  queue: WatchCommand[];
}

/** Commands of another account stay in the queue until that account signs in again. */
export function listPendingCommands({ snapshot, queue }: WatchState): WatchCommand[] {
  return queue.filter(({ userId }) => userId === snapshot?.baby?.userId);
}

export function getNextBatch(state: WatchState): CommandBatch {
  return { commands: listPendingCommands(state).slice(0, MAX_BATCH_SIZE) };
}

function applyPendingCommand(baby: WatchBaby, { id, type, atMs }: WatchCommand): WatchBaby {
  const timer = { id, startMs: atMs, originMs: atMs };
  switch (type) {
    case 'startSleep':
      return { ...baby, sleepTimer: timer, lastWakeMs: undefined };
    case 'stopSleep':
      return { ...baby, sleepTimer: undefined, lastWakeMs: atMs };
    case 'startFeed':
      return { ...baby, feedTimer: timer, lastFeedMs: atMs };
    case 'stopFeed':
      return { ...baby, feedTimer: undefined };
    case 'logDiaper':
      return { ...baby, lastDiaperMs: atMs };
  }
}

/** Returns the snapshot's baby with the pending commands applied. */
export function getDisplayedBaby(state: WatchState): WatchBaby | undefined {
  const baby = state.snapshot?.baby;
  if (!baby) return undefined;
  return listPendingCommands(state)
    .filter(({ babyId }) => babyId === baby.id)
    .reduce(applyPendingCommand, baby);
}

export function enqueueCommand(
  state: WatchState,
  tap: WatchAction & { id: string; atMs: number },
): WatchState {
  const baby = state.snapshot?.baby;
  if (!baby) return state;
  return { ...state, queue: [...state.queue, { ...tap, userId: baby.userId, babyId: baby.id }] };
}

export function applySnapshot(
  state: WatchState,
  snapshot: WatchSnapshot,
  nowMs: number,
): WatchState {
  // A stored snapshot from the future predates a clock correction, so it is not the newer one.
  const storedMs = state.snapshot?.createdAtMs ?? 0;
  if (snapshot.createdAtMs < storedMs && storedMs <= nowMs) return state;
  return {
    snapshot,
    queue: state.queue.filter(({ id }) => !snapshot.acknowledgedIds.includes(id)),
  };
}
