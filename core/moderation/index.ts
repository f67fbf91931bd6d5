import { z } from 'zod';
import { imageUrlsSchema } from '../photos';
import { publicUserSchema } from '../social';

/** Open reports from this many different users hide content until a moderator reviews it. */
export const HIDING_REPORT_COUNT = 3;

export const CONTENT_KINDS = ['posts', 'listings'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export const REPORT_REASONS = ['unsafe', 'abusive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportRequestSchema = z
  .object({ reason: z.enum(REPORT_REASONS).optional() })
  .nullish();

const reviewItemSchema = z.object({
  kind: z.enum(CONTENT_KINDS),
  id: z.string(),
  text: z.string(),
  photo: imageUrlsSchema.nullable(),
  hidden: z.boolean(),
  /** One entry per open report. */
  reasons: z.array(z.enum(REPORT_REASONS)),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewQueueSchema = z.object({ items: z.array(reviewItemSchema) });
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

const blockSchema = z.object({
  id: z.string(),
  /** Null if an anonymous author was blocked. */
  user: publicUserSchema.nullable(),
  createdAt: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
