import type { AnswerBlock, AssistantReply, Cause } from '../guidance';
import { findTopics, type Topic } from '../knowledge';
import type { Language } from '../text';
import { detectFollowUp } from './followUps';
import { answerFoodQuestion } from './foodAnswers';
import { createReplyBase, formatUrgentAdvice, type Inquiry } from './inquiry';
import { createClarifyingMessage, MESSAGES } from './messages';
import { listLikelyCauses, listSupportedCauses } from './rankTopics';
import { answerRecordQuestion } from './records/recordQuestions';
import { isLogTooThin, listUrgentCauses, toCause, toCauses } from './topicAnswers';

interface Answer {
  blocks: AnswerBlock[];
  topics: Topic[];
}

const createBlocks = (type: AnswerBlock['type'], texts: string[]): AnswerBlock[] =>
  texts.map((text) => ({ type, text }));

function listExplanationBlocks({ title, explanation, evidence }: Cause): AnswerBlock[] {
  return [
    { type: 'heading', text: title },
    { type: 'paragraph', text: explanation },
    ...createBlocks('evidence', evidence),
  ];
}

function listTipBlocks({ tips }: Cause, language: Language): AnswerBlock[] {
  return [{ type: 'heading', text: MESSAGES.tipsHeading[language] }, ...createBlocks('tip', tips)];
}

function listDoctorBlocks({ doctorAdvice }: Cause, language: Language): AnswerBlock[] {
  return [
    { type: 'heading', text: MESSAGES.doctorHeading[language] },
    { type: 'paragraph', text: doctorAdvice },
  ];
}

function answerFromTopic(topic: Topic, inquiry: Inquiry): Answer {
  const { context, facts } = inquiry;
  const { language } = context;
  const cause = toCause(topic, inquiry);
  const explainedTopics = [topic, ...listSupportedCauses(topic, context, facts).slice(0, 1)];
  const blocks: AnswerBlock[] = [
    ...toCauses(explainedTopics, inquiry).flatMap(listExplanationBlocks),
    ...listTipBlocks(cause, language),
    ...listDoctorBlocks(cause, language),
    ...createBlocks('footnote', isLogTooThin(topic, inquiry) ? [MESSAGES.thinLog[language]] : []),
    { type: 'footnote', text: `${MESSAGES.furtherReading[language]}: ${cause.source}` },
  ];
  return { blocks, topics: listLikelyCauses(inquiry.topics, context, facts) };
}

function answerFollowUp(inquiry: Inquiry): Answer | null {
  const { language } = inquiry.context;
  const followUp = detectFollowUp(inquiry.message);
  if (followUp === 'thanks' || followUp === 'greeting') {
    return { blocks: createBlocks('paragraph', [MESSAGES[followUp][language]]), topics: [] };
  }
  const topics = findTopics(inquiry.previousTurn?.topicIds ?? []);
  const [cause, ...otherCauses] = toCauses(topics, inquiry);
  if (!followUp || !cause) return null;
  const blocksByFollowUp = {
    tips: [
      ...listTipBlocks(cause, language),
      ...otherCauses.flatMap(({ title, tips }) => [
        ...createBlocks('heading', [title]),
        ...createBlocks('tip', tips),
      ]),
    ],
    doctor: listDoctorBlocks(cause, language),
    explanation: listExplanationBlocks(cause),
    causes: (otherCauses.length > 0 ? otherCauses : [cause]).flatMap(listExplanationBlocks),
  };
  return { blocks: blocksByFollowUp[followUp], topics };
}

/** Answers from the records, the food guide or the previous turn; null if none of them applies. */
export function findDirectAnswer(inquiry: Inquiry): Answer | null {
  const lines =
    answerRecordQuestion(inquiry.message, inquiry.context) ?? answerFoodQuestion(inquiry);
  return lines ? { blocks: createBlocks('paragraph', lines), topics: [] } : answerFollowUp(inquiry);
}

function selectAnswer(inquiry: Inquiry): Answer {
  const { redFlag, topics, message, context } = inquiry;
  if (redFlag) {
    const recordLines = answerRecordQuestion(message, context) ?? [];
    const causeBlocks = listUrgentCauses(redFlag, inquiry)
      .slice(0, 1)
      .flatMap(listExplanationBlocks);
    return { blocks: [...createBlocks('paragraph', recordLines), ...causeBlocks], topics: [] };
  }
  const directAnswer = findDirectAnswer(inquiry);
  if (directAnswer) return directAnswer;
  if (topics[0]) return answerFromTopic(topics[0], inquiry);
  return {
    blocks: createBlocks('paragraph', [createClarifyingMessage(message, context.language)]),
    topics: [],
  };
}

export function composeAssistantReply(inquiry: Inquiry): AssistantReply {
  const { language } = inquiry.context;
  const { blocks, topics } = selectAnswer(inquiry);
  const lines = blocks.map(({ type, text }) => (type === 'tip' ? `• ${text}` : text));
  if (inquiry.redFlag) lines.unshift(formatUrgentAdvice(inquiry.redFlag, language));
  return {
    ...createReplyBase(inquiry),
    answer: lines.join('\n'),
    blocks,
    topicIds: topics.map(({ id }) => id),
    suggestions: topics.slice(1).map((topic) => topic[language].title),
  };
}
