import { formatPercentile, type GrowthIndicator, type GrowthPoint } from '@aydede/core/growth';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, RowGroup, Text, TextLink } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatDate } from '@/locales/format';
import { formatGrowthChange, formatGrowthValue } from './growthText';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 30;

function MeasurementRow({ indicator, point }: { indicator: GrowthIndicator; point: GrowthPoint }) {
  const { t } = useTranslation('trends');
  const navigation = useNavigation();
  const { measurementId } = point;
  const value = formatGrowthValue(indicator, point.value);
  const date = measurementId ? formatDate(point.date, 'medium') : t('growth.atBirth');
  const percentile = point.percentile === null ? null : formatPercentile(point.percentile);
  const change = point.change && formatGrowthChange(indicator, point.change);

  function openEditor() {
    if (measurementId) navigation.navigate('MeasurementEditor', { measurementId });
    else navigation.navigate('EditBaby');
  }

  return (
    <Pressable
      role="button"
      aria-label={[value, date, percentile, change].filter(Boolean).join(', ')}
      testID="measurement-row"
      onPress={openEditor}
      className="min-h-14 flex-row items-center gap-2 py-2 active:opacity-70"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">{value}</Text>
          <Text variant="caption">{date}</Text>
        </View>
        {change !== null && (
          <Text variant="caption" tone="muted">
            {change}
          </Text>
        )}
      </View>
      <Text variant="mono">{percentile}</Text>
      <Icon name="chevron-forward" size={16} color={COLORS.muted} />
    </Pressable>
  );
}

interface MeasurementListProps {
  indicator: GrowthIndicator;
  points: GrowthPoint[];
}

export function MeasurementList({ indicator, points }: MeasurementListProps) {
  const { t } = useTranslation('trends');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card padding="rows">
      <RowGroup>
        {points
          .slice(-rowCount)
          .reverse()
          .map((point) => (
            <MeasurementRow
              key={point.measurementId ?? 'birth'}
              indicator={indicator}
              point={point}
            />
          ))}
        {points.length > rowCount && (
          <TextLink
            label={t('growth.showEarlier')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Card>
  );
}
