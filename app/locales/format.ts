import { formatDecimal, formatHoursAndMinutes } from '@aydede/core/text';
import {
  countDaysBetween,
  DAY_MS,
  getAge,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
} from '@aydede/core/time';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage, i18n } from './i18n';

// These functions read the current language; a component that calls them needs `useTranslation`.

const DATE_PATTERNS = {
  full: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM',
  weekday: 'EEEE',
  monthYear: 'LLLL yyyy',
};
const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function formatDate(date: string, style: keyof typeof DATE_PATTERNS = 'full'): string {
  return format(parseISO(date), DATE_PATTERNS[style], {
    locale: getLanguage() === 'tr' ? tr : enGB,
  });
}

/** Returns "Today", "Yesterday", "Tomorrow" or a short date, with the year if it differs. */
export function formatRelativeDate(date: string, today: string): string {
  const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  if (relativeKey) return i18n.t(relativeKey);
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

export function formatTime(instant: string, timeZone: string): string {
  return getLocalTime(Date.parse(instant), timeZone);
}

export function formatDateTime(instant: string, timeZone: string): string {
  const day = formatRelativeDate(
    getLocalDate(Date.parse(instant), timeZone),
    getLocalDate(Date.now(), timeZone),
  );
  return `${day} ${formatTime(instant, timeZone)}`;
}

/** Uses no grouping separator, so the result can also prefill an input. */
export function formatNumber(value: number, maxFractionDigits = 1): string {
  return formatDecimal(value, getLanguage(), maxFractionDigits);
}

export function formatDuration(durationMs: number): string {
  return formatHoursAndMinutes(Math.max(0, durationMs), getLanguage());
}

/** Formats a running timer as `H:MM:SS`. */
export function formatTimer(durationMs: number): string {
  const minutesAndSeconds = new Date(durationMs).toISOString().slice(14, 19);
  return `${Math.floor(durationMs / HOUR_MS)}:${minutesAndSeconds}`;
}

export function formatTimeAgo(instant: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return i18n.t('justNow');
  const duration =
    elapsedMs < DAY_MS
      ? formatDuration(elapsedMs)
      : i18n.t('days', { count: Math.floor(elapsedMs / DAY_MS) });
  return i18n.t('timeAgo', { duration });
}

export function formatAge(birthDate: string, date: string): string {
  const { totalDays, months, remainingDays } = getAge(birthDate, date);
  if (totalDays === 0) return i18n.t('newborn');
  let counts: { years?: number; months?: number; weeks?: number; days?: number };
  if (months < 3) counts = { weeks: Math.floor(totalDays / 7), days: totalDays % 7 };
  else if (months < 24) counts = { months, weeks: Math.floor(remainingDays / 7) };
  else counts = { years: Math.floor(months / 12), months: months % 12 };
  return (['years', 'months', 'weeks', 'days'] as const)
    .filter((unit) => counts[unit])
    .map((unit) => i18n.t(unit, { count: counts[unit] }))
    .join(', ');
}

/** The `uppercase` text style ignores the app's language and would turn Turkish i into I. */
export function formatUpperCase(text: string): string {
  return (getLanguage() === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase();
}
