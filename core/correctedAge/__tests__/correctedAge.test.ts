import { expect, it } from 'vitest';
import { getCorrectedAge, getCorrectedAgeMonths } from '..';

const PRETERM_BABY = { birthDate: '2026-01-01', dueDate: '2026-02-26' };

it('counts the age of a preterm baby from the due date', () => {
  expect(getCorrectedAge(PRETERM_BABY, '2026-05-01')).toEqual({
    isCorrected: true,
    originDate: '2026-02-26',
    ageDays: 64,
  });
});

it.each([
  ['no due date', null, false],
  ['a birth after the due date', '2025-12-25', false],
  ['a birth at 37+0 weeks', '2026-01-22', false],
  ['a birth at 36+6 weeks', '2026-01-23', true],
])('corrects only births before 37 weeks: %s', (_name, dueDate, isCorrected) => {
  const baby = { birthDate: '2026-01-01', dueDate };
  expect(getCorrectedAge(baby, '2026-05-01').isCorrected).toBe(isCorrected);
});

it('stops correcting on the second birthday', () => {
  expect(getCorrectedAge(PRETERM_BABY, '2027-12-31').isCorrected).toBe(true);
  expect(getCorrectedAge(PRETERM_BABY, '2028-01-01').isCorrected).toBe(false);
});

it('counts zero months before the due date', () => {
  expect(getCorrectedAgeMonths(PRETERM_BABY, '2026-02-10')).toBe(0);
});
