import type { ImageSource } from 'expo-image';

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** The cache key omits the URL's signature, so a cached image outlives the URL that loaded it. */
export function toImageSource(uri: string): ImageSource {
  return uri.startsWith('data:') ? { uri } : { uri, cacheKey: uri.split('?')[0] };
}
