import { getSum } from '../statistics';
import {
  createValueAxis,
  getPlotArea,
  getRectanglePath,
  type ChartSize,
  type Rectangle,
  type ValueTick,
} from './layout';

const MARGINS = { top: 8, right: 14, bottom: 22, left: 32 };
const MAX_VALUE_STEP_COUNT = 4;
const MIN_DATE_TICK_SPACING = 50;
const BAR_GROUP_FRACTION = 0.7;
const MAX_BAR_GROUP_WIDTH = 28;
const BAR_RADIUS = 3;

export interface BarChartInput extends ChartSize {
  /** One value for each series on each date. */
  columns: readonly { date: string; values: readonly number[] }[];
  /** Stack series that add up to a total; otherwise their bars stand side by side. */
  isStacked?: boolean;
  referenceRange?: { min: number; max: number };
}

export interface BarChart {
  plot: Rectangle;
  /** SVG path data for each series. */
  seriesPaths: string[];
  /** The full-height area of each column. */
  columnAreas: Rectangle[];
  referenceBand: Rectangle | null;
  dateTicks: { date: string; x: number }[];
  valueTicks: ValueTick[];
}

export function getBarChart(input: BarChartInput): BarChart {
  const { columns, isStacked = false, referenceRange } = input;
  const plot = getPlotArea(input, MARGINS);
  const barTops = columns.flatMap(({ values }) => (isStacked ? [getSum(values)] : values));
  const max = Math.max(1, referenceRange?.max ?? 0, ...barTops);
  const { getY, ticks } = createValueAxis(plot, 0, max, Math.max(1, max / MAX_VALUE_STEP_COUNT));
  const getSpan = (from: number, to: number) => ({ y: getY(to), height: getY(from) - getY(to) });

  const columnWidth = plot.width / columns.length;
  const groupWidth = Math.min(MAX_BAR_GROUP_WIDTH, columnWidth * BAR_GROUP_FRACTION);
  const getCenterX = (columnIndex: number) => plot.x + (columnIndex + 0.5) * columnWidth;

  const seriesPaths: string[] = [];
  columns.forEach(({ values }, columnIndex) => {
    const groupX = getCenterX(columnIndex) - groupWidth / 2;
    const width = isStacked ? groupWidth : groupWidth / values.length;
    values.forEach((value, seriesIndex) => {
      const x = isStacked ? groupX : groupX + seriesIndex * width;
      const base = isStacked ? getSum(values.slice(0, seriesIndex)) : 0;
      const bar = { x, width, ...getSpan(base, base + value) };
      seriesPaths[seriesIndex] ??= '';
      if (value > 0) seriesPaths[seriesIndex] += getRectanglePath(bar, BAR_RADIUS);
    });
  });

  // Ticks count back from the last column, so that the latest date is always labelled.
  const tickInterval = Math.ceil(MIN_DATE_TICK_SPACING / columnWidth);
  return {
    plot,
    seriesPaths,
    columnAreas: columns.map((_, index) => ({
      ...plot,
      x: plot.x + index * columnWidth,
      width: columnWidth,
    })),
    referenceBand: referenceRange
      ? { ...plot, ...getSpan(referenceRange.min, referenceRange.max) }
      : null,
    dateTicks: columns
      .map(({ date }, index) => ({ date, x: getCenterX(index) }))
      .filter((_, index) => (columns.length - 1 - index) % tickInterval === 0),
    valueTicks: ticks,
  };
}
