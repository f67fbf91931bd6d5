import { describe, expect, test } from 'vitest';
import { checkFood } from '..';
import { createProfile } from './createProfile';

const runCheck = (text, ageMonths, options?) =>
  checkFood(text, createProfile(ageMonths, options), 'en');

describe('age', () => {
  test.each([
    ['banana', 5, 'not_yet'],
    ['banana', 6, 'suitable'],
    ['water', 3, 'not_yet'],
    ['breast milk', 0, 'suitable'],
    ['formula', 0, 'suitable'],
    ['honey', 11, 'not_yet'],
    ['honey', 12, 'caution'],
    ['honey', 24, 'suitable'],
    ['inek sütü', 11, 'not_yet'],
    ['inek sütü', 12, 'suitable'],
    ['sütlü irmik', 7, 'suitable'],
    ['elma suyu', 8, 'not_yet'],
    ['tarhana', 8, 'caution'],
    ['grapes', 47, 'caution'],
    ['grapes', 48, 'suitable'],
    ['sucuk', 23, 'not_yet'],
    ['rezene çayı', 47, 'not_yet'],
    ['rice milk', 59, 'not_yet'],
    ['swordfish', 72, 'not_yet'],
  ])('%s at %i months is %s', (text, ageMonths, expectedVerdict) => {
    expect(runCheck(text, ageMonths).verdict).toBe(expectedVerdict);
  });

  test('leaves the start of solids to the doctor while the corrected age is under 6 months', () => {
    expect(runCheck('pear', 7, { monthsEarly: 2 })).toMatchObject({
      verdict: 'caution',
      reason: expect.stringContaining('corrected age'),
    });
  });
});

describe('dishes', () => {
  test('the strictest part decides and is named first', () => {
    expect(runCheck('yogurt with honey', 8)).toMatchObject({
      verdict: 'not_yet',
      reason: expect.stringMatching(/^Honey: .*botulism/),
    });
  });

  test.each([
    'çiğ somon',
    'az pişmiş köfte',
    'raw egg',
    'unpasteurised cheese',
    'whole almonds',
    'bütün üzüm',
  ])('the preparation makes "%s" unsuitable at age 3', (text) => {
    expect(runCheck(text, 36).verdict).toBe('not_yet');
  });

  test('a suitable food comes with how to serve it', () => {
    expect(runCheck('salmon', 8).reason).toContain('bones');
  });
});

describe('unknown foods', () => {
  test.each([
    'dragonfruit',
    'banana with dragonfruit',
    'yogurt 🍯',
    'yogurt мёд',
    'puree',
    'no honey',
    '?',
  ])('"%s" needs caution', (text) => {
    expect(runCheck(text, 30).verdict).toBe('caution');
  });

  test('are not yet suitable before solids start', () => {
    expect(runCheck('dragonfruit', 4).verdict).toBe('not_yet');
  });

  test('a likely typo gets a suggestion', () => {
    expect(runCheck('brocoli', 8).reason).toContain('Did you mean: Broccoli?');
  });
});

describe('allergies', () => {
  test.each([
    ['Yumurta alerjisi', 'egg'],
    ['eggs', 'erişte'],
    ['yumrta', 'omelette'],
    ['İNEK SÜTÜ PROTEİNİ', 'tarhana'],
    ["Cow's milk", 'keçi sütü'],
    ['CMPA', 'yoğurt'],
    ['fıstık', 'peanut butter'],
    ['fıstık', 'pistachio'],
    ['nuts', 'ceviz'],
    ['susam', 'hummus'],
    ['gluten-free', 'bulgur'],
    ['turunçgiller', 'mandarin'],
    ['deniz ürünleri', 'salmon'],
    ['G6PD eksikliği', 'bakla'],
    ['Papaya', 'banana and papaya'],
  ])('"%s" rules out %s', (substance, text) => {
    expect(runCheck(text, 36, { allergies: [substance] })).toMatchObject({
      verdict: 'not_yet',
      reason: expect.stringContaining(substance),
    });
  });

  test.each([
    ['bal', 'balık'],
    ['penisilin', 'yogurt'],
    ['egg', 'eggplant'],
    ['süt', 'anne sütü'],
    ['peanut butter', 'yogurt'],
  ])('"%s" does not rule out %s', (substance, text) => {
    expect(runCheck(text, 36, { allergies: [substance] }).verdict).toBe('suitable');
  });

  test('a food allergy makes an untried allergen need caution', () => {
    expect(runCheck('egg', 8, { allergies: ['milk'] }).verdict).toBe('caution');
  });

  test('a tolerated allergen stays suitable despite another allergy', () => {
    expect(runCheck('egg', 8, { allergies: ['milk'], reactions: { egg: 'none' } }).verdict).toBe(
      'suitable',
    );
  });
});

describe('reactions', () => {
  test.each(['egg', 'menemen'])('a rash after egg rules out %s', (text) => {
    expect(runCheck(text, 14, { reactions: { egg: 'rash' } })).toMatchObject({
      verdict: 'not_yet',
      reason: expect.stringContaining('Egg: rash'),
    });
  });

  test('a reaction to yogurt does not rule out infant formula', () => {
    expect(runCheck('formula', 7, { reactions: { yogurt: 'rash' } }).verdict).toBe('caution');
  });

  test('an unspecific reaction needs caution', () => {
    expect(runCheck('pear', 8, { reactions: { pear: 'diarrhea' } }).verdict).toBe('caution');
  });

  test('a trial with a code from a newer catalogue is ignored', () => {
    expect(runCheck('pear', 8, { reactions: { 'future-food': 'rash' } }).verdict).toBe('suitable');
  });
});

test.each(['homemade formula', 'ev yapımı mama', 'kaşık maması', 'devam sütü'])(
  '%s is not a milk for a 3-month-old',
  (text) => {
    expect(runCheck(text, 3).verdict).toBe('not_yet');
  },
);

test.each([
  ['domates çorbası', 'glüten'],
  ['hamburger', 'susam'],
  ['pide', 'süt'],
  ['fıstık ezmesi', 'Antep fıstığı'],
  ['porridge', 'milk'],
  ['ice cream', 'egg'],
  ['gofret', 'buğday'],
  ['yumurta', 'yumutra'],
])('%s is refused with an allergy recorded as %s', (text, substance) => {
  expect(runCheck(text, 50, { allergies: [substance] }).verdict).toBe('not_yet');
});

test.each(['yumurta (az pişmiş)', 'egg, runny', 'grapes (whole)'])(
  'the preparation in "%s" applies to the food before it',
  (text) => {
    expect(runCheck(text, 9).verdict).toBe('not_yet');
  },
);
