import type { Row } from '../csv/row';
import { dispatchByType, type RowReader, type TableFormat } from '../csv/tableFormat';
import * as drafts from '../drafts';
import { RowError } from '../errors';
import { toKeyword } from '../values/keywords';
import { formatAmount, type Dimension } from '../values/quantities';
import { parseMilk, type DiaperContents } from '../values/vocabulary';

function readBreastFeed(side: 'L' | 'R' | 'both'): RowReader {
  return (row) =>
    drafts.createBreastFeed({
      ...row.readBase('start', 'notes'),
      endMs: row.getEpochMs('end'),
      side,
    });
}

/** Any method can go with any type, so the type decides between milk and solid food. */
function readBottleOrSolids(row: Row) {
  const base = row.readBase('start', 'notes');
  if (toKeyword(row.getText('type')) === 'solidfood') {
    const details = [formatAmount(row.getText('amount'), '')];
    return drafts.createSolidFeed({ ...base, food: '', details });
  }
  const amountMl = row.getQuantity('amount', 'volume');
  return drafts.createBottle({ ...base, ...parseMilk(row.getText('type')), amountMl });
}

const readFeeding = dispatchByType('method', {
  leftbreast: readBreastFeed('L'),
  rightbreast: readBreastFeed('R'),
  bothbreasts: readBreastFeed('both'),
  bottle: readBottleOrSolids,
  parentfed: readBottleOrSolids,
  selffed: readBottleOrSolids,
});

function readSleep(row: Row) {
  return drafts.createSleep({
    ...row.readBase('start', 'notes'),
    endMs: row.getEpochMs('end'),
    isNap: row.getBoolean('nap'),
  });
}

function readDiaperContents(row: Row): DiaperContents {
  const isDirty = row.getBoolean('solid');
  if (row.getBoolean('wet')) return isDirty ? 'both' : 'wet';
  return isDirty ? 'dirty' : 'dry';
}

function readDiaper(row: Row) {
  return drafts.createDiaper({
    ...row.readBase('time', 'notes'),
    contents: readDiaperContents(row),
    details: row.getTexts('color'),
  });
}

function readPumping(row: Row) {
  return drafts.createPumping({
    ...row.readBase(row.hasColumn('start') ? 'start' : 'time', 'notes'),
    endMs: row.getEpochMs('end'),
    totalMl: row.getQuantity('amount', 'volume'),
  });
}

function readTemperature(row: Row) {
  const celsius = row.getCelsius('temperature');
  return drafts.createTemperature({ ...row.readBase('time', 'notes'), celsius });
}

function readDose(row: Row) {
  return drafts.createDose({
    ...row.readBase('time', 'notes'),
    name: row.getText('name'),
    dose: formatAmount(row.getText('dosage'), row.getText('dosage_unit')),
  });
}

function defineTable(
  tableName: string,
  columns: TableFormat['requiredColumns'],
  readRow: RowReader,
): TableFormat {
  return {
    app: 'baby-buddy',
    tableName,
    requiredColumns: [['child_id', 'child_first_name'], ...columns],
    dateColumns: ['start', 'end', 'time', 'date'],
    readChild: (row) => ({
      sourceId: row.getText('child_id'),
      profile: { name: row.getText('child_first_name') },
    }),
    readRow,
  };
}

function defineMeasurementTable(
  column: string,
  field: 'weightKg' | 'lengthCm' | 'headCm',
  dimension: Dimension,
): TableFormat {
  return defineTable(column, [column, 'date'], (row) =>
    drafts.createMeasurement({
      date: row.requireDate('date'),
      [field]: row.getQuantity(column, dimension),
      note: row.getText('notes'),
    }),
  );
}

function defineUnsupportedTable(tableName: string, columns: string[]): TableFormat {
  return defineTable(tableName, columns, () => {
    throw new RowError('unsupportedType', tableName);
  });
}

const CHILD_TABLE: TableFormat = {
  app: 'baby-buddy',
  tableName: 'child',
  requiredColumns: ['first_name', 'last_name', 'birth_date'],
  dateColumns: ['birth_date'],
  readChild: (row) => ({
    sourceId: row.getText('id'),
    profile: { name: row.getText('first_name'), birthDate: row.requireDate('birth_date') },
  }),
  readRow: () => [],
};

export const BABY_BUDDY_FORMATS = [
  CHILD_TABLE,
  defineTable('sleep', ['start', 'end', 'nap'], readSleep),
  defineTable('feeding', ['start', 'end', 'type', 'method', 'amount'], readFeeding),
  defineTable('diaper change', ['time', 'wet', 'solid', 'color'], readDiaper),
  defineTable('pumping', ['start', 'end', 'amount'], readPumping),
  defineTable('pumping', ['time', 'amount'], readPumping),
  defineTable('temperature', ['temperature', 'time'], readTemperature),
  defineTable('medication', ['name', 'dosage', 'dosage_unit', 'time'], readDose),
  defineMeasurementTable('weight', 'weightKg', 'weight'),
  defineMeasurementTable('height', 'lengthCm', 'length'),
  defineMeasurementTable('head_circumference', 'headCm', 'length'),
  defineUnsupportedTable('tummy time', ['start', 'end', 'milestone']),
  defineUnsupportedTable('note', ['note', 'time']),
];
