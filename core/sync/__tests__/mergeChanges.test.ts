import { describe, expect, it } from 'vitest';
import { mergeChanges, parseChange, RecordSet } from '..';
import { getInstant, getTimeMs } from '../../care/__tests__/fixtures';

function createChange(id, updatedTime, fields) {
  return parseChange(
    { kind: 'careEvent', record: { id, updatedAt: getInstant(updatedTime), ...fields } },
    'baby',
    'user',
  ).change;
}

const createDiaper = (updatedTime, diaper) =>
  createChange('diaper', updatedTime, { type: 'diaper', startAt: getInstant('10:00'), diaper });

function createSleep(
  id,
  startTime,
  { endTime = undefined, updatedTime = endTime ?? startTime, ...fields } = {},
) {
  return createChange(id, updatedTime, {
    type: 'sleep_nap',
    startAt: getInstant(startTime),
    endAt: endTime && getInstant(endTime),
    ...fields,
  });
}

/** Merges each argument, a change or a batch, as one request, and returns the live events. */
function mergeRequests(...requests) {
  const records = new RecordSet([]);
  for (const request of requests) mergeChanges(records, [request].flat(), getTimeMs('20:00'));
  return records.listCareEvents();
}

describe('conflicts', () => {
  it('keeps the latest version in either order', () => {
    const [older, newer] = [createDiaper('10:00', 'wet'), createDiaper('10:01', 'dirty')];
    expect([...mergeRequests(older, newer), ...mergeRequests(newer, older)]).toEqual([
      newer.record,
      newer.record,
    ]);
  });

  it('breaks a tie the same way in either order', () => {
    const [first, second] = [createDiaper('10:00', 'wet'), createDiaper('10:00', 'dirty')];
    expect(mergeRequests(first, second)).toEqual(mergeRequests(second, first));
  });

  it('caps a stamp from the future', () => {
    expect(mergeRequests(createDiaper('23:00', 'wet'))[0].updatedAt).toBe(getInstant('20:00'));
  });

  it('ignores the replay of a capped change after a later edit', () => {
    const fromFastClock = createDiaper('23:00', 'wet');
    expect(
      mergeRequests(fromFastClock, createDiaper('20:01', 'dirty'), fromFastClock)[0].diaper,
    ).toBe('dirty');
  });
});

describe('two timers for one sleep', () => {
  const first = createSleep('first', '13:00', { note: 'in the cot' });
  const second = createSleep('second', '13:02', { note: 'with a pacifier' });
  const merged = { startAt: getInstant('13:00'), note: 'in the cot\nwith a pacifier' };
  const stopFirst = createSleep('first', '13:00', { endTime: '14:00', note: 'in the cot' });
  const stopSecond = createSleep('second', '13:02', { endTime: '14:00', note: 'with a pacifier' });

  it.each([[[first, second]], [[second, first]]])(
    'keep the earlier start and both notes (%#)',
    (requests) => {
      expect(mergeRequests(...requests)).toMatchObject([{ ...merged, endAt: undefined }]);
    },
  );

  it.each([
    [[first, second, stopFirst]],
    [[first, second, stopSecond]],
    [[first, stopSecond]],
    [[stopFirst, second]],
    [[stopSecond, first]],
  ])('end with a stop on either (%#)', (requests) => {
    expect(mergeRequests(...requests)).toMatchObject([{ ...merged, endAt: getInstant('14:00') }]);
  });

  it('survive an undo of the duplicate', () => {
    expect(
      mergeRequests(first, second, createChange('second', '13:03', { deleted: true })),
    ).toMatchObject([merged]);
  });
});

describe('separate sleeps', () => {
  it('end the older open one where the newer starts, marked for review', () => {
    expect(
      mergeRequests(createSleep('first', '10:00'), createSleep('second', '13:00')),
    ).toMatchObject([
      { id: 'first', endAt: getInstant('13:00'), needsReview: true },
      { id: 'second', endAt: undefined },
    ]);
  });

  it('stay apart when one batch stops a short nap and starts the next', () => {
    const batch = [
      createSleep('second', '13:20'),
      createSleep('first', '13:00', { endTime: '13:10' }),
    ];
    expect(mergeRequests(createSleep('first', '13:00'), batch)).toHaveLength(2);
  });

  it('stay apart when a manual entry overlaps a running timer', () => {
    expect(
      mergeRequests(
        createSleep('first', '13:00'),
        createSleep('second', '13:05', { endTime: '13:20', source: 'manual' }),
      ),
    ).toHaveLength(2);
  });
});

describe('an edit of a stale running copy', () => {
  const start = createSleep('sleep', '13:00');
  const stop = createSleep('sleep', '13:00', { endTime: '14:00' });
  const staleEdit = createSleep('sleep', '13:00', { updatedTime: '14:30', note: 'snoring' });

  it.each([[[start, stop, staleEdit]], [[start, staleEdit, stop]]])(
    'does not reopen the sleep (%#)',
    (requests) => {
      expect(mergeRequests(...requests)).toMatchObject([
        { endAt: getInstant('14:00'), note: 'snoring' },
      ]);
    },
  );
});

describe('two ends for one sleep', () => {
  const earlierEnd = createSleep('sleep', '13:00', { endTime: '14:00', note: 'woke happy' });

  it('keep the earlier one against a Stop tapped on a stale copy', () => {
    const staleStop = createSleep('sleep', '13:00', { endTime: '19:00', isEndedByTap: true });
    expect(mergeRequests(earlierEnd, staleStop)).toMatchObject([
      { endAt: getInstant('14:00'), note: 'woke happy' },
    ]);
  });

  it('keep the later one when it is an edit', () => {
    expect(
      mergeRequests(earlierEnd, createSleep('sleep', '13:00', { endTime: '14:30' })),
    ).toMatchObject([{ endAt: getInstant('14:30') }]);
  });
});

it.each([
  [0, 1],
  [1, 0],
])('a delete that saw %i merged duplicates of 1 leaves %i sleeps', (mergedCount, expectedCount) => {
  const deletion = createChange('first', '13:30', { deleted: true, mergedCount });
  expect(
    mergeRequests(createSleep('first', '13:00'), createSleep('second', '13:20'), deletion),
  ).toHaveLength(expectedCount);
});
