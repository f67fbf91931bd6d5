import {
  getTotalSleepRange,
  getWakeWindowRange,
  type DurationRange,
  type SleepAnalysis,
} from '@aydede/core/sleep';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowGroup, Text } from '@/components/ui';
import { formatDuration, formatNumber } from '@/locales/format';

interface AverageRowProps {
  label: string;
  value: string;
  ageRange?: DurationRange | null;
}

function AverageRow({ label, value, ageRange }: AverageRowProps) {
  const { t } = useTranslation('trends');
  return (
    <View accessible className="py-3">
      <View className="flex-row justify-between gap-3">
        <Text className="flex-1">{label}</Text>
        <Text variant="strong">{value}</Text>
      </View>
      {ageRange && (
        <Text variant="caption" tone="muted">
          {t('usualForAge', {
            min: formatDuration(ageRange.minMs),
            max: formatDuration(ageRange.maxMs),
          })}
        </Text>
      )}
    </View>
  );
}

interface SleepAveragesProps {
  analysis: SleepAnalysis;
  ageMonths: number;
}

export function SleepAverages({ analysis, ageMonths }: SleepAveragesProps) {
  const { t } = useTranslation('trends');
  const { averageDailyMs, averageWakeWindowMs, averageNapCount, averageNightWakingCount } =
    analysis;
  if ((averageDailyMs ?? averageWakeWindowMs ?? averageNightWakingCount) === null) return null;
  return (
    <Card padding="rows">
      <RowGroup>
        <Text variant="strong" role="heading" className="py-3">
          {t('sleep.averages')}
        </Text>
        {averageDailyMs !== null && (
          <AverageRow
            label={t('sleep.dailySleep')}
            value={formatDuration(averageDailyMs)}
            ageRange={getTotalSleepRange(ageMonths)}
          />
        )}
        {averageWakeWindowMs !== null && (
          <AverageRow
            label={t('sleep.wakeWindow')}
            value={formatDuration(averageWakeWindowMs)}
            ageRange={getWakeWindowRange(ageMonths)}
          />
        )}
        {averageNapCount !== null && (
          <AverageRow label={t('sleep.napCount')} value={formatNumber(averageNapCount)} />
        )}
        {averageNightWakingCount !== null && (
          <AverageRow
            label={t('sleep.nightWakings')}
            value={formatNumber(averageNightWakingCount)}
          />
        )}
      </RowGroup>
    </Card>
  );
}
