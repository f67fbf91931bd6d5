import Papa from 'papaparse';
import type { Baby } from '../babies';
import type { CareEvent } from '../records';
import { getLocalDate, getLocalTime, MINUTE_MS } from '../time';

/** `date`, `time` and `durationMinutes` are derived, for people; `startAt` and `endAt` are exact. */
export const CARE_LOG_COLUMNS = [
  'baby',
  'date',
  'time',
  'type',
  'durationMinutes',
  'side',
  'amountMl',
  'milk',
  'food',
  'diaper',
  'note',
  'startAt',
  'endAt',
  'segments',
  'id',
  'babyId',
  'birthDate',
  'sex',
  'timeZone',
] as const;
export type CareLogColumn = (typeof CARE_LOG_COLUMNS)[number];

const LINE_BREAK = '\r\n';

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export const CARE_LOG_HEADER = `\uFEFF${CARE_LOG_COLUMNS.join(',')}${LINE_BREAK}`;

// Excel with Turkish settings splits on semicolons and so ignores this file's quoting. A cell can
// therefore also start after a semicolon, tab or line break inside a value.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_FORMULA_START_PATTERN = /(^|[;\t\r\n])'(?=['" ]*[=+\-@])/g;

/** Inserts an apostrophe wherever a spreadsheet could read the start of a formula. */
export function escapeCsvCell(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

/** The exact inverse of `escapeCsvCell`. */
export function unescapeCsvCell(text: string): string {
  return text.replace(ESCAPED_FORMULA_START_PATTERN, '$1');
}

type CsvBaby = Pick<Baby, 'name' | 'birthDate' | 'sex' | 'timeZone'>;

function toCells(baby: CsvBaby, event: CareEvent): string[] {
  const startMs = Date.parse(event.startAt);
  const values: Partial<Record<CareLogColumn, string | number | null>> = {
    ...event,
    baby: baby.name,
    birthDate: baby.birthDate,
    sex: baby.sex,
    timeZone: baby.timeZone,
    date: getLocalDate(startMs, baby.timeZone),
    time: getLocalTime(startMs, baby.timeZone),
    durationMinutes: event.endAt && Math.round((Date.parse(event.endAt) - startMs) / MINUTE_MS),
    segments: event.segments && JSON.stringify(event.segments),
  };
  return CARE_LOG_COLUMNS.map((column) => escapeCsvCell(String(values[column] ?? '')));
}

/** Returns one terminated CSV row per event, to follow `CARE_LOG_HEADER`. */
export function formatCareLogRows(baby: CsvBaby, events: readonly CareEvent[]): string {
  if (events.length === 0) return '';
  const rows = events.map((event) => toCells(baby, event));
  return Papa.unparse(rows, { newline: LINE_BREAK }) + LINE_BREAK;
}
