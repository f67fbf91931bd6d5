import { getCorrectedAgeMonths } from '@aydede/core/correctedAge';
import type { CareEvent } from '@aydede/core/records';
import { analyzeSleep, MIN_NIGHT_COUNT } from '@aydede/core/sleep';
import { getLocalDate } from '@aydede/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SoundsLink } from '@/components/sounds/SoundsLink';
import { EmptyState, QueryFallback } from '@/components/ui';
import { useRecentSleeps } from '@/hooks/trends/useRecentSleeps';
import { useMinuteClock } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';
import { NightFigures } from './NightFigures';
import { SleepAverages } from './SleepAverages';
import { SleepHeatmap } from './SleepHeatmap';

const SleepAnalysisCards = memo(function SleepAnalysisCards({ sleeps }: { sleeps: CareEvent[] }) {
  const { t } = useTranslation('trends');
  const baby = useBaby();
  const nowMs = useMinuteClock();
  const { timeZone } = baby;
  const analysis = analyzeSleep(sleeps, { timeZone, nowMs });
  if (!analysis.days.some(({ isLogged }) => isLogged)) {
    const message = t('sleep.empty', { nightCount: MIN_NIGHT_COUNT });
    return <EmptyState icon="moon" title={t('notEnoughData')} message={message} />;
  }
  return (
    <>
      <NightFigures analysis={analysis} timeZone={timeZone} />
      <SleepHeatmap days={analysis.days} timeZone={timeZone} />
      <SleepAverages
        analysis={analysis}
        ageMonths={getCorrectedAgeMonths(baby, getLocalDate(nowMs, timeZone))}
      />
    </>
  );
});

export function SleepTab() {
  const query = useRecentSleeps();
  return (
    <>
      {query.data ? <SleepAnalysisCards sleeps={query.data} /> : <QueryFallback query={query} />}
      <SoundsLink />
    </>
  );
}
