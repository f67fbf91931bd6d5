import { isToothExpected, type ToothItem } from '@aydede/core/teeth';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { TOOTH_SIZE, TOOTH_STATES, ToothShape, type ToothState } from './ToothShape';

const MAP_WIDTH = 280;
const MAP_HEIGHT = 416;
const ARCH_RADIUS_X = 112;
const ARCH_RADIUS_Y = 172;
/** The distance from the map's center to the open end of each arch. */
const ARCH_OFFSET_Y = 8;

/** Equally spaced points on one quarter of the ellipse, from the midline to the back. */
const PLACEMENTS = [
  { x: 22, y: 169, degrees: 12, shape: 'incisor' },
  { x: 61, y: 145, degrees: 42, shape: 'incisor' },
  { x: 87, y: 108, degrees: 62, shape: 'canine' },
  { x: 103, y: 66, degrees: 75, shape: 'molar' },
  { x: 111, y: 22, degrees: 85, shape: 'molar' },
] as const;

function getArchPath(direction: 1 | -1): string {
  const startY = MAP_HEIGHT / 2 + direction * ARCH_OFFSET_Y;
  const sweepFlag = direction === 1 ? 0 : 1;
  return `M${MAP_WIDTH / 2 - ARCH_RADIUS_X} ${startY}a${ARCH_RADIUS_X} ${ARCH_RADIUS_Y} 0 0 ${sweepFlag} ${2 * ARCH_RADIUS_X} 0`;
}

function getToothState(tooth: ToothItem, ageMonths: number): ToothState {
  if (tooth.eruptedAt) return 'erupted';
  return isToothExpected(tooth, ageMonths) ? 'expected' : 'absent';
}

function ToothButton({
  tooth,
  state,
  onPress,
}: {
  tooth: ToothItem;
  state: ToothState;
  onPress(): void;
}) {
  const { t } = useTranslation('health');
  const placement = PLACEMENTS[tooth.position - 1];
  if (!placement) return null;
  // The map faces the child, so the child's right is on the left.
  const directionX = tooth.side === 'right' ? -1 : 1;
  const directionY = tooth.jaw === 'upper' ? -1 : 1;
  const degrees = tooth.jaw === 'upper' ? placement.degrees : 180 - placement.degrees;
  return (
    <Pressable
      role="button"
      aria-label={`${tooth.name}, ${t(`teeth.states.${state}`)}`}
      testID={`tooth-${tooth.code}`}
      onPress={onPress}
      className="absolute rounded-full active:opacity-60"
      style={{
        left: (MAP_WIDTH - TOOTH_SIZE) / 2 + directionX * placement.x,
        top: (MAP_HEIGHT - TOOTH_SIZE) / 2 + directionY * (placement.y + ARCH_OFFSET_Y),
      }}
    >
      <ToothShape shape={placement.shape} state={state} degrees={directionX * degrees} />
    </Pressable>
  );
}

interface ToothMapProps {
  teeth: ToothItem[];
  ageMonths: number;
  onSelect(tooth: ToothItem): void;
}

export function ToothMap({ teeth, ageMonths, onSelect }: ToothMapProps) {
  const { t } = useTranslation('health');
  const eruptedCount = teeth.filter(({ eruptedAt }) => eruptedAt).length;
  return (
    <Card padding="none" className="items-center gap-3 py-4">
      <View style={{ width: MAP_WIDTH, height: MAP_HEIGHT }}>
        <Svg aria-hidden width={MAP_WIDTH} height={MAP_HEIGHT}>
          <Path
            d={getArchPath(-1) + getArchPath(1)}
            fill="none"
            stroke={COLORS.glass}
            strokeWidth={54}
          />
        </Svg>
        <View className="absolute inset-0 items-center justify-between py-20">
          <Text variant="caption" tone="muted">
            {t('teeth.upper')}
          </Text>
          <Text variant="monoLarge">{`${eruptedCount}/${teeth.length}`}</Text>
          <Text variant="caption" tone="muted">
            {t('teeth.lower')}
          </Text>
        </View>
        <View className="absolute inset-x-2 top-0 flex-row justify-between">
          <Text variant="caption" tone="muted">
            {t('teeth.right')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('teeth.left')}
          </Text>
        </View>
        {teeth.map((tooth) => (
          <ToothButton
            key={tooth.code}
            tooth={tooth}
            state={getToothState(tooth, ageMonths)}
            onPress={() => onSelect(tooth)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-4">
        {TOOTH_STATES.map((state) => (
          <View key={state} className="flex-row items-center gap-1">
            <ToothShape shape="incisor" state={state} size={22} />
            <Text variant="small">{t(`teeth.states.${state}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
