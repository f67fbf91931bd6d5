import { DAY_MS } from '../time';

/** Steps through `items` one per calendar day, plus `offset` steps, wrapping around at the end. */
export function selectDailyItem<Item>(items: readonly Item[], date: string, offset = 0): Item {
  const item = items[(Date.parse(date) / DAY_MS + offset) % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
