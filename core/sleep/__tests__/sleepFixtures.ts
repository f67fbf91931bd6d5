import { addDaysToDate, toEpochMs, toInstant } from '../../time';

export const TIME_ZONE = 'Europe/Istanbul';

/** An `endTime` before `startTime` is on the next day. Without `type`, the start time decides it. */
export function createSleep(date, startTime, endTime, type = undefined) {
  const endDate = endTime < startTime ? addDaysToDate(date, 1) : date;
  return {
    type,
    startAt: toInstant(toEpochMs(date, startTime, TIME_ZONE)),
    endAt: endTime && toInstant(toEpochMs(endDate, endTime, TIME_ZONE)),
  };
}
