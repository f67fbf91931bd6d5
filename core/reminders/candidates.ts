import { BRIEFING_TIME } from '../briefing';
import { DOSE_DUE_PERIOD_MS, listDoseSlots } from '../medications';
import type { Appointment, Dose, Medication } from '../records';
import {
  addDaysToDate,
  getDayInterval,
  getLocalDate,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toEpochMs,
} from '../time';
import type { VaccineVisit } from '../vaccines';
import {
  createReminderId,
  MAX_PENDING_REMINDERS,
  type Reminder,
  type ReminderKind,
  type ReminderSubject,
} from './reminder';

const VACCINE_LEAD_DAYS = [3, 0];
const VACCINE_REMINDER_TIME = '10:00';
const NAP_LEAD_MS = 15 * MINUTE_MS;
const BRIEFING_HORIZON_DAYS = 6;

/** One baby's data from which reminders are derived. */
export interface ReminderSource {
  baby: Reminder['baby'];
  medications: readonly Medication[];
  /** The doses of at least the last two days. */
  doses: readonly Dose[];
  appointments: readonly Appointment[];
  vaccineVisits: readonly VaccineVisit[];
  nextSleepAtMs: number | null;
}

type Candidate = ReminderSubject & Pick<Reminder, 'atMs' | 'expiresAtMs'> & { key: string };

function listMedicineCandidates(
  { baby, medications, doses }: ReminderSource,
  nowMs: number,
): Candidate[] {
  const earliestDate = getLocalDate(nowMs - DOSE_DUE_PERIOD_MS, baby.timeZone);
  return medications
    .filter(({ times }) => times.length > 0)
    .flatMap((medication) => {
      const firstDate = medication.startDate > earliestDate ? medication.startDate : earliestDate;
      const dayCount = Math.ceil(MAX_PENDING_REMINDERS / medication.times.length) + 1;
      return listDates(firstDate, addDaysToDate(firstDate, dayCount)).flatMap((date) =>
        listDoseSlots(medication, doses, date, baby.timeZone),
      );
    })
    .filter((slot) => slot.doses.length === 0)
    .map(({ medication, scheduledAt }) => ({
      kind: 'medicine',
      medication,
      key: `${medication.id}:${scheduledAt}`,
      atMs: Date.parse(scheduledAt),
      expiresAtMs: Date.parse(scheduledAt) + DOSE_DUE_PERIOD_MS,
    }));
}

function listAppointmentCandidates({ appointments }: ReminderSource): Candidate[] {
  return appointments.map((appointment) => ({
    kind: 'appointment',
    appointment,
    key: `${appointment.id}:${appointment.at}`,
    atMs: Date.parse(appointment.at) - appointment.remindMinutes * MINUTE_MS,
    expiresAtMs: Date.parse(appointment.at) + HOUR_MS,
  }));
}

function listVaccineCandidates({ baby, vaccineVisits }: ReminderSource): Candidate[] {
  return vaccineVisits
    .filter(({ status }) => status === 'upcoming' || status === 'due')
    .flatMap((visit) =>
      VACCINE_LEAD_DAYS.map((leadDays) => {
        const date = addDaysToDate(visit.dueDate, -leadDays);
        return {
          kind: 'vaccine',
          visit,
          key: `${visit.key}:${date}`,
          atMs: toEpochMs(date, VACCINE_REMINDER_TIME, baby.timeZone),
          expiresAtMs: getDayInterval(date, baby.timeZone).endMs,
        };
      }),
    );
}

function listNapCandidates({ nextSleepAtMs: sleepAtMs }: ReminderSource): Candidate[] {
  if (sleepAtMs === null) return [];
  return [
    {
      kind: 'nap',
      sleepAtMs,
      key: String(sleepAtMs),
      atMs: sleepAtMs - NAP_LEAD_MS,
      expiresAtMs: sleepAtMs + NAP_LEAD_MS,
    },
  ];
}

function listBriefingCandidates({ baby }: ReminderSource, nowMs: number): Candidate[] {
  const today = getLocalDate(nowMs, baby.timeZone);
  return listDates(today, addDaysToDate(today, BRIEFING_HORIZON_DAYS)).map((date) => ({
    kind: 'briefing',
    key: date,
    atMs: toEpochMs(date, BRIEFING_TIME, baby.timeZone),
    expiresAtMs: getDayInterval(date, baby.timeZone).endMs,
  }));
}

const CANDIDATE_LISTERS: Record<
  ReminderKind,
  (source: ReminderSource, nowMs: number) => Candidate[]
> = {
  medicine: listMedicineCandidates,
  appointment: listAppointmentCandidates,
  vaccine: listVaccineCandidates,
  nap: listNapCandidates,
  briefing: listBriefingCandidates,
};

/** Lists one baby's unexpired reminders of `kind`, before any limit is applied. */
export function listCandidates(
  source: ReminderSource,
  kind: ReminderKind,
  nowMs: number,
): Reminder[] {
  const { baby } = source;
  return CANDIDATE_LISTERS[kind](source, nowMs)
    .filter(({ expiresAtMs }) => expiresAtMs > nowMs)
    .map(({ key, ...candidate }) => ({
      ...candidate,
      baby,
      id: createReminderId({ kind, babyId: baby.id }, key),
    }));
}
