import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createFile, createHuckleberryFile, loadFixture, readRecords } from './support';

const ANSWERS = { volumeUnit: 'oz' };

const parseRows = (text) => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;

/** Returns a function that rewrites the rows of a CSV text, padded to the header's width. */
const rewriteRows =
  (mapRows, options = {}) =>
  (text) => {
    const rows = parseRows(text);
    const paddedRows = rows.map((cells) => rows[0].map((_, index) => cells[index] ?? ''));
    return Papa.unparse(mapRows(paddedRows), options);
  };

const rewriteCells = (mapCell, options?) =>
  rewriteRows(([header, ...rows]) => [header, ...rows.map((cells) => cells.map(mapCell))], options);

const toTurkishSpelling = (cell) =>
  cell
    .replace(/^(\d+)\.(\d+[a-z.°C]*)$/, '$1,$2')
    .replace(/^(\d{4})[-/](\d\d)[-/](\d\d)/, '$3.$2.$1');

const REWRITES = {
  'semicolons, decimal commas and dotted dates': rewriteCells(toTurkishSpelling, {
    delimiter: ';',
  }),
  tabs: rewriteCells(String, { delimiter: '\t' }),
  'a space before each quoted cell': rewriteCells(String, { delimiter: ', ', quotes: true }),
  'a header in Turkish upper case': rewriteRows(([header, ...rows]) => [
    header.map((name) => name.toLocaleUpperCase('tr')),
    ...rows,
  ]),
  'reversed columns': rewriteRows((rows) => rows.map((cells) => cells.toReversed())),
  'a title and empty rows': rewriteRows((rows) => [
    ['Bebek kayıtları; Mart'],
    ...rows.flatMap((cells) => [['', ''], cells]),
  ]),
  'carriage returns as line ends': (text) => text.replace(/\r?\n/g, '\r'),
};

describe.each([
  'huckleberry.csv',
  'baby-tracker/Ada_formula.csv',
  'glow/growth.csv',
  'nara-2021.csv',
  'nara-2026.csv',
  'baby-buddy/feeding.csv',
])('%s', (path) => {
  it.each(Object.entries(REWRITES))('gives the same records with %s', async (_, rewriteText) => {
    const file = loadFixture(path);
    const actual = await readRecords(createFile(rewriteText(file.text), file.name), ANSWERS);
    expect(actual.records).toEqual((await readRecords(file, ANSWERS)).records);
  });
});

describe('record ids', () => {
  const readIds = async (file, answers?) =>
    (await readRecords(file, answers)).records.map(({ id }) => id);

  it('survive a spreadsheet that drops the seconds', async () => {
    const file = loadFixture('glow/diaper.csv');
    const resavedFile = createFile(file.text.replace(/:\d\d ([AP]M)/g, ' $1'));
    expect(await readIds(resavedFile)).toEqual(await readIds(file));
  });

  it('do not depend on the chosen time zone', async () => {
    const file = loadFixture('huckleberry.csv');
    expect(await readIds(file, { timeZone: 'Asia/Tokyo' })).toEqual(await readIds(file));
  });

  it('keep the derivation that stored records depend on', async () => {
    const file = createHuckleberryFile('Sleep,2026-03-14 19:40,2026-03-15 05:55');
    expect(await readIds(file)).toEqual(['import-2026-03-14T19:40-1mnplrc']);
  });
});
