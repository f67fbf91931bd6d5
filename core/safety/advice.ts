import type { Language, Localized } from '../text';
import { ADVICE_TEXTS } from './adviceTexts';
import type { RedFlag, RedFlagCode, UrgencyLevel } from './redFlag';

export const MEDICAL_NOTICE: Localized = {
  en: 'Not medical advice. Call a doctor for fever under 3 months, breathing trouble or anything that worries you.',
  tr: 'Tıbbi tavsiye değildir. 3 aydan küçük bebekte ateş, nefes almada güçlük ya da sizi endişelendiren her durumda doktora başvurun.',
};

export const LEVEL_TITLES: Record<UrgencyLevel, Localized> = {
  call112: { en: 'Call 112 now', tr: 'Hemen 112’yi arayın' },
  emergency: { en: 'Go to an emergency department now', tr: 'Hemen acil servise gidin' },
  doctorToday: { en: 'See a doctor today', tr: 'Bugün bir doktora başvurun' },
};

const CODE_TITLES: Partial<Record<RedFlagCode, Localized>> = {
  poisoning: { en: 'Call the poison centre on 114 now', tr: 'Hemen 114 Zehir Danışma’yı arayın' },
  parentCrisis: {
    en: 'You are not alone. Please call 112 now',
    tr: 'Yalnız değilsiniz. Lütfen şimdi 112’yi arayın',
  },
  parentDistress: { en: 'You deserve support today', tr: 'Bugün destek almayı hak ediyorsunuz' },
  violence: {
    en: 'You and your child deserve to be safe',
    tr: 'Siz de çocuğunuz da güvende olmayı hak ediyorsunuz',
  },
};

export type HelplineNumber = '112' | '114' | '183';
const HELPLINES: Partial<Record<RedFlagCode, HelplineNumber[]>> = {
  poisoning: ['114', '112'],
  violence: ['112', '183'],
};

export interface UrgentAdvice {
  title: string;
  advice: string;
  phoneNumbers: HelplineNumber[];
}

export function getUrgentAdvice({ code, level }: RedFlag, language: Language): UrgentAdvice {
  return {
    title: (CODE_TITLES[code] ?? LEVEL_TITLES[level])[language],
    advice: ADVICE_TEXTS[code][language],
    phoneNumbers: HELPLINES[code] ?? ['112'],
  };
}
