import { getDayInterval, getMinuteOfDay, type Interval } from '../time';

const LAST_MINUTE = 24 * 60 - 1;

export interface TimelineOptions {
  date: string;
  timeZone: string;
  /** Shorter entries are drawn this long, so that they can be tapped. */
  minBlockMinutes: number;
}

/** The part of `entry` that falls on one day, in wall-clock minutes since midnight. */
export interface TimelineBlock<Entry> {
  entry: Entry;
  startMinute: number;
  endMinute: number;
}

/** `entries` must overlap `date`. */
export function listTimelineBlocks<Entry extends Interval>(
  entries: readonly Entry[],
  { date, timeZone, minBlockMinutes }: TimelineOptions,
): TimelineBlock<Entry>[] {
  const day = getDayInterval(date, timeZone);

  function getClampedMinute(epochMs: number): number {
    if (epochMs < day.startMs) return 0;
    return epochMs >= day.endMs ? LAST_MINUTE : getMinuteOfDay(epochMs, timeZone);
  }

  return entries.map((entry) => {
    const startMinute = Math.min(getClampedMinute(entry.startMs), LAST_MINUTE - minBlockMinutes);
    const endMinute = Math.max(getClampedMinute(entry.endMs), startMinute + minBlockMinutes);
    return { entry, startMinute, endMinute };
  });
}
