/** A half-open range [startMs, endMs) in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns sorted, disjoint intervals, joining those at most `maxGapMs` apart. */
export function mergeIntervals(intervals: readonly Interval[], maxGapMs = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((a, b) => a.startMs - b.startMs)) {
    const previous = merged.at(-1);
    if (previous && startMs - previous.endMs <= maxGapMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Sums the time inside `range` that `intervals` cover; overlapping time counts once. */
export function getCoveredMs(intervals: readonly Interval[], range: Interval): number {
  return mergeIntervals(intervals).reduce(
    (sum, interval) => sum + getOverlapMs(interval, range),
    0,
  );
}
