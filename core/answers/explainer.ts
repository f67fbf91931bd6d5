import type { ExplainerReply } from '../guidance';
import { createReplyBase, formatUrgentAdvice, type Inquiry } from './inquiry';
import { createClarifyingMessage, MESSAGES } from './messages';
import { listLikelyCauses } from './rankTopics';
import { isLogTooThin, listUrgentCauses, toCauses } from './topicAnswers';

export function composeExplainerReply(inquiry: Inquiry): ExplainerReply {
  const { redFlag, topics, context, facts } = inquiry;
  const { language } = context;
  const base = createReplyBase(inquiry);
  if (redFlag) {
    return {
      ...base,
      causes: listUrgentCauses(redFlag, inquiry),
      message: formatUrgentAdvice(redFlag, language),
    };
  }
  if (!topics[0])
    return { ...base, causes: [], message: createClarifyingMessage(inquiry.message, language) };
  return {
    ...base,
    causes: toCauses(listLikelyCauses(topics, context, facts), inquiry),
    message: isLogTooThin(topics[0], inquiry) ? MESSAGES.thinLog[language] : null,
  };
}
