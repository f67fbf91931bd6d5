import { z } from 'zod';
import { createIssue, createTextSchema, dateSchema } from '../fields';
import { addDaysToDate } from '../time';

export const PERIOD_DAY_COUNTS = [14, 30, 90];
export const DEFAULT_PERIOD_DAY_COUNT = 14;

// These limits let the questions always print in full.
export const MAX_QUESTIONS_LENGTH = 800;
const MAX_QUESTION_COUNT = 10;

export interface ReportPeriod {
  firstDate: string;
  lastDate: string;
}

export function getRecentPeriod(today: string, dayCount: number): ReportPeriod {
  return { firstDate: addDaysToDate(today, 1 - dayCount), lastDate: today };
}

export function createReportFormSchema(birthDate: string, today: string) {
  return z
    .object({
      firstDate: dateSchema,
      lastDate: dateSchema,
      questions: createTextSchema(MAX_QUESTIONS_LENGTH),
    })
    .refine(({ lastDate }) => lastDate <= today, createIssue('inFuture', 'lastDate'))
    .refine(({ lastDate }) => lastDate >= birthDate, createIssue('beforeBirth', 'lastDate'))
    .refine(
      ({ firstDate, lastDate }) => firstDate <= lastDate,
      createIssue('endBeforeStart', 'lastDate'),
    );
}
export type ReportRequest = z.infer<ReturnType<typeof createReportFormSchema>>;

/** Each line is a question; lines beyond the limit join the last question. */
export function splitQuestions(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  const questions = lines.filter(Boolean);
  const lastQuestion = questions.splice(MAX_QUESTION_COUNT - 1).join(' · ');
  return lastQuestion ? [...questions, lastQuestion] : questions;
}
