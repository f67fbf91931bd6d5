import { GROWTH_INDICATORS, listGrowthPoints, type GrowthIndicator } from '@aydede/core/growth';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, QueryFallback, Text } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useBaby } from '@/stores/babies';
import { GrowthCard } from './GrowthCard';
import { MeasurementList } from './MeasurementList';

export function GrowthTab() {
  const { t } = useTranslation('trends');
  const navigation = useNavigation();
  const baby = useBaby();
  const [indicator, setIndicator] = useState<GrowthIndicator>('weight');
  const query = useRecords(baby.id, 'measurement');
  const points = useMemo(
    () => query.data && listGrowthPoints(baby, query.data, indicator),
    [baby, indicator, query.data],
  );
  if (!points) return <QueryFallback query={query} />;

  const options = GROWTH_INDICATORS.map((value) => ({
    value,
    label: t(`growth.indicators.${value}`),
  }));
  return (
    <>
      <ChipGroup
        label={t('tabs.growth')}
        options={options}
        value={indicator}
        onChange={setIndicator}
      />
      <GrowthCard indicator={indicator} points={points} />
      <Button
        icon="add"
        label={t('growth.add')}
        onPress={() => navigation.navigate('MeasurementEditor', {})}
      />
      {points.length > 0 && <MeasurementList indicator={indicator} points={points} />}
      <Text variant="small" tone="muted">
        {t('growth.credit')}
      </Text>
    </>
  );
}
