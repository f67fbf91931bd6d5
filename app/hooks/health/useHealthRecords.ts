import { getCorrectedAge } from '@aydede/core/correctedAge';
import { getRecentDoseRange, listCurrentDoseSlots } from '@aydede/core/medications';
import { getChecklistAge, listMilestones } from '@aydede/core/milestones';
import { listTeeth } from '@aydede/core/teeth';
import {
  addDaysToDate,
  getAge,
  getDateRangeInterval,
  getLocalDate,
  HOUR_MS,
} from '@aydede/core/time';
import { getVaccineSchedule } from '@aydede/core/vaccines';
import { useMinuteClock, useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';

// Views of the selected baby's records that the hub and the screens share. Each is undefined
// until its `query` has data.

export function useVaccineSchedule() {
  const { id, birthDate, timeZone } = useBaby();
  const today = useToday(timeZone);
  const language = useLanguage();
  const query = useRecords(id, 'vaccine');
  const schedule =
    query.data && getVaccineSchedule({ birthDate, records: query.data, today, language });
  return { query, schedule, today };
}

/** An appointment stays upcoming for an hour after its start. Past ones are listed newest first. */
export function useAppointments() {
  const cutoffMs = useMinuteClock() - HOUR_MS;
  const query = useRecords(useBaby().id, 'appointment');
  const appointments = query.data && {
    upcoming: query.data.filter(({ at }) => Date.parse(at) > cutoffMs),
    past: query.data.filter(({ at }) => Date.parse(at) <= cutoffMs).reverse(),
  };
  return { query, appointments };
}

export function useMedicationState() {
  const { id, timeZone } = useBaby();
  const nowMs = useMinuteClock();
  const today = getLocalDate(nowMs, timeZone);
  const medicationQuery = useRecords(id, 'medication');
  const doseQuery = useRecords(id, 'dose', getRecentDoseRange(today, timeZone));
  const medications = medicationQuery.data;
  const doses = doseQuery.data;
  const state = medications &&
    doses && {
      medications,
      doses,
      slots: listCurrentDoseSlots(medications, doses, nowMs, timeZone),
    };
  return { query: medications ? doseQuery : medicationQuery, state, nowMs, today };
}

export function useRecentTemperatures(dayCount: number) {
  const { id, timeZone } = useBaby();
  const today = useToday(timeZone);
  return useRecords(
    id,
    'temperature',
    getDateRangeInterval(addDaysToDate(today, -dayCount), today, timeZone),
  );
}

export function useTeeth() {
  const language = useLanguage();
  const query = useRecords(useBaby().id, 'tooth');
  return { query, teeth: query.data && listTeeth(query.data, language) };
}

export function useDevelopmentalAge() {
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const { originDate, isCorrected } = getCorrectedAge(baby, today);
  return { ageMonths: getAge(originDate, today).months, isCorrected };
}

export function useMilestones() {
  const language = useLanguage();
  const currentChecklistAge = getChecklistAge(useDevelopmentalAge().ageMonths);
  const query = useRecords(useBaby().id, 'milestone');
  return {
    query,
    milestones: query.data && listMilestones(query.data, language),
    currentChecklistAge,
  };
}
