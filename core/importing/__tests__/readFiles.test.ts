import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS, toInstant } from '../../time';
import {
  createFile,
  createHuckleberryFile,
  getInstant,
  HUCKLEBERRY_HEADER,
  loadFixture,
  readRecords,
} from './support';

const DIAPER_ROW = 'Diaper,2026-03-14 12:00,,,,,Pee,';

describe('skipped rows', () => {
  it.each([
    ['Sleep,2026-03-14 13:00,', 'unfinished'],
    ['Sleep,2026-03-14 13:00,2026-03-14 13:00', 'unfinished'],
    ['Sleep,2026-03-14 13:00,2026-03-14 12:00', 'endBeforeStart'],
    ['Sleep,2026-03-14 13:00,2026-03-16 12:00', 'tooLong'],
    ['Tummy time,2026-03-14 13:00', 'unsupportedType'],
    ['constructor,2026-03-14 13:00', 'unsupportedType'],
    ['Diaper,2026-03-14,,,,,Pee', 'invalidDate'],
    ['Feed,2026-03-14 13:00,,,Formula,Bottle,lots', 'invalidValue'],
    ['Growth,2026-03-14 13:00,,,66kg', 'invalidValue'],
    ['Feed,2026-03-14 13:00,,,Formula,Bottle,4,5oz,note', 'extraCells'],
    [DIAPER_ROW, 'duplicate'],
  ])('lists %s as %s and reads the other rows', async (row, reason) => {
    const { records, skippedRows } = await readRecords(createHuckleberryFile(DIAPER_ROW, '', row));
    expect(skippedRows).toMatchObject([{ fileName: 'export.csv', rowNumber: 4, reason }]);
    expect(records).toHaveLength(1);
  });

  it('keeps the note of a repeated row', async () => {
    const file = createHuckleberryFile(`${DIAPER_ROW}rash`, `${DIAPER_ROW}cream`);
    expect((await readRecords(file)).records).toMatchObject([{ note: 'rash\ncream' }]);
  });
});

describe('refused files', () => {
  it.each([
    ['', 'empty'],
    [HUCKLEBERRY_HEADER, 'empty'],
    ['Account,Balance\nSavings,10', 'notAnExport'],
    ['{"name":"package"}', 'notAnExport'],
    ['{"format":"aydede-export","vers', 'invalidJson'],
    ['{"format":"aydede-export","version":99}', 'newerVersion'],
    [[0x50, 0x4b, 0x03, 0x04, 0xff, 0xfe], 'notText'],
    [`${HUCKLEBERRY_HEADER}\n${DIAPER_ROW}"open\n${DIAPER_ROW}`, 'unbalancedQuotes'],
  ])('refuses %j as %s', async (content, reason) => {
    expect((await readRecords(createFile(content))).refusedFiles).toMatchObject([{ reason }]);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'large.csv', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: vi.fn() };
    expect((await readRecords(file)).refusedFiles).toMatchObject([{ reason: 'tooLarge' }]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('reads the other files', async () => {
    const files = [createFile('shopping list'), createHuckleberryFile(DIAPER_ROW)];
    expect((await readRecords(files)).records).toHaveLength(1);
  });
});

describe('questions', () => {
  it('asks for the date order when no field is over 12', async () => {
    const file = createHuckleberryFile('Diaper,04.03.2026 12:00,,,,,Pee');
    const { questions, records } = await readRecords(file, { dateOrder: 'month-first' });
    expect(questions[0]).toMatchObject({ topic: 'dateOrder', example: '04.03.2026 12:00' });
    expect(records[0].startAt).toBe('2026-04-03T12:00:00.000Z');
  });

  it('asks for the time zone once for all files', async () => {
    const { questions } = await readRecords(['glow/sleep.csv', 'glow/diaper.csv'].map(loadFixture));
    expect(questions).toMatchObject([{ topic: 'timeZone' }]);
  });

  it('reads clock times in the chosen zone across a clock change', async () => {
    const file = createHuckleberryFile('Sleep,2026-03-28 22:00,2026-03-29 06:00,08:00');
    expect((await readRecords(file, { timeZone: 'Europe/Berlin' })).records).toMatchObject([
      { startAt: getInstant(28, '21:00'), endAt: getInstant(29, '04:00') },
    ]);
  });
});

it('never turns a feed without an end into a running timer', async () => {
  const { records } = await readRecords(createHuckleberryFile('Feed,2026-03-14 13:00,,,,Breast'));
  expect(records).toMatchObject([{ type: 'breast', endAt: getInstant(14, '13:00') }]);
});

it('reads quoted cells that cross chunk boundaries', async () => {
  const note = `"${'ş'.repeat(300)}",\nsecond line`;
  const rows = Array.from({ length: 3000 }, (_, index) => {
    const startAt = toInstant(Date.UTC(2026, 0) + index * MINUTE_MS);
    return `Diaper,${startAt},,,,,Pee,"${note.replaceAll('"', '""')}"`;
  });
  const { records } = await readRecords(createHuckleberryFile(...rows));
  expect(records.filter((record) => record.note === note)).toHaveLength(rows.length);
});

it('accounts for every row, whatever one of its cells holds', async () => {
  const baseCells = ['Feed', '2026-03-14 13:00', '', '', 'Formula', 'Bottle', '4oz', ''];
  const cellArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\d.,e: /-]*$/),
  );
  const property = fc.asyncProperty(fc.nat(7), cellArbitrary, async (index, cell) => {
    const row = baseCells.with(index, `"${cell.replaceAll('"', '""')}"`).join(',');
    const answers = { volumeUnit: 'ml', dateOrder: 'day-first' };
    const { records, skippedRows } = await readRecords(createHuckleberryFile(row), answers);
    expect(records.length + skippedRows.length).toBe(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
