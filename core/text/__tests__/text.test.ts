import { expect, it } from 'vitest';
import { normalizeForSearch, parseDecimal } from '..';

it.each(['7,3', '7.3', ' 7,30 '])('parses "%s" as 7.3', (text) => {
  expect(parseDecimal(text)).toBe(7.3);
});

it.each(['', '7,3,1', '1e3', '0x10', '7 3'])('does not parse "%s" as a number', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

it('normalizes every Turkish letter in both cases', () => {
  expect(normalizeForSearch('ÇĞIİÖŞÜ çğıiöşü')).toBe('cgiiosu cgiiosu');
});
