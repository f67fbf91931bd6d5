import { idParamsSchema } from '@aydede/core/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { babies } from '../babies/tables';
import type { ServerContext } from '../context';
import type { Cipher } from '../crypto/cipher';
import type { App } from '../http/app';
import { HttpError } from '../http/errors';
import { photos } from '../photos/tables';
import { IMAGE_VARIANTS, readImageFile } from './imageFiles';
import { signedQuerySchema, verifyImageUrl } from './signedUrls';
import { images } from './tables';

const imageParamsSchema = idParamsSchema.extend({ variant: z.enum(IMAGE_VARIANTS) });

async function getImageCipher({ db, keyring }: ServerContext, imageId: string): Promise<Cipher> {
  const [row] = await db
    .select({ listingId: images.listingId, baby: { id: babies.id, wrappedKey: babies.wrappedKey } })
    .from(images)
    .leftJoin(photos, eq(photos.id, images.photoId))
    .leftJoin(babies, eq(babies.id, photos.babyId))
    .where(eq(images.id, imageId));
  if (row?.baby) return keyring.getBabyCipher(row.baby.id, row.baby.wrappedKey);
  if (row?.listingId) return keyring.userDataCipher;
  throw new HttpError(404, 'photo_not_found', `Image ${imageId} does not exist`);
}

export function registerImageRoutes(app: App, context: ServerContext): void {
  app.get(
    '/images/:id/:variant',
    {
      config: { isPublic: true },
      schema: { params: imageParamsSchema, querystring: signedQuerySchema },
    },
    async ({ params, query }, reply) => {
      verifyImageUrl(context, params.id, query);
      const cipher = await getImageCipher(context, params.id);
      const jpeg = await readImageFile(context.settings, cipher, params.id, params.variant);
      const maxAgeSeconds = Math.floor((query.expires - context.getNowMs()) / 1000);
      return reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${maxAgeSeconds}`)
        .send(jpeg);
    },
  );
}
