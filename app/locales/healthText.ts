import type { Baby } from '@aydede/core/babies';
import type { Dose, Medication } from '@aydede/core/records';
import type { Reminder } from '@aydede/core/reminders';
import { getLocalDate, getLocalTime } from '@aydede/core/time';
import type { VaccineVisit } from '@aydede/core/vaccines';
import type { NotificationText } from '@/platform/push/types';
import { formatDate, formatDateTime, formatNumber, formatTime } from './format';
import { i18n } from './i18n';
import { formatMemberName } from './memberNames';

/** Later visits are named in years. */
const MAX_VISIT_AGE_MONTHS = 48;

const t = i18n.getFixedT(null, 'health');

export function formatCelsius(celsius: number): string {
  return `${formatNumber(celsius, 2)} °C`;
}

export function formatVisitTitle({ ageMonths, vaccines }: VaccineVisit): string {
  if (ageMonths === null) return vaccines.map(({ name }) => name).join(', ');
  if (ageMonths === 0) return t('vaccines.visit.birth');
  if (ageMonths > MAX_VISIT_AGE_MONTHS) return t('vaccines.visit.years', { age: ageMonths / 12 });
  return t('vaccines.visit.months', { age: ageMonths, count: vaccines.length });
}

/** Says who gave `dose` and when. */
export function formatDoseGiven(dose: Dose, baby: Baby, userId: string): string {
  const time = formatDateTime(dose.at, baby.timeZone);
  if (dose.authorId === userId) return t('doses.givenByYou', { time });
  return t('doses.givenBy', { time, name: formatMemberName(baby, dose.authorId) });
}

export function formatMedication({ name, dose }: Medication): string {
  return dose ? `${name}, ${dose}` : name;
}

/** Uses no relative dates, because the text is read later than it is formatted. */
function formatReminderBody(reminder: Reminder): string {
  const { timeZone } = reminder.baby;
  switch (reminder.kind) {
    case 'medicine':
      return t('reminders.medicineBody', {
        medicine: formatMedication(reminder.medication),
        time: getLocalTime(reminder.atMs, timeZone),
      });
    case 'appointment': {
      const { at, doctor } = reminder.appointment;
      const date = formatDate(getLocalDate(Date.parse(at), timeZone), 'dayMonth');
      return `${doctor} · ${date} ${formatTime(at, timeZone)}`;
    }
    case 'vaccine':
      return `${formatVisitTitle(reminder.visit)} · ${formatDate(reminder.visit.dueDate, 'dayMonth')}`;
    case 'nap':
      return t('reminders.napBody', { time: getLocalTime(reminder.sleepAtMs, timeZone) });
    case 'briefing':
      return t('reminders.briefingBody');
  }
}

export function formatReminder(reminder: Reminder): NotificationText {
  return {
    title: t(`reminders.titles.${reminder.kind}`, { name: reminder.baby.name }),
    body: formatReminderBody(reminder),
  };
}
