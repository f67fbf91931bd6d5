import { getDefaultSleepType, getElapsedMs } from '@aydede/core/care';
import type { CareEvent } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { useQuickLog } from '@/hooks/care/useQuickLog';
import { useClock } from '@/hooks/useClock';
import { formatTimeAgo } from '@/locales/format';
import { useBaby } from '@/stores/babies';
import { QuickTile } from './QuickTile';

export function SleepTile({ lastSleep }: { lastSleep: CareEvent | null }) {
  const { t } = useTranslation('care');
  const { timeZone } = useBaby();
  const { runAction, stopTimer } = useQuickLog();
  const type = useClock((nowMs) => getDefaultSleepType(nowMs, timeZone));

  if (lastSleep && !lastSleep.endAt) {
    return (
      <QuickTile
        testID="quick-sleep"
        type={lastSleep.type}
        title={t(lastSleep.type === 'sleep_night' ? 'quick.stopNight' : 'quick.stopNap')}
        getElapsedMs={(nowMs) => getElapsedMs(lastSleep, nowMs)}
        onPress={() => stopTimer(lastSleep)}
      />
    );
  }
  return (
    <QuickTile
      testID="quick-sleep"
      type={type}
      title={t(type === 'sleep_night' ? 'quick.startNight' : 'quick.startNap')}
      getCaption={(nowMs) =>
        lastSleep?.endAt ? formatTimeAgo(lastSleep.endAt, nowMs) : t('quick.tapToStart')
      }
      onPress={() => runAction({ type: 'startSleep' })}
    />
  );
}
