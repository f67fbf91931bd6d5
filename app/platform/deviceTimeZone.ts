import { DEFAULT_TIME_ZONE } from '@aydede/core/auth';
import { isTimeZone } from '@aydede/core/time';
import { getCalendars } from 'expo-localization';

/** A phone can report a non-IANA zone such as `GMT+3`, which the server would reject. */
export function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
}
