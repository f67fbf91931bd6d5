import { timingSafeEqual } from 'node:crypto';
import type { ImageUrls } from '@aydede/core/photos';
import { DAY_MS } from '@aydede/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';

export const signedQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string(),
});

function signImage({ keyring }: ServerContext, imageId: string, expiresAtMs: number): string {
  return keyring.hashValue('image-url', `${imageId}:${expiresAtMs}`);
}

/** The URLs expire at the end of the next UTC day, so they stay the same, and cacheable, all day. */
export function createImageUrls(context: ServerContext, imageId: string): ImageUrls {
  const expiresAtMs = (Math.floor(context.getNowMs() / DAY_MS) + 2) * DAY_MS;
  const baseUrl = `${context.settings.PUBLIC_URL}/images/${imageId}`;
  const query = `expires=${expiresAtMs}&signature=${signImage(context, imageId, expiresAtMs)}`;
  return { url: `${baseUrl}/full?${query}`, thumbnailUrl: `${baseUrl}/thumbnail?${query}` };
}

export function verifyImageUrl(
  context: ServerContext,
  imageId: string,
  { expires, signature }: z.infer<typeof signedQuerySchema>,
): void {
  const expected = Buffer.from(signImage(context, imageId, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || expires <= context.getNowMs())
    throw new HttpError(403, 'invalid_signature', 'signature is invalid or has expired');
}
