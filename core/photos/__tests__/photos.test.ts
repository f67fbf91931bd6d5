import { describe, expect, it } from 'vitest';
import {
  createPhotoFormSchema,
  groupByMonth,
  limitImageSize,
  resolveTakenAt,
  sortNewestFirst,
} from '..';

const TIME_ZONE = 'Europe/Istanbul';
const NOW = '2026-02-02T09:00:00.000Z';
const NOW_MS = Date.parse(NOW);

describe('limitImageSize', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [800, 600, 800, 600],
    [10_000, 1, 2048, 1],
  ])('limits %i×%i to %i×%i', (width, height, expectedWidth, expectedHeight) => {
    expect(limitImageSize({ width, height }, 2048)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('resolveTakenAt', () => {
  it("reads the camera's time in the given time zone", () => {
    expect(resolveTakenAt('2026:01:31 23:30:00', TIME_ZONE, NOW_MS)).toBe(
      '2026-01-31T20:30:00.000Z',
    );
  });

  it.each([
    undefined,
    '',
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:00',
    '2025:02:30 10:00:00',
    '2030:01:01 10:00:00',
  ])('falls back to now for %j', (exifTime) =>
    expect(resolveTakenAt(exifTime, TIME_ZONE, NOW_MS)).toBe(NOW),
  );
});

describe('groupByMonth', () => {
  it('splits months at local midnight, newest first', () => {
    const january = { id: 'a', takenAt: '2026-01-31T20:59:00.000Z' };
    const february = { id: 'b', takenAt: '2026-01-31T21:00:00.000Z' };
    expect(groupByMonth(sortNewestFirst([january, february]), TIME_ZONE)).toEqual([
      { latestDate: '2026-02-01', photos: [february] },
      { latestDate: '2026-01-31', photos: [january] },
    ]);
  });
});

describe('createPhotoFormSchema', () => {
  const takenAt = '2026-01-31T20:30:15.000Z';
  const parseDate = (date) =>
    createPhotoFormSchema(takenAt, TIME_ZONE, NOW_MS).safeParse({ caption: '', date });

  it('keeps takenAt when the date is unchanged', () => {
    expect(parseDate('2026-01-31').data.takenAt).toBe(takenAt);
  });

  it('keeps the time of day when the date changes', () => {
    expect(parseDate('2025-12-05').data.takenAt).toBe('2025-12-05T20:30:00.000Z');
  });

  it('rejects a future date', () => {
    expect(parseDate('2026-02-03').error.issues).toMatchObject([
      { path: ['date'], params: { code: 'inFuture' } },
    ]);
  });
});
