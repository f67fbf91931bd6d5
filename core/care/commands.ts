import type { BreastSide, CareEvent, DiaperType } from '../records';
import { toInstant } from '../time';
import { continueFeed, getNextSide, pauseFeed, type CareEventDraft } from './breastFeed';
import { getDefaultSleepType, getTimerInterval } from './sleepTimer';

/** The latest event of each quick-log category; a running timer takes precedence. */
export interface CareStatus {
  lastSleep: CareEvent | null;
  lastBreastFeed: CareEvent | null;
  /** The latest breast, bottle or solid feed. */
  lastFeed: CareEvent | null;
  lastDiaper: CareEvent | null;
}

type TimerStatus = Pick<CareStatus, 'lastSleep' | 'lastBreastFeed'>;

export type CareAction =
  | { type: 'startSleep' }
  | { type: 'stopSleep' }
  | { type: 'startFeed' }
  | { type: 'stopFeed' }
  | { type: 'pauseFeed' }
  | { type: 'continueFeed'; side: BreastSide }
  | { type: 'logDiaper'; diaper: DiaperType };

/** A quick-log action tapped at `atMs`; `id` becomes the id of the event that it creates. */
export type CareCommand = CareAction & { id: string; atMs: number };

export function getRunningSleep({ lastSleep }: TimerStatus): CareEvent | null {
  return lastSleep && !lastSleep.endAt ? lastSleep : null;
}

export function getRunningFeed({ lastBreastFeed }: TimerStatus): CareEvent | null {
  return lastBreastFeed && !lastBreastFeed.endAt ? lastBreastFeed : null;
}

export function stopTimer(event: CareEventDraft, atMs: number): CareEventDraft {
  if (event.type !== 'breast' || !event.segments?.length) {
    return { ...event, endAt: toInstant(getTimerInterval(event, atMs).endMs) };
  }
  // A feed that is stopped while paused ended when the pause began.
  const paused = pauseFeed(event, atMs);
  return { ...paused, endAt: paused.segments?.at(-1)?.endAt };
}

/** Returns the event to save for `command`, or null if `status` makes it a no-op. */
export function applyCareCommand(
  command: CareCommand,
  status: TimerStatus,
  timeZone: string,
): CareEventDraft | null {
  const { id, atMs } = command;
  const startAt = toInstant(atMs);
  const sleep = getRunningSleep(status);
  const feed = getRunningFeed(status);
  switch (command.type) {
    case 'startSleep':
      return sleep ? null : { id, type: getDefaultSleepType(atMs, timeZone), startAt };
    case 'stopSleep':
      return sleep && stopTimer(sleep, atMs);
    case 'startFeed': {
      const side = getNextSide(status.lastBreastFeed);
      return feed ? null : { id, type: 'breast', startAt, side, segments: [{ side, startAt }] };
    }
    case 'stopFeed':
      return feed && stopTimer(feed, atMs);
    case 'pauseFeed':
      return feed && pauseFeed(feed, atMs);
    case 'continueFeed':
      return feed && continueFeed(feed, command.side, atMs);
    case 'logDiaper':
      return { id, type: 'diaper', startAt, diaper: command.diaper };
  }
}
