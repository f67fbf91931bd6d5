import type { Temperature } from '@aydede/core/records';
import type { MedicineUse, Report, Section, SectionRow } from '@aydede/core/report';
import { getLocalDate } from '@aydede/core/time';
import { formatDate, formatNumber, formatTime } from '@/locales/format';
import { t } from './elements';

const joinParts = (parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** Never "Today" or "Yesterday": the paper is read on another day. */
function formatInstant(instant: string, timeZone: string): string {
  const date = formatDate(getLocalDate(Date.parse(instant), timeZone), 'medium');
  return `${date} ${formatTime(instant, timeZone)}`;
}

function formatCourse({ times, startDate, endDate }: NonNullable<MedicineUse['course']>): string {
  const start = formatDate(startDate, 'medium');
  const dates = endDate
    ? `${start} – ${formatDate(endDate, 'medium')}`
    : t('medicines.since', { date: start });
  return joinParts([times.join(', '), dates]);
}

export function getAllergySection({ allergies }: Report): Section {
  const rows = allergies.map(({ substance, severity }) => ({
    text: substance,
    value: t(`allergies.${severity}`),
  }));
  return { title: t('allergies.title'), rows };
}

export function getMedicineSection({ medicines, baby }: Report): Section {
  const rows = medicines.map(({ name, dose, course, givenCount, lastGivenAt }) => ({
    text: joinParts([
      name,
      dose,
      course && formatCourse(course),
      lastGivenAt && t('medicines.last', { time: formatInstant(lastGivenAt, baby.timeZone) }),
    ]),
    value: givenCount > 0 ? t('medicines.given', { count: givenCount }) : '',
  }));
  return { title: t('medicines.title'), rows };
}

export function getTemperatureSection({ temperatures, highestTemperature, baby }: Report): Section {
  const toRow = ({ celsius, at }: Temperature, remark?: string | null): SectionRow => ({
    text: joinParts([`${formatNumber(celsius)} °C`, remark]),
    value: formatInstant(at, baby.timeZone),
  });
  const rows = temperatures
    .filter((temperature) => temperature !== highestTemperature)
    .map((temperature) => toRow(temperature, temperature.note));
  if (highestTemperature) {
    const label = rows.length > 0 ? t('temperatures.highest') : '';
    rows.unshift(toRow(highestTemperature, joinParts([label, highestTemperature.note])));
  }
  return { title: t('temperatures.title'), rows };
}

export function getVaccineSections({ givenVaccines, unrecordedVaccines }: Report): Section[] {
  const givenRows = givenVaccines.map(({ name, date, isDateEstimated }) => ({
    text: name,
    value: isDateEstimated ? t('vaccines.noDate') : formatDate(date, 'medium'),
  }));
  const unrecordedRows = unrecordedVaccines.map(({ name, dueDate }) => ({
    text: name,
    value: formatDate(dueDate, 'medium'),
  }));
  const givenSection = { title: t('vaccines.given'), rows: givenRows };
  if (unrecordedRows.length === 0) return [givenSection];
  return [givenSection, { title: t('vaccines.unrecorded'), rows: unrecordedRows }];
}

export function getMilestoneSection({ milestones }: Report): Section {
  const rows = milestones.map(({ title, date }) => ({
    text: title,
    value: formatDate(date, 'medium'),
  }));
  return { title: t('milestones.title'), rows };
}
