import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

const SKY_WIDTH = 1560;
const SKY_HEIGHT = 844;
const PUFF_WIDTHS = [104, 72, 120, 86, 96, 68, 112];
const PUFF_STEPS = [22, -14, 18, -24, -16, 20, -6];

// Multiples of two irrational numbers scatter the stars evenly, the same way on every launch.
const STARS = Array.from({ length: 36 }, (_, index) => ({
  cx: `${((index * 75.4878 + 11) % 100).toFixed(1)}%`,
  cy: `${((index * index * 5.6984 + 3) % 62).toFixed(1)}%`,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.2 + (index % 4) * 0.1,
}));

function createCloudPath(topY: number, phase: number): string {
  const arcs = Array.from({ length: 21 }, (_, index) => {
    const puffIndex = (index + phase) % PUFF_WIDTHS.length;
    const width = PUFF_WIDTHS[puffIndex] ?? 0;
    return `a${width * 0.62} ${width * 0.62} 0 0 1 ${width} ${PUFF_STEPS[puffIndex]}`;
  });
  return `M-60 ${topY}${arcs.join('')}V${SKY_HEIGHT}H-60Z`;
}

/** The one backdrop behind every screen. */
export function NightSky() {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden bg-sky-top">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="sky" x1="0.7" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={COLORS.sky.top} />
            <Stop offset="0.5" stopColor={COLORS.sky.middle} />
            <Stop offset="1" stopColor={COLORS.sky.bottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={COLORS.white} />
        ))}
      </Svg>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${SKY_WIDTH} ${SKY_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Path d={createCloudPath(625, 0)} fill={COLORS.cloud.back} />
        <Path d={createCloudPath(715, 3)} fill={COLORS.cloud.middle} />
        <Path d={createCloudPath(750, 5)} fill={COLORS.cloud.front} />
      </Svg>
    </View>
  );
}
