import { describe, expect, it } from 'vitest';
import { assessTemperature, findRedFlags, getUrgentAdvice } from '..';
import messages from './messages.json' with { type: 'json' };

const listCodes = (text, ageDays) => findRedFlags(text, ageDays).map(({ code }) => code);

describe('findRedFlags', () => {
  it.each(messages.urgent)('flags at %i days: %s', (ageDays, text) => {
    expect(findRedFlags(text, ageDays)).not.toEqual([]);
  });

  it.each(messages.harmless)('does not flag at %i days: %s', (ageDays, text) => {
    expect(findRedFlags(text, ageDays)).toEqual([]);
  });

  it.each([
    '38.5',
    '38,5',
    'ateşi 38 buçuk',
    'ateş otuz sekiz',
    "derece 38'e çıktı",
    '38°C',
    'temp 100.4F',
    'ateşi 385',
  ])('reads "%s" as a fever in a newborn', (text) => {
    expect(listCodes(text, 30)).toEqual(['youngInfantFever']);
  });

  it.each([
    'ateşi 37,2',
    'born at 38 weeks and her hands are cold',
    'drinks 40 ml of warm milk',
    'banyo suyu 38 derece',
  ])('reads no fever in "%s"', (text) => {
    expect(listCodes(text, 30)).toEqual([]);
  });

  it.each([
    ['he cant breathe and is turning blue', 'breathing', 'call112'],
    ['I shook his foot and shouted and got nothing', 'unresponsive', 'call112'],
    ['he swallowed an earbud, is that normal?', 'swallowedObject', 'emergency'],
    ['her breathing seems off', 'breathing', 'emergency'],
  ])('leads for "%s" with %s at %s', (text, code, level) => {
    expect(findRedFlags(text, 400)[0]).toEqual({ code, level });
  });

  it('lists the most severe flag first', () => {
    expect(listCodes('blood in her poo and now her lips are blue', 200)).toEqual([
      'skinColor',
      'digestive',
    ]);
  });

  it('treats a fever as urgent when the age is unknown', () => {
    expect(listCodes('she has a fever', null)).toEqual(['youngInfantFever']);
  });

  it('takes an unknown age from the text', () => {
    expect(listCodes('18 aylık oğlumun ateşi 38,2', null)).toEqual([]);
  });

  it("applies a younger sibling's stated age", () => {
    expect(listCodes('my 5 week old has a fever', 900)).toEqual(['youngInfantFever']);
  });

  it('keeps a real sign next to its harmless look-alike', () => {
    expect(listCodes('Her hands are blue and now her lips are blue too', 10)).toEqual([
      'skinColor',
    ]);
  });
});

describe('assessTemperature', () => {
  it.each([
    [37.9, 30, undefined],
    [38, 91, 'emergency'],
    [38, 92, 'doctorToday'],
    [39, 183, 'doctorToday'],
    [39.9, 184, undefined],
    [40, 700, 'doctorToday'],
    [41, 700, 'emergency'],
    [35.9, 30, 'emergency'],
    [35.9, 200, undefined],
  ])('rates %d °C at %i days as %s', (celsius, ageDays, expectedLevel) => {
    expect(assessTemperature(celsius, ageDays)?.level).toBe(expectedLevel);
  });
});

describe('getUrgentAdvice', () => {
  const getAdvice = (text) => getUrgentAdvice(findRedFlags(text, 400)[0], 'en');

  it('offers the poison centre first for a poisoning', () => {
    expect(getAdvice('He drank bleach').phoneNumbers).toEqual(['114', '112']);
  });

  it('answers a parent in crisis with support and 112', () => {
    expect(getAdvice('I want to die')).toMatchObject({
      title: 'You are not alone. Please call 112 now',
      phoneNumbers: ['112'],
    });
  });
});
