import { compilePhrases, normalizeMessage, removeUnasserted } from '../../phrases';
import { assessTemperature, readTemperatures } from '../temperature';

/** Signs whose absence is good news. "Not breathing" and "no wet diaper" are not among them. */
const DENIABLE_SIGNS = compilePhrases(`
  fever*, temperature, temp, rash*, vomit*, diarrhea, seizure*, convulsion*, fits, blood, bleeding, swelling, swollen,
  (blue|purple|grey|gray|pale)( lips| skin)?, floppy, limp, drowsy, letharg*, wheez*, grunting, chok*, pus, bulging, sunken,
  (trouble|difficulty|struggling to) breath*, (hit|bump|bang) @ head,
  ates*, dokuntu*, kusma(si)?, ishal*, havale*, nobet*, kan, kanama(si)?, sislik*, sis, morarma(si)?, morlu[kg]*, mor,
  halsiz*, hirilti*, bayilma, iltihap*, cokuk, nefes (darligi|sikintisi)`);
/** The age is a feature of its own, and its words would be mistaken for a duration. */
const AGE_IN_MONTHS_OR_YEARS = compilePhrases('\\w+ (months?|years?) old, \\w+ (aylik|yasinda)*');
const TEMPERATURE_NUMBER = /\b(?:3[4-9]|4[0-2]|9[5-9]|10[0-7])(?:\.\d)?\b/g;

/** Replaces readings by their verdict, because word weights cannot compare a number with an age. */
function replaceTemperatures(message: string, ageDays: number | null): string {
  const temperatures = readTemperatures(message);
  if (temperatures.length === 0) return message;
  const [flag] = temperatures.flatMap((celsius) => assessTemperature(celsius, ageDays) ?? []);
  const urgentVerdict = flag?.code === 'lowTemperature' ? 'LOW_READING' : 'HIGH_READING';
  return message.replace(TEMPERATURE_NUMBER, flag ? urgentVerdict : 'MILD_READING');
}

/** Normalizes `text` for the word score, without the signs that it rules out. */
export function prepareMessage(text: string, ageDays: number | null): string {
  const message = replaceTemperatures(normalizeMessage(text), ageDays);
  return removeUnasserted(message.replace(AGE_IN_MONTHS_OR_YEARS, ','), DENIABLE_SIGNS);
}
