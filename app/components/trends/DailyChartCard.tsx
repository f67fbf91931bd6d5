import { getBarChart, type Point } from '@aydede/core/charts';
import { HOUR_MS } from '@aydede/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/trends/useChartWidth';
import { formatDate, formatDuration, formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { AXIS_LABEL_INSET, ChartCanvas, ChartLabel, ValueGrid } from './ChartParts';
import type { DailyChart, DailySeries } from './dailyCharts';

const CHART_HEIGHT = 140;
const FRACTION_DIGITS = { feeds: 1, wet: 1, dirty: 1, left: 0, right: 0, milk: 0 };

function formatSeriesValue(name: DailySeries['name'], value: number): string {
  if (name === 'sleep') return formatDuration(Math.round(value * HOUR_MS));
  return i18n.t(`trends:daily.values.${name}`, {
    count: value,
    value: formatNumber(value, FRACTION_DIGITS[name]),
  });
}

function formatColumns({ columns, series }: DailyChart): string[] {
  return columns.map(({ date, values, isLogged }) => {
    const texts = isLogged
      ? series.map(({ name }, index) => formatSeriesValue(name, values[index] ?? 0))
      : [i18n.t('trends:noData')];
    return `${formatDate(date, 'dayMonth')}: ${texts.join(', ')}`;
  });
}

/** The legend, with the selected day's values, else the averages, else the latest day's values. */
function SeriesFigures({ chart, selectedIndex }: { chart: DailyChart; selectedIndex: number }) {
  const { t } = useTranslation('trends');
  const { series, columns, averagedDayCount } = chart;
  const column =
    columns[selectedIndex] ??
    (averagedDayCount === 0 ? columns.filter(({ isLogged }) => isLogged).at(-1) : undefined);
  return (
    <View accessible>
      <View className="flex-row flex-wrap gap-x-4">
        {series.map(({ name, color, average }, index) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="heading">
              {column?.isLogged === false
                ? t('noData')
                : formatSeriesValue(name, column?.values[index] ?? average)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {column
          ? `${formatDate(column.date, 'dayMonth')}, ${formatDate(column.date, 'weekday')}`
          : t('daily.average', { count: averagedDayCount })}
      </Text>
    </View>
  );
}

export function DailyChartCard({ chart }: { chart: DailyChart }) {
  const { t } = useTranslation('trends');
  const size = { width: useChartWidth(), height: CHART_HEIGHT };
  const geometry = getBarChart({ ...chart, ...size });
  const title = t(`daily.titles.${chart.name}`);
  const summary = [title, ...formatColumns(chart)].join('. ');
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedIndex = chart.columns.findIndex(({ date }) => date === selectedDate);
  const selectedArea = geometry.columnAreas[selectedIndex];

  function toggleColumn(position: Point) {
    const index = geometry.columnAreas.findIndex(({ x, width }) => position.x < x + width);
    const date = chart.columns.at(index)?.date;
    setSelectedDate(date === selectedDate ? undefined : date);
  }

  return (
    <Card className="gap-2">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      <SeriesFigures chart={chart} selectedIndex={selectedIndex} />
      <ChartCanvas {...size} summary={summary} testID="daily-chart" onTap={toggleColumn}>
        {selectedArea && <Rect {...selectedArea} rx={3} fill={COLORS.hairline} />}
        <ValueGrid plot={geometry.plot} ticks={geometry.valueTicks} />
        {geometry.referenceBand && <Rect {...geometry.referenceBand} fill={COLORS.hairline} />}
        {chart.series.map(({ name, color }, index) => (
          <Path key={name} d={geometry.seriesPaths[index]} fill={color} />
        ))}
        {geometry.dateTicks.map(({ date, x }) => (
          <ChartLabel
            key={date}
            x={x}
            centerY={CHART_HEIGHT - AXIS_LABEL_INSET}
            anchor="middle"
            text={formatDate(date, 'short')}
          />
        ))}
      </ChartCanvas>
      {chart.referenceRange && (
        <Text variant="caption" tone="muted">
          {t('daily.sleepBand', chart.referenceRange)}
        </Text>
      )}
    </Card>
  );
}
