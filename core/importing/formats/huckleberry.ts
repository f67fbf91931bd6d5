import { HOUR_MS, MINUTE_MS } from '../../time';
import type { Row } from '../csv/row';
import { dispatchByType, type TableFormat } from '../csv/tableFormat';
import * as drafts from '../drafts';
import { findByKeyword, foldText, toKeyword } from '../values/keywords';
import { formatAmount } from '../values/quantities';
import { DIAPER_KEYWORDS, parseMilk } from '../values/vocabulary';

// The meaning of Duration and of these three columns depends on the row's Type.
const START_CONDITION = 'Start Condition';
const START_LOCATION = 'Start Location';
const END_CONDITION = 'End Condition';

function readBase(row: Row): drafts.RowBase {
  return row.readBase('Start', 'Notes');
}

/** Reads `HH:mm` followed by `sideLetter`, or `Null` for a side that was not used. */
function readSideMs(row: Row, column: string, sideLetter: 'l' | 'r'): number | undefined {
  return row.getNumber(column, (text) => {
    if (toKeyword(text) === `null${sideLetter}`) return 0;
    const [, hours, minutes, letter] = /^(\d+):(\d\d) ?([lr])$/.exec(foldText(text)) ?? [];
    return letter === sideLetter ? Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS : NaN;
  });
}

function readBreastFeed(row: Row) {
  return drafts.createBreastFeed({
    ...readBase(row),
    endMs: row.getEpochMs('End'),
    rightMs: readSideMs(row, START_CONDITION, 'r'),
    leftMs: readSideMs(row, END_CONDITION, 'l'),
  });
}

function readBottle(row: Row) {
  return drafts.createBottle({
    ...readBase(row),
    ...parseMilk(row.getText(START_CONDITION)),
    amountMl: row.getQuantity(END_CONDITION, 'volume'),
  });
}

function readSolids(row: Row) {
  return drafts.createSolidFeed({
    ...readBase(row),
    food: row.getText(START_CONDITION),
    details: row.getTexts(END_CONDITION),
  });
}

/** The contents lead the cell and sizes may follow: `Pee:large` or `Both, pee:small poo:large`. */
function readDiaper(row: Row) {
  const [, contentsText = '', sizes = ''] =
    /^([^:,]*)[:,]?([^]*)$/.exec(row.getText(END_CONDITION)) ?? [];
  const contents = findByKeyword(DIAPER_KEYWORDS, contentsText);
  if (contentsText && !contents) throw row.createValueError(END_CONDITION);
  const details = [sizes.trim(), ...row.getTexts('Duration', START_CONDITION, START_LOCATION)];
  return drafts.createDiaper({ ...readBase(row), contents, details });
}

/** A single amount is the total; two amounts are the left and the right side. */
function readPumping(row: Row) {
  const firstMl = row.getQuantity(START_CONDITION, 'volume');
  const rightMl = row.getQuantity(END_CONDITION, 'volume');
  const amounts = rightMl === undefined ? { totalMl: firstMl } : { leftMl: firstMl, rightMl };
  return drafts.createPumping({ ...readBase(row), ...amounts, endMs: row.getEpochMs('End') });
}

function readDose(row: Row) {
  return drafts.createDose({
    ...readBase(row),
    name: row.getText(START_LOCATION),
    dose: formatAmount(row.getText(START_CONDITION), ''),
  });
}

export const HUCKLEBERRY_FORMAT: TableFormat = {
  app: 'huckleberry',
  tableName: 'all',
  requiredColumns: ['Type', 'Start', 'End', START_CONDITION, START_LOCATION, END_CONDITION],
  dateColumns: ['Start', 'End'],
  readRow: dispatchByType('Type', {
    sleep: (row) =>
      drafts.createSleep({
        ...readBase(row),
        endMs: row.getEpochMs('End'),
        details: row.getTexts(START_CONDITION, START_LOCATION, END_CONDITION),
      }),
    feed: dispatchByType(START_LOCATION, {
      breast: readBreastFeed,
      bottle: readBottle,
      solids: readSolids,
    }),
    solids: readSolids,
    diaper: readDiaper,
    pump: readPumping,
    growth: (row) =>
      drafts.createMeasurement({
        date: row.requireDate('Start'),
        weightKg: row.getQuantity(START_CONDITION, 'weight'),
        lengthCm: row.getQuantity(START_LOCATION, 'length'),
        headCm: row.getQuantity(END_CONDITION, 'length'),
        note: row.getText('Notes'),
      }),
    meds: readDose,
    medicine: readDose,
    temp: (row) =>
      drafts.createTemperature({ ...readBase(row), celsius: row.getCelsius(START_CONDITION) }),
  }),
};
