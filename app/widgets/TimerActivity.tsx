import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';
import type { TimerActivityProps, WidgetReadout } from './types';

function TimerActivity(props: TimerActivityProps): LiveActivityLayout {
  'widget';
  const { palette, timers } = props;
  const firstTimer = timers[0];
  const backgroundTint = activityBackgroundTint(palette.panel);

  const renderSymbol = (timer: WidgetReadout, size: number) => (
    <Image systemName={timer.symbol} size={size} color={timer.color} />
  );

  const renderLabel = (text: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(1),
      ]}
    >
      {text}
    </Text>
  );

  const renderValue = (timer: WidgetReadout, size: number) => {
    const modifiers = [
      font({ size, design: 'monospaced' }),
      foregroundStyle(palette.text),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.7),
      // Timer text takes all the width that it is offered; this fits `H:MM:SS`.
      frame({ width: size * 4.4, alignment: 'trailing' }),
    ];
    return typeof timer.value === 'number' ? (
      <Text date={new Date(timer.value)} dateStyle="timer" modifiers={modifiers} />
    ) : (
      <Text modifiers={modifiers}>{timer.value}</Text>
    );
  };

  const rows = timers.map((timer, index) => (
    <HStack key={index} spacing={12}>
      {renderSymbol(timer, 24)}
      <VStack alignment="leading" spacing={0}>
        {renderLabel(timer.babyName, 17, palette.text)}
        {renderLabel(timer.label, 13, palette.mutedText)}
      </VStack>
      <Spacer />
      {renderValue(timer, 30)}
    </HStack>
  ));

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 14 }), backgroundTint]}>
        {rows}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 8 }), backgroundTint]}>
        {renderLabel(firstTimer.babyName, 15, palette.text)}
        <HStack>
          {renderSymbol(firstTimer, 18)}
          <Spacer minLength={0} />
          {renderValue(firstTimer, 22)}
        </HStack>
      </VStack>
    ),
    compactLeading: renderSymbol(firstTimer, 14),
    compactTrailing: renderValue(firstTimer, 13),
    minimal: renderSymbol(firstTimer, 14),
    expandedBottom: (
      <VStack spacing={4} modifiers={[padding({ horizontal: 8 })]}>
        {rows.slice(0, 2)}
      </VStack>
    ),
  };
}

export const timerActivity = createLiveActivity('TimerActivity', TimerActivity);
