import { getRunningFeed, type CareStatus } from '@aydede/core/care';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuickLog } from '@/hooks/care/useQuickLog';
import { formatTimeAgo } from '@/locales/format';
import { DiaperStrip } from './DiaperStrip';
import { FeedStrip } from './FeedStrip';
import { FeedTile } from './FeedTile';
import { QuickTile } from './QuickTile';
import { SleepTile } from './SleepTile';

/** The three one-tap buttons, with the controls that follow a tap. */
export function QuickLog({ status }: { status: CareStatus }) {
  const { t } = useTranslation('care');
  const { runAction } = useQuickLog();
  const [loggedDiaperId, setLoggedDiaperId] = useState<string>();
  const { lastSleep, lastDiaper } = status;
  const runningFeed = getRunningFeed(status);

  async function logDiaper() {
    setLoggedDiaperId((await runAction({ type: 'logDiaper', diaper: 'wet' }))?.id);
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
      {lastDiaper && lastDiaper.id === loggedDiaperId && <DiaperStrip event={lastDiaper} />}
    </>
  );
}
