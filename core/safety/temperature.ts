import { compilePhrases, isMentioned } from '../phrases';
import type { RedFlag } from './redFlag';

export const FEVER_CELSIUS = 38;
/** The longest spans of three and six calendar months, so that no baby leaves a band early. */
export const THREE_MONTHS_DAYS = 92;
export const SIX_MONTHS_DAYS = 184;

/** Returns the red flag for a body temperature, or null. A null `ageDays` counts as a newborn. */
export function assessTemperature(celsius: number, ageDays: number | null): RedFlag | null {
  const isYoungInfant = (ageDays ?? 0) < THREE_MONTHS_DAYS;
  if (celsius < (isYoungInfant ? 36 : 35)) return { code: 'lowTemperature', level: 'emergency' };
  if (celsius < FEVER_CELSIUS) return null;
  if (isYoungInfant) return { code: 'youngInfantFever', level: 'emergency' };
  if (celsius >= 41) return { code: 'fever', level: 'emergency' };
  const needsDoctor = celsius >= 40 || (ageDays ?? 0) < SIX_MONTHS_DAYS;
  return needsDoctor ? { code: 'fever', level: 'doctorToday' } : null;
}

const DIGIT_WORDS: Record<string, number> = {
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  bes: 5,
  alti: 6,
  yedi: 7,
  sekiz: 8,
  dokuz: 9,
};
const SPELLED_THIRTIES = new RegExp(
  `\\b(?:thirty|otuz) ?(${Object.keys(DIGIT_WORDS).join('|')})[a-z]{0,3}\\b`,
  'g',
);
const TEMPERATURE_CONTEXT = compilePhrases(`
  fever*, temp, temps, temperature*, thermometer, deg, degree*, celsius, fahrenheit, \\d+ (c|f),
  hot, warm, cold, cool, burning, armpit, rectal*, (hes|shes) (at )?(3[89]|4[01]), measured, reading, ates*, derece*, termometre*, sicak*,
  soguk, isisi, yaniyor, olctu*, surupla, dusurucu*, calpol*, paracetamol, parasetamol*, koltuk alt*, makat*`);
const OTHER_UNIT =
  /^ (?:ml|cc|cm|mm|g|gr|grams?|kg|kilo\w*|lbs?|pounds?|oz|min\w*|dk|dak\w*|sec\w*|saniye\w*|hours?|saat(?:tir|te|lik)?|days?|gun\w*|weeks?|wks?|weeker|hafta\w*|months?|ay(?:lik\w*|da|inda)?|years?|yas\w*|times|kez|kere|defa|breaths?|th|percent\w*|persentil\w*|words?|kelime\w*)\b/;
const OTHER_SUBJECT =
  /\b(?:room|bath|water|outside|weather|milk|bottle|formula|circumference|im|oda(?:si|nin|sinin)?|su|suyu|suyun|hava|disarisi|mama|sut|boyu|cevresi|yuzde) (?:(?:temp|temperature|is|was|at|about|around|sicakligi|isisi|genelde) ){0,3}$/;
/** In "after her bath temp was 38.3", the bath is a time and not the subject. */
const TIME_REFERENCE = /\b(?:after|before|since) (?:\w+ ){1,5}$/;
const FOLLOWING_SUBJECT =
  /^ (?:deg\w* |derece\w* |c )*(?:outside|water|heat|su|suyla|suda|hava\w?|sicakta)\b/;

function toCelsius(value: number): number | null {
  if (value >= 33 && value <= 43) return value;
  if (value >= 92 && value <= 109) return Math.round(((value - 32) / 1.8) * 10) / 10;
  // A missed decimal separator, as in "ateşi 385".
  return value >= 350 && value <= 420 ? value / 10 : null;
}

/** Reads the body temperatures in a normalized `message`, in degrees Celsius. */
export function readTemperatures(message: string): number[] {
  const text = message
    .replace(SPELLED_THIRTIES, (_, digitWord: string) => `3${DIGIT_WORDS[digitWord]}`)
    .replace(/\b(?:forty|kirka?)\b/g, '40')
    .replace(/\b(\d\d) (?:bucu[kg]\w*|and a half)/g, '$1.5')
    .replace(
      /\b(3[4-9]|4[01]|100) (?:point|nokta|virgul|[.,]) (\d)\b(?! (?:gun|saat|day|hour|ay|month|hafta|week|ke[zr]|time|yas|year))/g,
      '$1.$2',
    );
  const hasContext = isMentioned(text, TEMPERATURE_CONTEXT);
  return [...text.matchAll(/\d+(?:\.\d+)?/g)].flatMap(({ 0: digits, index }) => {
    const after = text.slice(index + digits.length, index + 40);
    const before = text.slice(Math.max(0, index - 50), index);
    const isTemperature =
      (hasContext || digits.includes('.')) &&
      !OTHER_UNIT.test(after) &&
      !FOLLOWING_SUBJECT.test(after) &&
      (!OTHER_SUBJECT.test(before) || TIME_REFERENCE.test(before));
    return (isTemperature ? toCelsius(Number(digits)) : null) ?? [];
  });
}
