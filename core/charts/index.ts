export * from './barChart';
export * from './growthChart';
export type { ChartSize, Point, Rectangle, ValueTick } from './layout';
export * from './sleepChart';
export * from './timelineBlocks';
