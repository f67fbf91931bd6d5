import type { Row } from '../csv/row';
import { dispatchByType, type RowReader, type TableFormat } from '../csv/tableFormat';
import type { ChildIdentity } from '../types';
import { findByKeyword } from '../values/keywords';
import {
  COMBO_FEED_COLUMNS,
  NARA_2021_COLUMNS,
  NARA_2026_COLUMNS,
  type NaraColumns,
} from './naraColumns';
import * as rows from './naraRows';

type NaraRowReader = (row: Row, columns: NaraColumns) => ReturnType<RowReader>;

/** The keywords of the 2021 `typeKey` and of the 2026 `Type`. */
const READERS_BY_TYPE: Record<string, NaraRowReader> = {
  sleep: rows.readSleep,
  diaper: rows.readDiaper,
  pump: rows.readPumping,
  feedbreast: rows.readBreastFeed,
  breastfeed: rows.readBreastFeed,
  feedbottle: rows.readBottles,
  bottlefeed: rows.readBottles,
  feedsolid: rows.readSolids,
  solidfeed: rows.readSolids,
  grow: rows.readGrowth,
  growth: rows.readGrowth,
  medicalmedicine: rows.readMedical,
  medicaltemperature: rows.readMedical,
  medical: rows.readMedical,
  medicalvaccine: rows.readVaccine,
  vaccine: rows.readVaccine,
  combofeed: (row) => [
    rows.readBreastFeed(row, COMBO_FEED_COLUMNS),
    ...rows.readBottles(row, COMBO_FEED_COLUMNS),
  ],
  // A profile row is not a record; `readChild` reads it.
  profile: () => [],
};

function readProfile(row: Row): ChildIdentity['profile'] {
  return {
    name: row.getText('Profile Name'),
    birthDate: row.getDate('[Profile] Birth Date'),
    sex: findByKeyword({ female: 'f', male: 'm' } as const, row.getText('[Profile] Sex')),
  };
}

function defineLayout(columns: NaraColumns): TableFormat {
  const readers = Object.entries(READERS_BY_TYPE).map(([type, readRow]): [string, RowReader] => [
    type,
    (row) => readRow(row, columns),
  ]);
  return {
    app: 'nara',
    tableName: 'all',
    requiredColumns: [columns.type, columns.start.local, columns.start.epoch, 'Time Zone'],
    dateColumns: [columns.start.local, columns.sleep.local],
    readTimeZone: (row) => row.getText('Time Zone'),
    readChild: (row) => ({ sourceId: row.getText(columns.childId), profile: readProfile(row) }),
    readRow: dispatchByType(columns.type, Object.fromEntries(readers)),
  };
}

export const NARA_FORMATS = [NARA_2021_COLUMNS, NARA_2026_COLUMNS].map(defineLayout);
