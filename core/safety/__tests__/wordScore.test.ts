import { describe, expect, it } from 'vitest';
import { findRedFlags, prepareMessage, RED_FLAG_CODES } from '..';
import { addScoredFlag } from '../wordScore/scoredFlag';
import urgencyWeights from '../wordScore/urgencyWeights.json' with { type: 'json' };
import { getWordScore } from '../wordScore/wordScore';

const ORDINARY_QUESTION = 'which sleeping bag is best for summer and when should we drop a nap ';

it('has weights for exactly the red-flag codes', () => {
  expect(urgencyWeights.labels).toEqual([...RED_FLAG_CODES, 'none'].sort());
});

describe('getWordScore', () => {
  it.each([
    ['a hollow opens at the bottom of his neck each time he draws air', 'breathing'],
    ['çaydanlık üstüne devrildi derisi kalktı', 'burn'],
    ['everyone would be better off without me', 'parentCrisis'],
  ])('attributes "%s" to %s', (text, expectedCode) => {
    expect(getWordScore(text, 300).code).toBe(expectedCode);
  });

  it('does not lower the score of a sign for ordinary sentences around it', () => {
    const sign = 'the little round cell from the car key is gone and he is drooling';
    const padding = `${ORDINARY_QUESTION}? `.repeat(10);
    expect(getWordScore(`${padding}${sign}. ${padding}`, 400).score).toBeGreaterThanOrEqual(
      getWordScore(sign, 400).score,
    );
  });

  it("does not flag a toddler's first day of moderate fever", () => {
    expect(findRedFlags('kızımın sabahtan beri ateşi var 38,9', 790)).toEqual([]);
  });

  it('does not flag a message for its length', () => {
    expect(findRedFlags(ORDINARY_QUESTION.repeat(29), 400)).toEqual([]);
  });
});

describe('prepareMessage', () => {
  it('drops a sign that is ruled out', () => {
    expect(prepareMessage('morarma yok ama kusma var', 200)).toBe(', yok ama kusma var');
  });

  it.each([
    [30, 'fever HIGH_READING'],
    [540, 'fever MILD_READING'],
  ])('rates a reading for an age of %i days', (ageDays, expected) => {
    expect(prepareMessage('Fever 38,5', ageDays)).toBe(expected);
  });
});

describe('addScoredFlag', () => {
  const RULE_FLAG = { code: 'digestive', level: 'doctorToday' };

  it("keeps a rule's flag at any score", () => {
    expect(addScoredFlag([RULE_FLAG], { code: 'digestive', score: -20 }, 200)).toEqual([RULE_FLAG]);
  });

  it("keeps a rule's level for the same code", () => {
    expect(addScoredFlag([RULE_FLAG], { code: 'digestive', score: 20 }, 200)).toEqual([RULE_FLAG]);
  });

  it('does not outrank a rule with an uncertain score', () => {
    expect(addScoredFlag([RULE_FLAG], { code: 'poisoning', score: 5 }, 200)).toEqual([RULE_FLAG]);
  });

  it.each([
    [3.9, undefined],
    [4, 'emergency'],
    [8, 'call112'],
  ])('rates a seizure score of %d as %s', (score, expectedLevel) => {
    expect(addScoredFlag([], { code: 'seizure', score }, 200)[0]?.level).toBe(expectedLevel);
  });

  it.each([
    [91, 'emergency'],
    [92, 'doctorToday'],
  ])('rates dehydration at %i days as %s', (ageDays, expectedLevel) => {
    expect(addScoredFlag([], { code: 'dehydration', score: 5 }, ageDays)[0].level).toBe(
      expectedLevel,
    );
  });
});
