import type { Row } from '../csv/row';
import type { RowReader, TableFormat } from '../csv/tableFormat';
import * as drafts from '../drafts';
import { formatAmount } from '../values/quantities';
import { DIAPER_KEYWORDS, parseMilk } from '../values/vocabulary';

function readSleep(row: Row) {
  const base = row.readBase('Begin time', 'Notes');
  return drafts.createSleep({ ...base, endMs: row.getEpochMs('End time') });
}

function readDiaper(row: Row) {
  return drafts.createDiaper({
    ...row.readBase('Diaper time', 'Notes'),
    contents: row.getChoice('In the diaper', DIAPER_KEYWORDS),
    details: row.getTexts('Color', 'Texture'),
  });
}

function readBottle(row: Row) {
  return drafts.createBottle({
    ...row.readBase('Time of feeding', 'Notes'),
    ...parseMilk(row.getText('Milk type')),
    amountMl: row.getQuantity('Amount(ml)', 'volume') ?? row.getQuantity('Amount(oz)', 'volume'),
  });
}

function readSolids(row: Row) {
  const amount = formatAmount(row.getText('Amount'), row.getText('Unit type'));
  return drafts.createSolidFeed({
    ...row.readBase('Time of feeding', 'Notes'),
    food: row.getText('Ingredients'),
    details: [amount, row.getText("Baby's reaction")],
  });
}

function readGrowth(row: Row) {
  const readLength = (name: string) =>
    row.getQuantity(`${name}(cm)`, 'length') ?? row.getQuantity(`${name}(in)`, 'length');
  return drafts.createMeasurement({
    date: row.requireDate('Date'),
    weightKg: row.getQuantity('Weight(kg)', 'weight') ?? row.getQuantity('Weight(lb)', 'weight'),
    lengthCm: readLength('Height'),
    headCm: readLength('Head Circ.'),
    note: row.getText('Notes'),
  });
}

function defineTable(
  tableName: string,
  requiredColumns: TableFormat['requiredColumns'],
  readRow: RowReader,
): TableFormat {
  const dateColumns = ['Begin time', 'End time', 'Diaper time', 'Time of feeding', 'Date'];
  return { app: 'glow', tableName, requiredColumns, dateColumns, readRow };
}

export const GLOW_FORMATS = [
  defineTable('sleep', ['Begin time', 'End time'], readSleep),
  defineTable('diaper', ['Diaper time', 'In the diaper'], readDiaper),
  defineTable('bottle', ['Time of feeding', 'Milk type', ['Amount(ml)', 'Amount(oz)']], readBottle),
  defineTable('solids', ['Time of feeding', 'Ingredients', 'Unit type'], readSolids),
  defineTable('growth', ['Date', 'Weight', 'Height', 'Head Circ.'], readGrowth),
];
