export interface ChartSize {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rectangle = Point & ChartSize;

export interface ValueTick {
  value: number;
  y: number;
}

type Margins = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** Returns the area inside `margins`, which hold the axis labels. */
export function getPlotArea({ width, height }: ChartSize, margins: Margins): Rectangle {
  return {
    x: margins.left,
    y: margins.top,
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
}

/** Returns the smallest of 1, 2 or 5 times a power of ten that is at least `minStep`. */
function getTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Lists the multiples of `step` from `min` to `max`. */
export function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Maps `min` to the bottom of `plot` and `max` to its top, with ticks at least `minStep` apart. */
export function createValueAxis(plot: Rectangle, min: number, max: number, minStep: number) {
  const getY = (value: number) => plot.y + (plot.height * (max - value)) / (max - min);
  const values = listMultiples(min, max, getTickStep(minStep));
  return { getY, ticks: values.map((value): ValueTick => ({ value, y: getY(value) })) };
}

/** Returns SVG path data, so that many rectangles can be drawn as one element. */
export function getRectanglePath({ x, y, width, height }: Rectangle, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const [r, left, top, innerWidth, innerHeight] = [
    radius,
    x + radius,
    y,
    width - 2 * radius,
    height - 2 * radius,
  ].map((value) => Math.round(value * 100) / 100);
  return (
    `M${left} ${top}h${innerWidth}q${r} 0 ${r} ${r}v${innerHeight}q0 ${r} -${r} ${r}` +
    `h-${innerWidth}q-${r} 0 -${r} -${r}v-${innerHeight}q0 -${r} ${r} -${r}z`
  );
}
