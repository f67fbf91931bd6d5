export {
  MAX_FILE_MEGABYTES,
  REFUSAL_MESSAGES,
  SKIP_MESSAGES,
  type RefusalReason,
  type SkipReason,
} from './errors';
export * from './matchBaby';
export * from './plan';
export { QUESTION_OPTIONS, type AskQuestion, type ChoiceTopic, type Question } from './questions';
export * from './readFiles';
export * from './types';
export { readDateInOrder } from './values/dates';
