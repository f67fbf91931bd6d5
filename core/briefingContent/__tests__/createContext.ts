import { createLogContext } from '../../logFacts';
import { RECORD_KINDS } from '../../records';
import { addDaysToDate, HOUR_MS, toEpochMs, toInstant } from '../../time';

const TIME_ZONE = 'Europe/Istanbul';
export const BIRTH_DATE = '2026-01-01';

const getTimeMs = (ageDays, time) => toEpochMs(addDaysToDate(BIRTH_DATE, ageDays), time, TIME_ZONE);

/** The context at 09:00 on the day that the baby is `ageDays` old. */
export function createContext(ageDays, { language = 'en', dueDate = undefined, ...records } = {}) {
  const baby = { name: 'Defne', sex: 'f', birthDate: BIRTH_DATE, dueDate, timeZone: TIME_ZONE };
  const emptyRecords = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
  return createLogContext(
    { baby, nowMs: getTimeMs(ageDays, '09:00'), records: { ...emptyRecords, ...records } },
    language,
  );
}

/** One sleep from 01:00 on each of the days before `ageDays`, the oldest first. */
export function createSleeps(ageDays, dailyHours) {
  return dailyHours.map((hours, index) => {
    const startMs = getTimeMs(ageDays - dailyHours.length + index, '01:00');
    return {
      id: `sleep-${index}`,
      type: 'sleep_night',
      startAt: toInstant(startMs),
      endAt: toInstant(startMs + hours * HOUR_MS),
    };
  });
}
