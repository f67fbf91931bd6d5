import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';
import { toImageSource } from '@/data/photos/imageSource';

/** Fills its parent. It is decorative: the parent carries the accessibility label. */
export function CachedImage({
  uri,
  contentFit = 'cover',
}: {
  uri: string;
  contentFit?: ImageContentFit;
}) {
  const source = toImageSource(uri);
  return (
    <Image
      aria-hidden
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy={source.cacheKey ? 'memory-disk' : 'none'}
      allowDownscaling={false}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
