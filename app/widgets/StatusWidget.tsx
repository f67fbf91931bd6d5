import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { StatusWidgetProps } from './types';

/** WidgetKit renders its placeholder with empty `props`. */
function StatusWidget(props: Partial<StatusWidgetProps>, environment: WidgetEnvironment) {
  'widget';
  const { palette, readout, lines } = props;
  if (!palette || !lines) {
    return <Image systemName="moon.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const background = containerBackground(
    {
      type: 'linearGradient',
      colors: palette.sky,
      startPoint: { x: 0.7, y: 0 },
      endPoint: { x: 0.4, y: 1 },
    },
    'widget',
  );
  const captionStyle = [
    font({ size: 13, design: 'rounded' }),
    foregroundStyle(palette.mutedText),
    minimumScaleFactor(0.7),
  ];
  const valueStyle = [
    font({ size: isOnLockScreen ? 20 : 32, design: 'monospaced' }),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const visibleLines = isOnLockScreen && readout ? [] : lines;

  return (
    <VStack alignment="leading" spacing={0} modifiers={[foregroundStyle(palette.text), background]}>
      <HStack spacing={6}>
        <Image
          systemName={readout ? readout.symbol : 'moon.fill'}
          size={14}
          color={readout ? readout.color : palette.text}
        />
        <Text modifiers={[font({ size: 15, weight: 'bold', design: 'rounded' }), lineLimit(1)]}>
          {readout ? readout.babyName : 'Aydede'}
        </Text>
        <Spacer />
      </HStack>
      <Spacer minLength={0} />
      {readout && (
        <VStack alignment="leading" spacing={0}>
          <Text modifiers={captionStyle}>{readout.label}</Text>
          {typeof readout.value === 'number' ? (
            <Text date={new Date(readout.value)} dateStyle="timer" modifiers={valueStyle} />
          ) : (
            <Text modifiers={valueStyle}>{readout.value}</Text>
          )}
        </VStack>
      )}
      <Spacer minLength={0} />
      {visibleLines.map((line) => (
        <Text key={line} modifiers={captionStyle}>
          {line}
        </Text>
      ))}
    </VStack>
  );
}

export const statusWidget = createWidget('StatusWidget', StatusWidget);
