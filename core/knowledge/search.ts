import MiniSearch from 'minisearch';
import { compilePhrases, normalizeMessage, removeUnasserted } from '../phrases';
import { LANGUAGES, type Language } from '../text';
import { extractTerms, getTermType, type TermType } from './terms';
import { findTopics, TOPICS, type Topic } from './topics';
import { correctSpelling, detectLanguage } from './vocabulary';

const TERM_WEIGHTS: Record<TermType, number> = { stem: 0.5, word: 0.3, concept: 1.5, pair: 0.4 };

/** Symptoms that parents rule out, as in "no fever". "Not sleeping" is a complaint, so it stays. */
const SYMPTOMS =
  compilePhrases(`fever*, temperature, temp, rash*, vomit*, diarrhea, cough*, cold, pain, teething, ill, sick,
  hungry, constipat*, reflux, colic, gas, blood, runny nose, ates*, dokuntu*, kusma*, ishal*, oksuru(k|g)*, agri*, hasta,
  ac, kabiz*, reflu*, kolik, gazi, kan`);

function toSearchDocument(topic: Topic) {
  const joinTerms = (selectTexts: (text: Topic[Language]) => string[]) =>
    LANGUAGES.flatMap((language) =>
      extractTerms(normalizeMessage(selectTexts(topic[language]).join('. ')), language),
    ).join(' ');
  return {
    id: topic.id,
    phrasings: joinTerms(({ title, phrasings }) => [title, ...phrasings]),
    body: joinTerms(({ title, explanation }) => [title, explanation]),
  };
}

const searchIndex = new MiniSearch({
  fields: ['phrasings', 'body'],
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
  searchOptions: {
    boost: { body: 0.25 },
    boostTerm: (term) => TERM_WEIGHTS[getTermType(term)],
    bm25: { k: 2, b: 0.3, d: 0 },
  },
});
searchIndex.addAll(TOPICS.map(toSearchDocument));

export interface TopicMatch {
  topic: Topic;
  score: number;
}

/** Scores the topics against `text` by its words alone. */
export function searchTopics(text: string, preferredLanguage: Language): TopicMatch[] {
  const message = normalizeMessage(text);
  const language = detectLanguage(message, preferredLanguage);
  const terms = extractTerms(
    removeUnasserted(correctSpelling(message, language), SYMPTOMS),
    language,
  );
  return searchIndex.search([...new Set(terms)].join(' ')).flatMap(({ id, score, queryTerms }) =>
    // MiniSearch multiplies by the number of matched terms, which favors broad topics.
    findTopics([id]).map((topic) => ({ topic, score: score / queryTerms.length })),
  );
}
