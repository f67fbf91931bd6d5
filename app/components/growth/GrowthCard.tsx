import { formatPercentile, type GrowthIndicator, type GrowthPoint } from '@aydede/core/growth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { formatAge, formatDate } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { GrowthChart } from './GrowthChart';
import { formatGrowthValue } from './growthText';

/** Says which age the percentile of `point` uses, or why it has none. */
function formatAgeNote(point: GrowthPoint): string | null {
  const { isCorrected, ageDays, originDate, date, percentile } = point;
  if (ageDays < 0) return i18n.t(`trends:growth.${isCorrected ? 'beforeDueDate' : 'beforeBirth'}`);
  if (percentile === null) return i18n.t('trends:growth.afterFiveYears');
  if (!isCorrected) return null;
  return i18n.t('trends:growth.correctedAge', { age: formatAge(originDate, date) });
}

interface GrowthCardProps {
  indicator: GrowthIndicator;
  points: GrowthPoint[];
}

/** The chart under the figures of the selected point, which is the latest until another is tapped. */
export function GrowthCard({ indicator, points }: GrowthCardProps) {
  const { t } = useTranslation('trends');
  const { sex } = useBaby();
  const [tappedPoint, setTappedPoint] = useState<GrowthPoint>();
  const point = tappedPoint && points.includes(tappedPoint) ? tappedPoint : points.at(-1);
  const reference = t(`growth.references.${sex}`);
  const figures = point && {
    date: formatDate(point.date),
    value: formatGrowthValue(indicator, point.value),
    percentile: point.percentile === null ? null : formatPercentile(point.percentile),
    ageNote: formatAgeNote(point),
  };
  const summary = [
    t('growth.summary', { indicator: t(`growth.indicators.${indicator}`), reference }),
    ...Object.values(figures ?? {}).filter(Boolean),
  ].join(', ');
  return (
    <Card className="gap-2" testID="growth-card">
      {figures ? (
        <View accessible aria-live="polite">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="monoLarge">{figures.value}</Text>
            <Text variant="monoLarge">{figures.percentile}</Text>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="muted">
              {figures.date}
            </Text>
            <Text variant="caption" tone="muted">
              {reference}
            </Text>
          </View>
          {figures.ageNote !== null && <Text variant="captionStrong">{figures.ageNote}</Text>}
        </View>
      ) : (
        <Text tone="muted">{t('growth.empty')}</Text>
      )}
      <GrowthChart
        indicator={indicator}
        points={points}
        selectedPoint={point}
        summary={summary}
        onSelect={setTappedPoint}
      />
      {points.some(({ isCorrected }) => isCorrected) && (
        <Text variant="small" tone="muted" className="text-center">
          {t('growth.correctedAxis')}
        </Text>
      )}
    </Card>
  );
}
