import type { Photo, PhotoDetails, PhotoPage } from '@aydede/core/photos';
import type { Account } from '../account';
import { getErrorCode } from '../api/errors';
import { queryClient } from '../queryClient';
import { createTaskQueue } from '../taskQueue';

export const STORED_PHOTOS_QUERY_KEY = 'storedPhotos';
export const PHOTO_REFRESH_QUERY_KEY = 'photoRefresh';

const PHOTOS_KEY = 'photos';

type PhotoKey = Pick<Photo, 'babyId' | 'id'>;

const runExclusively = createTaskQueue();

/** Returns null until the list has been stored once on this phone. */
export function readStoredPhotos({ documents }: Account, babyId: string): Promise<Photo[] | null> {
  return documents.getDocument(babyId, PHOTOS_KEY);
}

function updateStoredPhotos(
  account: Account,
  babyId: string,
  getNextPhotos: (photos: Photo[]) => Photo[],
): Promise<void> {
  return runExclusively(async () => {
    const photos = getNextPhotos((await readStoredPhotos(account, babyId)) ?? []);
    await account.documents.setDocument(babyId, PHOTOS_KEY, photos);
    queryClient.setQueryData([STORED_PHOTOS_QUERY_KEY, babyId], photos);
  });
}

/** Replaces the stored list with the server's, and returns the number of photos. */
export async function refreshPhotos(
  account: Account,
  babyId: string,
  signal: AbortSignal,
): Promise<number> {
  const photos: Photo[] = [];
  let cursor: string | null = null;
  do {
    const page: PhotoPage = (
      await account.api.get(`/babies/${babyId}/photos`, { params: { cursor } })
    ).data;
    photos.push(...page.photos);
    cursor = page.nextCursor;
  } while (cursor !== null && !signal.aborted);
  if (!signal.aborted) await updateStoredPhotos(account, babyId, () => photos);
  return photos.length;
}

async function replaceStoredPhoto(
  account: Account,
  { babyId, id }: PhotoKey,
  replacement: Photo | null,
): Promise<void> {
  // A refresh that started before this change would undo it.
  await queryClient.cancelQueries({ queryKey: [PHOTO_REFRESH_QUERY_KEY, babyId] });
  await updateStoredPhotos(account, babyId, (photos) =>
    photos.filter((photo) => photo.id !== id).concat(replacement ?? []),
  );
}

export function storePhoto(account: Account, photo: Photo): Promise<void> {
  return replaceStoredPhoto(account, photo, photo);
}

export async function updatePhoto(
  account: Account,
  id: string,
  { caption, takenAt }: PhotoDetails,
): Promise<void> {
  await storePhoto(
    account,
    (await account.api.put<Photo>(`/photos/${id}`, { caption, takenAt })).data,
  );
}

export async function deletePhoto(account: Account, photo: PhotoKey): Promise<void> {
  await account.api.delete(`/photos/${photo.id}`).catch((error: unknown) => {
    if (getErrorCode(error) !== 'photo_not_found') throw error;
  });
  await replaceStoredPhoto(account, photo, null);
}
