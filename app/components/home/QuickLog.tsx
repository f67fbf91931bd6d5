import { getRunningFeed, type CareStatus } from '@aydede/core/care';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuickLog } from '@/hooks/care/useQuickLog';
import { formatTimeAgo } from '@/locales/format';
import { useAccount } from '@/stores/session';
import { DiaperStrip } from './DiaperStrip';
import { FeedStrip } from './FeedStrip';
import { FeedTile } from './FeedTile';
import { QuickTile } from './QuickTile';
import { SleepTile } from './SleepTile';

/** The three one-tap buttons, with the controls that follow a tap. */
export function QuickLog({ status }: { status: CareStatus }) {
  const { t } = useTranslation('care');
  const { runAction } = useQuickLog();
  const { userId } = useAccount();
  const [diaperTappedAtMs, setDiaperTappedAtMs] = useState(Infinity);
  const { lastSleep, lastDiaper } = status;
  const runningFeed = getRunningFeed(status);

  const isTappedDiaper =
    lastDiaper?.authorId === userId && Date.parse(lastDiaper.startAt) >= diaperTappedAtMs;

  function logDiaper() {
    setDiaperTappedAtMs(Date.now());
    void runAction({ type: 'logDiaper', diaper: 'wet' });
  }

  return (
    <>
      <View className="flex-row gap-2">
        <SleepTile lastSleep={lastSleep} />
        <FeedTile status={status} />
        <QuickTile
          testID="quick-diaper"
          type="diaper"
          title={t('types.diaper')}
          getCaption={(nowMs) =>
            lastDiaper ? formatTimeAgo(lastDiaper.startAt, nowMs) : t('quick.tapToLog')
          }
          onPress={logDiaper}
        />
      </View>
      {runningFeed && <FeedStrip feed={runningFeed} />}
      {isTappedDiaper && <DiaperStrip event={lastDiaper} />}
    </>
  );
}
