import type { Dose, Medication } from '../records';
import { normalizeForSearch } from '../text';
import {
  addDaysToDate,
  DAY_MS,
  getDayInterval,
  getLocalDate,
  HOUR_MS,
  listDates,
  toEpochMs,
  toInstant,
  type Interval,
} from '../time';

/** A dose counts as due from this long before its time. */
export const DOSE_DUE_LEAD_MS = HOUR_MS;
/** A dose that nobody recorded stays due for this long after its time. */
export const DOSE_DUE_PERIOD_MS = 6 * HOUR_MS;

/** One scheduled time of a medication on one date. */
export interface DoseSlot {
  medication: Medication;
  scheduledAt: string;
  /** Every dose recorded for this slot; two carers who were offline can each add one. */
  doses: Dose[];
}

type Course = Pick<Medication, 'startDate' | 'endDate'>;

export function getCourseStatus(
  { startDate, endDate }: Course,
  date: string,
): 'upcoming' | 'active' | 'ended' {
  if (date < startDate) return 'upcoming';
  return endDate && date > endDate ? 'ended' : 'active';
}

export function listActiveMedications<Item extends Course>(
  medications: readonly Item[],
  date: string,
): Item[] {
  return medications.filter((medication) => getCourseStatus(medication, date) === 'active');
}

/** A one-off or imported dose has no `medicationId`, so it is matched by name. */
export function isDoseOf({ medicationId, name }: Dose, medication: Medication): boolean {
  if (medicationId) return medicationId === medication.id;
  return normalizeForSearch(name) === normalizeForSearch(medication.name);
}

function listSlotTimesMs(medication: Medication, date: string, timeZone: string): number[] {
  if (getCourseStatus(medication, date) !== 'active') return [];
  const timesMs = medication.times.map((time) => toEpochMs(date, time, timeZone));
  return [...new Set(timesMs)].sort((first, second) => first - second);
}

/** Takes the nearest slot, so that editing the times does not make a given dose due again. */
function findSlotTimeMs(dose: Dose, medication: Medication, timeZone: string): number | undefined {
  const doseMs = Date.parse(dose.scheduledAt ?? dose.at);
  const date = getLocalDate(doseMs, timeZone);
  // An unscheduled dose after midnight can be the late dose of the evening before.
  const overdueTimesMs = listSlotTimesMs(medication, addDaysToDate(date, -1), timeZone).filter(
    (slotMs) => !dose.scheduledAt && doseMs - slotMs <= DOSE_DUE_PERIOD_MS,
  );
  return [...overdueTimesMs, ...listSlotTimesMs(medication, date, timeZone)].sort(
    (first, second) => Math.abs(first - doseMs) - Math.abs(second - doseMs),
  )[0];
}

/** Lists the slots of `medication` on `date`, each with the doses that belong to it. */
export function listDoseSlots(
  medication: Medication,
  doses: readonly Dose[],
  date: string,
  timeZone: string,
): DoseSlot[] {
  const ownDoses = doses.filter((dose) => isDoseOf(dose, medication));
  return listSlotTimesMs(medication, date, timeZone).map((slotMs) => ({
    medication,
    scheduledAt: toInstant(slotMs),
    doses: ownDoses
      .filter((dose) => Math.abs(Date.parse(dose.scheduledAt ?? dose.at) - slotMs) < DAY_MS)
      .filter((dose) => findSlotTimeMs(dose, medication, timeZone) === slotMs),
  }));
}

function getDueInterval(nowMs: number): Interval {
  return { startMs: nowMs - DOSE_DUE_PERIOD_MS, endMs: nowMs + DOSE_DUE_LEAD_MS };
}

function isSlotWithin({ scheduledAt }: DoseSlot, { startMs, endMs }: Interval): boolean {
  return Date.parse(scheduledAt) >= startMs && Date.parse(scheduledAt) < endMs;
}

/** Lists today's slots by time, with those across midnight that are within their due period. */
export function listCurrentDoseSlots(
  medications: readonly Medication[],
  doses: readonly Dose[],
  nowMs: number,
  timeZone: string,
): DoseSlot[] {
  const today = getDayInterval(getLocalDate(nowMs, timeZone), timeZone);
  const dueInterval = getDueInterval(nowMs);
  return listDates(
    getLocalDate(dueInterval.startMs, timeZone),
    getLocalDate(dueInterval.endMs, timeZone),
  )
    .flatMap((date) =>
      medications.flatMap((medication) => listDoseSlots(medication, doses, date, timeZone)),
    )
    .filter((slot) => isSlotWithin(slot, today) || isSlotWithin(slot, dueInterval))
    .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
}

/** Whether Home shows `slot`: it is due, was recorded in the last hour, or was recorded twice. */
export function isSlotProminent(slot: DoseSlot, nowMs: number): boolean {
  const [firstDose, secondDose] = slot.doses;
  if (!firstDose) return isSlotWithin(slot, getDueInterval(nowMs));
  return secondDose !== undefined || nowMs - Date.parse(firstDose.at) < HOUR_MS;
}
