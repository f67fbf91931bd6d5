import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { addMonthsToDate, countDaysBetween } from './calendar';

export interface Age {
  totalDays: number;
  /** Completed calendar months. */
  months: number;
  /** Days since the last completed month. */
  remainingDays: number;
}

export function getAge(birthDate: string, date: string): Age {
  if (date <= birthDate) return { totalDays: 0, months: 0, remainingDays: 0 };
  const monthSpan = differenceInCalendarMonths(parseISO(date), parseISO(birthDate));
  const months = addMonthsToDate(birthDate, monthSpan) > date ? monthSpan - 1 : monthSpan;
  return {
    totalDays: countDaysBetween(birthDate, date),
    months,
    remainingDays: countDaysBetween(addMonthsToDate(birthDate, months), date),
  };
}
