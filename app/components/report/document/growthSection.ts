import { getGrowthChart, type GrowthChart } from '@aydede/core/charts';
import { formatPercentile, GROWTH_UNITS, type GrowthPoint } from '@aydede/core/growth';
import { html, type Html, type Report } from '@aydede/core/report';
import { formatDate, formatNumber } from '@/locales/format';
import { renderColumns, renderLabel, renderNote, renderRow, renderSection, t } from './elements';
import { COLUMN_GAP, CONTENT_WIDTH } from './styles';

const CHART_SIZE = { width: (CONTENT_WIDTH - 2 * COLUMN_GAP) / 3, height: 190 };
const LISTED_POINT_COUNT = 3;
/** The curves are too close for five labels at this size; the note below names all five. */
const LABELLED_PERCENTILES = [3, 50, 97];

function renderChart(chart: GrowthChart): Html {
  const { plot, curves } = chart;
  const bottom = plot.y + plot.height;
  return html`<svg width="${CHART_SIZE.width}" height="${CHART_SIZE.height}">
    ${chart.valueTicks.map(({ value, y }) => [
      html`<path class="grid" d="M${plot.x} ${y}h${plot.width}" />`,
      renderLabel(formatNumber(value), plot.x - 5, y, 'end'),
    ])}
    ${chart.ageTicks.map(({ value, x }) => [
      html`<path class="grid" d="M${x} ${plot.y}V${bottom}" />`,
      renderLabel(t(`growth.ageTicks.${chart.ageUnit}`, { value }), x, bottom + 11, 'middle'),
    ])}
    <path class="band" d="${chart.bandPath}" />
    ${curves.map(
      ({ percentile, path }) =>
        html`<path class="curve ${percentile === 50 ? 'median' : ''}" d="${path}" />`,
    )}
    ${curves
      .filter(({ percentile }) => LABELLED_PERCENTILES.includes(percentile))
      .map(({ percentile, end }) => renderLabel(formatPercentile(percentile), end.x + 4, end.y))}
    <path class="series" d="${chart.linePath}" />
    ${chart.markers.map(({ x, y }) => html`<circle class="marker" cx="${x}" cy="${y}" r="2.6" />`)}
  </svg>`;
}

function renderPoint({ date, value, percentile }: GrowthPoint, unit: string): Html {
  const score = percentile === null ? '' : ` · ${formatPercentile(percentile)}`;
  const text = formatDate(date, 'medium');
  return renderRow({ text, value: `${formatNumber(value, 3)} ${unit}${score}` });
}

export function renderGrowthSection({ baby, today, growth }: Report): Html {
  const columns = growth.map(({ indicator, points }) => {
    const unit = GROWTH_UNITS[indicator];
    const latestPoints = points.slice(-LISTED_POINT_COUNT).reverse();
    return html`<h3>${t(`growth.${indicator}`)} (${unit})</h3>
      ${renderChart(getGrowthChart({ baby, indicator, points, today, ...CHART_SIZE }))}
      ${latestPoints.map((point) => renderPoint(point, unit))}
      ${points.length === 0 ? renderNote(t('none')) : ''}`;
  });
  const isCorrected = growth.some(({ points }) => points.some((point) => point.isCorrected));
  const isListPartial = growth.some(({ points }) => points.length > LISTED_POINT_COUNT);
  const notes = [
    t(`growth.standard.${baby.sex}`),
    isCorrected ? t('growth.corrected') : '',
    isListPartial ? t('growth.latestListed', { count: LISTED_POINT_COUNT }) : '',
  ];
  return renderSection(t('growth.title'), [renderColumns(columns), renderNote(notes.join(' '))]);
}
