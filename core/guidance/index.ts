import { z } from 'zod';
import { createTextSchema, languageSchema, resourceIdSchema } from '../fields';
import { redFlagSchema } from '../safety/redFlag';

export const GUIDANCE_KINDS = ['explainer', 'assistant'] as const;
export type GuidanceKind = (typeof GUIDANCE_KINDS)[number];

export const MAX_QUESTION_LENGTHS: Record<GuidanceKind, number> = {
  explainer: 500,
  assistant: 2000,
};

export function createQuestionSchema(kind: GuidanceKind) {
  return z.object({ text: createTextSchema(MAX_QUESTION_LENGTHS[kind]).min(1) });
}

export function createGuidanceRequestSchema(kind: GuidanceKind) {
  return createQuestionSchema(kind).extend({ babyId: resourceIdSchema, language: languageSchema });
}
export type GuidanceRequest = z.infer<ReturnType<typeof createGuidanceRequestSchema>>;

const replyBaseSchema = z.object({
  urgent: z.boolean(),
  /** The most severe red flag; null unless `urgent`. */
  redFlag: redFlagSchema.nullable(),
  notice: z.string(),
  /** `model` when the operator's language model worded the explanation. */
  engine: z.enum(['builtIn', 'model']),
});
export type ReplyBase = z.infer<typeof replyBaseSchema>;

const causeSchema = z.object({
  topicId: z.string(),
  title: z.string(),
  explanation: z.string(),
  /** Facts from the baby's log. */
  evidence: z.array(z.string()),
  /** Empty in an emergency. */
  tips: z.array(z.string()),
  doctorAdvice: z.string(),
  source: z.string(),
});
export type Cause = z.infer<typeof causeSchema>;

export const explainerReplySchema = replyBaseSchema.extend({
  /** The likeliest first; empty when the engine does not know. */
  causes: z.array(causeSchema),
  /** The urgent advice, a clarifying question, or a note that the log is thin. */
  message: z.string().nullable(),
});
export type ExplainerReply = z.infer<typeof explainerReplySchema>;

const answerBlockSchema = z.object({
  type: z.enum(['heading', 'paragraph', 'tip', 'evidence', 'footnote']),
  text: z.string(),
});
export type AnswerBlock = z.infer<typeof answerBlockSchema>;

export const assistantReplySchema = replyBaseSchema.extend({
  /** The urgent advice, if any, and `blocks` as plain text. */
  answer: z.string(),
  blocks: z.array(answerBlockSchema),
  /** The topic of the answer, then the related ones. */
  topicIds: z.array(z.string()),
  /** Messages that the user can send next. */
  suggestions: z.array(z.string()),
});
export type AssistantReply = z.infer<typeof assistantReplySchema>;

export interface GuidanceReplies {
  explainer: ExplainerReply;
  assistant: AssistantReply;
}

const exchangeFieldsSchema = z.object({ id: z.string(), createdAt: z.string(), text: z.string() });

/** A reply together with its question. */
export type Exchange<Kind extends GuidanceKind> = z.infer<typeof exchangeFieldsSchema> &
  GuidanceReplies[Kind];

export const EXCHANGE_SCHEMAS = {
  explainer: explainerReplySchema.extend(exchangeFieldsSchema.shape),
  assistant: assistantReplySchema.extend(exchangeFieldsSchema.shape),
};

export const historyQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).optional() });

export function createHistoryPageSchema(kind: GuidanceKind) {
  return z.object({
    exchanges: z.array(EXCHANGE_SCHEMAS[kind]),
    nextCursor: z.number().nullable(),
  });
}

export interface HistoryPage<Kind extends GuidanceKind> {
  /** Newest first. */
  exchanges: Exchange<Kind>[];
  nextCursor: number | null;
}
