import { z } from 'zod';
import {
  clockTimeSchema,
  createIssue,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../fields';
import { noteSchema, recordBaseSchema } from './base';

export const MAX_DUE_AGE_DAYS = 7000;
export const MAX_DOSE_TIMES = 12;
export const ALLERGY_SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const MILESTONE_AREAS = ['motor', 'social', 'language', 'cognitive'] as const;
export type MilestoneArea = (typeof MILESTONE_AREAS)[number];

const nameSchema = createTextSchema(120).min(1);

export const vaccineSchema = recordBaseSchema
  .extend({
    code: idSchema,
    name: nameSchema,
    dueAgeDays: z.int().min(0).max(MAX_DUE_AGE_DAYS),
    givenAt: dateSchema.nullish(),
    /** Set when `givenAt` is the due date, because the dose was marked without its real date. */
    isDateEstimated: z.boolean().nullish(),
  })
  .refine(({ id, code }) => id === code, createIssue('idMismatch', 'id'));
export type Vaccine = z.infer<typeof vaccineSchema>;

export const appointmentSchema = recordBaseSchema.extend({
  at: instantSchema,
  doctor: nameSchema,
  note: noteSchema.nullish(),
  remindMinutes: z.int().min(0).max(10_080),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const allergySchema = recordBaseSchema.extend({
  substance: nameSchema,
  severity: z.enum(ALLERGY_SEVERITIES),
});
export type Allergy = z.infer<typeof allergySchema>;

export const medicationSchema = recordBaseSchema
  .extend({
    name: nameSchema,
    dose: createTextSchema(120),
    times: z.array(clockTimeSchema).max(MAX_DOSE_TIMES),
    startDate: dateSchema,
    endDate: dateSchema.nullish(),
  })
  .refine(
    ({ startDate, endDate }) => !endDate || endDate >= startDate,
    createIssue('endBeforeStart', 'endDate'),
  );
export type Medication = z.infer<typeof medicationSchema>;

/** A dose that was given. `medicationId` and `scheduledAt` are absent for an unscheduled dose. */
export const doseSchema = recordBaseSchema.extend({
  at: instantSchema,
  name: nameSchema,
  dose: createTextSchema(120).nullish(),
  medicationId: idSchema.nullish(),
  scheduledAt: instantSchema.nullish(),
  note: noteSchema.nullish(),
});
export type Dose = z.infer<typeof doseSchema>;

export const celsiusSchema = z.number().min(30).max(45);
export const temperatureSchema = recordBaseSchema.extend({
  at: instantSchema,
  celsius: celsiusSchema,
  note: noteSchema.nullish(),
});
export type Temperature = z.infer<typeof temperatureSchema>;

export const toothSchema = recordBaseSchema
  .extend({ toothCode: idSchema, eruptedAt: dateSchema.nullish() })
  .refine(({ id, toothCode }) => id === toothCode, createIssue('idMismatch', 'id'));
export type Tooth = z.infer<typeof toothSchema>;

export const milestoneSchema = recordBaseSchema
  .extend({
    code: idSchema,
    area: z.enum(MILESTONE_AREAS),
    achievedAt: dateSchema.nullish(),
  })
  .refine(({ id, code }) => id === code, createIssue('idMismatch', 'id'));
export type Milestone = z.infer<typeof milestoneSchema>;

export const HEALTH_RECORD_SCHEMAS = {
  vaccine: vaccineSchema,
  appointment: appointmentSchema,
  allergy: allergySchema,
  medication: medicationSchema,
  dose: doseSchema,
  temperature: temperatureSchema,
  tooth: toothSchema,
  milestone: milestoneSchema,
};
