import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { listings } from '../market/tables';
import { photos } from '../photos/tables';
import { users } from '../users/tables';

/**
 * One row per image in PHOTO_DIR. The row is committed before its files are written and deleted
 * after they are removed, so a row without a photo or a listing marks files to remove.
 */
export const images = pgTable(
  'images',
  {
    id: text().primaryKey(),
    photoId: text().references(() => photos.id, { onDelete: 'set null' }),
    listingId: text().references(() => listings.id, { onDelete: 'set null' }),
    /** The user whose `storageUsedBytes` includes `byteCount`. */
    chargedUserId: text().references(() => users.id, { onDelete: 'set null' }),
    byteCount: integer().notNull(),
  },
  (table) => [
    index().on(table.photoId),
    index().on(table.listingId),
    index().on(table.chargedUserId, table.photoId),
    index('images_unreferenced_index')
      .on(table.chargedUserId)
      .where(sql`photo_id is null and listing_id is null`),
  ],
);
export type ImageRow = typeof images.$inferSelect;
