import type { CareEventType } from '@aydede/core/records';
import { toInstant } from '@aydede/core/time';
import type { WatchAction } from '@aydede/core/watch';
import { Pressable, View } from 'react-native';
import { ClockText } from '@/components/care/ClockText';
import { GLASS_CLASSES, IconDisc, Text } from '@/components/ui';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { formatTimeAgo, formatTimer } from '@/locales/format';
import { submitAction } from './watchStore';

interface WatchButtonProps {
  title: string;
  action: WatchAction;
  /** Selects the icon; a button without one is compact. */
  eventType?: CareEventType;
  lastMs?: number;
}

export function WatchButton({ title, action, eventType, lastMs }: WatchButtonProps) {
  const timer = 'timer' in action ? action.timer : undefined;
  const appearance = eventType && EVENT_APPEARANCE[eventType];
  const sizeClasses = appearance ? 'h-14' : 'h-11 flex-1 justify-center';
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => submitAction(action)}
      className={`flex-row items-center gap-2 px-2 active:opacity-70 ${sizeClasses} ${timer ? 'rounded-card bg-white' : GLASS_CLASSES}`}
    >
      {appearance && (
        <IconDisc name={timer ? 'stop' : appearance.icon} size={36} color={appearance.color} />
      )}
      <View>
        <Text variant="tileTitle" tone={timer ? 'purple' : 'default'}>
          {title}
        </Text>
        {timer && (
          <ClockText
            variant="mono"
            tone="purple"
            getText={(nowMs) =>
              formatTimer(Math.max(0, (timer.pausedAtMs ?? nowMs) - timer.originMs))
            }
          />
        )}
        {!timer && lastMs !== undefined && (
          <ClockText
            variant="small"
            tone="muted"
            getText={(nowMs) => formatTimeAgo(toInstant(lastMs), nowMs)}
          />
        )}
      </View>
    </Pressable>
  );
}
