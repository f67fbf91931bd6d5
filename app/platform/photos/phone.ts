import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { createId } from '@/data/ids';
import { pickAssets } from './pickAssets';
import { resizeImage } from './resizeImage';
import type { ImageService, PhotosServices } from './types';

const JPEG_TYPE = 'image/jpeg';

/** The picker and the manipulator leave unencrypted copies in the cache directory. */
function deleteCachedFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

const images: ImageService = {
  async pickImages(origin, maxCount) {
    const assets = await pickAssets(origin, maxCount);
    if (assets === 'denied') return assets;
    return assets.map(({ uri, exif }) => ({ uri, exifTime: exif?.DateTimeOriginal }));
  },

  async encodeImage(uri) {
    const { image, fileUris } = await resizeImage(uri);
    [uri, ...fileUris].forEach(deleteCachedFile);
    return image;
  },

  async withUploadFile(jpegBase64, sendFile) {
    const file = new File(Paths.cache, `${createId()}.jpg`);
    file.write(jpegBase64, { encoding: 'base64' });
    // React Native's FormData takes a file as `{ uri, name, type }` instead of a Blob.
    const filePart = { uri: file.uri, name: file.name, type: JPEG_TYPE } as unknown as Blob;
    return sendFile(filePart).finally(() => file.delete());
  },

  clearCache: () => Image.clearDiskCache(),

  async shareImage(url) {
    // The receiving app can read the file after the sheet closes, so the next share replaces it.
    const destination = new File(Paths.cache, 'aydede.jpg');
    const { uri } = await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(uri, { mimeType: JPEG_TYPE, UTI: 'public.jpeg' });
  },
};

export function createPhotosServices(): PhotosServices {
  return { images };
}
