import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { createId } from '@/data/ids';
import { pickAssets } from './pickAssets';
import { resizeImage } from './resizeImage';
import type { ImageService, PhotosServices, PickedImage } from './types';

/** The picker and the manipulator leave unencrypted copies in the cache directory. */
function deleteCachedFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

function toPickedImage({ uri, exif }: ImagePickerAsset): PickedImage {
  return { uri, exifTime: exif?.DateTimeOriginal };
}

const images: ImageService = {
  async pickImages(origin, maxCount) {
    const assets = await pickAssets(origin, maxCount);
    return assets === 'denied' ? assets : assets.map(toPickedImage);
  },

  async recoverImages() {
    const result = await getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map(toPickedImage) ?? [];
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
    const filePart = { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
    return sendFile(filePart).finally(() => file.delete());
  },

  clearCache: () => Image.clearDiskCache(),
};

export function createPhotosServices(): PhotosServices {
  return { images };
}
