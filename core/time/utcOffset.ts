import { DAY_MS, MINUTE_MS } from './units';

const MAX_CACHE_SIZE = 20_000;
const formatterCache = new Map<string, Intl.DateTimeFormat>();
const dayOffsetCache = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so lowercasing bounds the cache.
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/**
 * Derives the offset from numeric fields, which Hermes formats natively. Time zone libraries read
 * the `longOffset` zone name instead, whose polyfill delays every app start.
 */
function queryOffsetMs(epochMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(epochMs).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  // With `hour12: false`, some engines format midnight as hour 24.
  return (
    Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS
  );
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone}/${dayIndex}`;
  let offsetMs = dayOffsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    if (dayOffsetCache.size >= MAX_CACHE_SIZE) dayOffsetCache.clear();
    offsetMs = queryOffsetMs(dayIndex * DAY_MS, timeZone);
    dayOffsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** `Intl` calls are slow, so only a UTC day with a transition is queried per instant. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const startOffsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const hasTransition = startOffsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return hasTransition ? queryOffsetMs(epochMs, timeZone) : startOffsetMs;
}
