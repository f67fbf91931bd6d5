import { useEffect, useEffectEvent, useState } from 'react';
import { createId } from '@/data/ids';
import type { SelectedImage } from '@/data/photos/diaryPhotos';
import type { ImageOrigin, PickedImage } from '@/platform/photos/types';
import { getServices } from '@/platform/services';

/** Picks up to `maxCount` images and passes each to `onImage` as soon as it is resized. */
export function useImagePicker(maxCount: number, onImage: (image: SelectedImage) => void) {
  const { images } = getServices();
  const [activeOrigin, setActiveOrigin] = useState<ImageOrigin | null>(null);
  const [failure, setFailure] = useState<'denied' | 'unreadable' | 'unavailable' | null>(null);

  async function encodeImages(pickedImages: PickedImage[]) {
    // Sequential, so that only one decoded photo is in memory.
    for (const { uri, exifTime } of pickedImages) {
      await images.encodeImage(uri).then(
        (image) => onImage({ ...image, exifTime, id: createId() }),
        () => setFailure('unreadable'),
      );
    }
  }

  const recoverImages = useEffectEvent(() =>
    images.recoverImages().then(encodeImages, () => setFailure('unreadable')),
  );
  useEffect(() => void recoverImages(), []);

  async function pickImages(origin: ImageOrigin) {
    setFailure(null);
    setActiveOrigin(origin);
    try {
      const pickedImages = await images.pickImages(origin, maxCount);
      if (pickedImages === 'denied') return setFailure('denied');
      await encodeImages(pickedImages);
    } catch {
      setFailure(origin === 'camera' ? 'unavailable' : 'unreadable');
    } finally {
      setActiveOrigin(null);
    }
  }

  return { pickImages, activeOrigin, failure };
}

export type ImagePicker = ReturnType<typeof useImagePicker>;
