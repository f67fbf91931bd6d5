import {
  listQueryTerms,
  type Listing,
  type ListingPage,
  type ListingQuery,
} from '@aydede/core/market';
import { and, arrayContains, desc, eq, lte, ne, not, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createImageUrls } from '../images/signedUrls';
import { isBlockedUser } from '../moderation/blocks';
import { isBeforeCursor, PAGE_QUERY_LIMIT, splitPage } from '../social/paging';
import { toPublicUser, type ProfileRow } from '../social/publicUser';
import { users } from '../users/tables';
import { listings, type ListingRow } from './tables';

export const LISTING_SELECTION = {
  listing: listings,
  seller: { id: users.id, profile: users.profile },
};

const isNotHidden = ne(listings.reviewState, 'hidden');

export const isListingVisible = (viewerId: string) =>
  or(
    eq(listings.sellerId, viewerId),
    and(isNotHidden, not(isBlockedUser(viewerId, listings.sellerId))),
  );

export const createListingNotFoundError = (id: string) =>
  new HttpError(
    404,
    'listing_not_found',
    `Listing ${id} does not exist or is not available to the user`,
  );

export function hashSearchTerms({ keyring }: ServerContext, terms: string[]): number[] {
  return terms.map((term) =>
    Buffer.from(keyring.hashValue('listing-term', term), 'base64url').readInt32BE(),
  );
}

export function decryptListingText(
  { keyring }: ServerContext,
  { id, content }: ListingRow,
): Pick<Listing, 'title' | 'description'> {
  return keyring.userDataCipher.decryptJson(id, content);
}

export function getListingPhoto(context: ServerContext, { imageId }: ListingRow): Listing['photo'] {
  return imageId ? createImageUrls(context, imageId) : null;
}

export function toListing(
  context: ServerContext,
  viewerId: string,
  { listing, seller }: { listing: ListingRow; seller: ProfileRow },
): Listing {
  return {
    ...decryptListingText(context, listing),
    id: listing.id,
    kind: listing.kind,
    status: listing.status,
    size: listing.size,
    priceTry: listing.priceTry,
    city: listing.city,
    photo: getListingPhoto(context, listing),
    seller: toPublicUser(context, seller),
    isOwn: listing.sellerId === viewerId,
    hidden: listing.reviewState === 'hidden',
    createdAt: listing.createdAt.toISOString(),
  };
}

async function listListings(
  context: ServerContext,
  viewerId: string,
  condition: SQL | undefined,
  cursor?: number,
): Promise<ListingPage> {
  const rows = await context.db
    .select(LISTING_SELECTION)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.sellerId))
    .where(and(isListingVisible(viewerId), condition, isBeforeCursor(listings.sequence, cursor)))
    .orderBy(desc(listings.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.listing.sequence);
  return { listings: pageRows.map((row) => toListing(context, viewerId, row)), nextCursor };
}

export function searchListings(
  context: ServerContext,
  viewerId: string,
  { kind, search = '', city, size, maxPriceTry, cursor }: ListingQuery,
): Promise<ListingPage> {
  const termHashes = hashSearchTerms(context, listQueryTerms(search));
  const conditions = [eq(listings.status, 'active'), isNotHidden];
  if (kind) conditions.push(eq(listings.kind, kind));
  if (city) conditions.push(eq(listings.city, city));
  if (size) conditions.push(eq(listings.size, size));
  if (maxPriceTry !== undefined) conditions.push(lte(listings.priceTry, maxPriceTry));
  if (termHashes.length > 0) conditions.push(arrayContains(listings.termHashes, termHashes));
  return listListings(context, viewerId, and(...conditions), cursor);
}

export function listOwnListings(
  context: ServerContext,
  userId: string,
  cursor?: number,
): Promise<ListingPage> {
  return listListings(context, userId, eq(listings.sellerId, userId), cursor);
}

export async function getListing(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<Listing> {
  const [listing] = (await listListings(context, viewerId, eq(listings.id, id))).listings;
  if (!listing) throw createListingNotFoundError(id);
  return listing;
}
