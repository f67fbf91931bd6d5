import { getFeedAction, getSleepAction, toWatchStatus, type WatchAction } from '@aydede/core/watch';
import { TIMER_NOTIFICATION_PREFIX } from '@/constants/notifications';
import { formatTime } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { BabyState, CompanionState } from './companionState';
import { formatRecentCare, formatTimerTitle, listRunningEvents } from './statusText';

export interface TimerNotification {
  id: string;
  title: string;
  body: string;
  actions: { label: string; command: WatchAction & { userId: string; babyId: string } }[];
}

const t = i18n.getFixedT(null, 'companion');

function createNotification(babyState: BabyState, nowMs: number): TimerNotification {
  const { userId, baby, status } = babyState;
  const timerLines = listRunningEvents(babyState).map((event) =>
    t('timerStarted', {
      title: formatTimerTitle(event),
      time: formatTime(event.startAt, baby.timeZone),
    }),
  );
  const watchStatus = toWatchStatus(status);
  const actions: WatchAction[] = [
    getSleepAction(watchStatus),
    getFeedAction(watchStatus),
    { type: 'logDiaper', diaper: 'wet' },
  ];
  return {
    id: `${TIMER_NOTIFICATION_PREFIX}${baby.id}`,
    title: baby.name,
    body: [...timerLines, ...formatRecentCare(babyState, nowMs)].join('\n'),
    actions: actions.map((action) => ({
      label: t(action.type === 'logDiaper' ? 'labels.wetDiaper' : `labels.${action.type}`),
      command: { ...action, userId, babyId: baby.id },
    })),
  };
}

export function createTimerNotifications(state: CompanionState): TimerNotification[] {
  return state.babies
    .filter((babyState) => listRunningEvents(babyState).length > 0)
    .map((babyState) => createNotification(babyState, state.createdAtMs));
}
