import { describe, expect, it } from 'vitest';
import { compilePhrasePair, compilePhrases, isAsserted, isMentioned, normalizeMessage } from '..';

describe('normalizeMessage', () => {
  it.each([
    ["ATEŞİ 38,5'E ÇIKTI!", 'atesi 38.5 e cikti .'],
    ['She will not feed, at all', 'she wont feed , at all'],
    ['çoook ağlıyo', 'cok agliyor'],
    ['vomitting after a siezure', 'vomiting after a seizure'],
    ['swalowed a battrey', 'swallowed a battery'],
    ['bişey yapamıyom', 'bir sey yapamiyorum'],
  ])('normalizes "%s"', (text, expected) => {
    expect(normalizeMessage(text)).toBe(expected);
  });
});

describe('compilePhrases', () => {
  it('matches whole words only', () => {
    expect(isMentioned('pilav yedi', compilePhrases('pil'))).toBe(false);
  });

  it('excludes a negative Turkish ending from a wildcard', () => {
    const words = ['morardi', 'morarmadi', 'morarmiyor', 'morarirsa'];
    expect(words.filter((word) => isMentioned(word, compilePhrases('morar*')))).toEqual([
      'morardi',
    ]);
  });

  it.each(['in mouth', 'in her mouth', 'in my sons mouth'])(
    'matches an optional determiner in %s',
    (message) => {
      expect(isMentioned(message, compilePhrases('in @ mouth'))).toBe(true);
    },
  );

  it('matches a phrase with the Turkish past copula', () => {
    expect(isMentioned('mosmordu', compilePhrases('mosmor'))).toBe(true);
  });

  it('does not parse a negated verb as a noun with a copula', () => {
    expect(isMentioned('kusmadi', compilePhrases('kusma'))).toBe(false);
  });

  it('keeps the comma of a quantifier inside its phrase', () => {
    expect(isMentioned('yataktan dustu', compilePhrases('yataktan (\\w+ ){0,2}dustu'))).toBe(true);
  });
});

describe('compilePhrasePair', () => {
  const pattern = compilePhrasePair('lips', 'blue');

  it.each(['lips look a bit blue', 'blue around the lips'])('matches "%s"', (message) => {
    expect(isMentioned(message, pattern)).toBe(true);
  });

  it('does not pair words of different clauses', () => {
    expect(isMentioned('lips are pink , socks are blue', pattern)).toBe(false);
  });
});

describe('isAsserted', () => {
  const fever = compilePhrases('fever, ates*');

  it.each([
    'no fever',
    "doesn't have a fever",
    'no rash or fever',
    'what if a fever starts',
    'ateşi yok',
    'ateşi, kusması yok',
  ])('rejects "%s"', (text) => {
    expect(isAsserted(normalizeMessage(text), fever)).toBe(false);
  });

  it.each([
    'not feeding fever since noon',
    'no fever yesterday but a fever now',
    'ateşi var iştahı yok',
  ])('accepts "%s"', (text) => {
    expect(isAsserted(normalizeMessage(text), fever)).toBe(true);
  });
});
