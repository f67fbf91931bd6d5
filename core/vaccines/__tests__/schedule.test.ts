import { describe, expect, it } from 'vitest';
import {
  createBackfillRecords,
  getNextVaccineVisit,
  getVaccineSchedule,
  listVaccineVisits,
} from '..';

const getSchedule = (birthDate, today = '2027-01-08', records = []) =>
  getVaccineSchedule({ birthDate, today, records, language: 'en' });
const findDose = (schedule, code) => schedule.find((vaccine) => vaccine.code === code);
const createRecord = (code, fields) => ({ id: code, code, name: code, dueAgeDays: 0, ...fields });

it('lists the national doses of a newborn by visit', () => {
  const visits = listVaccineVisits(getSchedule('2027-01-01'));
  expect(
    visits.map(
      ({ ageMonths, vaccines }) => `${ageMonths}: ${vaccines.map(({ code }) => code).join(' ')}`,
    ),
  ).toEqual([
    '0: hepb-1',
    '2: bcg combo-1 pcv-1',
    '4: combo-2 pcv-2',
    '6: combo-3 opv-1',
    '9: mmr-extra',
    '12: pcv-booster mmr-1 varicella-1',
    '18: combo-booster opv-2 hepa-1',
    '24: hepa-2',
    '48: mmr-2 dtap-ipv-booster varicella-2',
    '156: td-booster',
  ]);
});

it.each([
  ['2027-03-01', 'mmr-1', '2028-03-01'],
  ['2026-12-31', 'bcg', '2027-02-28'],
])('adds calendar months: born %s, %s is due on %s', (birthDate, code, expectedDate) => {
  expect(findDose(getSchedule(birthDate), code).dueDate).toBe(expectedDate);
});

describe('status', () => {
  it.each([
    ['2026-02-28', 'upcoming'],
    ['2026-03-01', 'due'],
    ['2026-03-31', 'due'],
    ['2026-04-01', 'overdue'],
  ])('of a dose due on 1 March is, on %s, %s', (today, expectedStatus) => {
    expect(findDose(getSchedule('2026-01-01', today), 'bcg').status).toBe(expectedStatus);
  });

  it('is never overdue for a private vaccine', () => {
    const statuses = getSchedule('2024-01-01')
      .filter(({ group }) => group === 'optional')
      .map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(['optional']));
  });

  it.each(['mmr-extra', 'hepb-2', 'varicella-2'])('of a missed %s refers to the doctor', (code) => {
    expect(findDose(getSchedule('2022-01-01'), code).status).toBe('askDoctor');
  });
});

describe('cohorts', () => {
  it.each([
    ['2023-10-13', []],
    ['2023-10-14', [18]],
    ['2024-10-13', [18]],
    ['2024-10-14', [6, 18]],
    ['2024-12-14', [4, 6, 18]],
    ['2025-02-14', [2, 4, 6, 18]],
  ])('born %s has the 6-in-1 at months %j', (birthDate, expectedAges) => {
    const doses = getSchedule(birthDate).filter(({ name }) => name.startsWith('6-in-1'));
    expect(doses.map(({ ageMonths }) => ageMonths)).toEqual(expectedAges);
  });

  it.each([
    ['2024-10-13', [0, 1, 6]],
    ['2024-10-14', [0, 1]],
    ['2025-03-13', [0, 1]],
    ['2025-03-14', [0]],
  ])('born %s has separate hepatitis B doses at months %j', (birthDate, expectedAges) => {
    const doses = getSchedule(birthDate).filter(({ code }) => code.startsWith('hepb'));
    expect(doses.map(({ ageMonths }) => ageMonths)).toEqual(expectedAges);
  });

  it.each([
    ['2020-08-31', undefined],
    ['2022-08-31', 'askDoctor'],
    ['2022-09-01', 'overdue'],
  ])('born %s has the second chickenpox dose with status %s', (birthDate, expectedStatus) => {
    expect(findDose(getSchedule(birthDate), 'varicella-2')?.status).toBe(expectedStatus);
  });

  it('names a late combination dose by the date it was given', () => {
    const records = [createRecord('combo-3', { givenAt: '2025-05-01' })];
    expect(findDose(getSchedule('2024-10-01', '2027-01-08', records), 'combo-3').name).toBe(
      '6-in-1, dose 3',
    );
  });

  it('keeps a recorded dose when the birth date moves to another cohort', () => {
    const records = [createRecord('hepb-2', { givenAt: '2025-04-13' })];
    expect(findDose(getSchedule('2025-03-14', '2027-01-08', records), 'hepb-2').status).toBe(
      'done',
    );
  });
});

describe('backfill at two years', () => {
  const records = createBackfillRecords(getSchedule('2025-01-08'));
  const schedule = getSchedule('2025-01-08', '2027-01-08', records);

  it('leaves no dose overdue', () => {
    expect(schedule.filter(({ status }) => status === 'overdue')).toEqual([]);
  });

  it.each(['hepa-2', 'mmr-extra', 'rota-1'])('does not assume that %s was given', (code) => {
    expect(findDose(schedule, code).givenAt).toBeNull();
  });

  it('flags the dates as estimates', () => {
    expect(findDose(schedule, 'bcg')).toMatchObject({
      givenAt: '2025-03-08',
      isDateEstimated: true,
    });
  });
});

describe('next visit', () => {
  it('skips overdue visits', () => {
    expect(getNextVaccineVisit(getSchedule('2026-07-24')).dueDate).toBe('2027-01-24');
  });

  it('can be a custom vaccine', () => {
    const records = [createRecord('rsv', { dueAgeDays: 170 })];
    expect(getNextVaccineVisit(getSchedule('2026-07-24', '2027-01-08', records))).toMatchObject({
      key: 'rsv',
      dueDate: '2027-01-10',
    });
  });
});
