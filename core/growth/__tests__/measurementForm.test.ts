import { expect, it } from 'vitest';
import { createMeasurementFormSchema, listImplausibleValues } from '..';

const BABY = { birthDate: '2026-01-01', sex: 'f' };
const TODAY = '2026-07-03';

function parseForm(fields) {
  const blankFields = { date: TODAY, weightKg: '', lengthCm: '', headCm: '', note: '' };
  return createMeasurementFormSchema(BABY.birthDate, TODAY).safeParse({
    ...blankFields,
    ...fields,
  });
}

it.each(['7,3', '7.3', ' 7,300 '])('reads the weight "%s" as 7.3 kg', (weightKg) => {
  expect(parseForm({ weightKg }).data.weightKg).toBe(7.3);
});

it.each([
  ['weightKg', '3562'],
  ['weightKg', '0,2'],
  ['weightKg', '7,3,1'],
  ['lengthCm', '29'],
  ['lengthCm', '126'],
  ['headCm', '19'],
  ['headCm', '61'],
])('rejects %s "%s" at its field', (field, text) => {
  expect(parseForm({ [field]: text }).error.issues[0].path).toEqual([field]);
});

it('requires at least one value', () => {
  expect(parseForm({}).error.issues).toMatchObject([{ params: { code: 'required' } }]);
});

it.each([
  ['2025-12-31', 'beforeBirth'],
  ['2026-07-04', 'inFuture'],
])('rejects the date %s as %s', (date, code) => {
  expect(parseForm({ date, weightKg: '7' }).error.issues).toMatchObject([{ params: { code } }]);
});

it('flags only the value that is implausible for the age', () => {
  const measurement = { date: TODAY, weightKg: 17.3, lengthCm: 66 };
  expect(listImplausibleValues(BABY, measurement)).toEqual([{ indicator: 'weight', value: 17.3 }]);
});
