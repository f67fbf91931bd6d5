import { expect, it } from 'vitest';
import { getAge } from '..';

it.each([
  ['2026-01-15', '2026-02-14', { months: 0, remainingDays: 30 }],
  ['2026-01-15', '2026-02-15', { months: 1, remainingDays: 0 }],
  ['2026-01-31', '2026-02-28', { months: 1, remainingDays: 0 }],
  ['2024-02-29', '2025-03-01', { months: 12, remainingDays: 1 }],
])('counts calendar months from %s to %s', (birthDate, date, expected) => {
  expect(getAge(birthDate, date)).toMatchObject(expected);
});
