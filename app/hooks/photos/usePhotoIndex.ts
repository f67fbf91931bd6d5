import { useState } from 'react';
import type { DiaryPhoto } from '@/data/photos/diaryPhotos';

/** An index into `photos` that follows its photo when the list changes, or moves to a neighbor. */
export function usePhotoIndex(photos: DiaryPhoto[], initialPhotoId: string) {
  const findIndex = (photoId: string) => photos.findIndex(({ id }) => id === photoId);
  const [selection, setSelection] = useState(() => ({
    id: initialPhotoId,
    index: findIndex(initialPhotoId),
  }));
  const currentIndex = findIndex(selection.id);
  const neighborIndex = Math.max(0, Math.min(selection.index, photos.length - 1));
  const selectIndex = (index: number) => setSelection({ id: photos[index]?.id ?? '', index });
  return [currentIndex >= 0 ? currentIndex : neighborIndex, selectIndex] as const;
}
