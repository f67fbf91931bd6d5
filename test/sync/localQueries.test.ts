import { DAY_MS, getDayInterval } from '@aydede/core/time';
import { expect, it, vi } from 'vitest';
import { openLocalStore } from '@/data/database/localStore';
import { createEvent, getInstant, getTimeMs, TIME_ZONE } from '../../core/care/__tests__/fixtures';
import { generateCareHistory } from '../../dev/seed/careHistory';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

async function createStore(events) {
  const store = await openLocalStore(await createSqlJsDatabase(), 'user');
  await store.writer.saveChanges(
    'baby',
    events.map((record) => ({ kind: 'careEvent', record })),
  );
  return store;
}

const listDay = ({ reader }, date) =>
  reader.listRecords('baby', 'careEvent', getDayInterval(date, TIME_ZONE));

it.each([
  ['2026-01-09', [0, 0, 1, 1, 0]],
  ['2026-01-07', [1, 1, 1, 1, 0]],
])(
  'lists a sleep that starts on %s on each day that it covers',
  async (startDate, expectedCounts) => {
    const store = await createStore([
      {
        id: 'sleep',
        type: 'sleep_night',
        startAt: getInstant('22:00', startDate),
        endAt: getInstant('06:00'),
      },
    ]);
    const days = await Promise.all(
      ['07', '08', '09', '10', '11'].map((day) => listDay(store, `2026-01-${day}`)),
    );
    expect(days.map((events) => events.length)).toEqual(expectedCounts);
  },
);

it('does not treat pumping as the last feed', async () => {
  const store = await createStore([createEvent('bottle', '09:00'), createEvent('pump', '10:00')]);
  expect((await store.reader.getCareStatus('baby')).lastFeed.type).toBe('bottle');
});

it('reports a running sleep even if a finished one started later', async () => {
  const running = createEvent('sleep_nap', '09:00');
  const store = await createStore([running, createEvent('sleep_nap', '10:00', '10:30')]);
  expect((await store.reader.getCareStatus('baby')).lastSleep.id).toBe(running.id);
});

it('bounds every query of Home and a quick log by an index at 20,000 events', async () => {
  const endMs = getTimeMs('12:00');
  const store = await createStore(
    generateCareHistory({ startMs: endMs - 1200 * DAY_MS, endMs, timeZone: TIME_ZONE }).slice(
      -20_000,
    ),
  );
  const querySpy = vi.spyOn(store.database, 'getAllAsync');
  await Promise.all([
    listDay(store, '2026-01-10'),
    store.reader.getCareStatus('baby'),
    store.outbox.getNextBatch('baby'),
  ]);
  await store.writer.saveRecord('baby', 'careEvent', createEvent('diaper', '12:00'));

  const plans = await Promise.all(
    [...querySpy.mock.calls].map(([sql, parameters]) =>
      store.database.getAllAsync(`explain query plan ${sql}`, parameters),
    ),
  );
  const tableAccesses = plans
    .flat()
    .map(({ detail }) => detail)
    .filter((detail) => / records\b/.test(detail));
  expect(tableAccesses.length).toBeGreaterThan(3);
  for (const access of tableAccesses)
    expect(access).toMatch(/^SEARCH .*\b(start_ms|end_ms|event_type|id|rowid|status)[=>]/);
});
