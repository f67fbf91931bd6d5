import { listTitleTerms, type ListingDetails, type ListingStatus } from '@aydede/core/market';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { processImage } from '../images/processImage';
import { storeImage } from '../images/storeImage';
import { sweepImages } from '../images/sweepImages';
import { images } from '../images/tables';
import { createListingNotFoundError, hashSearchTerms } from './listingQueries';
import { listings, type ListingRow } from './tables';

/** Listing photos are not charged to the storage meter, so this bounds their disk use. */
const MAX_LISTINGS_PER_USER = 200;

const isOwnListing = (sellerId: string, id: string) =>
  and(eq(listings.id, id), eq(listings.sellerId, sellerId));

function toListingColumns(
  context: ServerContext,
  id: string,
  { title, description, ...columns }: ListingDetails,
) {
  return {
    ...columns,
    content: context.keyring.userDataCipher.encryptJson(id, { title, description }),
    termHashes: hashSearchTerms(context, listTitleTerms(title)),
  };
}

async function updateColumns(
  db: Database,
  sellerId: string,
  id: string,
  columns: Partial<Omit<ListingRow, 'sequence'>>,
): Promise<void> {
  const { rowCount } = await db.update(listings).set(columns).where(isOwnListing(sellerId, id));
  if (rowCount === 0) throw createListingNotFoundError(id);
}

export function updateListing(
  context: ServerContext,
  sellerId: string,
  id: string,
  details: ListingDetails,
): Promise<void> {
  return updateColumns(context.db, sellerId, id, toListingColumns(context, id, details));
}

/** Updates the seller's listing if `id` exists, so a request whose reply was lost can be repeated. */
export async function createListing(
  context: ServerContext,
  sellerId: string,
  id: string,
  details: ListingDetails,
): Promise<void> {
  const columns = toListingColumns(context, id, details);
  await context.db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(listings)
      .values({ ...columns, id, sellerId, createdAt: new Date(context.getNowMs()) })
      .onConflictDoNothing();
    if (rowCount === 0) return updateColumns(transaction, sellerId, id, columns);
    if (
      (await transaction.$count(listings, eq(listings.sellerId, sellerId))) > MAX_LISTINGS_PER_USER
    )
      throw new HttpError(
        409,
        'too_many_listings',
        `An account can have at most ${MAX_LISTINGS_PER_USER} listings`,
      );
  });
}

export function setListingStatus(
  { db }: ServerContext,
  sellerId: string,
  id: string,
  status: ListingStatus,
): Promise<void> {
  return updateColumns(db, sellerId, id, { status });
}

/** Points the listing at `imageId` and leaves its previous image for `sweepImages`. */
async function replaceImage(
  transaction: Database,
  sellerId: string,
  id: string,
  imageId: string | null,
): Promise<void> {
  await updateColumns(transaction, sellerId, id, { imageId });
  await transaction.update(images).set({ listingId: null }).where(eq(images.listingId, id));
}

export async function setListingPhoto(
  context: ServerContext,
  sellerId: string,
  id: string,
  file: Buffer,
): Promise<void> {
  const image = await processImage(file);
  await storeImage(
    context,
    context.keyring.userDataCipher,
    image,
    async (transaction, imageRow) => {
      await replaceImage(transaction, sellerId, id, imageRow.id);
      return { listingId: id };
    },
  );
  await sweepImages(context);
}

export async function deleteListingPhoto(
  context: ServerContext,
  sellerId: string,
  id: string,
): Promise<void> {
  await context.db.transaction((transaction) => replaceImage(transaction, sellerId, id, null));
  await sweepImages(context);
}

export async function deleteListing(
  context: ServerContext,
  sellerId: string,
  id: string,
): Promise<void> {
  const { rowCount } = await context.db.delete(listings).where(isOwnListing(sellerId, id));
  if (rowCount === 0) throw createListingNotFoundError(id);
  await sweepImages(context);
}
