import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './units';

// Calendar dates are `YYYY-MM-DD` strings, so they read the same in every time zone.

/** Returns the UTC date of `epochMs`; several times faster than slicing `toISOString`. */
export function toUtcDate(epochMs: number): string {
  const date = new Date(epochMs);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-${day}`;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Lists every date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(firstDate, index));
}
