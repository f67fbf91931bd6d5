import { HIDING_REPORT_COUNT, type ContentKind, type ReportReason } from '@aydede/core/moderation';
import { and, eq, ne, type Column } from 'drizzle-orm';
import { createPostNotFoundError } from '../community/postQueries';
import { posts } from '../community/tables';
import type { ServerContext } from '../context';
import { sweepImages } from '../images/sweepImages';
import { createListingNotFoundError } from '../market/listingQueries';
import { listings } from '../market/tables';
import { reports } from './tables';

const CONTENT_TYPES = {
  posts: { table: posts, reportKey: 'postId', createNotFoundError: createPostNotFoundError },
  listings: {
    table: listings,
    reportKey: 'listingId',
    createNotFoundError: createListingNotFoundError,
  },
} as const;

export interface ContentReference {
  kind: ContentKind;
  id: string;
}

export const isOpenReportOf = (kind: ContentKind, id: string | Column) =>
  and(eq(reports[CONTENT_TYPES[kind].reportKey], id), eq(reports.isDismissed, false));

export async function reportContent(
  { db, getNowMs }: ServerContext,
  reporterId: string,
  { kind, id }: ContentReference,
  reason: ReportReason,
): Promise<void> {
  const { table, reportKey, createNotFoundError } = CONTENT_TYPES[kind];
  await db.transaction(async (transaction) => {
    // The lock serializes concurrent reports, so that the last one counts them all.
    const [content] = await transaction
      .select({ reviewState: table.reviewState })
      .from(table)
      .where(eq(table.id, id))
      .for('no key update');
    if (!content) throw createNotFoundError(id);
    const { rowCount } = await transaction
      .insert(reports)
      .values({ [reportKey]: id, reporterId, reason, createdAt: new Date(getNowMs()) })
      .onConflictDoNothing();
    if (rowCount === 0 || content.reviewState === 'hidden') return;
    const reportCount = await transaction.$count(reports, isOpenReportOf(kind, id));
    await transaction
      .update(table)
      .set({ reviewState: reportCount >= HIDING_REPORT_COUNT ? 'hidden' : 'reported' })
      .where(eq(table.id, id));
  });
}

export async function restoreContent(
  { db }: ServerContext,
  { kind, id }: ContentReference,
): Promise<void> {
  const { table } = CONTENT_TYPES[kind];
  await db.transaction(async (transaction) => {
    await transaction.update(table).set({ reviewState: 'none' }).where(eq(table.id, id));
    await transaction.update(reports).set({ isDismissed: true }).where(isOpenReportOf(kind, id));
  });
}

/** Does nothing if another moderator has restored the content meanwhile. */
export async function removeContent(
  context: ServerContext,
  { kind, id }: ContentReference,
): Promise<void> {
  const { table } = CONTENT_TYPES[kind];
  await context.db.delete(table).where(and(eq(table.id, id), ne(table.reviewState, 'none')));
  await sweepImages(context);
}
