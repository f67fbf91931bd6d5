import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/health/Footnote';
import { HealthTimelineRow } from '@/components/health/HealthTimelineRow';
import { SectionCard } from '@/components/health/SectionCard';
import { SelectedBabyName } from '@/components/health/SelectedBabyName';
import { LatestTemperatureBanner } from '@/components/health/TemperatureBanner';
import { Button, QueryFallback, Screen } from '@/components/ui';
import { useRecentTemperatures } from '@/hooks/health/useHealthRecords';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/routes';
import { useBaby } from '@/stores/babies';

const LISTED_DAY_COUNT = 30;

export function TemperaturesScreen({ navigation }: ScreenProps<'Temperatures'>) {
  const { t } = useTranslation('health');
  const today = useToday(useBaby().timeZone);
  const query = useRecentTemperatures(LISTED_DAY_COUNT);
  return (
    <Screen title={t('temperature.title')}>
      <SelectedBabyName />
      <LatestTemperatureBanner />
      <Button
        icon="add"
        label={t('temperature.add')}
        onPress={() => navigation.navigate('TemperatureEditor', {})}
      />
      {query.data ? (
        <SectionCard
          title={t('temperature.recent', { dayCount: LISTED_DAY_COUNT })}
          emptyMessage={t('temperature.empty')}
        >
          {[...query.data].reverse().map((record) => (
            <HealthTimelineRow key={record.id} record={record} date={today} />
          ))}
        </SectionCard>
      ) : (
        <QueryFallback query={query} />
      )}
      <Footnote text={t('temperature.footnote')} />
    </Screen>
  );
}
