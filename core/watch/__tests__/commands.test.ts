import { describe, expect, it } from 'vitest';
import { toInstant } from '../../time';
import { applyWatchCommand } from '../commands';
import { toWatchTimer } from '../timers';

const getTimeMs = (time) => Date.parse(`2026-06-15T${time}:00+03:00`);
const getInstant = (time) => time && toInstant(getTimeMs(time));
const createSpan = (start, end) => ({ startAt: getInstant(start), endAt: getInstant(end) });
const createSleep = (id, start, end) => ({ id, type: 'sleep_nap', ...createSpan(start, end) });

function applyCommand(command, events) {
  const isTargetStored = events.some(({ id }) => id === 'watch');
  return applyWatchCommand(command, { events, isTargetStored, timeZone: 'Europe/Istanbul' });
}

const startSleep = (time, events) =>
  applyCommand({ type: 'startSleep', id: 'watch', atMs: getTimeMs(time) }, events);

function stopSleep(start, end, events) {
  const timer = { id: 'watch', startMs: getTimeMs(start) };
  return applyCommand({ type: 'stopSleep', id: 'stop', atMs: getTimeMs(end), timer }, events);
}

describe('a late start', () => {
  it.each([
    ['17:59', 'sleep_nap'],
    ['18:00', 'sleep_night'],
  ])('tapped at %s is a %s', (time, expectedType) => {
    expect(startSleep(time, []).type).toBe(expectedType);
  });

  it('adds nothing if a sleep was running at the tap and has since ended', () => {
    expect(startSleep('13:00', [createSleep('other', '12:00', '14:00')])).toBeNull();
  });

  it('adds nothing if another device started the same sleep minutes later', () => {
    expect(startSleep('13:00', [createSleep('other', '13:05')])).toBeNull();
  });

  it('ends where the next sleep starts, marked for review', () => {
    const event = startSleep('10:00', [createSleep('other', '14:00')]);
    expect(event).toEqual({ ...createSleep('watch', '10:00', '14:00'), needsReview: true });
  });

  it('takes the side that was next at the time of the tap', () => {
    const feeds = [
      { id: 'before', type: 'breast', side: 'L', ...createSpan('09:00', '09:10') },
      { id: 'after', type: 'breast', side: 'R', ...createSpan('15:00', '15:10') },
    ];
    const command = { type: 'startFeed', id: 'watch', atMs: getTimeMs('12:00') };
    expect(applyCommand(command, feeds).side).toBe('R');
  });
});

describe('a late stop', () => {
  it("ends another device's timer for the same sleep", () => {
    const event = stopSleep('13:00', '14:00', [createSleep('other', '13:05')]);
    expect(event).toEqual(createSleep('other', '13:05', '14:00'));
  });

  it('keeps the end that another device has set', () => {
    expect(stopSleep('13:00', '14:00', [createSleep('watch', '13:00', '13:50')])).toBeNull();
  });

  it('leaves a sleep running that started after the tap', () => {
    const event = stopSleep('13:00', '13:10', [createSleep('other', '13:20')]);
    expect(event).toEqual(createSleep('watch', '13:00', '13:10'));
  });

  it('adds nothing if another device has timed the whole sleep', () => {
    expect(stopSleep('13:00', '14:00', [createSleep('other', '13:05', '13:55')])).toBeNull();
  });

  it('keeps a different sleep that overlaps a stored one, marked for review', () => {
    const event = stopSleep('13:00', '15:00', [createSleep('other', '11:00', '13:01')]);
    expect(event).toEqual({ ...createSleep('watch', '13:00', '15:00'), needsReview: true });
  });

  it('replaces an end that was inferred from the next sleep', () => {
    const inferred = { ...createSleep('watch', '10:00', '14:00'), needsReview: true };
    const event = stopSleep('10:00', '11:00', [inferred, createSleep('other', '14:00')]);
    expect(event).toEqual({ ...createSleep('watch', '10:00', '11:00'), needsReview: null });
  });
});

describe('a feed timer', () => {
  const firstSegment = { side: 'L', ...createSpan('13:00', '13:05') };
  const createFeed = (...segments) => ({ type: 'breast', ...createSpan('13:00'), segments });

  it('stands still during a pause', () => {
    expect(toWatchTimer(createFeed(firstSegment))).toMatchObject({
      originMs: getTimeMs('13:00'),
      pausedAtMs: getTimeMs('13:05'),
    });
  });

  it('does not count a pause that has ended', () => {
    const feed = createFeed(firstSegment, { side: 'R', ...createSpan('13:08') });
    expect(toWatchTimer(feed)).toMatchObject({
      originMs: getTimeMs('13:03'),
      pausedAtMs: undefined,
    });
  });
});

it('does not end a later sleep with the stop of one that has ended', () => {
  expect(
    stopSleep('10:00', '15:00', [
      createSleep('watch', '10:00', '11:00'),
      createSleep('other', '14:00'),
    ]),
  ).toBeNull();
});
