import type { AssistantReply, ReplyBase } from '../guidance';
import { findTopicByTitle, type Topic } from '../knowledge';
import {
  createLogContext,
  listLogFacts,
  type BabyLog,
  type LogContext,
  type LogFact,
} from '../logFacts';
import { normalizeMessage } from '../phrases';
import {
  assessTemperature,
  findRedFlags,
  getUrgentAdvice,
  MEDICAL_NOTICE,
  rankRedFlags,
  type RedFlag,
} from '../safety';
import type { Language } from '../text';
import { HOUR_MS } from '../time';
import { isContinuation } from './followUps';
import { rankTopics } from './rankTopics';

/** For this long, a logged temperature counts as part of every question. */
const TEMPERATURE_RELEVANCE_MS = 6 * HOUR_MS;

export type PreviousTurn = { text: string } & Pick<AssistantReply, 'redFlag' | 'topicIds'>;

/** A question with all that the engine has worked out about it. */
export interface Inquiry {
  text: string;
  /** `text`, normalized. */
  message: string;
  context: LogContext;
  facts: LogFact[];
  redFlag: RedFlag | null;
  /** The best match first; empty when the engine does not know. */
  topics: Topic[];
  previousTurn?: PreviousTurn;
  /** The language model's wording, which replaces the explanation of the first topic. */
  modelExplanation?: string;
}

function assessLoggedTemperature({ records, nowMs, ageDays }: LogContext): RedFlag | null {
  const reading = records.temperature.at(-1);
  const isRelevant = reading && nowMs - Date.parse(reading.at) <= TEMPERATURE_RELEVANCE_MS;
  return isRelevant ? assessTemperature(reading.celsius, ageDays) : null;
}

function findConversationRedFlags(
  text: string,
  previousTurn: PreviousTurn,
  ageDays: number,
): RedFlag[] {
  // Read together, so that a fall and then "now she has vomited" is flagged, and so that the
  // message after an urgent one never gets a calmer answer.
  const redFlags = findRedFlags(`${previousTurn.text}. ${text}`, ageDays);
  const inheritsFlag = isContinuation(normalizeMessage(text));
  return inheritsFlag && previousTurn.redFlag ? [...redFlags, previousTurn.redFlag] : redFlags;
}

export function analyzeQuestion(
  text: string,
  log: BabyLog,
  language: Language,
  previousTurn?: PreviousTurn,
): Inquiry {
  const context = createLogContext(log, language);
  const facts = listLogFacts(context);
  const message = normalizeMessage(text);
  // A suggestion is a topic's title, which names symptoms without reporting them.
  const suggestedTopic = findTopicByTitle(text);
  if (suggestedTopic && previousTurn?.topicIds.includes(suggestedTopic.id)) {
    return {
      text,
      message,
      context,
      facts,
      redFlag: assessLoggedTemperature(context),
      topics: [suggestedTopic],
    };
  }
  let topics = rankTopics(text, context, facts);
  if (previousTurn && topics.length === 0 && isContinuation(message)) {
    topics = rankTopics(`${previousTurn.text} ${text}`, context, facts);
  }
  const redFlags = [
    ...findRedFlags(text, context.ageDays),
    ...(previousTurn ? findConversationRedFlags(text, previousTurn, context.ageDays) : []),
    assessLoggedTemperature(context),
  ];
  const [redFlag = null] = rankRedFlags(redFlags.filter((flag) => flag !== null));
  return { text, message, context, facts, redFlag, topics, previousTurn };
}

export function createReplyBase({ redFlag, context, modelExplanation }: Inquiry): ReplyBase {
  return {
    urgent: redFlag !== null,
    redFlag,
    notice: MEDICAL_NOTICE[context.language],
    engine: modelExplanation === undefined ? 'builtIn' : 'model',
  };
}

export function formatUrgentAdvice(redFlag: RedFlag, language: Language): string {
  const { title, advice } = getUrgentAdvice(redFlag, language);
  return `${title}. ${advice}`;
}
