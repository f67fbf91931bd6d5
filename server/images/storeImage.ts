import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Cipher } from '../crypto/cipher';
import type { Database } from '../database/connection';
import { writeImageFiles } from './imageFiles';
import type { ProcessedImage } from './processImage';
import { sweepImages } from './sweepImages';
import { images, type ImageRow } from './tables';

type ImageReferences = Partial<Pick<ImageRow, 'photoId' | 'listingId' | 'chargedUserId'>>;

/**
 * Writes the files of `image`, then runs `attachImage` in the transaction that references them.
 * If that transaction fails or the process dies, `sweepImages` removes the files.
 */
export async function storeImage(
  context: ServerContext,
  cipher: Cipher,
  image: ProcessedImage,
  attachImage: (transaction: Database, row: ImageRow) => Promise<ImageReferences>,
): Promise<void> {
  const id = randomUUID();
  await context.db
    .insert(images)
    .values({ id, byteCount: image.full.length + image.thumbnail.length });
  const isStored = await context.db
    .transaction(async (transaction) => {
      const [row] = await transaction.select().from(images).where(eq(images.id, id)).for('update');
      if (!row) return false;
      await writeImageFiles(context.settings, cipher, id, image);
      const references = await attachImage(transaction, row);
      await transaction.update(images).set(references).where(eq(images.id, id));
      return true;
    })
    .catch(async (error: unknown) => {
      await sweepImages(context);
      throw error;
    });
  // A concurrent sweep deleted the row between its insertion and the lock; no file was written.
  if (!isStored) await storeImage(context, cipher, image, attachImage);
}
