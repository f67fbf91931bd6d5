import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitPhoneNumbers } from '..';

const listUrls = (text) => splitPhoneNumbers(text).flatMap(({ url }) => url ?? []);

it.each([
  '0532 111 22 33',
  '05321112233',
  '0 (532) 111 22 33',
  '(0532) 111-22-33',
  '532.111.22.33',
  '+90 532 111 22 33',
  '0090 532 111 2233',
])('links the Turkish number %s', (phoneNumber) => {
  expect(listUrls(`Anne: ${phoneNumber}.`)).toEqual(['tel:+905321112233']);
});

it.each([
  ['Oma +49 151 2345 6789', 'tel:+4915123456789'],
  ['Hastane 444 0 123', 'tel:4440123'],
])('links the number in "%s"', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it('separates two numbers that have only a space between them', () => {
  expect(listUrls('0532 111 22 33 0212 444 55 66')).toEqual([
    'tel:+905321112233',
    'tel:+902124445566',
  ]);
});

it.each(['24.07.2026', 'TC 23456789012', '250 mg', '08:00 20:00'])(
  'links nothing in "%s"',
  (text) => {
    expect(listUrls(text)).toEqual([]);
  },
);

it('preserves the text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0123459 +()-a'),
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(textArbitrary, (text) => {
    expect(
      splitPhoneNumbers(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
