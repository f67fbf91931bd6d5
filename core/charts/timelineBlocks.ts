import { getTimerInterval, type CareEventDraft } from '../care';
import { isRunning } from '../records';
import { getDayInterval, getMinuteOfDay } from '../time';

const LAST_MINUTE = 24 * 60 - 1;

export interface TimelineOptions {
  date: string;
  timeZone: string;
  nowMs: number;
  /** Shorter events are drawn this long, so that they can be tapped. */
  minBlockMinutes: number;
}

/** The part of `event` that falls on one day, in wall-clock minutes since midnight. */
export interface TimelineBlock {
  event: CareEventDraft;
  startMinute: number;
  endMinute: number;
}

/** `events` must overlap `date`. */
export function listTimelineBlocks(
  events: readonly CareEventDraft[],
  { date, timeZone, nowMs, minBlockMinutes }: TimelineOptions,
): TimelineBlock[] {
  const day = getDayInterval(date, timeZone);

  function getClampedMinute(epochMs: number): number {
    if (epochMs < day.startMs) return 0;
    return epochMs >= day.endMs ? LAST_MINUTE : getMinuteOfDay(epochMs, timeZone);
  }

  return events.map((event) => {
    const openEndMs = isRunning(event) ? nowMs : Date.parse(event.startAt);
    const { startMs, endMs } = getTimerInterval(event, openEndMs);
    const startMinute = Math.min(getClampedMinute(startMs), LAST_MINUTE - minBlockMinutes);
    const endMinute = Math.max(getClampedMinute(endMs), startMinute + minBlockMinutes);
    return { event, startMinute, endMinute };
  });
}
