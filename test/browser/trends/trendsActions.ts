import { addDaysToDate, getLocalDate } from '@aydede/core/time';
import { TIME_ZONE } from '../../support/testServer';
import { getInstant, getTimeMs, tapTab } from '../support/actions';

export const getDate = (dayOffset) =>
  addDaysToDate(getLocalDate(getTimeMs('12:00'), TIME_ZONE), dayOffset);

/** Nights from 20:30 to 07:00, the last of which ended this morning. */
export function createNights(nightCount) {
  return Array.from({ length: nightCount }, (_, index) => ({
    type: 'sleep_night',
    startAt: getInstant('20:30', -index - 1),
    endAt: getInstant('07:00', -index),
  }));
}

/** Opens Home at 08:00 for a new baby with `events` and `measurements`. */
export async function openHome(
  { server, openPhone },
  { profile = {}, events = [], measurements = [], ...phoneOptions } = {},
) {
  const { owner, baby } = await server.createFamily(profile);
  await server.seedRecords(owner, baby, 'careEvent', events);
  await server.seedRecords(owner, baby, 'measurement', measurements);
  return openPhone({ user: owner, nowMs: getTimeMs('08:00'), ...phoneOptions });
}

export async function openTrends(fixtures, tabName, options = {}) {
  const page = await openHome(fixtures, options);
  await tapTab(page, /^(Trends|Grafikler)$/);
  await tapTab(page, tabName);
  return page;
}
