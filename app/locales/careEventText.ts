import {
  getElapsedMs,
  getSideDurationsMs,
  isFeedPaused,
  type CareEventDraft,
  type DayTotals,
} from '@aydede/core/care';
import { isRunning, isSleep } from '@aydede/core/records';
import { MINUTE_MS } from '@aydede/core/time';
import { formatDuration } from './format';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'care');

export function formatEventTitle({ type, side, diaper, milk }: CareEventDraft): string {
  if (type === 'breast' && side) return t(`breastTitles.${side}`);
  if (type === 'diaper' && diaper) return t(`diaperTitles.${diaper}`);
  if (type === 'bottle' && milk) return t(`bottleTitles.${milk}`);
  return t(`types.${type}`);
}

function formatEventDuration(durationMs: number): string {
  return durationMs < MINUTE_MS ? t('underOneMinute') : formatDuration(durationMs);
}

/** Returns the duration, amount or food of `event`; empty if it has none. */
export function formatEventDetail(event: CareEventDraft): string {
  if (isRunning(event)) return t(isFeedPaused(event) ? 'paused' : 'running');
  if (isSleep(event)) return formatEventDuration(getElapsedMs(event, Date.now()));
  if (event.type === 'breast') {
    const { L, R } = getSideDurationsMs(event, Date.now());
    const hasSideTimes = event.side === 'both' && event.segments;
    return hasSideTimes
      ? t('sideDurations', { left: formatEventDuration(L), right: formatEventDuration(R) })
      : formatEventDuration(L + R);
  }
  return typeof event.amountMl === 'number' ? `${event.amountMl} ml` : (event.food ?? '');
}

export function formatDayTotals({ sleepMs, feedCount, diaperCount }: DayTotals): string {
  return (
    [
      t('totals.sleep', { duration: formatDuration(sleepMs) }),
      t('totals.feeds', { count: feedCount }),
      t('totals.diapers', { count: diaperCount }),
    ]
      // No-break spaces let the line wrap only between totals.
      .map((total) => total.replaceAll(' ', '\u00a0'))
      .join(' · ')
  );
}
