import type { DraftChange } from '../../records';
import { getLocalDate, MINUTE_MS } from '../../time';
import type { Row } from '../csv/row';
import * as drafts from '../drafts';
import { toKeyword } from '../values/keywords';
import { formatAmount, type Dimension } from '../values/quantities';
import { DIAPER_KEYWORDS, parseMilk } from '../values/vocabulary';
import type { NaraColumns } from './naraColumns';

/** A spreadsheet that rounds an epoch to six digits and expands it again leaves this multiple. */
const ROUNDED_EPOCH_MS = 10_000_000;

/** The epoch is exact unless a spreadsheet has rewritten it, as in `1.8989E+12`. */
function readEpochMs(row: Row, { local, epoch }: NaraColumns['start']): number | undefined {
  const epochText = row.getText(epoch);
  const isExact = /^\d{13}$/.test(epochText) && Number(epochText) % ROUNDED_EPOCH_MS !== 0;
  return isExact ? Number(epochText) : row.getEpochMs(local);
}

function readBase(row: Row, { start }: NaraColumns): drafts.RowBase {
  const startMs = readEpochMs(row, start) ?? row.requireEpochMs(start.local);
  return { startMs, timeZone: row.getTimeZone(), note: row.getText('Note') };
}

function readEndMs(row: Row, columns: NaraColumns['sleep'], startMs: number): number {
  const endMs = readEpochMs(row, columns);
  if (endMs !== undefined && endMs !== startMs) return endMs;
  // Local times have no seconds, so only the duration shows an entry shorter than a minute.
  const durationMs = row.getQuantity(columns.seconds, 'duration', 's') ?? 0;
  return startMs + (endMs === undefined ? durationMs : Math.min(durationMs, MINUTE_MS));
}

function readQuantity(row: Row, column: string, dimension: Dimension): number | undefined {
  return row.getQuantity(column, dimension, row.getText(`${column} Unit`));
}

function readDate(row: Row, columns: NaraColumns): string {
  const { startMs, timeZone } = readBase(row, columns);
  return getLocalDate(startMs, timeZone);
}

function readLines(row: Row, column: string): string[] {
  const lines = row.getText(column).split('\n');
  return lines.map((line) => line.trim()).filter(Boolean);
}

export function readSleep(row: Row, columns: NaraColumns) {
  const base = readBase(row, columns);
  return drafts.createSleep({ ...base, endMs: readEndMs(row, columns.sleep, base.startMs) });
}

export function readBreastFeed(row: Row, columns: NaraColumns) {
  const { side, left, right } = columns.breast;
  return drafts.createBreastFeed({
    ...readBase(row, columns),
    side: row.getChoice(side, { left: 'L', leftnontimer: 'L', right: 'R', rightnontimer: 'R' }),
    leftMs: row.getQuantity(left, 'duration', 's'),
    rightMs: row.getQuantity(right, 'duration', 's'),
  });
}

/** A bottle with both kinds of milk becomes two bottles. */
export function readBottles(row: Row, columns: NaraColumns): DraftChange[] {
  const base = readBase(row, columns);
  const { milk, breastMilk, formula, formulaName, volume } = columns.bottle;
  const portions = [
    { milk: 'breast', amountMl: readQuantity(row, breastMilk, 'volume') } as const,
    {
      milk: 'formula',
      amountMl: readQuantity(row, formula, 'volume'),
      details: row.getTexts(formulaName),
    } as const,
  ].filter(({ amountMl }) => amountMl);
  if (portions.length > 0) {
    return portions.map((portion) => drafts.createBottle({ ...base, ...portion }));
  }
  const stated = parseMilk(row.getText(milk));
  const details = [...stated.details, row.getText(formulaName)];
  const amountMl = readQuantity(row, volume, 'volume');
  return [drafts.createBottle({ ...base, milk: stated.milk, details, amountMl })];
}

/** Each line is a food, optionally followed by attributes: `Pear: amountKey=ALL`. */
export function readSolids(row: Row, columns: NaraColumns) {
  const foods = readLines(row, columns.solid.food).map((line) => line.replace(/: \w+=.*/, ''));
  return drafts.createSolidFeed({
    ...readBase(row, columns),
    food: foods.join(', '),
    details: row.getTexts(columns.solid.meal),
  });
}

export function readDiaper(row: Row, columns: NaraColumns) {
  const { type, details } = columns.diaper;
  const keyword = toKeyword(row.getText(type));
  const isBoth = keyword.includes('wet') && keyword.includes('dirty');
  return drafts.createDiaper({
    ...readBase(row, columns),
    contents: isBoth ? 'both' : row.getChoice(type, DIAPER_KEYWORDS),
    details: row.getTexts(...details),
  });
}

export function readPumping(row: Row, columns: NaraColumns) {
  const base = readBase(row, columns);
  return drafts.createPumping({
    ...base,
    endMs: readEndMs(row, columns.pump, base.startMs),
    leftMl: readQuantity(row, columns.pump.left, 'volume'),
    rightMl: readQuantity(row, columns.pump.right, 'volume'),
    totalMl: readQuantity(row, columns.pump.total, 'volume'),
  });
}

export function readGrowth(row: Row, columns: NaraColumns) {
  return drafts.createMeasurement({
    date: readDate(row, columns),
    weightKg: readQuantity(row, columns.growth.weight, 'weight'),
    lengthCm: readQuantity(row, columns.growth.length, 'length'),
    headCm: readQuantity(row, columns.growth.head, 'length'),
    note: row.getText('Note'),
  });
}

/** One row can hold a temperature and several medicines, each a line like `Syrup, 2.5 (ML)`. */
export function readMedical(row: Row, columns: NaraColumns): DraftChange[] {
  const base = readBase(row, columns);
  const changes = readLines(row, columns.medication).map((line) => {
    const [, name = line, amount = '', unit = ''] =
      /^(.+), ([\d.,]{1,12}) \((\w+)\)$/.exec(line) ?? [];
    return drafts.createDose({ ...base, name, dose: formatAmount(amount, unit.toLowerCase()) });
  });
  const celsius = row.getCelsius(columns.temperature);
  if (celsius !== undefined) changes.push(drafts.createTemperature({ ...base, celsius }));
  if (changes.length === 0) throw row.createValueError(columns.medication);
  return changes;
}

export function readVaccine(row: Row, columns: NaraColumns) {
  return drafts.createVaccine(readDate(row, columns), readLines(row, columns.vaccine).join(', '));
}
