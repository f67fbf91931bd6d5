import { getCorrectedAge } from '../correctedAge';
import type { Language } from '../text';
import { addDaysToDate, getAge, getLocalDate } from '../time';
import type { BabyLog } from './types';

export const RECENT_DAY_COUNT = 3;
const USUAL_DAY_COUNT = 14;
/** With fewer logged days than these, an average is not reported. */
export const MIN_RECENT_DAY_COUNT = 2;
export const MIN_USUAL_DAY_COUNT = 4;

export interface DatePeriod {
  firstDate: string;
  lastDate: string;
}

export interface LogContext extends BabyLog {
  language: Language;
  timeZone: string;
  today: string;
  ageDays: number;
  correctedAgeMonths: number;
}

export function createLogContext(log: BabyLog, language: Language): LogContext {
  const { timeZone, birthDate } = log.baby;
  const today = getLocalDate(log.nowMs, timeZone);
  return {
    ...log,
    language,
    timeZone,
    today,
    ageDays: getAge(birthDate, today).totalDays,
    correctedAgeMonths: getAge(getCorrectedAge(log.baby, today).originDate, today).months,
  };
}

/** Returns the `dayCount` days that end the day before `endDate`. */
export function getPrecedingPeriod(endDate: string, dayCount: number): DatePeriod {
  return { firstDate: addDaysToDate(endDate, -dayCount), lastDate: addDaysToDate(endDate, -1) };
}

/** The last finished days, and the two weeks before them that define this baby's usual. */
export function getComparisonPeriods(today: string): Record<'recent' | 'usual', DatePeriod> {
  const recent = getPrecedingPeriod(today, RECENT_DAY_COUNT);
  return { recent, usual: getPrecedingPeriod(recent.firstDate, USUAL_DAY_COUNT) };
}
