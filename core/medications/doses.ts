import type { Dose, Medication, RecordDraft } from '../records';
import {
  addDaysToDate,
  DAY_MS,
  getDateRangeInterval,
  getLocalDate,
  toInstant,
  type Interval,
} from '../time';
import { DOSE_DUE_LEAD_MS, isDoseOf, listDoseSlots } from './schedule';

/** A dose about to be recorded; `scheduledAt` is absent for a medication given as needed. */
export interface DoseRequest {
  medication: Medication;
  scheduledAt?: string;
}

/** The range of dose records that can affect the slots, warnings and reminders of `today`. */
export function getRecentDoseRange(today: string, timeZone: string): Interval {
  return getDateRangeInterval(addDaysToDate(today, -2), addDaysToDate(today, 1), timeZone);
}

/** Returns the newest dose of `medication` in the 24 hours before `nowMs`. `doses` are ordered by time. */
export function findLatestDose(
  medication: Medication,
  doses: readonly Dose[],
  nowMs: number,
): Dose | undefined {
  return doses
    .filter((dose) => isDoseOf(dose, medication) && Date.parse(dose.at) > nowMs - DAY_MS)
    .at(-1);
}

/** Returns the recorded dose that `request` would repeat. */
export function findRepeatedDose(
  { medication, scheduledAt }: DoseRequest,
  doses: readonly Dose[],
  nowMs: number,
  timeZone: string,
): Dose | undefined {
  if (!scheduledAt) return findLatestDose(medication, doses, nowMs);
  const date = getLocalDate(Date.parse(scheduledAt), timeZone);
  const slots = listDoseSlots(medication, doses, date, timeZone);
  return slots.find((slot) => slot.scheduledAt === scheduledAt)?.doses.at(-1);
}

export function isDoseEarly(scheduledAt: string, nowMs: number): boolean {
  return Date.parse(scheduledAt) - nowMs > DOSE_DUE_LEAD_MS;
}

/** `id` must be random, not derived from the slot, so that sync keeps both carers' doses. */
export function createDoseRecord(
  { medication, scheduledAt }: DoseRequest,
  id: string,
  nowMs: number,
): RecordDraft<'dose'> {
  const { name, dose } = medication;
  return { id, name, dose, medicationId: medication.id, scheduledAt, at: toInstant(nowMs) };
}
