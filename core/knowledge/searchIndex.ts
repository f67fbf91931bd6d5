import MiniSearch from 'minisearch';
import { compilePhrases, isMentioned, normalizeMessage } from '../phrases';
import { LANGUAGES, type Language } from '../text';
import type { TopicQuery } from './query';
import { extractTerms, getTermType, type TermType } from './terms';
import { TOPICS, type Topic } from './topics';
import { isMostlyUnfamiliar } from './vocabulary';

const TERM_WEIGHTS: Record<TermType, number> = { stem: 0.8, word: 0.5, concept: 1.3, pair: 0.5 };

const CHILD_REFERENCE = compilePhrases(
  's?hes?, him, his, her, baby*, son, daughter, toddler, bebe*, ogl*, kiz*, cocu*, \\w+yor\\w*',
);

function toSearchDocument(topic: Topic) {
  const listTerms = (selectTexts: (text: Topic[Language]) => string[]) =>
    LANGUAGES.flatMap((language) =>
      extractTerms(normalizeMessage(selectTexts(topic[language]).join('. ')), language),
    );
  const bodyTerms = listTerms(({ title, explanation, tips }) => [title, explanation, ...tips]);
  return {
    id: topic.id,
    phrasings: listTerms(({ title, phrasings }) => [title, ...phrasings]).join(' '),
    keywords: listTerms(({ keywords }) => keywords.split(' ')).join(' '),
    // The body's pairs would be most of the index.
    body: bodyTerms.filter((term) => getTermType(term) !== 'pair').join(' '),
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

/** Returns the BM25 score of each topic that shares a term with `query`, by topic id. */
export function getSearchScores(query: TopicQuery): Map<string, number> {
  const { message, complaint, language, terms } = query;
  // Among unfamiliar words, one familiar word is a coincidence ("dolar kuru" is not dry skin).
  const needsPair =
    !isMentioned(message, CHILD_REFERENCE) && isMostlyUnfamiliar(complaint, language);
  const results = searchIndex.search(terms.join(' '), {
    filter: ({ queryTerms }) =>
      !needsPair || queryTerms.some((term) => getTermType(term) === 'pair'),
  });
  // MiniSearch multiplies by the number of matched terms, which favors broad topics.
  return new Map(results.map(({ id, score, queryTerms }) => [id, score / queryTerms.length]));
}
