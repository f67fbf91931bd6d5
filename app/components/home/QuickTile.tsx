import type { CareEventType } from '@aydede/core/records';
import { useRef } from 'react';
import { Pressable } from 'react-native';
import { ClockText } from '@/components/care/ClockText';
import { IconDisc, Text } from '@/components/ui';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { useClock } from '@/hooks/useClock';
import { formatTimer } from '@/locales/format';

/** A second tap within this time is treated as accidental. */
const DOUBLE_TAP_WINDOW_MS = 700;

interface QuickTileProps {
  testID: string;
  type: CareEventType;
  title: string;
  getCaption?(nowMs: number): string;
  /** Turns the tile into a running timer with a stop icon. */
  getElapsedMs?(nowMs: number): number;
  onPress(): void;
}

export function QuickTile({
  testID,
  type,
  title,
  getCaption,
  getElapsedMs,
  onPress,
}: QuickTileProps) {
  const lastPressMs = useRef(0);
  const caption = useClock((nowMs) => getCaption?.(nowMs) ?? '');
  const { icon, color } = EVENT_APPEARANCE[type];

  function handlePress() {
    if (Math.abs(Date.now() - lastPressMs.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastPressMs.current = Date.now();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${title}, ${caption.replace('\n', ', ')}` : title}
      testID={testID}
      onPress={handlePress}
      className={`min-h-[132px] flex-1 items-center gap-1 rounded-card border px-1 pb-2 pt-3 active:opacity-70 ${getElapsedMs ? 'border-white bg-white' : 'border-outline bg-glass'}`}
    >
      <IconDisc name={getElapsedMs ? 'stop' : icon} size={44} color={color} />
      {getElapsedMs ? (
        <ClockText
          variant="mono"
          tone="purple"
          numberOfLines={1}
          adjustsFontSizeToFit
          getText={(nowMs) => formatTimer(getElapsedMs(nowMs))}
        />
      ) : (
        <Text variant="tileTitle" maxFontSizeMultiplier={1.3} className="text-center">
          {title}
        </Text>
      )}
      <Text
        variant="small"
        tone={getElapsedMs ? 'purple' : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {getElapsedMs ? title : caption}
      </Text>
    </Pressable>
  );
}
