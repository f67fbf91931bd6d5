import { getLastSide, getActiveMs, getRunningFeed, type CareStatus } from '@aydede/core/care';
import { useTranslation } from 'react-i18next';
import { useQuickLog } from '@/hooks/care/useQuickLog';
import { formatTimeAgo } from '@/locales/format';
import { QuickTile } from './QuickTile';

export function FeedTile({ status }: { status: CareStatus }) {
  const { t } = useTranslation('care');
  const { runAction, stopTimer } = useQuickLog();
  const runningFeed = getRunningFeed(status);

  function getCaption(nowMs: number): string {
    if (!status.lastFeed) return t('quick.tapToStart');
    const timeAgo = formatTimeAgo(status.lastFeed.startAt, nowMs);
    if (status.lastFeed.type !== 'breast')
      return `${timeAgo}\n${t(`types.${status.lastFeed.type}`)}`;
    const lastSide = getLastSide(status.lastFeed);
    return lastSide ? `${timeAgo}\n${t(`quick.endedOn.${lastSide}`)}` : timeAgo;
  }

  return runningFeed ? (
    <QuickTile
      testID="quick-feed"
      type="breast"
      title={t('quick.stopFeed')}
      getElapsedMs={(nowMs) => getActiveMs(runningFeed, nowMs)}
      onPress={() => stopTimer(runningFeed)}
    />
  ) : (
    <QuickTile
      testID="quick-feed"
      type="breast"
      title={t('quick.breastMilk')}
      getCaption={getCaption}
      onPress={() => runAction({ type: 'startFeed' })}
    />
  );
}
