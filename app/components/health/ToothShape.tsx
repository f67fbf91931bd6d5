import Svg, { G, Path } from 'react-native-svg';
import { COLORS } from '@/constants/theme';

export const TOOTH_SIZE = 44;
export const TOOTH_STATES = ['erupted', 'expected', 'absent'] as const;
export type ToothState = (typeof TOOTH_STATES)[number];

/** The biting surface of each type of tooth, with the cheek side at the top. */
const SHAPES = {
  incisor: {
    outline: 'M5 16C6 9 38 9 39 16C39 24 31 33 22 33C13 33 5 24 5 16Z',
    grooves: 'M13 17Q22 14.5 31 17',
  },
  canine: {
    outline: 'M22 6C29 8 38 14 38 22C38 30 29 36 22 36C15 36 6 30 6 22C6 14 15 8 22 6Z',
    grooves: 'M15 21L22 16L29 21',
  },
  molar: {
    outline:
      'M13 5Q22 8 31 5C39 5 41 13 39 22C41 31 39 39 31 39Q22 36 13 39C5 39 3 31 5 22C3 13 5 5 13 5Z',
    grooves: 'M13 16L17 22L13 28M17 22H27M31 16L27 22L31 28',
  },
};

const STATE_STYLES = {
  erupted: { fill: COLORS.white, stroke: COLORS.white },
  expected: { fill: COLORS.glass, stroke: COLORS.feed, strokeDasharray: '4 4' },
  absent: { fill: 'none', stroke: COLORS.outline },
};

interface ToothShapeProps {
  shape: keyof typeof SHAPES;
  state: ToothState;
  degrees?: number;
  size?: number;
}

export function ToothShape({ shape, state, degrees = 0, size = TOOTH_SIZE }: ToothShapeProps) {
  const { outline, grooves } = SHAPES[shape];
  const center = TOOTH_SIZE / 2;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${TOOTH_SIZE} ${TOOTH_SIZE}`}>
      <G
        transform={`rotate(${degrees} ${center} ${center})`}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outline} {...STATE_STYLES[state]} />
        <Path
          d={grooves}
          fill="none"
          stroke={state === 'erupted' ? COLORS.sleep : COLORS.hairline}
        />
      </G>
    </Svg>
  );
}
