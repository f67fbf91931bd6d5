import { expect, test } from 'vitest';
import { FOCUS_PRESETS } from '../../briefing';
import { composePersonalisedBriefing } from '..';
import { createContext, createSleeps } from '../../briefingContent/__tests__/createContext';

const getFocusSection = (focus, ageDays, options?) =>
  composePersonalisedBriefing(createContext(ageDays, options), focus).sections[0];
const getFocusText = (...parameters) => getFocusSection(...parameters).paragraphs.join(' ');

test.each([0, 200, 2000])('each preset has its own advice at %i days', (ageDays) => {
  const texts = FOCUS_PRESETS.map(({ label }) => getFocusText(label.en, ageDays));
  expect(new Set(texts.filter(Boolean)).size).toBe(FOCUS_PRESETS.length);
});

test("a preset's advice depends on the age", () => {
  expect(getFocusText('Feeding', 30)).not.toBe(getFocusText('Feeding', 240));
});

test('a preset is recognized in either language and any case', () => {
  expect(getFocusSection('KONUSMA', 200).title).toBe('Talking');
});

test('the focus shows figures from the log', () => {
  const careEvent = createSleeps(160, [11, 11, 11, 11]);
  expect(getFocusSection('Sleep', 160, { careEvent }).evidence[0]).toContain('11 h');
});

test("free text is answered in the reader's language", () => {
  expect(getFocusSection('diş çıkarıyor', 200).title).toMatch(/teeth/i);
});

test('a red flag gets urgent advice', () => {
  expect(getFocusSection('her lips are blue', 30).title).toContain('112');
});

test.each(['qwzx', 'bitcoin price today'])('"%s" is not understood', (focus) => {
  expect(composePersonalisedBriefing(createContext(200), focus)).toBeNull();
});
