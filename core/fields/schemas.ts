import { z } from 'zod';
import { LANGUAGES, parseDecimal } from '../text';
import { isTimeZone, toInstant } from '../time';
import { createIssue } from './validationCodes';

const isInSupportedYears = (value: string) => value >= '2000' && value < '2100';
const hasOnlyValidCharacters = (value: string) => !value.includes('\0') && !/\p{Cs}/u.test(value);

export const idSchema = z.string().regex(/^[\w-][\w.:-]{0,95}$/);

/** An id that is also safe as a URL segment or a file name. */
export const resourceIdSchema = z.string().regex(/^[\w-]{1,64}$/);
export const idParamsSchema = z.object({ id: resourceIdSchema });

/** Normalized to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, createIssue('dateOutOfRange'))
  .overwrite((value) => toInstant(Date.parse(value)));

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(isInSupportedYears, createIssue('dateOutOfRange'));

export const clockTimeSchema = z.iso.time({ precision: -1 });
export const languageSchema = z.enum(LANGUAGES);
export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, { ...createIssue('invalidTimeZone'), abort: true });

/** Trimmed user text; chain `.min(1)` to require it. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(hasOnlyValidCharacters, createIssue('invalidCharacters'));
}

/** Parses a form's text input with `numberSchema`; blank text becomes null. */
export function createDecimalInputSchema<Output>(numberSchema: z.ZodType<Output>) {
  return z
    .string()
    .transform((text): unknown => (text.trim() === '' ? null : parseDecimal(text)))
    .pipe(numberSchema);
}

export const errorReplySchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
