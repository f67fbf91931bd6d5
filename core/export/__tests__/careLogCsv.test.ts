import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { CARE_LOG_HEADER, escapeCsvCell, formatCareLogRows, unescapeCsvCell } from '..';

const BABY = { name: 'İpek', birthDate: '2026-01-01', sex: 'f', timeZone: 'Europe/Istanbul' };
const SLEEP = {
  id: 'sleep-1',
  type: 'sleep_night',
  startAt: '2026-06-14T21:30:00.000Z',
  endAt: '2026-06-14T23:00:00.000Z',
};
const noteArbitrary = fc.string({ unit: fc.constantFrom(...`=+-@'";, \t\r\naş`) });

const writeCsv = (fields) => CARE_LOG_HEADER + formatCareLogRows(BABY, [{ ...SLEEP, ...fields }]);
const readRow = (csv) => Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data[0];

it("writes the date and time in the baby's time zone", () => {
  expect(readRow(writeCsv({}))).toMatchObject({
    baby: 'İpek',
    date: '2026-06-15',
    time: '00:30',
    durationMinutes: '90',
  });
});

it('keeps an amount of zero', () => {
  expect(readRow(writeCsv({ type: 'bottle', amountMl: 0 })).amountMl).toBe('0');
});

it.each(['=1+1', '+90 555', '-5', '@home', '=A1\nsecond line'])('keeps %j as text', (note) => {
  expect(escapeCsvCell(note)).toBe(`'${note}`);
});

it('reads back any note unchanged', () => {
  const property = fc.property(noteArbitrary, (note) => {
    expect(unescapeCsvCell(readRow(writeCsv({ note })).note)).toBe(note);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('starts no formula in a spreadsheet that splits on semicolons', () => {
  const property = fc.property(noteArbitrary, (note) => {
    expect(writeCsv({ note })).not.toMatch(/[;\r\n]"*[=+\-@]/);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
