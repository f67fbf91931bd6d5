import { detectLanguage } from '@aydede/core/knowledge';
import { compilePhrases, isMentioned, normalizeMessage } from '@aydede/core/phrases';
import type { Language } from '@aydede/core/text';

const MEDICINE_TERMS =
  compilePhrases(`mg, mcg, ml, cc, iu, milli(gram|lit)\\w*, mili(gram|lit)\\w*, teaspoon\\w*, dos(e|es|age), doz\\w*, olcek\\w*,
  para[cs]etamol\\w*, acetaminophen, ibuprofen\\w*, aspirin\\w*, calpol\\w*, tylenol, antibi[oy]\\w*, antihistamin\\w*, melatonin\\w*, syrup, suru[pb]\\w*`);
const DISMISSAL_OF_CARE =
  compilePhrases(`(no|dont|doesnt) need ~ (doctor|hospital), nothing to worry, not (serious|urgent|an emergency),
  (doktor|hastane|endise)\\w* ~ gerek (yok|kalmaz)\\w*, (ciddi|acil) ~ degil\\w*`);
const LINK_OR_MARKUP = /https?:|www\.|[<>[\]{}@]/;

const listNumbers = (message: string): string[] => message.match(/\d+(?:\.\d+)?/g) ?? [];

/** Returns why the model's `explanation` must not be shown, or null if it is acceptable. */
export function findExplanationViolation(
  explanation: string,
  prompt: string,
  language: Language,
): string | null {
  const message = normalizeMessage(explanation);
  const promptNumbers = listNumbers(normalizeMessage(prompt));
  if (LINK_OR_MARKUP.test(explanation)) return 'contains a link or markup';
  if (isMentioned(message, MEDICINE_TERMS)) return 'mentions a medicine or a dose';
  if (isMentioned(message, DISMISSAL_OF_CARE)) return 'judges the need for medical care';
  if (listNumbers(message).some((number) => !promptNumbers.includes(number)))
    return 'contains a number that is not in the prompt';
  // With the other language as the fallback, text in neither language fails too.
  if (detectLanguage(message, language === 'tr' ? 'en' : 'tr') !== language)
    return `is not in language ${language}`;
  return null;
}
