import { getDefaultSleepType, getTimerInterval, isSleepOverdue } from '../care';
import { isSleep, type CareEvent } from '../records';
import type { Interval } from '../time';

/** A care event, or a bare span whose type then follows from its start time. */
export type SleepEntry = Pick<CareEvent, 'startAt' | 'endAt'> & Partial<Pick<CareEvent, 'type'>>;

export interface SleepInterval extends Interval {
  isNight: boolean;
  isRunning: boolean;
}

/**
 * Lists the sleeps among `entries` that have started by `nowMs`, in order of start. An overdue
 * timer is omitted, because its real end is unknown.
 */
export function listSleepIntervals(
  entries: readonly SleepEntry[],
  timeZone: string,
  nowMs: number,
): SleepInterval[] {
  const sleeps: SleepInterval[] = [];
  for (const entry of entries) {
    if (entry.type && !isSleep({ type: entry.type })) continue;
    const { startMs, endMs } = getTimerInterval(entry, nowMs);
    if (startMs > nowMs || isSleepOverdue(entry, nowMs)) continue;
    const type = entry.type ?? getDefaultSleepType(startMs, timeZone);
    sleeps.push({ startMs, endMs, isNight: type === 'sleep_night', isRunning: !entry.endAt });
  }
  return sleeps.sort((first, second) => first.startMs - second.startMs);
}
