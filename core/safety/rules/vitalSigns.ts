import { compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { BREATH } from './sharedSigns';

const OXYGEN = '(oxygen|o 2|spo 2|sats|saturation|oximeter|owlet|oksimetre*|oksijen*|saturasyon*)';

/** Readings that a parent counted or took from a monitor. */
export const VITAL_SIGN_RULES: RedFlagRule[] = [
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases('([78]\\d|9[0-2]) percent, yuzde ([78]\\d|9[0-2])')],
    context: [compilePhrases(`${OXYGEN}, monitor*, cihaz*`)],
    unless: compilePhrases('humid*, charg*, nem*, sarj*'),
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases(`${OXYGEN} ~ ([5-8]\\d|9[0-5]|low|dropp*|dusuk|dustu|dusuyor)`)],
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [
      compilePhrases('([6-9]\\d|sixty|seventy|eighty|altmis|yetmis|seksen)(?! ml| cc| minutes)'),
    ],
    context: [
      compilePhrases(`${BREATH}, resp* rate, cough*, chest, pant(s|ing), oksur*, gogsu*`),
      compilePhrases('(a|per|one|1) min*, dakikada, dk da'),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases('(pulse|heart ?(rate|beat)|nabiz|nabzi|kalp atisi*) ~ (1[89]\\d|2\\d\\d)'),
    ],
  },
];
