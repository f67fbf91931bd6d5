import { sortNewestFirst } from '@aydede/core/photos';
import { HOUR_MS } from '@aydede/core/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DiaryPhoto } from '@/data/photos/diaryPhotos';
import {
  PHOTO_REFRESH_QUERY_KEY,
  readStoredPhotos,
  refreshPhotos,
  STORED_PHOTOS_QUERY_KEY,
} from '@/data/photos/photoCache';
import { getUploadQueue, type PhotoUpload } from '@/data/photos/uploadQueue';
import { useAccount } from '@/stores/session';

export function usePhotoUploads(babyId: string): PhotoUpload[] {
  return useStore(
    getUploadQueue(useAccount()).store,
    useShallow(({ uploads }) => uploads.filter((upload) => upload.babyId === babyId)),
  );
}

/** Returns the stored and the queued photos, newest first, and refreshes them in the background. */
export function useDiaryPhotos(babyId: string) {
  const account = useAccount();
  const uploads = usePhotoUploads(babyId);
  const { data: storedPhotos } = useQuery({
    queryKey: [STORED_PHOTOS_QUERY_KEY, babyId],
    queryFn: () => readStoredPhotos(account, babyId),
    staleTime: Infinity,
  });
  const refreshQuery = useQuery({
    queryKey: [PHOTO_REFRESH_QUERY_KEY, babyId],
    queryFn: ({ signal }) => refreshPhotos(account, babyId, signal),
    // Socket messages invalidate the query; this only renews the signed URLs.
    staleTime: HOUR_MS,
  });
  const photos = useMemo(() => {
    const allPhotos: DiaryPhoto[] = [...(storedPhotos ?? []), ...uploads];
    return sortNewestFirst([...new Map(allPhotos.map((photo) => [photo.id, photo])).values()]);
  }, [storedPhotos, uploads]);
  return { photos, isLoaded: Boolean(storedPhotos), refreshQuery };
}
