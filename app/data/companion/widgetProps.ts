import type { CareEvent } from '@aydede/core/records';
import type { SleepPrediction } from '@aydede/core/sleep';
import { toWatchTimer } from '@aydede/core/watch';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { COLORS } from '@/constants/theme';
import { formatTime, formatTimer } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type {
  StatusWidgetProps,
  TimerActivityProps,
  WidgetPalette,
  WidgetReadout,
} from '@/widgets/types';
import type { BabyState, CompanionState } from './companionState';
import {
  formatRecentCare,
  formatTimerTitle,
  getClockTimeExpiryMs,
  listRunningEvents,
} from './statusText';

/** The rows that fit the height limit of a Live Activity. */
const MAX_ACTIVITY_TIMERS = 3;

const PALETTE: WidgetPalette = {
  text: COLORS.white,
  mutedText: `${COLORS.white}CC`,
  panel: COLORS.panel,
  sky: Object.values(COLORS.sky),
};

const t = i18n.getFixedT(null, 'companion');

function createTimerReadout({ baby }: BabyState, event: CareEvent): WidgetReadout {
  const { originMs, pausedAtMs } = toWatchTimer(event);
  return {
    babyName: baby.name,
    label: formatTimerTitle(event),
    symbol: event.type === 'breast' ? 'heart.fill' : 'moon.fill',
    color: EVENT_APPEARANCE[event.type].color,
    value: pausedAtMs === undefined ? originMs : formatTimer(pausedAtMs - originMs),
  };
}

function listTimerReadouts(babyState: BabyState): WidgetReadout[] {
  return listRunningEvents(babyState).map((event) => createTimerReadout(babyState, event));
}

/** Returns null if no timer is running. */
export function createActivityProps({ babies }: CompanionState): TimerActivityProps | null {
  const [first, ...others] = babies.flatMap(listTimerReadouts).slice(0, MAX_ACTIVITY_TIMERS);
  return first ? { palette: PALETTE, timers: [first, ...others] } : null;
}

function createAwakeReadout(
  { baby, status }: BabyState,
  nextSleep: SleepPrediction | null,
  atMs: number,
): WidgetReadout | undefined {
  const createReadout = (label: string, instant: string): WidgetReadout => ({
    babyName: baby.name,
    label,
    symbol: 'cloud.sun.fill',
    color: COLORS.sleep,
    value: formatTime(instant, baby.timeZone),
  });
  if (nextSleep && atMs < Date.parse(nextSleep.latest)) {
    return createReadout(t(`nextSleep.${nextSleep.kind}`), nextSleep.at);
  }
  const wokeAt = status.lastSleep?.endAt;
  if (!wokeAt || atMs >= getClockTimeExpiryMs(wokeAt)) return undefined;
  return createReadout(t('awakeSince'), wokeAt);
}

function createWidgetProps(
  babyState: BabyState | undefined,
  nextSleep: SleepPrediction | null,
  atMs: number,
): StatusWidgetProps {
  if (!babyState) return { palette: PALETTE, lines: [t('tapToLog')] };
  const readout = listTimerReadouts(babyState)[0] ?? createAwakeReadout(babyState, nextSleep, atMs);
  const lines = formatRecentCare(babyState, atMs);
  if (readout) return { palette: PALETTE, readout, lines };
  return { palette: PALETTE, lines: lines.length > 0 ? lines : [t('tapToLog')] };
}

/** Returns an entry for now and one for each expiry, since the app may not run again before it. */
export function createWidgetTimeline(
  { createdAtMs, selectedBaby }: CompanionState,
  nextSleep: SleepPrediction | null,
): { date: Date; props: StatusWidgetProps }[] {
  const { lastSleep, lastFeed, lastDiaper } = selectedBaby?.status ?? {};
  const expiryTimesMs = [lastSleep?.endAt, lastFeed?.startAt, lastDiaper?.startAt]
    .flatMap((instant) => (instant ? getClockTimeExpiryMs(instant) : []))
    .concat(nextSleep ? Date.parse(nextSleep.latest) : [])
    .filter((expiryMs) => expiryMs > createdAtMs)
    .sort((first, second) => first - second);
  return [createdAtMs, ...expiryTimesMs].map((atMs) => ({
    date: new Date(atMs),
    props: createWidgetProps(selectedBaby, nextSleep, atMs),
  }));
}
