import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Cipher } from '../crypto/cipher';
import { HttpError } from '../http/errors';
import type { Settings } from '../settings';

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

const getFileName = (imageId: string, variant: ImageVariant) => `${imageId}.${variant}`;

export async function createPhotoDirectory({ PHOTO_DIR }: Settings): Promise<void> {
  try {
    await mkdir(PHOTO_DIR, { recursive: true });
    await access(PHOTO_DIR, constants.W_OK);
  } catch (cause) {
    throw new Error('PHOTO_DIR: must be a writable directory', { cause });
  }
}

export async function writeImageFiles(
  { PHOTO_DIR }: Settings,
  cipher: Cipher,
  imageId: string,
  contents: Record<ImageVariant, Buffer>,
): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    const fileName = getFileName(imageId, variant);
    const encrypted = cipher.encrypt(fileName, contents[variant]);
    await writeFile(join(PHOTO_DIR, fileName), encrypted, { flush: true }).catch(
      (error: NodeJS.ErrnoException) => {
        if (!DISK_FULL_CODES.includes(error.code ?? '')) throw error;
        throw new HttpError(507, 'disk_full', 'PHOTO_DIR has no free space');
      },
    );
  }
}

export async function readImageFile(
  { PHOTO_DIR }: Settings,
  cipher: Cipher,
  imageId: string,
  variant: ImageVariant,
): Promise<Buffer> {
  const fileName = getFileName(imageId, variant);
  const encrypted = await readFile(join(PHOTO_DIR, fileName)).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      throw new HttpError(404, 'photo_not_found', `Image ${imageId} has no ${variant} file`);
    },
  );
  return cipher.decrypt(fileName, encrypted);
}

export async function deleteImageFiles({ PHOTO_DIR }: Settings, imageId: string): Promise<void> {
  for (const variant of IMAGE_VARIANTS)
    await rm(join(PHOTO_DIR, getFileName(imageId, variant)), { force: true });
}
