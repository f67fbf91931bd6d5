import type { ImageSize } from '@aydede/core/photos';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { isUploaded, type DiaryPhoto } from '@/data/photos/diaryPhotos';
import { toJpegDataUri } from '@/data/photos/imageSource';
import { getUploadQueue } from '@/data/photos/uploadQueue';
import { useAccount } from '@/stores/session';
import { CachedImage } from './CachedImage';

function GalleryImage({ photo, bounds }: { photo: DiaryPhoto; bounds: ImageSize }) {
  const queue = getUploadQueue(useAccount());
  const { data: queuedJpeg } = useQuery({
    queryKey: ['queuedJpeg', photo.id],
    queryFn: () => queue.readJpeg(photo),
    enabled: !isUploaded(photo),
    gcTime: 0,
  });
  const fullUri = isUploaded(photo) ? photo.url : queuedJpeg && toJpegDataUri(queuedJpeg);
  return (
    <View testID="gallery-image" style={fitContainer(photo.width / photo.height, bounds)}>
      <CachedImage uri={photo.thumbnailUrl} />
      {fullUri ? <CachedImage uri={fullUri} /> : null}
    </View>
  );
}

interface PhotoGalleryProps {
  photos: DiaryPhoto[];
  index: number;
  /** The gallery keeps the first callback that it receives, so remount it when the order changes. */
  onIndexChange(index: number): void;
}

/** Swipes between photos; pinch or double tap zooms. */
export function PhotoGallery({ photos, index, onIndexChange }: PhotoGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState<ImageSize | null>(null);
  useEffect(() => galleryRef.current?.setIndex(index), [index]);
  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      {bounds && (
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={16}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <GalleryImage photo={photo} bounds={bounds} />}
          onIndexChange={onIndexChange}
        />
      )}
    </GestureHandlerRootView>
  );
}
