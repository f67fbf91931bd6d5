import { normalizeMessage } from '../phrases';
import type { Language } from '../text';
import { listWordFeatures, splitWords } from '../wordWeights';
import { extractComplaint } from './rewrites';
import { extractTerms, getTermType } from './terms';
import { correctSpelling, detectLanguage } from './vocabulary';

export interface TopicQuery {
  /** The text, normalized. */
  message: string;
  language: Language;
  /** `message` with typos corrected, and without ruled-out symptoms and reassurances. */
  complaint: string;
  /** For the search index. */
  terms: string[];
  /** For the topic weights. */
  features: string[];
}

export function parseQuery(text: string, preferredLanguage: Language): TopicQuery {
  const message = normalizeMessage(text);
  const language = detectLanguage(message, preferredLanguage);
  const complaint = extractComplaint(correctSpelling(message, language), language);
  const terms = [...new Set(extractTerms(complaint, language))];
  const conceptTerms = terms.filter((term) => getTermType(term) === 'concept');
  const features = [...listWordFeatures(splitWords(complaint)), ...conceptTerms];
  return { message, language, complaint, terms, features };
}
