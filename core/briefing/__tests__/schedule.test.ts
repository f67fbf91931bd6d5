import { expect, test } from 'vitest';
import { getDueBriefingDate } from '..';

test.each([
  ['2026-03-29T05:59:59Z', 'Europe/Istanbul', '2026-03-28'],
  ['2026-03-29T06:00:00Z', 'Europe/Istanbul', '2026-03-29'],
  ['2026-03-28T07:00:00Z', 'Europe/Berlin', '2026-03-27'],
  ['2026-03-29T07:00:00Z', 'Europe/Berlin', '2026-03-29'],
])('at %s the due briefing in %s is that of %s', (instant, timeZone, expectedDate) => {
  expect(getDueBriefingDate(Date.parse(instant), timeZone)).toBe(expectedDate);
});
