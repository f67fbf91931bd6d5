import { getSleepChart } from '@aydede/core/charts';
import { html, type Html, type Report } from '@aydede/core/report';
import { formatDate, formatDuration } from '@/locales/format';
import { renderLabel, renderNote, renderSection, t } from './elements';
import { CONTENT_WIDTH } from './styles';

const MAX_PLOT_HEIGHT = 400;
const MAX_ROW_HEIGHT = 26;
const AXIS_HEIGHT = 20;
/** To the right of the chart stand each day's sleep total and feed count. */
const TOTALS_WIDTH = 104;
const SLEEP_TOTAL_X = CONTENT_WIDTH - 38;
const AWAKE_OPACITY = 0.05;
const ASLEEP_OPACITY = 0.85;

function renderChart({ baby, chartDays, feeds, feeding }: Report): Html {
  const height = Math.min(MAX_PLOT_HEIGHT, chartDays.length * MAX_ROW_HEIGHT) + AXIS_HEIGHT;
  const size = { width: CONTENT_WIDTH - TOTALS_WIDTH, height };
  const chart = getSleepChart({ days: chartDays, timeZone: baby.timeZone, feeds, ...size });
  const feedCounts = new Map(feeding.days.map(({ date, feedCount }) => [date, feedCount]));
  const axisY = height - AXIS_HEIGHT / 2;
  return html`<svg width="${CONTENT_WIDTH}" height="${height}">
    ${chart.shades.map(({ fraction, path }) => {
      const opacity = AWAKE_OPACITY + fraction * (ASLEEP_OPACITY - AWAKE_OPACITY);
      return html`<path class="shade" fill-opacity="${opacity}" d="${path}" />`;
    })}
    ${chart.feedMarks.map(({ x, y }) => html`<circle class="feed" cx="${x}" cy="${y}" r="3.4" />`)}
    ${chart.rows.map(({ day, centerY }) => {
      const sleepTotal = day.isLogged ? formatDuration(day.totalMs) : '–';
      const unloggedLine = html`<path
        class="grid"
        d="M${chart.plot.x} ${centerY}h${chart.plot.width}"
      />`;
      return html`<g class="day">
        ${day.isLogged ? '' : unloggedLine}
        ${renderLabel(formatDate(day.date, 'short'), 0, centerY)}
        ${renderLabel(sleepTotal, SLEEP_TOTAL_X, centerY, 'end')}
        ${renderLabel(String(feedCounts.get(day.date) || '–'), CONTENT_WIDTH, centerY, 'end')}
      </g>`;
    })}
    ${chart.hourTicks.map(({ label, x }) => renderLabel(label, x, axisY))}
    ${renderLabel(t('sleep.total'), SLEEP_TOTAL_X, axisY, 'end')}
    ${renderLabel(t('sleep.feeds'), CONTENT_WIDTH, axisY, 'end')}
  </svg>`;
}

export function renderSleepSection(report: Report): Html {
  const counts = { shown: report.chartDays.length, total: report.sleep.days.length };
  const notes = [
    t('sleep.legend'),
    counts.shown < counts.total ? t('sleep.truncated', counts) : '',
  ];
  return renderSection(t('sleep.title'), [renderChart(report), renderNote(notes.join(' '))]);
}
