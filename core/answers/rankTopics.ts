import { findTopics, isTopicForAge, searchTopics, type Topic, type TopicMatch } from '../knowledge';
import type { LogContext, LogFact } from '../logFacts';

const MIN_RELATIVE_SCORE = 0.4;
const MIN_RELATIVE_EVENT_SCORE = 0.7;
const SIGNAL_BOOST = 1.4;
const CONTRADICTION_PENALTY = 0.5;
const MAX_TOPIC_COUNT = 3;
const MAX_EVIDENCE_COUNT = 2;
/** Age alone does not make these likely: the words or the log must show the event. */
const EVENT_TOPIC_IDS = ['fever', 'vaccine-reaction', 'food-allergy', 'jaundice'];

/** Falls off outside the topic's ages; a month matters more to a newborn than to a toddler. */
function getAgeWeight({ ageMonths: [min, max] }: Topic, ageMonths: number): number {
  const monthsOutside = Math.max(0, min - ageMonths, ageMonths - max);
  return 1 / (1 + (3 * monthsOutside) / (Math.min(ageMonths, max) + 4));
}

function listSignalFacts(topic: Topic, facts: readonly LogFact[]): LogFact[] {
  return facts.filter(({ signal }) => signal && topic.signals.includes(signal));
}

/** Raises a topic that the log supports, and lowers overtiredness if wake windows are typical. */
function getLogWeight(topic: Topic, facts: readonly LogFact[]): number {
  if (listSignalFacts(topic, facts).length > 0) return SIGNAL_BOOST;
  const isContradicted =
    topic.signals.includes('longWakeWindow') && facts.some(({ kind }) => kind === 'wakeWindow');
  return isContradicted ? CONTRADICTION_PENALTY : 1;
}

function getMinRelativeScore(topic: Topic, facts: readonly LogFact[]): number {
  const isUnloggedEvent =
    EVENT_TOPIC_IDS.includes(topic.id) && listSignalFacts(topic, facts).length === 0;
  return isUnloggedEvent ? MIN_RELATIVE_EVENT_SCORE : MIN_RELATIVE_SCORE;
}

/** Lists the facts that bear on `topic`, those that support it first. */
export function listEvidence(topic: Topic, facts: readonly LogFact[]): string[] {
  const backgroundFacts = topic.facts.flatMap((kind) => facts.filter((fact) => fact.kind === kind));
  const texts = [...listSignalFacts(topic, facts), ...backgroundFacts].map(({ text }) => text);
  return [...new Set(texts)].slice(0, MAX_EVIDENCE_COUNT);
}

/** Returns up to three topics for `text`, ranked by words, age and log; none if unsure. */
export function rankTopics(
  text: string,
  { language, correctedAgeMonths }: LogContext,
  facts: readonly LogFact[],
): Topic[] {
  const weighMatch = ({ topic, score }: TopicMatch) => {
    const logWeight = getLogWeight(topic, facts);
    return { topic, score: score * logWeight * getAgeWeight(topic, correctedAgeMonths) };
  };
  const matches = searchTopics(text, language)
    .map(weighMatch)
    .sort((first, second) => second.score - first.score);
  const bestScore = matches[0]?.score ?? 0;
  return matches
    .filter(({ topic, score }) => score >= bestScore * getMinRelativeScore(topic, facts))
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ topic }) => topic);
}

/** Lists the possible causes of `topic` that the log supports, such as a new tooth for waking. */
export function listSupportedCauses(
  topic: Topic,
  { correctedAgeMonths }: LogContext,
  facts: readonly LogFact[],
): Topic[] {
  return findTopics(topic.possibleCauses).filter(
    (cause) => isTopicForAge(cause, correctedAgeMonths) && listSignalFacts(cause, facts).length > 0,
  );
}

/** Orders causes: the best match, what the log supports, other matches, then what fits the age. */
export function listLikelyCauses(
  matches: readonly Topic[],
  context: LogContext,
  facts: readonly LogFact[],
): Topic[] {
  const [bestMatch] = matches;
  if (!bestMatch) return [];
  const supportedCauses = listSupportedCauses(bestMatch, context, facts);
  const causesForAge = findTopics(bestMatch.possibleCauses).filter(
    (cause) =>
      isTopicForAge(cause, context.correctedAgeMonths) && !EVENT_TOPIC_IDS.includes(cause.id),
  );
  const causes = new Set([bestMatch, ...supportedCauses, ...matches, ...causesForAge]);
  return [...causes].slice(0, MAX_TOPIC_COUNT + (supportedCauses.length > 0 ? 1 : 0));
}
