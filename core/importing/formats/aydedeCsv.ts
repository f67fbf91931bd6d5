import { unescapeCsvCell, type CareLogColumn } from '../../export';
import {
  CARE_EVENT_TYPES,
  DIAPER_TYPES,
  FEED_SIDES,
  MILK_TYPES,
  isRunning,
  type FeedSegment,
} from '../../records';
import { toInstant } from '../../time';
import type { Row } from '../csv/row';
import type { TableFormat } from '../csv/tableFormat';
import { RowError } from '../errors';
import type { ChildIdentity } from '../types';
import { toKeyword } from '../values/keywords';

function indexByKeyword<const Value extends string>(values: readonly Value[]) {
  return Object.fromEntries(values.map((value) => [toKeyword(value), value]));
}

const TYPES = indexByKeyword(CARE_EVENT_TYPES);
const SIDES = indexByKeyword(FEED_SIDES);
const MILKS = indexByKeyword(MILK_TYPES);
const SEXES = indexByKeyword(['f', 'm']);
const DIAPERS = indexByKeyword(DIAPER_TYPES);

function readText(row: Row, column: CareLogColumn): string | undefined {
  return unescapeCsvCell(row.getRawText(column).trim()) || undefined;
}

/** The record schema validates the parsed value. */
function readSegments(row: Row): FeedSegment[] | undefined {
  const json = readText(row, 'segments');
  try {
    return json ? (JSON.parse(json) as FeedSegment[]) : undefined;
  } catch {
    throw row.createValueError('segments');
  }
}

function readEvent(row: Row) {
  const type = row.getChoice('type', TYPES);
  if (!type) throw row.createValueError('type');
  const endMs = row.getEpochMs('endAt');
  const record = {
    id: readText(row, 'id') ?? '',
    type,
    startAt: toInstant(row.requireEpochMs('startAt')),
    endAt: endMs === undefined ? undefined : toInstant(endMs),
    side: row.getChoice('side', SIDES),
    segments: readSegments(row),
    amountMl: row.getQuantity('amountMl', 'volume', 'ml'),
    milk: row.getChoice('milk', MILKS),
    food: readText(row, 'food'),
    diaper: row.getChoice('diaper', DIAPERS),
    note: readText(row, 'note'),
    source: 'import',
  } as const;
  if (isRunning(record)) throw new RowError('unfinished');
  return { kind: 'careEvent', record } as const;
}

function readChild(row: Row): ChildIdentity {
  const timeZone = readText(row, 'timeZone');
  const profile = {
    name: readText(row, 'baby'),
    birthDate: row.getDate('birthDate'),
    sex: row.getChoice('sex', SEXES),
    timeZone: timeZone && row.file.isValidTimeZone(timeZone) ? timeZone : undefined,
  };
  return { sourceId: readText(row, 'babyId'), profile };
}

const REQUIRED_COLUMNS: CareLogColumn[] = [
  'baby',
  'type',
  'startAt',
  'endAt',
  'id',
  'side',
  'amountMl',
  'milk',
  'food',
  'diaper',
];

export const AYDEDE_CSV_FORMAT: TableFormat = {
  app: 'aydede',
  tableName: 'care log',
  requiredColumns: REQUIRED_COLUMNS,
  dateColumns: ['startAt', 'endAt'],
  readTimeZone: () => 'UTC',
  readChild,
  readRow: readEvent,
};
