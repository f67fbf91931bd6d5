import { getFeedAction, getSleepAction } from '@aydede/core/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { WatchButton } from './WatchButton';
import { getDisplayedBaby, listPendingCommands } from './watchState';
import { useWatchStore } from './watchStore';

/** The browser's counterpart of app/targets/watch/CareView.swift. */
export function WatchFace() {
  const { t } = useTranslation('companion');
  const state = useWatchStore();
  const baby = getDisplayedBaby(state);
  if (!state.snapshot || !baby) return <Text className="text-center">{t('labels.openPhone')}</Text>;

  const { labels } = state.snapshot;
  const pendingCount = listPendingCommands(state).length;
  return (
    <>
      <View className="flex-row items-center gap-2 px-2">
        <Text variant="strong" role="heading" numberOfLines={1} className="flex-1">
          {baby.name}
        </Text>
        {pendingCount > 0 && (
          <Text variant="small">{`${pendingCount} ${labels.pendingSuffix}`}</Text>
        )}
      </View>
      <WatchButton
        title={baby.sleepTimer ? labels.stopSleep : labels.startSleep}
        action={getSleepAction(baby)}
        eventType="sleep_night"
        lastMs={baby.lastWakeMs}
      />
      <WatchButton
        title={baby.feedTimer ? labels.stopFeed : labels.startFeed}
        action={getFeedAction(baby)}
        eventType="breast"
        lastMs={baby.lastFeedMs}
      />
      <WatchButton
        title={labels.wetDiaper}
        action={{ type: 'logDiaper', diaper: 'wet' }}
        eventType="diaper"
        lastMs={baby.lastDiaperMs}
      />
      <View className="flex-row gap-1">
        <WatchButton title={labels.dirtyDiaper} action={{ type: 'logDiaper', diaper: 'dirty' }} />
        <WatchButton title={labels.bothDiaper} action={{ type: 'logDiaper', diaper: 'both' }} />
      </View>
    </>
  );
}
