import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../text';
import { countDaysBetween, getLocalDate, getLocalTime } from '../time';
import type { LogContext } from './context';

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
