import { useState } from 'react';
import type { DiaryPhoto } from '@/data/photos/diaryPhotos';

/** An index into `photos` that follows its photo when the list changes, or moves to a neighbor. */
export function usePhotoIndex(photos: DiaryPhoto[], initialPhotoId: string) {
  const findIndex = (photoId: string) => photos.findIndex(({ id }) => id === photoId);
  const [index, setIndex] = useState(() => Math.max(0, findIndex(initialPhotoId)));
  const [previousPhotos, setPreviousPhotos] = useState(photos);
  if (photos !== previousPhotos) {
    const movedIndex = findIndex(previousPhotos[index]?.id ?? initialPhotoId);
    setPreviousPhotos(photos);
    setIndex(movedIndex >= 0 ? movedIndex : Math.max(0, Math.min(index, photos.length - 1)));
  }
  return [index, setIndex] as const;
}
