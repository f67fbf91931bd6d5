import type { BabyProfile } from '../babies';
import { addMonthsToDate, countDaysBetween, getAge } from '../time';

/** A birth more than three weeks before the due date is before 37 weeks of gestation. */
const MAX_TERM_DAYS_EARLY = 21;
const CORRECTION_END_MONTHS = 24;

export type BirthDates = Pick<BabyProfile, 'birthDate' | 'dueDate'>;

export interface CorrectedAge {
  isCorrected: boolean;
  /** The date that age counts from: `dueDate` while corrected, otherwise `birthDate`. */
  originDate: string;
  /** Negative before `originDate`. */
  ageDays: number;
}

/** Returns the age on `date` for growth and development: a preterm baby's is corrected until two. */
export function getCorrectedAge({ birthDate, dueDate }: BirthDates, date: string): CorrectedAge {
  const originDate =
    dueDate &&
    countDaysBetween(birthDate, dueDate) > MAX_TERM_DAYS_EARLY &&
    date < addMonthsToDate(birthDate, CORRECTION_END_MONTHS)
      ? dueDate
      : birthDate;
  return {
    isCorrected: originDate !== birthDate,
    originDate,
    ageDays: countDaysBetween(originDate, date),
  };
}

/** Returns the completed months of `getCorrectedAge`; 0 before the due date. */
export function getCorrectedAgeMonths(baby: BirthDates, date: string): number {
  return getAge(getCorrectedAge(baby, date).originDate, date).months;
}
