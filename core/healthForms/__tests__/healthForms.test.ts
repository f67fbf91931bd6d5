import { expect, it } from 'vitest';
import {
  celsiusInputSchema,
  createCustomVaccineFormSchema,
  createPastDateSchema,
  createTemperatureFormSchema,
  medicationFormSchema,
} from '..';

const getIssueCode = (schema, input) => schema.safeParse(input).error?.issues[0].params.code;

it.each(['38,2', '38.2', ' 38,20 '])('parses the temperature "%s"', (text) => {
  expect(celsiusInputSchema.parse(text)).toBe(38.2);
});

it.each(['', '382', '100.4', 'hot'])('rejects the temperature "%s"', (text) => {
  expect(celsiusInputSchema.safeParse(text).success).toBe(false);
});

it('rejects a reading in the future', () => {
  const schema = createTemperatureFormSchema(Date.parse('2027-01-08T09:00Z'));
  expect(getIssueCode(schema, { celsius: '37', at: '2027-01-08T10:00:00Z', note: '' })).toBe(
    'inFuture',
  );
});

it.each([
  ['2026-07-23', 'beforeBirth'],
  ['2027-01-09', 'inFuture'],
])('rejects the past date %s with %s', (date, expectedCode) => {
  expect(getIssueCode(createPastDateSchema('2026-07-24', '2027-01-08'), date)).toBe(expectedCode);
});

it('rejects a course that ends before it starts', () => {
  const input = {
    name: 'Iron',
    dose: '',
    times: [],
    startDate: '2027-01-08',
    endDate: '2027-01-07',
  };
  expect(getIssueCode(medicationFormSchema, input)).toBe('endBeforeStart');
});

it('converts the date of a planned vaccine to dueAgeDays', () => {
  const schema = createCustomVaccineFormSchema('2027-01-01', '2027-01-08');
  expect(schema.parse({ name: 'RSV', date: '2027-01-21', isGiven: false })).toEqual({
    name: 'RSV',
    dueAgeDays: 20,
    givenAt: null,
  });
});
