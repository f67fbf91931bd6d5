import { getGrowthChart, type Point } from '@aydede/core/charts';
import type { GrowthIndicator, GrowthPoint } from '@aydede/core/growth';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import {
  AXIS_LABEL_INSET,
  ChartCanvas,
  ChartLabel,
  ValueGrid,
} from '@/components/trends/ChartParts';
import { COLORS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/trends/useChartWidth';
import { useToday } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

const CHART_HEIGHT = 260;
const MARKER_RADIUS = 4.5;
const SELECTION_RADIUS = 8.5;

/** One path for all of `centers`, because daily weighing produces hundreds of markers. */
function getCirclesPath(centers: Point[], radius: number): string {
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return centers.map(({ x, y }) => `M${x - radius} ${y}${arcs}`).join('');
}

interface GrowthChartProps {
  indicator: GrowthIndicator;
  points: GrowthPoint[];
  selectedPoint?: GrowthPoint;
  summary: string;
  onSelect(point: GrowthPoint): void;
}

export function GrowthChart({
  indicator,
  points,
  selectedPoint,
  summary,
  onSelect,
}: GrowthChartProps) {
  const { t } = useTranslation('trends');
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const size = { width: useChartWidth(), height: CHART_HEIGHT };
  const chart = getGrowthChart({ baby, indicator, points, today, ...size });
  const selectedMarkers = chart.markers.filter(({ point }) => point === selectedPoint);

  function selectNearestPoint(position: Point) {
    const getDistance = ({ x, y }: Point) => Math.hypot(x - position.x, y - position.y);
    const [nearestMarker] = [...chart.markers].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    if (nearestMarker) onSelect(nearestMarker.point);
  }

  return (
    <ChartCanvas {...size} summary={summary} testID="growth-chart" onTap={selectNearestPoint}>
      <ValueGrid plot={chart.plot} ticks={chart.valueTicks} />
      <Path d={chart.bandPath} fill={COLORS.glass} />
      {chart.curves.map(({ percentile, path, end }) => (
        <Fragment key={percentile}>
          <Path d={path} fill="none" stroke={percentile === 50 ? COLORS.white : COLORS.outline} />
          <ChartLabel x={end.x + 6} centerY={end.y} text={`P${percentile}`} />
        </Fragment>
      ))}
      {chart.ageTicks.map(({ value, x }) => (
        <ChartLabel
          key={value}
          x={x}
          centerY={CHART_HEIGHT - AXIS_LABEL_INSET}
          anchor="middle"
          text={t(`growth.ageTicks.${chart.ageUnit}`, { value })}
        />
      ))}
      <Path d={chart.linePath} fill="none" stroke={COLORS.feed} strokeWidth={2.5} />
      <Path d={getCirclesPath(chart.markers, MARKER_RADIUS)} fill={COLORS.feed} />
      <Path
        d={getCirclesPath(selectedMarkers, SELECTION_RADIUS)}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={1.5}
      />
    </ChartCanvas>
  );
}
