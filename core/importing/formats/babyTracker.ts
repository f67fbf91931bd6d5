import type { Row } from '../csv/row';
import { skipRows, type RowReader, type TableFormat } from '../csv/tableFormat';
import * as drafts from '../drafts';
import { requireAnswer } from '../questions';
import { toKeyword } from '../values/keywords';
import { formatAmount } from '../values/quantities';
import { DIAPER_KEYWORDS } from '../values/vocabulary';

function readBase(row: Row): drafts.RowBase {
  return row.readBase('Time', 'Note');
}

function readSleep(row: Row) {
  const base = readBase(row);
  const durationMs = row.getQuantity('Duration', 'duration') ?? 0;
  return drafts.createSleep({ ...base, endMs: base.startMs + durationMs });
}

function readNursing(row: Row) {
  const base = readBase(row);
  const totalMs = readTotalMs(row);
  return drafts.createBreastFeed({
    ...base,
    endMs: totalMs ? base.startMs + totalMs : undefined,
    side: row.getChoice('Start side', { left: 'L', right: 'R' }),
    leftMs: row.getQuantity('Left duration', 'duration'),
    rightMs: row.getQuantity('Right duration', 'duration'),
  });
}

function readTotalMs(row: Row): number {
  const column = row.hasColumn('Total duration') ? 'Total duration' : 'Total';
  return row.getQuantity(column, 'duration') ?? 0;
}

/** Formula and expressed milk have the same header, so only the file name tells them apart. */
function readMilk({ file }: Row) {
  const fileKeyword = toKeyword(file.fileName);
  const isFormula = fileKeyword.includes('formula');
  if (isFormula !== fileKeyword.includes('expressed')) return isFormula ? 'formula' : 'breast';
  return requireAnswer(file.answers, 'milk', '');
}

function readBottle(row: Row) {
  const amountMl = row.getQuantity('Amount', 'volume');
  return drafts.createBottle({ ...readBase(row), amountMl, milk: readMilk(row) });
}

function readPumping(row: Row) {
  const base = readBase(row);
  return drafts.createPumping({
    ...base,
    endMs: base.startMs + readTotalMs(row),
    leftMl: row.getQuantity('Left amount', 'volume'),
    rightMl: row.getQuantity('Right amount', 'volume'),
    totalMl: row.getQuantity('Total amount', 'volume'),
  });
}

function readDiaper(row: Row) {
  const contents = row.getChoice('Status', DIAPER_KEYWORDS);
  return drafts.createDiaper({ ...readBase(row), contents });
}

function readGrowth(row: Row) {
  return drafts.createMeasurement({
    date: row.requireDate('Time'),
    weightKg: row.getQuantity('Weight', 'weight'),
    lengthCm: row.getQuantity('Length', 'length'),
    headCm: row.getQuantity('Head Size', 'length'),
    note: row.getText('Note'),
  });
}

function readDose(row: Row) {
  return drafts.createDose({
    ...readBase(row),
    name: row.getText('Medication'),
    dose: formatAmount(row.getText('Amount'), row.getText('Unit')),
    details: row.getTexts('Description'),
  });
}

function defineTable(
  tableName: string,
  columns: TableFormat['requiredColumns'],
  readRow: RowReader,
): TableFormat {
  return {
    app: 'baby-tracker',
    tableName,
    requiredColumns: ['Time', ...columns],
    dateColumns: ['Time'],
    unquotedLastColumn: 'Note',
    readChild: (row) => ({ profile: { name: row.getText('Baby') } }),
    readRow,
  };
}

const SIDE_COLUMNS = ['Start side', 'Left duration', 'Right duration'];

export const BABY_TRACKER_FORMATS = [
  defineTable('sleep', ['Baby', 'Duration'], readSleep),
  defineTable('nursing', ['Baby', ...SIDE_COLUMNS], readNursing),
  defineTable('bottle', ['Baby', ['Amount (ml)', 'Amount (oz)']], readBottle),
  defineTable(
    'pump',
    [...SIDE_COLUMNS, 'Left amount', 'Right amount', 'Total amount'],
    readPumping,
  ),
  defineTable('diaper', ['Baby', 'Status'], readDiaper),
  defineTable('growth', ['Baby', 'Length', 'Weight', 'Head Size'], readGrowth),
  defineTable('medication', ['Baby', 'Medication', 'Amount', 'Unit'], readDose),
  defineTable('vaccine', ['Baby', 'Vaccine'], (row) =>
    drafts.createVaccine(row.requireDate('Time'), row.getText('Vaccine')),
  ),
  defineTable('milestone', ['Baby', 'Milestone'], skipRows('Milestone')),
  defineTable('activity', ['Baby', 'Other activity', 'Duration'], skipRows('Other activity')),
];
