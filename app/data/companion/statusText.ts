import { getRunningFeed, getRunningSleep, isFeedPaused } from '@aydede/core/care';
import type { CareEvent } from '@aydede/core/records';
import { DAY_MS } from '@aydede/core/time';
import { formatEventTitle } from '@/locales/careEventText';
import { formatTime } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { BabyState } from './companionState';

const t = i18n.getFixedT(null, 'companion');

/** A feed comes first: it is the shorter timer, and the one that the parent is watching. */
export function listRunningEvents({ status }: BabyState): CareEvent[] {
  return [getRunningFeed(status), getRunningSleep(status)].filter((event) => event !== null);
}

export function formatTimerTitle(event: CareEvent): string {
  return isFeedPaused(event) ? t('feedPaused') : formatEventTitle(event);
}

/** Returns when the clock time of `instant` becomes ambiguous without a date. */
export function getClockTimeExpiryMs(instant: string): number {
  return Date.parse(instant) + DAY_MS;
}

/** Returns lines such as "Last feed 13:00" for the feed and the diaper of the last 24 hours. */
export function formatRecentCare({ baby, status }: BabyState, nowMs: number): string[] {
  return (['lastFeed', 'lastDiaper'] as const).flatMap((key) => {
    const event = status[key];
    if (!event || nowMs >= getClockTimeExpiryMs(event.startAt)) return [];
    return t(key, { time: formatTime(event.startAt, baby.timeZone) });
  });
}
