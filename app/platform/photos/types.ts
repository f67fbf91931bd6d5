import type { ImageSize } from '@aydede/core/photos';

export type ImageOrigin = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  /** EXIF DateTimeOriginal, such as `2027:01:31 18:04:09`. */
  exifTime?: string;
}

export interface EncodedImage extends ImageSize {
  jpegBase64: string;
  thumbnailBase64: string;
}

export interface ImageService {
  /** Resolves to an empty list if the user cancels. */
  pickImages(origin: ImageOrigin, maxCount: number): Promise<PickedImage[] | 'denied'>;
  /** Returns, once, the images that were picked while Android destroyed the app's activity. */
  recoverImages(): Promise<PickedImage[]>;
  /** Resizes a picked image for upload; rejects if the file is not an image. */
  encodeImage(uri: string): Promise<EncodedImage>;
  /** Calls `sendFile` with a value for `FormData.append`, which is valid until that call settles. */
  withUploadFile<Result>(
    jpegBase64: string,
    sendFile: (file: Blob) => Promise<Result>,
  ): Promise<Result>;
  clearCache(): Promise<unknown>;
}

export interface PhotosServices {
  images: ImageService;
}
