import { DAY_MS, MINUTE_MS } from './units';

const MAX_CACHED_DAYS = 20_000;
const MAX_CACHED_ZONES = 50;
const formatterCache = new Map<string, Intl.DateTimeFormat>();
const dayOffsetsByZone = new Map<string, Map<number, number>>();

/** Returns the cached value of `key`, creating it if needed. A full `cache` is cleared first. */
function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  maxSize: number,
  key: Key,
  createValue: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    if (cache.size >= maxSize) cache.clear();
    value = createValue();
    cache.set(key, value);
  }
  return value;
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  return getOrCreate(
    formatterCache,
    MAX_CACHED_ZONES,
    timeZone,
    () =>
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      }),
  );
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
  const dayOffsets = getOrCreate(
    dayOffsetsByZone,
    MAX_CACHED_ZONES,
    timeZone,
    () => new Map<number, number>(),
  );
  return getOrCreate(dayOffsets, MAX_CACHED_DAYS, dayIndex, () =>
    queryOffsetMs(dayIndex * DAY_MS, timeZone),
  );
}

/** `Intl` calls are slow, so only a UTC day with a transition is queried per instant. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const startOffsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const hasTransition = startOffsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return hasTransition ? queryOffsetMs(epochMs, timeZone) : startOffsetMs;
}
