import { expect, it } from 'vitest';
import { isToothExpected, listEruptedTeeth, listTeeth } from '..';

const listCodes = (teeth) => teeth.map(({ code }) => code);

it('lists 20 distinct teeth', () => {
  expect(new Set(listCodes(listTeeth([], 'en'))).size).toBe(20);
});

it.each([
  ['51', 'Upper right central incisor', 8, 12],
  ['63', 'Upper left canine', 16, 22],
  ['74', 'Lower left first molar', 14, 18],
  ['85', 'Lower right second molar', 23, 31],
])('describes FDI tooth %s as %s', (code, name, fromMonths, toMonths) => {
  expect(listTeeth([], 'en').find((tooth) => tooth.code === code)).toMatchObject({
    name,
    fromMonths,
    toMonths,
  });
});

it('expects only unerupted teeth that are usual for the age', () => {
  const teeth = listTeeth([{ toothCode: '81', eruptedAt: '2027-01-01' }], 'en');
  expect(listCodes(teeth.filter((tooth) => isToothExpected(tooth, 6)))).toEqual(['71']);
});

it('orders erupted teeth by date', () => {
  const records = [
    { toothCode: '51', eruptedAt: '2027-03-01' },
    { toothCode: '81', eruptedAt: '2027-01-01' },
  ];
  expect(listCodes(listEruptedTeeth(listTeeth(records, 'en')))).toEqual(['81', '51']);
});
