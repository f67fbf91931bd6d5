import { getCorrectedAge } from '../correctedAge';
import {
  DAYS_PER_MONTH,
  FIRST_STANDING_DAY,
  getValueAtZScore,
  MAX_WHO_AGE_DAYS,
  PERCENTILE_CURVES,
  type GrowthIndicator,
  type GrowthPoint,
  type GrowthProfile,
} from '../growth';
import {
  createValueAxis,
  getPlotArea,
  listMultiples,
  type ChartSize,
  type Point,
  type Rectangle,
  type ValueTick,
} from './layout';

const MARGINS = { top: 10, right: 30, bottom: 24, left: 28 };
const CURVE_SEGMENT_COUNT = 90;
const MAX_AGE_STEP_COUNT = 4;
const MAX_VALUE_STEP_COUNT = 6;
const MIN_AGE_SPAN_DAYS = 21;
const VALUE_PADDING_FRACTION = 0.05;

const UNIT_DAYS = { weeks: 7, months: DAYS_PER_MONTH, years: 12 * DAYS_PER_MONTH };
export type AgeUnit = keyof typeof UNIT_DAYS;

const AGE_STEPS = [
  { unit: 'weeks', size: 1 },
  { unit: 'weeks', size: 2 },
  { unit: 'months', size: 1 },
  { unit: 'months', size: 2 },
  { unit: 'months', size: 3 },
  { unit: 'months', size: 6 },
] as const;
const YEAR_STEP = { unit: 'years', size: 1 } as const;

export interface GrowthChartInput extends ChartSize {
  baby: GrowthProfile;
  indicator: GrowthIndicator;
  points: readonly GrowthPoint[];
  /** The age axis extends at least to this date. */
  today: string;
}

export interface GrowthChart {
  plot: Rectangle;
  /** P3 to P97, each with SVG path data and the position of its right end. */
  curves: { percentile: number; path: string; end: Point }[];
  /** The area between P3 and P97. */
  bandPath: string;
  /** The line through `markers`. */
  linePath: string;
  markers: (Point & { point: GrowthPoint })[];
  ageUnit: AgeUnit;
  ageTicks: { value: number; x: number }[];
  valueTicks: ValueTick[];
}

function getLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Covers `agesDays` and day 0, and ends at the first tick after the greatest age. */
function createAgeAxis(plot: Rectangle, agesDays: readonly number[]) {
  const minDays = Math.min(0, ...agesDays);
  const oldestDays = Math.max(MIN_AGE_SPAN_DAYS, ...agesDays);
  const minStepDays = (oldestDays - minDays) / MAX_AGE_STEP_COUNT;
  const { unit, size } =
    AGE_STEPS.find((step) => step.size * UNIT_DAYS[step.unit] > minStepDays) ?? YEAR_STEP;
  const unitDays = UNIT_DAYS[unit];
  const lastTick = (Math.floor(oldestDays / unitDays / size) + 1) * size;
  const maxDays = lastTick * unitDays;
  const getX = (ageDays: number) =>
    plot.x + (plot.width * (ageDays - minDays)) / (maxDays - minDays);
  const values = listMultiples(minDays / unitDays, lastTick, size);
  const ticks = values.map((value) => ({ value, x: getX(value * unitDays) }));
  return { unit, maxDays, getX, ticks };
}

/** Includes the days on both sides of the length table's step, so that it is not smoothed. */
function listSampleDays(lastDay: number): number[] {
  const evenDays = listMultiples(0, lastDay, Math.ceil(lastDay / CURVE_SEGMENT_COUNT));
  return [...new Set([...evenDays, FIRST_STANDING_DAY - 1, FIRST_STANDING_DAY, lastDay])]
    .filter((day) => day <= lastDay)
    .sort((first, second) => first - second);
}

export function getGrowthChart(input: GrowthChartInput): GrowthChart {
  const { baby, indicator, points, today } = input;
  const plot = getPlotArea(input, MARGINS);
  const ages = [getCorrectedAge(baby, today), ...points];
  const ageAxis = createAgeAxis(
    plot,
    ages.map(({ ageDays }) => ageDays),
  );

  const sampleDays = listSampleDays(Math.min(Math.round(ageAxis.maxDays), MAX_WHO_AGE_DAYS));
  const sampleCurve = (z: number) =>
    sampleDays.flatMap((ageDays) => {
      const value = getValueAtZScore({ indicator, sex: baby.sex, ageDays }, z);
      return value === null ? [] : [{ ageDays, value }];
    });
  const curves = PERCENTILE_CURVES.map(({ percentile, z }) => ({
    percentile,
    samples: sampleCurve(z),
  }));
  const band = [
    ...sampleCurve(PERCENTILE_CURVES[0].z),
    ...sampleCurve(PERCENTILE_CURVES[4].z).reverse(),
  ];

  const values = [...band, ...points].map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = (max - min) * VALUE_PADDING_FRACTION;
  const minStep = (max - min) / MAX_VALUE_STEP_COUNT;
  const valueAxis = createValueAxis(plot, min - padding, max + padding, minStep);
  const getPosition = ({ ageDays, value }: { ageDays: number; value: number }): Point => ({
    x: ageAxis.getX(ageDays),
    y: valueAxis.getY(value),
  });

  const markers = points.map((point) => ({ ...getPosition(point), point }));
  return {
    plot,
    curves: curves.map(({ percentile, samples }) => {
      const positions = samples.map(getPosition);
      return { percentile, path: getLinePath(positions), end: positions.at(-1) ?? plot };
    }),
    bandPath: `${getLinePath(band.map(getPosition))}Z`,
    linePath: getLinePath(markers),
    markers,
    ageUnit: ageAxis.unit,
    ageTicks: ageAxis.ticks,
    valueTicks: valueAxis.ticks,
  };
}
