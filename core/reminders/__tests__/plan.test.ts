import { describe, expect, it } from 'vitest';
import {
  DEFAULT_REMINDER_PREFERENCES,
  getNextPlanChangeMs,
  parseReminderId,
  planReminders,
} from '..';
import { HOUR_MS, toInstant } from '../../time';
import { getVaccineSchedule, listVaccineVisits } from '../../vaccines';

const NOW_MS = Date.parse('2027-01-08T08:00Z');
const BABY = { id: 'baby-1', name: 'Defne', timeZone: 'UTC' };
const VITAMIN = {
  id: 'vitamin',
  name: 'Vitamin D',
  dose: '',
  times: ['09:00'],
  startDate: '2026-01-01',
};
const APPOINTMENT = {
  id: 'visit',
  doctor: 'Dr. Demir',
  at: '2027-06-01T10:30:00.000Z',
  remindMinutes: 120,
};

const createSource = (overrides) => ({
  baby: BABY,
  medications: [],
  doses: [],
  appointments: [],
  vaccineVisits: [],
  nextSleepAtMs: null,
  ...overrides,
});
const planKind = (kind, overrides, nowMs = NOW_MS) =>
  planReminders([createSource(overrides)], { [kind]: true }, nowMs);
const listTimes = (reminders) => reminders.map(({ atMs }) => toInstant(atMs).slice(0, 16));
const countKind = (reminders, kind) =>
  reminders.filter((reminder) => reminder.kind === kind).length;

describe('medicine reminders', () => {
  it.each([
    ['09:00', '2026-03-28', ['2026-03-28T08:00', '2026-03-29T07:00']],
    ['09:00', '2026-10-24', ['2026-10-24T07:00', '2026-10-25T08:00']],
    ['02:30', '2026-03-29', ['2026-03-29T01:30', '2026-03-30T00:30']],
    ['02:30', '2026-10-25', ['2026-10-25T00:30', '2026-10-26T01:30']],
  ])('for %s fire once a day across the clock change near %s', (time, date, expectedTimes) => {
    const source = {
      baby: { ...BABY, timeZone: 'Europe/Berlin' },
      medications: [{ ...VITAMIN, times: [time] }],
    };
    expect(listTimes(planKind('medicine', source, Date.parse(date)).pending.slice(0, 2))).toEqual(
      expectedTimes,
    );
  });

  it('stop after the last day of the course', () => {
    const { pending } = planKind('medicine', {
      medications: [{ ...VITAMIN, endDate: '2027-01-09' }],
    });
    expect(listTimes(pending)).toEqual(['2027-01-08T09:00', '2027-01-09T09:00']);
  });

  it('do not exist for an ended course', () => {
    expect(planKind('medicine', { medications: [{ ...VITAMIN, endDate: '2027-01-07' }] })).toEqual({
      pending: [],
      due: [],
    });
  });

  it('start on the first day of a future course', () => {
    const { pending } = planKind('medicine', {
      medications: [{ ...VITAMIN, startDate: '2027-09-01' }],
    });
    expect(listTimes(pending)[0]).toBe('2027-09-01T09:00');
  });

  it('skip a dose that was given early', () => {
    const doses = [
      { medicationId: 'vitamin', at: toInstant(NOW_MS), scheduledAt: '2027-01-08T09:00:00.000Z' },
    ];
    expect(listTimes(planKind('medicine', { medications: [VITAMIN], doses }).pending)[0]).toBe(
      '2027-01-09T09:00',
    );
  });

  it('are due once their time has passed', () => {
    const { due } = planKind('medicine', { medications: [VITAMIN] }, NOW_MS + 2 * HOUR_MS);
    expect(listTimes(due)).toEqual(['2027-01-08T09:00']);
  });
});

it('reminds of an appointment remindMinutes before it', () => {
  expect(listTimes(planKind('appointment', { appointments: [APPOINTMENT] }).pending)).toEqual([
    '2027-06-01T08:30',
  ]);
});

it('reminds of a vaccine visit three days before it and on the day', () => {
  const schedule = getVaccineSchedule({
    birthDate: '2026-07-24',
    records: [],
    today: '2027-01-08',
    language: 'en',
  });
  const { pending } = planKind('vaccine', { vaccineVisits: listVaccineVisits(schedule) });
  expect(listTimes(pending).slice(0, 2)).toEqual(['2027-01-21T10:00', '2027-01-24T10:00']);
});

it('reminds of the next nap 15 minutes before it', () => {
  expect(listTimes(planKind('nap', { nextSleepAtMs: NOW_MS + HOUR_MS }).pending)).toEqual([
    '2027-01-08T08:45',
  ]);
});

it('plans no nap reminder by default', () => {
  const { pending } = planReminders(
    [createSource({ nextSleepAtMs: NOW_MS + HOUR_MS })],
    DEFAULT_REMINDER_PREFERENCES,
    NOW_MS,
  );
  expect(countKind(pending, 'nap')).toBe(0);
});

it("announces the briefing at 09:00 in the baby's time zone", () => {
  const { pending } = planKind('briefing', { baby: { ...BABY, timeZone: 'Europe/Istanbul' } });
  expect(listTimes(pending)[0]).toBe('2027-01-09T06:00');
});

describe('with more reminders than the limit', () => {
  const appointments = Array.from({ length: 100 }, (_, index) => ({
    ...APPOINTMENT,
    id: `visit-${index}`,
  }));
  const sources = ['twin-a', 'twin-b'].map((id) =>
    createSource({ baby: { ...BABY, id }, medications: [VITAMIN], appointments }),
  );
  const { pending } = planReminders(sources, DEFAULT_REMINDER_PREFERENCES, NOW_MS);

  it('plans 64 with distinct ids', () => {
    expect([pending.length, new Set(pending.map(({ id }) => id)).size]).toEqual([64, 64]);
  });

  it('leaves at least 40 for medicines', () => {
    expect(countKind(pending, 'medicine')).toBeGreaterThanOrEqual(40);
  });

  it('keeps appointments that are later than every planned dose', () => {
    expect(pending.at(-1).kind).toBe('appointment');
  });
});

it('changes next when the first pending reminder becomes due', () => {
  expect(getNextPlanChangeMs(planKind('medicine', { medications: [VITAMIN] }))).toBe(
    NOW_MS + HOUR_MS,
  );
});

it('encodes the kind and the baby in the id', () => {
  const [{ id }] = planKind('appointment', { appointments: [APPOINTMENT] }).pending;
  expect(parseReminderId(id)).toEqual({ kind: 'appointment', babyId: 'baby-1' });
});
