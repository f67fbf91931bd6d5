import {
  formatCalendarDate,
  formatDayAndTime,
  formatRelativeDay,
  listScheduledVaccines,
  listTriedFoods,
  type LogContext,
} from '../../logFacts';
import { listNextMilestones } from '../../milestones';
import { listTeeth } from '../../teeth';
import { getNextVaccineVisit } from '../../vaccines';

const joinNames = (items: readonly { name: string }[]) => items.map(({ name }) => name).join(', ');

export function describeNextVaccine(context: LogContext): string | null {
  const visit = getNextVaccineVisit(listScheduledVaccines(context));
  if (!visit) return null;
  const label = { en: 'Next vaccine date', tr: 'Sıradaki aşı tarihi' }[context.language];
  const date = `${formatCalendarDate(visit.dueDate, context.language)} (${formatRelativeDay(visit.dueDate, context)})`;
  return `${label}: ${date}. ${joinNames(visit.vaccines.filter(({ status }) => status !== 'done'))}`;
}

export function describeOverdueVaccines(context: LogContext): string | null {
  const { length } = listScheduledVaccines(context).filter(({ status }) => status === 'overdue');
  if (length === 0) return null;
  return {
    en: `Earlier doses not marked as given: ${length}. You can check them in the Health tab`,
    tr: `Yapıldı olarak işaretlenmemiş ${length} eski doz var. Sağlık sekmesinden kontrol edebilirsiniz`,
  }[context.language];
}

export function describeNextAppointment(context: LogContext): string | null {
  const appointment = context.records.appointment.find(({ at }) => Date.parse(at) >= context.nowMs);
  const label = { en: 'Next appointment', tr: 'Sıradaki randevu' }[context.language];
  return appointment
    ? `${label}: ${appointment.doctor}, ${formatDayAndTime(appointment.at, context)}`
    : null;
}

/** Omits the amount, because no answer states a dose. */
export function describeLastDose(context: LogContext): string | null {
  const latestDoses = new Map(context.records.dose.map(({ name, at }) => [name, at]));
  const entries = [...latestDoses].map(([name, at]) => `${name}, ${formatDayAndTime(at, context)}`);
  const label = { en: 'Last logged as given', tr: 'Kayıtlara göre en son verilen' }[
    context.language
  ];
  return entries.length > 0 ? `${label}: ${entries.join('; ')}` : null;
}

export function describeTeeth({ records, language }: LogContext): string | null {
  const { length } = listTeeth(records.tooth, language).filter(({ eruptedAt }) => eruptedAt);
  const label = { en: 'Teeth on the tooth map', tr: 'Diş haritasındaki diş sayısı' }[language];
  return length > 0 ? `${label}: ${length}` : null;
}

export function describeNextMilestones({
  correctedAgeMonths,
  records,
  language,
}: LogContext): string | null {
  const titles = listNextMilestones(correctedAgeMonths, records.milestone, language).map(
    ({ title }) => title,
  );
  const label = { en: 'Milestones to watch for', tr: 'Sıradaki gelişim basamakları' }[language];
  return titles.length > 0 ? `${label}: ${titles.join('; ')}` : null;
}

export function describeTriedFoods(context: LogContext): string | null {
  const foods = listTriedFoods(context);
  const label = { en: 'Foods tried', tr: 'Denenen besinler' }[context.language];
  return foods.length > 0 ? `${label}: ${joinNames(foods)}` : null;
}

export function describeBirthDate(context: LogContext): string {
  const { baby, ageDays, language } = context;
  const date = `${formatCalendarDate(baby.birthDate, language)} (${formatRelativeDay(baby.birthDate, context)})`;
  const weekCount = Math.floor(ageDays / 7);
  return {
    en: `Born on ${date}. Completed weeks: ${weekCount}`,
    tr: `Doğum tarihi: ${date}. Tamamlanan hafta: ${weekCount}`,
  }[language];
}
