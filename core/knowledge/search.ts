import type { Language } from '../text';
import { createLabelScorer } from '../wordWeights';
import { parseQuery } from './query';
import { getSearchScores } from './searchIndex';
import { findTopics, type Topic } from './topics';
import topicWeights from './topicWeights.json' with { type: 'json' };

/** If no topic reaches this search score, the words match only by accident. */
const MIN_SEARCH_SCORE = 3.5;
/** These compress the scores, so that age and the log can still reorder close matches. */
const SEARCH_SCORE_EXPONENT = 0.1;
const PROBABILITY_EXPONENT = 0.15;

const getTopicProbabilities = createLabelScorer(topicWeights);

export interface TopicMatch {
  topic: Topic;
  score: number;
}

/** Finds topics in the search index and scores them with the word weights; none if unsure. */
export function searchTopics(text: string, preferredLanguage: Language): TopicMatch[] {
  const query = parseQuery(text, preferredLanguage);
  const searchScores = getSearchScores(query);
  if (Math.max(...searchScores.values()) < MIN_SEARCH_SCORE) return [];
  const probabilities = getTopicProbabilities(query.features);
  return findTopics([...searchScores.keys()]).map((topic) => {
    const searchScore = searchScores.get(topic.id) ?? 0;
    const probability = probabilities.get(topic.id) ?? 0;
    return {
      topic,
      score: searchScore ** SEARCH_SCORE_EXPONENT * probability ** PROBABILITY_EXPONENT,
    };
  });
}
