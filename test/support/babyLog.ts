import { RECORD_KINDS } from '@aydede/core/records';
import { addDaysToDate, toEpochMs, toInstant } from '@aydede/core/time';

const TODAY = '2027-01-20';
const TIME_ZONE = 'Europe/Istanbul';

export const getLogDate = (dayOffset) => addDaysToDate(TODAY, dayOffset);
export const getLogInstant = (time, dayOffset = 0) =>
  toInstant(toEpochMs(getLogDate(dayOffset), time, TIME_ZONE));

/** Builds the log of a baby at noon on a fixed date; `records` are keyed by record kind. */
export function createBabyLog({ ageDays = 168, dueDate = null, ...records } = {}) {
  return {
    baby: {
      name: 'Defne',
      sex: 'f',
      birthDate: getLogDate(-ageDays),
      dueDate,
      timeZone: TIME_ZONE,
    },
    nowMs: Date.parse(getLogInstant('12:00')),
    records: { ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []])), ...records },
  };
}

/** Calls `createEvents` for each day from `firstOffset` to `lastOffset` and joins the results. */
export function repeatDaily(firstOffset, lastOffset, createEvents) {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    createEvents(firstOffset + index),
  ).flat();
}

/** A nap from 13:00 to `napEndTime`, and a night from 20:00 to 07:00. */
export function createSleepDay(dayOffset, napEndTime = '15:00') {
  return [
    {
      type: 'sleep_nap',
      startAt: getLogInstant('13:00', dayOffset),
      endAt: getLogInstant(napEndTime, dayOffset),
    },
    {
      type: 'sleep_night',
      startAt: getLogInstant('20:00', dayOffset),
      endAt: getLogInstant('07:00', dayOffset + 1),
    },
  ];
}
