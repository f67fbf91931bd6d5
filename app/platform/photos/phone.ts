import type { PhotosServices } from './types';

export function createPhotosServices(): PhotosServices {
  return {};
}
