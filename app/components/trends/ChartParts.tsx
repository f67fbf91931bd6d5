import type { ChartSize, Point, Rectangle, ValueTick } from '@aydede/core/charts';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText, type TextAnchor } from 'react-native-svg';
import { COLORS, FONTS } from '@/constants/theme';
import { formatNumber } from '@/locales/format';

const LABEL_FONT_SIZE = 11;
/** The distance from the vertical center of a label to its baseline. */
const BASELINE_OFFSET = 4;
/** The distance from the bottom of a chart to the center of its horizontal axis labels. */
export const AXIS_LABEL_INSET = 8;

interface ChartCanvasProps extends ChartSize {
  /** What screen readers get instead of the drawing. */
  summary: string;
  testID: string;
  /** Marks can be closer together than a fingertip is wide, so the whole chart is one target. */
  onTap?(position: Point): void;
}

export function ChartCanvas({
  summary,
  width,
  height,
  testID,
  onTap,
  children,
}: PropsWithChildren<ChartCanvasProps>) {
  return (
    <View accessible role="img" aria-label={summary} testID={testID}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
      {onTap && (
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
          }
        />
      )}
    </View>
  );
}

interface ChartLabelProps {
  x: number;
  centerY: number;
  text: string;
  anchor?: TextAnchor;
}

export function ChartLabel({ x, centerY, text, anchor = 'start' }: ChartLabelProps) {
  return (
    <SvgText
      x={x}
      y={centerY + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={COLORS.muted}
      fontFamily={FONTS.regular}
      fontSize={LABEL_FONT_SIZE}
    >
      {text}
    </SvgText>
  );
}

export function ValueGrid({ plot, ticks }: { plot: Rectangle; ticks: ValueTick[] }) {
  const gridPath = ticks.map(({ y }) => `M${plot.x} ${y}h${plot.width}`).join('');
  return (
    <>
      <Path d={gridPath} stroke={COLORS.glass} />
      {ticks.map(({ value, y }) => (
        <ChartLabel key={value} x={0} centerY={y} text={formatNumber(value)} />
      ))}
    </>
  );
}
