import type { BreastSide, FeedSegment, RecordDraft } from '../records';
import { toInstant } from '../time';
import { getElapsedMs, getTimerInterval } from './sleepTimer';

export type CareEventDraft = RecordDraft<'careEvent'>;

/** Returns nursing time per side. A feed without segments or a single side is split evenly. */
export function getSideDurationsMs(
  feed: CareEventDraft,
  nowMs: number,
): Record<BreastSide, number> {
  const durations = { L: 0, R: 0 };
  if (feed.segments?.length) {
    for (const segment of feed.segments) durations[segment.side] += getElapsedMs(segment, nowMs);
  } else if (feed.side === 'L' || feed.side === 'R') {
    durations[feed.side] = getElapsedMs(feed, nowMs);
  } else {
    durations.L = durations.R = getElapsedMs(feed, nowMs) / 2;
  }
  return durations;
}

/** Returns the duration of `event`, excluding the pauses of a breast feed. */
export function getActiveMs(event: CareEventDraft, nowMs: number): number {
  const durations = getSideDurationsMs(event, nowMs);
  return durations.L + durations.R;
}

export function getLastSide(feed: CareEventDraft): BreastSide | null {
  return feed.segments?.at(-1)?.side ?? (feed.side === 'L' || feed.side === 'R' ? feed.side : null);
}

export function getNextSide(lastFeed: CareEventDraft | null | undefined): BreastSide {
  return lastFeed && getLastSide(lastFeed) === 'L' ? 'R' : 'L';
}

export function isFeedPaused(feed: CareEventDraft): boolean {
  return !feed.endAt && Boolean(feed.segments?.at(-1)?.endAt);
}

function closeSegments(feed: CareEventDraft, nowMs: number): FeedSegment[] {
  const segments = feed.segments?.length
    ? feed.segments
    : [{ side: getLastSide(feed) ?? 'L', startAt: feed.startAt }];
  return segments.map((segment) => ({
    ...segment,
    endAt: toInstant(getTimerInterval(segment, nowMs).endMs),
  }));
}

export function replaceSegments(feed: CareEventDraft, segments: FeedSegment[]): CareEventDraft {
  const sides = new Set(segments.map(({ side }) => side));
  return { ...feed, segments, side: sides.size > 1 ? 'both' : segments[0]?.side };
}

export function pauseFeed(feed: CareEventDraft, nowMs: number): CareEventDraft {
  return replaceSegments(feed, closeSegments(feed, nowMs));
}

/** Starts a segment on `side`, which either switches sides or ends a pause. */
export function continueFeed(
  feed: CareEventDraft,
  side: BreastSide,
  nowMs: number,
): CareEventDraft {
  if (!isFeedPaused(feed) && getLastSide(feed) === side) return feed;
  return replaceSegments(feed, [
    ...closeSegments(feed, nowMs),
    { side, startAt: toInstant(nowMs) },
  ]);
}
