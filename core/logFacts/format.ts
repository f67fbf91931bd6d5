import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../text';
import { countDaysBetween, getLocalDate, getLocalTime, MINUTE_MS } from '../time';
import type { LogContext } from './context';

const DURATION_UNITS = { en: { hour: 'h', minute: 'min' }, tr: { hour: 'sa', minute: 'dk' } };

export function formatDecimal(value: number, language: Language, maxFractionDigits = 1): string {
  const text = String(Number(value.toFixed(maxFractionDigits)));
  return language === 'tr' ? text.replace('.', ',') : text;
}

export function formatHoursAndMinutes(durationMs: number, language: Language): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const hours = `${Math.floor(totalMinutes / 60)} ${DURATION_UNITS[language].hour}`;
  const minutes = `${totalMinutes % 60} ${DURATION_UNITS[language].minute}`;
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

export function formatCalendarDate(date: string, language: Language): string {
  return format(parseISO(date), 'd MMMM yyyy', { locale: language === 'tr' ? tr : enGB });
}

export function formatRelativeDay(date: string, { today, language }: LogContext): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return { en: 'today', tr: 'bugün' }[language];
  if (dayCount === -1) return { en: 'yesterday', tr: 'dün' }[language];
  if (dayCount === 1) return { en: 'tomorrow', tr: 'yarın' }[language];
  if (dayCount > 0) return { en: `in ${dayCount} days`, tr: `${dayCount} gün sonra` }[language];
  return { en: `${-dayCount} days ago`, tr: `${-dayCount} gün önce` }[language];
}

export function formatDayAndTime(instant: string, context: LogContext): string {
  const epochMs = Date.parse(instant);
  const day = formatRelativeDay(getLocalDate(epochMs, context.timeZone), context);
  const time = getLocalTime(epochMs, context.timeZone);
  return { en: `${day} at ${time}`, tr: `${day} saat ${time}` }[context.language];
}
