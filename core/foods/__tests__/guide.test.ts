import { expect, test } from 'vitest';
import { listGuideFoods, listGuideRecipes } from '..';
import { createProfile } from './createProfile';

const profile = createProfile(8, { reactions: { egg: 'rash', pear: 'none' } });
const listCodes = (query, filter = 'all') =>
  listGuideFoods(profile, query, filter).map(({ food }) => food.code);

test.each([
  ['ISPANAK', 'spinach'],
  ['seft', 'peach'],
  ['zucchini', 'courgette'],
  ['avacado', 'avocado'],
  ['egg', 'egg'],
  ['yumurta', 'egg'],
  ['bal', 'honey'],
])('a search for "%s" lists %s first', (query, expectedCode) => {
  expect(listCodes(query)[0]).toBe(expectedCode);
});

test('a search for an allergen lists the foods that contain it', () => {
  expect(listCodes('balık')).toContain('anchovy');
});

test('a food with a reaction shows it and is not suitable', () => {
  expect(listGuideFoods(profile, 'egg', 'all')[0]).toMatchObject({
    verdict: 'not_yet',
    reaction: 'rash',
  });
});

test('a dish is flagged for a reaction to its ingredient', () => {
  expect(listGuideFoods(profile, 'omelette', 'all')[0]).toMatchObject({
    hasAllergyOrReaction: true,
    reaction: null,
  });
});

test('the tried filter lists only foods with a trial', () => {
  expect(listCodes('', 'tried')).toEqual(['pear', 'egg']);
});

test('foods to try exclude tried, too early and related foods', () => {
  const codes = listCodes('', 'toTry');
  expect(['carrot', 'pear', 'honey', 'omelette'].filter((code) => codes.includes(code))).toEqual([
    'carrot',
  ]);
});

test('a recipe is found by an ingredient and inherits its reaction', () => {
  const verdicts = listGuideRecipes(profile, 'yumurta').map(({ verdict }) => verdict);
  expect(new Set(verdicts)).toEqual(new Set(['not_yet']));
});
