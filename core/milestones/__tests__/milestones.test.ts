import { expect, it } from 'vitest';
import { CHECKLIST_AGES, getChecklistAge, listMilestones, listNextMilestones } from '..';
import { idSchema } from '../../fields';

it('has 159 distinct codes that are valid record ids', () => {
  const codes = listMilestones([], 'en').map(({ code }) => idSchema.parse(code));
  expect([codes.length, new Set(codes).size]).toEqual([159, 159]);
});

it.each(['en', 'tr'])('has a distinct %s title for every milestone', (language) => {
  expect(new Set(listMilestones([], language).map(({ title }) => title.trim())).size).toBe(159);
});

it('covers the four areas at every age', () => {
  const pairs = new Set(
    listMilestones([], 'en').map(({ ageMonths, area }) => `${ageMonths}/${area}`),
  );
  expect(pairs.size).toBe(CHECKLIST_AGES.length * 4);
});

it.each([
  [0, 2],
  [5, 6],
  [6, 6],
  [7, 9],
  [70, 60],
])('selects for %i months the checklist of %i months', (ageMonths, expectedAge) => {
  expect(getChecklistAge(ageMonths)).toBe(expectedAge);
});

it('omits an achieved milestone from the next milestones', () => {
  const records = [
    { code: 'rolls-over', achievedAt: '2027-01-02' },
    { code: 'pushes-up', achievedAt: null },
  ];
  const motorMilestones = listNextMilestones(5, records, 'en').filter(
    ({ area }) => area === 'motor',
  );
  expect(motorMilestones.map(({ code }) => code)).toEqual(['pushes-up', 'sits-propped']);
});
