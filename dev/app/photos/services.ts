import type { PhotosServices } from '@/platform/photos/types';

export function createDevPhotosServices(): PhotosServices {
  return {};
}
