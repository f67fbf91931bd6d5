import {
  analyzeQuestion,
  composeAssistantReply,
  composeExplainerReply,
  findDirectAnswer,
  type Inquiry,
  type PreviousTurn,
} from '@aydede/core/answers';
import type { AssistantReply, ExplainerReply, GuidanceRequest } from '@aydede/core/guidance';
import { HOUR_MS } from '@aydede/core/time';
import type { BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { loadBabyLog } from './babyLog';
import { listAiRequests } from './history';

/** After this long without a message, the next one starts a new conversation. */
const CONVERSATION_TIMEOUT_MS = 2 * HOUR_MS;

interface Question extends GuidanceRequest {
  userId: string;
  access: BabyAccess;
}

async function applyModel(
  context: ServerContext,
  userId: string,
  inquiry: Inquiry,
): Promise<Inquiry> {
  const { MODEL_URL: url, MODEL_NAME: name } = context.settings;
  // Rules alone answer an urgent question, without waiting for a model.
  if (!url || !name || inquiry.redFlag) return inquiry;
  const { refineInquiry } = await import('./model/refineInquiry');
  return refineInquiry(context, { url, name }, userId, inquiry);
}

async function loadPreviousTurn(
  context: ServerContext,
  { userId, babyId }: Question,
): Promise<PreviousTurn | undefined> {
  const [latest] = await listAiRequests<AssistantReply>(
    context,
    { userId, babyId, kind: 'assistant' },
    1,
  );
  const isRecent =
    latest && context.getNowMs() - Date.parse(latest.createdAt) < CONVERSATION_TIMEOUT_MS;
  return isRecent ? { text: latest.input, ...latest.output } : undefined;
}

async function createExplainerReply(
  context: ServerContext,
  { userId, access, text, language }: Question,
): Promise<ExplainerReply> {
  const inquiry = analyzeQuestion(text, await loadBabyLog(context, access), language);
  return composeExplainerReply(await applyModel(context, userId, inquiry));
}

async function createAssistantReply(
  context: ServerContext,
  question: Question,
): Promise<AssistantReply> {
  const { userId, access, text, language } = question;
  const log = await loadBabyLog(context, access);
  const inquiry = analyzeQuestion(text, log, language, await loadPreviousTurn(context, question));
  const needsTopics = findDirectAnswer(inquiry) === null;
  return composeAssistantReply(needsTopics ? await applyModel(context, userId, inquiry) : inquiry);
}

export const REPLY_CREATORS = { explainer: createExplainerReply, assistant: createAssistantReply };
