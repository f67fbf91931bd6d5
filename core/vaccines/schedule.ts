import type { RecordDraft } from '../records';
import type { Language } from '../text';
import { addDaysToDate, addMonthsToDate, countDaysBetween } from '../time';
import {
  DOSE_LABELS,
  NATIONAL_DOSES,
  OPTIONAL_DOSES,
  SIX_IN_ONE_START_DATE,
  type DoseDefinition,
} from './doses';
import { VACCINE_PRODUCTS } from './products';

/** A dose stays due for this many days after its due date. */
const DUE_PERIOD_DAYS = 30;

export type VaccineStatus = 'upcoming' | 'due' | 'overdue' | 'done' | 'askDoctor' | 'optional';
type VaccineRecord = RecordDraft<'vaccine'>;

export interface ScheduledVaccine {
  code: string;
  group: 'national' | 'optional' | 'custom';
  name: string;
  description: string | null;
  whoAdvice: string | null;
  note: string | null;
  /** Null for a custom vaccine. */
  ageMonths: number | null;
  dueDate: string;
  dueAgeDays: number;
  status: VaccineStatus;
  givenAt: string | null;
  isDateEstimated: boolean;
  /** Not recorded, although a child vaccinated on schedule has had it. */
  canBackfill: boolean;
}

export interface VaccineScheduleInput {
  birthDate: string;
  records: readonly VaccineRecord[];
  today: string;
  language: Language;
}

function getStatusByDate(dueDate: string, today: string): VaccineStatus {
  if (today < dueDate) return 'upcoming';
  return countDaysBetween(dueDate, today) > DUE_PERIOD_DAYS ? 'overdue' : 'due';
}

function isRoutine({ isConditional, routineFrom }: DoseDefinition, dueDate: string): boolean {
  return !isConditional && (!routineFrom || dueDate >= routineFrom);
}

function appliesToCohort({ minDueDate, retiredOn }: DoseDefinition, dueDate: string): boolean {
  return (!minDueDate || dueDate >= minDueDate) && (!retiredOn || dueDate < retiredOn);
}

function getNationalStatus(dose: DoseDefinition, dueDate: string, today: string): VaccineStatus {
  const status = getStatusByDate(dueDate, today);
  const canBeOverdue = isRoutine(dose, dueDate) && !dose.retiredOn;
  return status === 'overdue' && !canBeOverdue ? 'askDoctor' : status;
}

/** The combination vaccine depends on `doseDate`, the day it was given or is due. */
function describeDose(dose: DoseDefinition, doseDate: string, language: Language) {
  const isFiveInOne = dose.product === 'sixInOne' && doseDate < SIX_IN_ONE_START_DATE;
  const { name, description, whoAdvice } =
    VACCINE_PRODUCTS[isFiveInOne ? 'fiveInOne' : dose.product];
  return {
    name: dose.label ? `${name[language]}, ${DOSE_LABELS[dose.label][language]}` : name[language],
    description: description[language],
    whoAdvice: whoAdvice[language],
    note: dose.note?.[language] ?? null,
  };
}

function scheduleDoses(
  group: 'national' | 'optional',
  doses: readonly DoseDefinition[],
  { birthDate, records, today, language }: VaccineScheduleInput,
): ScheduledVaccine[] {
  return doses.flatMap((dose) => {
    const dueDate = addMonthsToDate(birthDate, dose.ageMonths);
    const record = records.find(({ code }) => code === dose.code);
    const givenAt = record?.givenAt ?? null;
    if (!givenAt && !appliesToCohort(dose, dueDate)) return [];
    const pendingStatus =
      group === 'national' ? getNationalStatus(dose, dueDate, today) : 'optional';
    const isPast = pendingStatus === 'overdue' || pendingStatus === 'askDoctor';
    return {
      ...describeDose(dose, givenAt ?? dueDate, language),
      code: dose.code,
      group,
      ageMonths: dose.ageMonths,
      dueDate,
      dueAgeDays: countDaysBetween(birthDate, dueDate),
      status: givenAt ? 'done' : pendingStatus,
      givenAt,
      isDateEstimated: record?.isDateEstimated ?? false,
      canBackfill: !givenAt && isPast && isRoutine(dose, dueDate),
    };
  });
}

function scheduleCustomVaccines({
  birthDate,
  records,
  today,
}: VaccineScheduleInput): ScheduledVaccine[] {
  const catalogCodes = new Set([...NATIONAL_DOSES, ...OPTIONAL_DOSES].map(({ code }) => code));
  return records
    .filter(({ code }) => !catalogCodes.has(code))
    .map(({ code, name, dueAgeDays, givenAt = null }) => {
      const dueDate = addDaysToDate(birthDate, dueAgeDays);
      return {
        code,
        group: 'custom',
        name,
        description: null,
        whoAdvice: null,
        note: null,
        ageMonths: null,
        dueDate,
        dueAgeDays,
        status: givenAt ? 'done' : getStatusByDate(dueDate, today),
        givenAt,
        isDateEstimated: false,
        canBackfill: false,
      };
    });
}

/** Lists the national, optional and custom doses. Due dates use actual age, never corrected age. */
export function getVaccineSchedule(input: VaccineScheduleInput): ScheduledVaccine[] {
  return [
    ...scheduleDoses('national', NATIONAL_DOSES, input),
    ...scheduleDoses('optional', OPTIONAL_DOSES, input),
    ...scheduleCustomVaccines(input),
  ];
}

export function createVaccineRecord(
  { code, name, dueAgeDays }: ScheduledVaccine,
  givenAt: string | null,
  isDateEstimated = false,
): VaccineRecord {
  return { id: code, code, name, dueAgeDays, givenAt, isDateEstimated };
}

/** Marks every past routine dose as given, with its due date as an estimate. */
export function createBackfillRecords(schedule: readonly ScheduledVaccine[]): VaccineRecord[] {
  return schedule
    .filter(({ canBackfill }) => canBackfill)
    .map((vaccine) => createVaccineRecord(vaccine, vaccine.dueDate, true));
}
