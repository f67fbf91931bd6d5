import { IMAGE_LONG_EDGE } from '@aydede/core/photos';
import { parse as parseExif } from 'exifr/dist/lite.umd.js';
import { Platform } from 'react-native';
import { createPhotosServices } from '@/platform/photos/phone';
import { pickAssets } from '@/platform/photos/pickAssets';
import { resizeImage } from '@/platform/photos/resizeImage';
import type { EncodedImage, ImageService, PhotosServices } from '@/platform/photos/types';

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

/** The picker's browser version returns no EXIF data. */
async function readExifTime(uri: string): Promise<string | undefined> {
  const bytes = await (await fetchBlob(uri)).arrayBuffer();
  const exif = await parseExif(bytes, { reviveValues: false }).catch(() => undefined);
  return exif?.DateTimeOriginal;
}

/** Phones decode HEIC, but Chromium does not, so the server receives the original bytes. */
async function readHeic(blob: Blob): Promise<EncodedImage> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const jpegBase64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return { jpegBase64, thumbnailBase64: '', width: IMAGE_LONG_EDGE, height: IMAGE_LONG_EDGE };
}

const browserImages: ImageService = {
  async pickImages(origin, maxCount) {
    const assets = await pickAssets(origin, maxCount);
    if (assets === 'denied') return assets;
    return Promise.all(assets.map(async ({ uri }) => ({ uri, exifTime: await readExifTime(uri) })));
  },

  recoverImages: async () => [],

  async encodeImage(uri) {
    const blob = await fetchBlob(uri);
    const isHeic = (await blob.slice(4, 11).text()) === 'ftyphei';
    return isHeic ? readHeic(blob) : (await resizeImage(uri)).image;
  },

  withUploadFile: async (jpegBase64, sendFile) =>
    sendFile(await fetchBlob(`data:image/jpeg;base64,${jpegBase64}`)),

  // A page cannot clear the browser's HTTP cache.
  clearCache: async () => undefined,
};

export function createDevPhotosServices(): PhotosServices {
  return Platform.OS === 'web' ? { images: browserImages } : createPhotosServices();
}
