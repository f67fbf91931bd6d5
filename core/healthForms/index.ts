import { z } from 'zod';
import { createDecimalInputSchema, createIssue, dateSchema, instantSchema } from '../fields';
import {
  allergySchema,
  appointmentSchema,
  celsiusSchema,
  MAX_DUE_AGE_DAYS,
  medicationSchema,
  noteSchema,
  vaccineSchema,
} from '../records';
import { countDaysBetween, MINUTE_MS } from '../time';

// The input schemas of the health editors: the record's own rules, plus those that need the time.

/** A date from `birthDate` to `today`, such as that of a vaccine, a tooth or a milestone. */
export function createPastDateSchema(birthDate: string, today: string) {
  return dateSchema
    .refine((date) => date >= birthDate, createIssue('beforeBirth'))
    .refine((date) => date <= today, createIssue('inFuture'));
}

/** `storedInstant` is accepted, since it may come from a device whose clock is ahead. */
function createPastInstantSchema(nowMs: number, storedInstant?: string) {
  return instantSchema.refine(
    (instant) => instant === storedInstant || Date.parse(instant) <= nowMs + MINUTE_MS,
    createIssue('inFuture'),
  );
}

export const allergyFormSchema = allergySchema.pick({ substance: true, severity: true });

export const appointmentFormSchema = appointmentSchema
  .pick({ at: true, doctor: true, remindMinutes: true })
  .extend({ note: noteSchema });

export const medicationFormSchema = z
  .object({
    name: medicationSchema.shape.name,
    dose: medicationSchema.shape.dose,
    times: medicationSchema.shape.times,
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
  })
  .refine(
    ({ startDate, endDate }) => !endDate || endDate >= startDate,
    createIssue('endBeforeStart', 'endDate'),
  );

export function createDoseFormSchema(nowMs: number, storedInstant?: string) {
  return z.object({
    name: medicationSchema.shape.name,
    dose: medicationSchema.shape.dose,
    at: createPastInstantSchema(nowMs, storedInstant),
    note: noteSchema,
  });
}

export const celsiusInputSchema = createDecimalInputSchema(celsiusSchema);

export function createTemperatureFormSchema(nowMs: number, storedInstant?: string) {
  return z.object({
    celsius: celsiusInputSchema,
    at: createPastInstantSchema(nowMs, storedInstant),
    note: noteSchema,
  });
}

/** A custom vaccine is planned for `date`, or was given on it. */
export function createCustomVaccineFormSchema(birthDate: string, today: string) {
  return z
    .object({ name: vaccineSchema.shape.name, date: dateSchema, isGiven: z.boolean() })
    .refine(({ date }) => date >= birthDate, createIssue('beforeBirth', 'date'))
    .refine(({ date, isGiven }) => !isGiven || date <= today, createIssue('inFuture', 'date'))
    .refine(
      ({ date }) => countDaysBetween(birthDate, date) <= MAX_DUE_AGE_DAYS,
      createIssue('dateOutOfRange', 'date'),
    )
    .transform(({ name, date, isGiven }) => ({
      name,
      dueAgeDays: countDaysBetween(birthDate, date),
      givenAt: isGiven ? date : null,
    }));
}
