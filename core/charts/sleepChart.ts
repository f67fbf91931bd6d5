import type { SleepDay } from '../sleep';
import { getLocalDate, getMinuteOfDay } from '../time';
import {
  getPlotArea,
  getRectanglePath,
  type ChartSize,
  type Point,
  type Rectangle,
} from './layout';

const MARGINS = { top: 0, right: 0, bottom: 20, left: 44 };
const TICK_HOURS = [0, 6, 12, 18];
const CELL_GAP = 1.5;
const CELL_RADIUS = 3;
/** Level 0 is an hour awake; each further level adds up to ten minutes of sleep. */
const MAX_SHADE_LEVEL = 6;

export interface SleepChartInput extends ChartSize {
  days: readonly SleepDay[];
  timeZone: string;
  /** Events to mark at their start. */
  feeds?: readonly { startAt: string }[];
}

/** A heatmap with one row a day and one column an hour. */
export interface SleepChart {
  plot: Rectangle;
  rowHeight: number;
  rows: { day: SleepDay; centerY: number }[];
  /** The cells of the logged days as SVG path data, by the fraction of the hour spent asleep. */
  shades: { fraction: number; path: string }[];
  feedMarks: Point[];
  hourTicks: { label: string; x: number }[];
}

function getShadeLevel(minutes: number): number {
  return Math.min(MAX_SHADE_LEVEL, Math.ceil((minutes * MAX_SHADE_LEVEL) / 60));
}

export function getSleepChart(input: SleepChartInput): SleepChart {
  const { days, timeZone, feeds = [] } = input;
  const plot = getPlotArea(input, MARGINS);
  const rowHeight = plot.height / days.length;
  const getX = (hour: number) => plot.x + (plot.width * hour) / 24;
  const rows = days.map((day, index) => ({ day, centerY: plot.y + (index + 0.5) * rowHeight }));

  const width = plot.width / 24 - CELL_GAP;
  const height = Math.max(rowHeight / 2, rowHeight - CELL_GAP);
  const pathsByLevel = new Array<string>(MAX_SHADE_LEVEL + 1).fill('');
  for (const { day, centerY } of rows.filter((row) => row.day.isLogged)) {
    day.minutesByHour.forEach((minutes, hour) => {
      const cell = { x: getX(hour), y: centerY - height / 2, width, height };
      pathsByLevel[getShadeLevel(minutes)] += getRectanglePath(cell, CELL_RADIUS);
    });
  }

  const centerYByDate = new Map(rows.map(({ day, centerY }) => [day.date, centerY]));
  return {
    plot,
    rowHeight,
    rows,
    shades: pathsByLevel
      .map((path, level) => ({ fraction: level / MAX_SHADE_LEVEL, path }))
      .filter(({ path }) => path !== ''),
    feedMarks: feeds.flatMap(({ startAt }) => {
      const startMs = Date.parse(startAt);
      const y = centerYByDate.get(getLocalDate(startMs, timeZone));
      return y === undefined ? [] : [{ x: getX(getMinuteOfDay(startMs, timeZone) / 60), y }];
    }),
    hourTicks: TICK_HOURS.map((hour) => ({
      label: `${String(hour).padStart(2, '0')}:00`,
      x: getX(hour),
    })),
  };
}
