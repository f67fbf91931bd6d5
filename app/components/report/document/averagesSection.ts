import type { Html, Report } from '@aydede/core/report';
import { formatDuration, formatNumber } from '@/locales/format';
import type { report as reportStrings } from '@/locales/en/report';
import { renderColumns, renderNote, renderRow, renderSection, t } from './elements';

const formatMilliliters = (amountMl: number) => `${Math.round(amountMl)} ml`;

function renderAverage(
  name: keyof typeof reportStrings.averages.labels,
  average: number | null | undefined,
  formatValue: (value: number) => string = formatNumber,
): Html {
  const value = typeof average === 'number' ? formatValue(average) : '–';
  return renderRow({ text: t(`averages.labels.${name}`), value });
}

function renderDayCount(count = 0): Html {
  return renderNote(count > 0 ? t('averages.dayCount', { count }) : t('averages.noDays'));
}

export function renderAveragesSection({ sleep, feeding: { feeds, diapers } }: Report): Html {
  const sleepColumn = [
    renderAverage('sleep', sleep.averageDailyMs, formatDuration),
    renderAverage('naps', sleep.averageNapCount),
    renderAverage('nightWakings', sleep.averageNightWakingCount),
    renderRow({ text: t('averages.labels.bedtime'), value: sleep.bedtime?.average ?? '–' }),
    renderDayCount(sleep.completeDayCount),
  ];
  const feedColumn = [
    renderAverage('feeds', feeds?.feedCount),
    renderAverage('nursing', feeds && feeds.leftMs + feeds.rightMs, formatDuration),
    renderAverage('bottle', feeds?.bottleMl, formatMilliliters),
    renderDayCount(feeds?.dayCount),
  ];
  const diaperColumn = [
    renderAverage('diapers', diapers?.diaperCount),
    renderAverage('wet', diapers?.wetCount),
    renderAverage('dirty', diapers?.dirtyCount),
    renderDayCount(diapers?.dayCount),
  ];
  return renderSection(t('averages.title'), renderColumns([sleepColumn, feedColumn, diaperColumn]));
}
