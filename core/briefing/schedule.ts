import { addDaysToDate, getLocalDate, getLocalTime } from '../time';

export const BRIEFING_TIME = '09:00';

/** Returns the date of the latest briefing that is due: yesterday's until 09:00, then today's. */
export function getDueBriefingDate(nowMs: number, timeZone: string): string {
  const today = getLocalDate(nowMs, timeZone);
  return getLocalTime(nowMs, timeZone) < BRIEFING_TIME ? addDaysToDate(today, -1) : today;
}
