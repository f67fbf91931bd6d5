import { describe, expect, test } from 'vitest';
import { listMilestones } from '../../milestones';
import { addDaysToDate, addMonthsToDate } from '../../time';
import { composeBriefing } from '..';
import { selectActivity } from '../selectActivity';
import { selectStage } from '../selectStage';
import { BIRTH_DATE, createContext, createSleeps } from './createContext';

const PRETERM_DUE_DATE = addDaysToDate(BIRTH_DATE, 56);

const getSection = (type, ageDays, options?) =>
  composeBriefing(createContext(ageDays, options)).sections.find(
    (section) => section.type === type,
  );

function countDistinctStages(dateCount, getDate) {
  return new Set(
    Array.from({ length: dateCount }, (_, index) =>
      selectStage({ birthDate: BIRTH_DATE }, getDate(index)),
    ),
  ).size;
}

describe('stage', () => {
  test('changes every week of the first year', () => {
    expect(countDistinctStages(52, (index) => addDaysToDate(BIRTH_DATE, 7 * index))).toBe(52);
  });

  test('changes every month of the second year', () => {
    expect(countDistinctStages(12, (index) => addMonthsToDate(BIRTH_DATE, 12 + index))).toBe(12);
  });

  test('changes every season from the second to the sixth birthday', () => {
    expect(countDistinctStages(17, (index) => addMonthsToDate(BIRTH_DATE, 24 + 3 * index))).toBe(
      17,
    );
  });

  test("follows a preterm baby's corrected age", () => {
    expect(getSection('stage', 156, { dueDate: PRETERM_DUE_DATE })).toEqual(
      getSection('stage', 100),
    );
  });

  test('describes an early birth before the due date', () => {
    expect(getSection('stage', 20, { dueDate: PRETERM_DUE_DATE }).paragraphs[0]).toContain(
      'born early',
    );
  });
});

test.each([
  ['term', undefined],
  ['preterm', PRETERM_DUE_DATE],
])("a %s child's activity never repeats within two weeks", (_label, dueDate) => {
  const titles = Array.from({ length: 6 * 366 }, (_, ageDays) => {
    const { correctedAgeMonths, today } = createContext(ageDays, { dueDate });
    return selectActivity(correctedAgeMonths, today).title.en;
  });
  expect(
    titles.filter((title, index) => titles.slice(index + 1, index + 15).includes(title)),
  ).toEqual([]);
});

describe('milestone', () => {
  const achieveAllExcept = (isExcluded) =>
    listMilestones([], 'en')
      .filter((item) => !isExcluded(item))
      .map(({ code }) => ({ code, achievedAt: BIRTH_DATE }));

  test('is one that has not been achieved', () => {
    const expected = listMilestones([], 'en').find(({ code }) => code === 'rolls-over');
    const milestone = achieveAllExcept(({ code }) => code === expected.code);
    expect(getSection('milestone', 160, { milestone }).title).toBe(expected.title);
  });

  test('comes from the next checklist once the current one is complete', () => {
    const milestone = achieveAllExcept(({ ageMonths }) => ageMonths > 6);
    expect(getSection('milestone', 160, { milestone }).paragraphs[0]).toContain('by 9 months');
  });

  test('says so when none is left', () => {
    const milestone = achieveAllExcept(() => false);
    expect(getSection('milestone', 2000, { milestone }).title).toBe('The checklist is complete');
  });
});

describe('log', () => {
  const careEvent = createSleeps(160, [14, 14, 14, 14, 14, 14, 11, 11, 11]);

  test('recent sleep is compared with the usual', () => {
    expect(getSection('sleep', 160, { careEvent }).evidence[0]).toMatch(/11 h.*usually 14 h/);
  });

  test('a change leads the headline', () => {
    expect(composeBriefing(createContext(160, { careEvent })).headline).toMatch(/^Less sleep/);
  });

  test.each(['sleep', 'feeding'])('too little data gives the %s section no figure', (type) => {
    const section = getSection(type, 160, { careEvent: createSleeps(160, [9]) });
    expect(section).toEqual({
      type,
      title: 'Not enough logged yet',
      paragraphs: [expect.not.stringMatching(/\d/)],
    });
  });
});
