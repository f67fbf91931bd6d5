import type { ContentKind, ReportReason, ReviewItem } from '@aydede/core/moderation';
import { ne, sql, type Column } from 'drizzle-orm';
import { posts } from '../community/tables';
import type { ServerContext } from '../context';
import { decryptListingText, getListingPhoto } from '../market/listingQueries';
import { listings } from '../market/tables';
import { isOpenReportOf } from './reports';
import { reports } from './tables';

const MAX_ITEMS_PER_KIND = 50;

const selectReasons = (kind: ContentKind, idColumn: Column) =>
  sql<ReportReason[]>`array(select reason from ${reports} where ${isOpenReportOf(kind, idColumn)})`;

async function listReportedPosts({ db, keyring }: ServerContext): Promise<ReviewItem[]> {
  const rows = await db
    .select({ post: posts, reasons: selectReasons('posts', posts.id) })
    .from(posts)
    .where(ne(posts.reviewState, 'none'))
    .orderBy(posts.reviewState, posts.sequence)
    .limit(MAX_ITEMS_PER_KIND);
  return rows.map(({ post, reasons }) => ({
    kind: 'posts',
    id: post.id,
    text: keyring.userDataCipher.decryptJson(post.id, post.body),
    photo: null,
    hidden: post.reviewState === 'hidden',
    reasons,
  }));
}

async function listReportedListings(context: ServerContext): Promise<ReviewItem[]> {
  const rows = await context.db
    .select({ listing: listings, reasons: selectReasons('listings', listings.id) })
    .from(listings)
    .where(ne(listings.reviewState, 'none'))
    .orderBy(listings.reviewState, listings.sequence)
    .limit(MAX_ITEMS_PER_KIND);
  return rows.map(({ listing, reasons }) => {
    const { title, description } = decryptListingText(context, listing);
    return {
      kind: 'listings',
      id: listing.id,
      text: `${title}\n${description}`.trim(),
      photo: getListingPhoto(context, listing),
      hidden: listing.reviewState === 'hidden',
      reasons,
    };
  });
}

/** Lists the oldest reported content, hidden items first. Moderators are not told the authors. */
export async function listReviewItems(context: ServerContext): Promise<ReviewItem[]> {
  const items = [...(await listReportedPosts(context)), ...(await listReportedListings(context))];
  return items.sort((a, b) => Number(b.hidden) - Number(a.hidden));
}
