import type { FeedingAnalysis, FeedingDay } from '@aydede/core/feeding';
import type { DurationRange, SleepAnalysis } from '@aydede/core/sleep';
import { HOUR_MS, MINUTE_MS } from '@aydede/core/time';
import { COLORS } from '@/constants/theme';

export interface DailySeries {
  name: 'feeds' | 'left' | 'right' | 'milk' | 'wet' | 'dirty' | 'sleep';
  color: string;
  average: number;
}

/** The content of one bar chart, in its display unit. */
export interface DailyChart {
  name: 'feeds' | 'breast' | 'bottle' | 'pumping' | 'diapers' | 'sleep';
  series: DailySeries[];
  columns: { date: string; values: number[]; isLogged: boolean }[];
  /** The divisor of the series' averages; 0 if there is no average yet. */
  averagedDayCount: number;
  isStacked?: boolean;
  referenceRange?: { min: number; max: number };
}

type TotalField = Exclude<keyof FeedingDay, 'date'>;

interface FeedingChartDefinition extends Pick<DailyChart, 'name' | 'isStacked'> {
  category: keyof typeof CATEGORY_COUNT_FIELDS;
  /** The size of the display unit in the unit of each `field`. */
  unitSize?: number;
  series: (Omit<DailySeries, 'average'> & { field: TotalField })[];
}

const CATEGORY_COUNT_FIELDS = {
  feeds: 'feedCount',
  diapers: 'diaperCount',
  pumping: 'pumpedMl',
} as const;

const FEEDING_CHARTS: FeedingChartDefinition[] = [
  {
    name: 'feeds',
    category: 'feeds',
    series: [{ name: 'feeds', field: 'feedCount', color: COLORS.feed }],
  },
  {
    name: 'breast',
    category: 'feeds',
    unitSize: MINUTE_MS,
    isStacked: true,
    series: [
      { name: 'left', field: 'leftMs', color: COLORS.feed },
      { name: 'right', field: 'rightMs', color: COLORS.outline },
    ],
  },
  {
    name: 'bottle',
    category: 'feeds',
    series: [{ name: 'milk', field: 'bottleMl', color: COLORS.feed }],
  },
  {
    name: 'pumping',
    category: 'pumping',
    series: [{ name: 'milk', field: 'pumpedMl', color: COLORS.white }],
  },
  {
    name: 'diapers',
    category: 'diapers',
    series: [
      { name: 'wet', field: 'wetCount', color: COLORS.diaper },
      { name: 'dirty', field: 'dirtyCount', color: COLORS.outline },
    ],
  },
];

export function listFeedingCharts(analysis: FeedingAnalysis): DailyChart[] {
  return FEEDING_CHARTS.map(({ name, isStacked, category, unitSize = 1, series }) => {
    const averages: Partial<Record<TotalField | 'dayCount', number>> = analysis[category] ?? {};
    return {
      name,
      isStacked,
      averagedDayCount: averages.dayCount ?? 0,
      series: series.map((entry) => ({
        ...entry,
        average: (averages[entry.field] ?? 0) / unitSize,
      })),
      columns: analysis.days.map((day) => ({
        date: day.date,
        values: series.map(({ field }) => day[field] / unitSize),
        isLogged: day[CATEGORY_COUNT_FIELDS[category]] > 0,
      })),
    };
  });
}

export function getTotalSleepChart(analysis: SleepAnalysis, ageRange: DurationRange): DailyChart {
  const average = (analysis.averageDailyMs ?? 0) / HOUR_MS;
  return {
    name: 'sleep',
    averagedDayCount: analysis.completeDayCount,
    series: [{ name: 'sleep', color: COLORS.sleep, average }],
    columns: analysis.days.map(({ date, isLogged, totalMs }) => ({
      date,
      values: [totalMs / HOUR_MS],
      isLogged,
    })),
    referenceRange: { min: ageRange.minMs / HOUR_MS, max: ageRange.maxMs / HOUR_MS },
  };
}
