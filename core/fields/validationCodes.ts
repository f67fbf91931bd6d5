/** Custom validation failures. The API reports the message; the app translates the code. */
const VALIDATION_MESSAGES = {
  invalidCharacters: 'must not contain NUL or unpaired surrogates',
  invalidTimeZone: 'must be an IANA time zone',
  dateOutOfRange: 'must be between the years 2000 and 2099',
  inFuture: 'must not be in the future',
  beforeBirth: 'must not be before birthDate',
  birthTooOld: 'must be at most 6 years in the past',
  dueDateOutOfRange: 'must be from 4 weeks before to 20 weeks after birthDate',
  endBeforeStart: 'must not be before the start',
  required: 'is required',
  idMismatch: 'must equal the code of the record',
} as const;

export type ValidationCode = keyof typeof VALIDATION_MESSAGES;

/** Builds the options of a zod `refine` call that fails with `code`, optionally at `field`. */
export function createIssue(code: ValidationCode, field?: string) {
  return { message: VALIDATION_MESSAGES[code], params: { code }, path: field ? [field] : [] };
}

/** Formats zod issues as `path: message` pairs for API errors. */
export function formatIssues(issues: readonly { path: PropertyKey[]; message: string }[]): string {
  return issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.map(String).join('.') || 'body'}: ${message}`)
    .join('; ');
}
