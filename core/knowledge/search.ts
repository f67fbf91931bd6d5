import MiniSearch from 'minisearch';
import { compilePhrases, isMentioned, normalizeMessage } from '../phrases';
import { LANGUAGES, type Language } from '../text';
import { extractComplaint } from './rewrites';
import { extractTerms, getTermType, type TermType } from './terms';
import { findTopics, TOPICS, type Topic } from './topics';
import { correctSpelling, detectLanguage, isMostlyUnfamiliar } from './vocabulary';

const TERM_WEIGHTS: Record<TermType, number> = { stem: 0.8, word: 0.5, concept: 1.3, pair: 0.5 };

const CHILD_REFERENCE = compilePhrases(
  's?hes?, him, his, her, baby*, son, daughter, toddler, bebe*, ogl*, kiz*, cocu*, \\w+yor\\w*',
);

function toSearchDocument(topic: Topic) {
  const joinTerms = (selectTexts: (text: Topic[Language]) => string[]) =>
    LANGUAGES.flatMap((language) =>
      extractTerms(normalizeMessage(selectTexts(topic[language]).join('. ')), language),
    ).join(' ');
  return {
    id: topic.id,
    phrasings: joinTerms(({ title, phrasings }) => [title, ...phrasings]),
    keywords: joinTerms(({ keywords }) => keywords.split(' ')),
    body: joinTerms(({ title, explanation, tips }) => [title, explanation, ...tips]),
  };
}

const searchIndex = new MiniSearch({
  fields: ['phrasings', 'keywords', 'body'],
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
  searchOptions: {
    boost: { keywords: 0.6, body: 0.25 },
    boostTerm: (term) => TERM_WEIGHTS[getTermType(term)],
    bm25: { k: 1.5, b: 0.3, d: 0 },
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
  const complaint = extractComplaint(correctSpelling(message, language), language);
  const terms = extractTerms(complaint, language);
  // Among unfamiliar words, one familiar word is a coincidence ("dolar kuru" is not dry skin).
  const needsPair =
    !isMentioned(message, CHILD_REFERENCE) && isMostlyUnfamiliar(complaint, language);
  const results = searchIndex.search([...new Set(terms)].join(' '), {
    filter: ({ queryTerms }) =>
      !needsPair || queryTerms.some((term) => getTermType(term) === 'pair'),
  });
  return results.flatMap(({ id, score, queryTerms }) =>
    // MiniSearch multiplies by the number of matched terms, which favors broad topics.
    findTopics([id]).map((topic) => ({ topic, score: score / queryTerms.length })),
  );
}
