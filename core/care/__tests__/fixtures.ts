export const TIME_ZONE = 'Europe/Istanbul';

export const getTimeMs = (time, date = '2026-01-10') => Date.parse(`${date}T${time}:00+03:00`);
export const getInstant = (time, date?) => new Date(getTimeMs(time, date)).toISOString();

export function createEvent(type, startTime, endTime?, fields = {}) {
  return {
    id: `${type}-${startTime}`,
    type,
    startAt: getInstant(startTime),
    endAt: endTime && getInstant(endTime),
    ...fields,
  };
}
