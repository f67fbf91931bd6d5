import { expect, test } from 'vitest';
import { parseDish } from '../parseDish';

const listCodes = (text, language = 'tr') =>
  parseDish(text, language).foods.map(({ code }) => code);

test.each([
  ['ballı yoğurt', ['honey', 'yogurt']],
  ['BALLI YOGURT', ['honey', 'yogurt']],
  ['yoğurdu', ['yogurt']],
  ['havuçlu kabak püresi', ['carrot', 'courgette']],
  ['zeytinyağlı enginar', ['olive-oil', 'artichoke']],
  ['elmayla armudu', ['apple', 'pear']],
  ['strawberries and tomatoes', ['strawberry', 'tomato']],
])('reads the inflected words of "%s"', (text, expectedCodes) => {
  expect(listCodes(text)).toEqual(expectedCodes);
});

test.each([
  ['balık', 'any-fish'],
  ['balığı', 'any-fish'],
  ['balkabağı', 'pumpkin'],
  ['bal kabağı', 'pumpkin'],
  ['balkabaklı', 'pumpkin'],
  ['honeydew', 'melon'],
  ['eggplant', 'aubergine'],
  ['peanut butter', 'peanut-butter'],
  ['kılıç balığı', 'high-mercury-fish'],
  ['anne sütü', 'breast-milk'],
  ['bir çay kaşığı tahin', 'tahini'],
])('does not mistake "%s" for a shorter name inside it', (text, expectedCode) => {
  expect(listCodes(text)).toEqual([expectedCode]);
});

test.each(['tuzsuz lor', 'salt-free ricotta', 'ricotta without salt', 'unsalted ricotta'])(
  'leaves out the excluded food of "%s"',
  (text) => {
    expect(parseDish(text, 'en')).toMatchObject({ foods: [{ code: 'lor' }], unknownWords: [] });
  },
);

test('does not join a phrase across punctuation', () => {
  expect(listCodes('rice, milk')).toEqual(['rice', 'cow-milk']);
});

test('reads a word of both languages in the preferred one', () => {
  expect([listCodes('pasta', 'tr'), listCodes('pasta', 'en')]).toEqual([['cake'], ['pasta']]);
});

test('ignores quantities', () => {
  expect(parseDish('8 aylık bebeğe 1,5 kaşık 50g yoğurt', 'tr').unknownWords).toEqual([]);
});

test('reports unknown words as they were typed', () => {
  expect(parseDish('muzlu Çarkıfelek', 'tr').unknownWords).toEqual(['Çarkıfelek']);
});
