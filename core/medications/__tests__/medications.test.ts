import { describe, expect, it } from 'vitest';
import {
  createDoseRecord,
  findRepeatedDose,
  getCourseStatus,
  isSlotProminent,
  listCurrentDoseSlots,
  listDoseSlots,
} from '..';

const DATE = '2027-01-08';
const MEDICATION = {
  id: 'iron',
  name: 'Iron',
  dose: '5 drops',
  times: ['09:00', '21:00'],
  startDate: '2027-01-01',
  endDate: '2027-01-10',
};

const getInstant = (time, date = DATE) => `${date}T${time}:00.000Z`;
const getTimeMs = (time, date = DATE) => Date.parse(getInstant(time, date));
const MORNING_REQUEST = { medication: MEDICATION, scheduledAt: getInstant('09:00') };
const MORNING_DOSE = createDoseRecord(MORNING_REQUEST, 'dose-1', getTimeMs('09:05'));
const countDoses = (medication, doses) =>
  listDoseSlots(medication, doses, DATE, 'UTC').map((slot) => slot.doses.length);

it.each([
  ['2026-12-31', 'upcoming'],
  ['2027-01-01', 'active'],
  ['2027-01-10', 'active'],
  ['2027-01-11', 'ended'],
])('reports a course of 1 to 10 January on %s as %s', (date, expectedStatus) => {
  expect(getCourseStatus(MEDICATION, date)).toBe(expectedStatus);
});

describe('dose slots', () => {
  it('assign a late dose to the time it was recorded for', () => {
    expect(
      countDoses(MEDICATION, [createDoseRecord(MORNING_REQUEST, 'late', getTimeMs('20:00'))]),
    ).toEqual([1, 0]);
  });

  it('keep both doses when two carers record the same one', () => {
    expect(countDoses(MEDICATION, [MORNING_DOSE, { ...MORNING_DOSE, id: 'dose-2' }])).toEqual([
      2, 0,
    ]);
  });

  it('stay given after their time is edited', () => {
    expect(countDoses({ ...MEDICATION, times: ['10:00', '21:00'] }, [MORNING_DOSE])).toEqual([
      1, 0,
    ]);
  });

  it('include a one-off dose with the same name', () => {
    expect(countDoses(MEDICATION, [{ name: 'IRON', at: getInstant('20:30') }])).toEqual([0, 1]);
  });

  it('ignore doses of another medication', () => {
    expect(countDoses({ ...MEDICATION, id: 'vitamin' }, [MORNING_DOSE])).toEqual([0, 0]);
  });

  it('include the previous evening shortly after midnight', () => {
    expect(
      listCurrentDoseSlots([MEDICATION], [], getTimeMs('00:10'), 'UTC').map(
        ({ scheduledAt }) => scheduledAt,
      ),
    ).toEqual([getInstant('21:00', '2027-01-07'), getInstant('09:00'), getInstant('21:00')]);
  });

  it.each([
    ['07:30', 0, false],
    ['08:30', 0, true],
    ['09:30', 1, true],
    ['11:00', 1, false],
    ['18:00', 2, true],
  ])('of 09:00 are prominent at %s with %i doses: %s', (time, doseCount, expected) => {
    const [slot] = listDoseSlots(MEDICATION, Array(doseCount).fill(MORNING_DOSE), DATE, 'UTC');
    expect(isSlotProminent(slot, getTimeMs(time))).toBe(expected);
  });
});

describe('a repeated dose', () => {
  const findRepeat = (request, nowMs) => findRepeatedDose(request, [MORNING_DOSE], nowMs, 'UTC');

  it('is found for the same scheduled time', () => {
    expect(findRepeat(MORNING_REQUEST, getTimeMs('09:20'))).toBe(MORNING_DOSE);
  });

  it('is not found for the next scheduled time', () => {
    expect(
      findRepeat({ medication: MEDICATION, scheduledAt: getInstant('21:00') }, getTimeMs('21:00')),
    ).toBeUndefined();
  });

  it('is found within 24 hours for an as-needed medication', () => {
    expect(findRepeat({ medication: MEDICATION }, getTimeMs('09:00', '2027-01-09'))).toBe(
      MORNING_DOSE,
    );
  });
});

it('counts an unscheduled dose after midnight for the late slot of the evening before', () => {
  const dose = { name: MEDICATION.name, at: '2027-01-09T00:10:00.000Z' };
  expect(countDoses({ ...MEDICATION, times: ['07:00', '15:00', '23:00'] }, [dose])).toEqual([
    0, 0, 1,
  ]);
});
