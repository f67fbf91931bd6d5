import { getActiveMs, getRunningFeed, getRunningSleep, type CareStatus } from '../care';
import type { CareEvent, DiaperType } from '../records';
import type { WatchBaby, WatchTimer } from './protocol';

export type WatchStatus = Omit<WatchBaby, 'id' | 'userId' | 'name'>;

/** The part of a command that a button determines. */
export type WatchAction =
  | { type: 'startSleep' | 'startFeed' }
  | { type: 'stopSleep' | 'stopFeed'; timer: WatchTimer }
  | { type: 'logDiaper'; diaper: DiaperType };

function parseOptionalInstant(instant: string | null | undefined): number | undefined {
  return instant ? Date.parse(instant) : undefined;
}

/** Describes the running `event` so that a display can count without further updates. */
export function toWatchTimer(event: CareEvent): WatchTimer {
  const lastSegment = event.segments?.at(-1) ?? event;
  const lastChangeMs = Date.parse(lastSegment.endAt ?? lastSegment.startAt);
  return {
    id: event.id,
    startMs: Date.parse(event.startAt),
    originMs: lastChangeMs - getActiveMs(event, lastChangeMs),
    pausedAtMs: parseOptionalInstant(lastSegment.endAt),
  };
}

export function toWatchStatus(status: CareStatus): WatchStatus {
  const sleep = getRunningSleep(status);
  const feed = getRunningFeed(status);
  return {
    sleepTimer: sleep ? toWatchTimer(sleep) : undefined,
    feedTimer: feed ? toWatchTimer(feed) : undefined,
    lastWakeMs: parseOptionalInstant(status.lastSleep?.endAt),
    lastFeedMs: parseOptionalInstant(status.lastFeed?.startAt),
    lastDiaperMs: parseOptionalInstant(status.lastDiaper?.startAt),
  };
}

export function getSleepAction({ sleepTimer }: WatchStatus): WatchAction {
  return sleepTimer ? { type: 'stopSleep', timer: sleepTimer } : { type: 'startSleep' };
}

export function getFeedAction({ feedTimer }: WatchStatus): WatchAction {
  return feedTimer ? { type: 'stopFeed', timer: feedTimer } : { type: 'startFeed' };
}
