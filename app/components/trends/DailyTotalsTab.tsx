import { getCorrectedAgeMonths } from '@aydede/core/correctedAge';
import { analyzeFeeding } from '@aydede/core/feeding';
import type { CareEvent } from '@aydede/core/records';
import { analyzeSleep, getTotalSleepRange } from '@aydede/core/sleep';
import { addDaysToDate, getDateRangeInterval } from '@aydede/core/time';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, EmptyState, QueryFallback } from '@/components/ui';
import { useMinuteClock, useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useBaby } from '@/stores/babies';
import { DailyChartCard } from './DailyChartCard';
import { getTotalSleepChart, listFeedingCharts } from './dailyCharts';

const PERIOD_DAY_COUNTS = [7, 14, 30];

interface DailyChartListProps {
  events: CareEvent[];
  firstDate: string;
  lastDate: string;
}

const DailyChartList = memo(function DailyChartList({ events, ...dates }: DailyChartListProps) {
  const { t } = useTranslation('trends');
  const baby = useBaby();
  const period = { ...baby, ...dates, nowMs: useMinuteClock() };
  const sleepRange = getTotalSleepRange(getCorrectedAgeMonths(baby, period.lastDate));
  const charts = [
    ...listFeedingCharts(analyzeFeeding(events, period)),
    getTotalSleepChart(analyzeSleep(events, period), sleepRange),
  ].filter(({ columns }) => columns.some(({ values }) => values.some((value) => value > 0)));
  if (charts.length === 0) {
    return <EmptyState icon="stats-chart" title={t('notEnoughData')} message={t('daily.empty')} />;
  }
  return charts.map((chart) => <DailyChartCard key={chart.name} chart={chart} />);
});

export function DailyTotalsTab() {
  const { t } = useTranslation(['trends', 'common']);
  const { id: babyId, birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const [dayCount, setDayCount] = useState(7);
  const periodStartDate = addDaysToDate(today, 1 - dayCount);
  const firstDate = periodStartDate > birthDate ? periodStartDate : birthDate;
  const range = getDateRangeInterval(addDaysToDate(firstDate, -1), today, timeZone);
  const query = useRecords(babyId, 'careEvent', range);
  const options = PERIOD_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('common:days', { count }),
  }));
  return (
    <>
      <ChipGroup
        label={t('daily.period')}
        options={options}
        value={dayCount}
        onChange={setDayCount}
      />
      {query.data ? (
        <DailyChartList events={query.data} firstDate={firstDate} lastDate={today} />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
}
