import {
  IMAGE_LONG_EDGE,
  JPEG_QUALITY,
  limitImageSize,
  THUMBNAIL_EDGE,
  type ImageSize,
} from '@aydede/core/photos';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { EncodedImage } from './types';

async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

/** Returns the encoded image and the URIs of the files that the manipulator wrote for it. */
export async function resizeImage(
  uri: string,
): Promise<{ image: EncodedImage; fileUris: string[] }> {
  // The picker's dimensions can precede the EXIF rotation; those of a rendered image are upright.
  const original = await renderImage(uri);
  const resized = await renderImage(original, limitImageSize(original, IMAGE_LONG_EDGE));
  const thumbnail = await renderImage(resized, limitImageSize(resized, THUMBNAIL_EDGE));
  try {
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
    const {
      uri: fullUri,
      base64: jpegBase64 = '',
      width,
      height,
    } = await resized.saveAsync(options);
    const { uri: thumbnailUri, base64: thumbnailBase64 = '' } = await thumbnail.saveAsync(options);
    return {
      image: { width, height, jpegBase64, thumbnailBase64 },
      fileUris: [fullUri, thumbnailUri],
    };
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    [original, resized, thumbnail].forEach((image) => image.release());
  }
}
