import { parseDecimal } from '../../text';
import { DAY_MS, SECOND_MS, toInstant } from '../../time';
import type { Answers } from '../questions';
import { foldText } from './keywords';

export type DateOrder = NonNullable<Answers['dateOrder']>;

export interface DateTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm:ss`, with a fraction if the cell has one. */
  time?: string;
  /** `Z` or `±HH:mm`. */
  offset?: string;
}

const MONTH_PREFIXES = [
  ...['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
  ...['oca', 'sub', 'mar', 'nis', 'may', 'haz', 'tem', 'agu', 'eyl', 'eki', 'kas', 'ara'],
];

const MAX_DATE_TIME_LENGTH = 60;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const DATE_PATTERN = /^(\d{1,4}|[a-z]+)[-/., ]+(\d{1,2}|[a-z]+)[-/., ]+(\d{1,4})(?:[t, ]+(.+))?$/;
/** `oo` and `os` are the folded Turkish ÖÖ and ÖS, which can precede the time. */
const MERIDIEM_PATTERN = /[ap]\.?m\.?|o[os]/;
const TIME_PATTERN =
  /^(\d{1,2})[:.]([0-5]\d)(?:[:.]([0-5]\d)(\.\d+)?)? ?(?:(z|utc)|([+-]\d\d):?(\d\d))?$/;

const padNumber = (value: number | string) => String(value).padStart(2, '0');

function parseSerial(text: string): DateTime {
  const seconds = Math.round((parseDecimal(text) * DAY_MS) / SECOND_MS);
  const instant = toInstant(SPREADSHEET_EPOCH_MS + seconds * SECOND_MS);
  return { date: instant.slice(0, 10), time: instant.slice(11, 19) };
}

function parseTime(text: string): Omit<DateTime, 'date'> | null {
  const meridiem = MERIDIEM_PATTERN.exec(text)?.[0];
  const match = TIME_PATTERN.exec(text.replace(MERIDIEM_PATTERN, '').trim());
  if (!match) return null;
  const [, hourText, minutes, seconds = '00', fraction = '', utc, offsetHours, offsetMinutes] =
    match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem.startsWith('p') || meridiem === 'os' ? 12 : 0);
  return {
    time: `${padNumber(hour)}:${minutes}:${seconds}${fraction.slice(0, 4)}`,
    offset: utc ? 'Z' : offsetHours && `${offsetHours}:${offsetMinutes}`,
  };
}

function toCalendarDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = Number(monthText) || (MONTH_PREFIXES.indexOf(monthText.slice(0, 3)) % 12) + 1;
  const day = Number(dayText);
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  const isValid = utcDate.getUTCMonth() === month - 1 && utcDate.getUTCDate() === day;
  return isValid && year >= 2000 && year < 2100
    ? `${year}-${padNumber(month)}-${padNumber(day)}`
    : null;
}

function parseDate(fields: [string, string, string], getOrder: () => DateOrder): string | null {
  const [first, second, third] = fields;
  if (/^\d{4}$/.test(first)) return toCalendarDate(first, second, third);
  const dayFirstDate = toCalendarDate(third, second, first);
  const monthFirstDate = toCalendarDate(third, first, second);
  if (!dayFirstDate || !monthFirstDate || dayFirstDate === monthFirstDate) {
    return dayFirstDate ?? monthFirstDate;
  }
  return getOrder() === 'day-first' ? dayFirstDate : monthFirstDate;
}

/** Returns null for malformed `text`. `getOrder` is called only if day and month could be swapped. */
export function parseDateTime(text: string, getOrder: () => DateOrder): DateTime | null {
  if (text.length > MAX_DATE_TIME_LENGTH) return null;
  const foldedText = foldText(text).replace(' at ', ' ');
  if (SERIAL_PATTERN.test(foldedText)) return parseSerial(foldedText);
  const [, first, second, third, timeText] = DATE_PATTERN.exec(foldedText) ?? [];
  if (!first || !second || !third) return null;
  const time = timeText ? parseTime(timeText) : {};
  const date = time && parseDate([first, second, third], getOrder);
  return date ? { date, ...time } : null;
}

/** Decides by a field over 12. Returns null if `texts` have no such field or contradict each other. */
export function detectDateOrder(texts: readonly string[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, second] = /^\s*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d/.exec(text) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('day-first');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('month-first');
  }
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}

/** Returns the date that the example of a `dateOrder` question has in `order`. */
export function readDateInOrder(example: string, order: DateOrder): string {
  const dateTime = parseDateTime(example, () => order);
  if (!dateTime) throw new Error(`example "${example}" is not a date`);
  return dateTime.date;
}
