import { expect, it } from 'vitest';
import {
  applyEventEdits,
  createEventFormSchema,
  getActiveMs,
  getElapsedMs,
  inferEndDate,
  inferStartDate,
  toEventFormInput,
} from '..';
import { MINUTE_MS } from '../../time';
import { createEvent, getInstant, getTimeMs, TIME_ZONE } from './fixtures';

function getFirstIssue(event, original?) {
  const issue = createEventFormSchema(getTimeMs('15:00'), original).safeParse(
    toEventFormInput(event),
  ).error?.issues[0];
  return issue && [issue.path[0], issue.params.code];
}

it.each([
  [createEvent('sleep_nap', '14:00', '13:00'), ['endAt', 'endBeforeStart']],
  [createEvent('sleep_nap', '14:00', '15:30'), ['endAt', 'inFuture']],
  [createEvent('diaper', '15:30'), ['startAt', 'inFuture']],
])('reports invalid times at their field (%#)', (event, expected) => {
  expect(getFirstIssue(event)).toEqual(expected);
});

it('accepts an unchanged start from a device whose clock is ahead', () => {
  const event = createEvent('diaper', '15:03');
  expect(getFirstIssue(event, event)).toBeUndefined();
});

it('keeps the instants of a sleep in the repeated hour when only its note is edited', () => {
  const sleep = {
    id: 'sleep',
    type: 'sleep_night',
    startAt: '2026-11-01T01:50:00-04:00',
    endAt: '2026-11-01T01:10:00-05:00',
  };
  const edited = applyEventEdits(sleep, { note: 'restless' });
  expect(edited).toEqual({ ...sleep, note: 'restless' });
  expect(getElapsedMs(edited, 0)).toBe(20 * MINUTE_MS);
});

it('extends the first segment when the start of a running feed moves back', () => {
  const feed = createEvent('breast', '14:50', null, {
    side: 'L',
    segments: [{ side: 'L', startAt: getInstant('14:50') }],
  });
  expect(
    getActiveMs(applyEventEdits(feed, { startAt: getInstant('14:40') }), getTimeMs('15:00')),
  ).toBe(20 * MINUTE_MS);
});

it('drops the fields that a new type does not have', () => {
  const bottle = createEvent('bottle', '10:00', null, { amountMl: 90, milk: 'formula' });
  expect(applyEventEdits(bottle, { type: 'solid' })).toEqual({
    id: bottle.id,
    type: 'solid',
    startAt: bottle.startAt,
  });
});

it.each([
  ['23:50', '00:10', '2026-01-11'],
  ['14:00', '14:20', '2026-01-10'],
  ['14:00', '13:00', '2026-01-10'],
])('dates the end of a span from %s to %s as %s', (startTime, endTime, expected) => {
  expect(inferEndDate(getTimeMs(startTime), endTime, TIME_ZONE)).toBe(expected);
});

it.each([
  ['23:50', '00:30', '2026-01-09'],
  ['00:10', '00:30', '2026-01-10'],
  ['16:00', '15:00', '2026-01-10'],
])('dates a start of %s picked at %s as %s', (startTime, currentTime, expected) => {
  const nowMs = getTimeMs(currentTime);
  expect(inferStartDate(nowMs, startTime, nowMs, TIME_ZONE)).toBe(expected);
});

it('dates a start corrected from 23:55 to 00:10 as the next day', () => {
  expect(
    inferStartDate(getTimeMs('23:55', '2026-01-09'), '00:10', getTimeMs('00:30'), TIME_ZONE),
  ).toBe('2026-01-10');
});

it('keeps the pauses of a feed whose side is corrected', () => {
  const segments = [
    { side: 'L', startAt: getInstant('10:00'), endAt: getInstant('10:10') },
    { side: 'L', startAt: getInstant('10:40'), endAt: getInstant('10:45') },
  ];
  const feed = createEvent('breast', '10:00', '10:45', { side: 'L', segments });
  expect(getActiveMs(applyEventEdits(feed, { side: 'R' }), 0)).toBe(15 * MINUTE_MS);
});
