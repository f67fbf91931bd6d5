import { getSleepChart } from '@aydede/core/charts';
import type { SleepDay } from '@aydede/core/sleep';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/trends/useChartWidth';
import { formatDate, formatDuration } from '@/locales/format';
import { AXIS_LABEL_INSET, ChartCanvas, ChartLabel } from './ChartParts';

const CHART_HEIGHT = 258;
const AWAKE_OPACITY = 0.08;
const ASLEEP_OPACITY = 0.85;

export function SleepHeatmap({ days, timeZone }: { days: SleepDay[]; timeZone: string }) {
  const { t } = useTranslation('trends');
  const size = { width: useChartWidth(), height: CHART_HEIGHT };
  const { plot, rows, shades, hourTicks } = getSleepChart({ days, timeZone, ...size });
  const daySummaries = days.map(
    ({ date, isLogged, totalMs }) =>
      `${formatDate(date, 'dayMonth')}: ${isLogged ? formatDuration(totalMs) : t('noData')}`,
  );
  const summary = [t('sleep.heatmapSummary'), ...daySummaries].join('. ');
  return (
    <Card className="gap-3">
      <Text variant="strong" role="heading">
        {t('sleep.heatmapTitle', { dayCount: days.length })}
      </Text>
      <ChartCanvas {...size} summary={summary} testID="sleep-heatmap">
        {shades.map(({ fraction, path }) => (
          <Path
            key={fraction}
            d={path}
            fill={COLORS.white}
            fillOpacity={AWAKE_OPACITY + fraction * (ASLEEP_OPACITY - AWAKE_OPACITY)}
          />
        ))}
        {rows.map(({ day, centerY }) => (
          <G key={day.date} testID="heatmap-row">
            <ChartLabel x={0} centerY={centerY} text={formatDate(day.date, 'short')} />
            {!day.isLogged && (
              <ChartLabel
                x={plot.x + plot.width / 2}
                centerY={centerY}
                anchor="middle"
                text={t('noData')}
              />
            )}
          </G>
        ))}
        {hourTicks.map(({ label, x }) => (
          <ChartLabel key={label} x={x} centerY={CHART_HEIGHT - AXIS_LABEL_INSET} text={label} />
        ))}
      </ChartCanvas>
    </Card>
  );
}
