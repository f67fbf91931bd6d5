import type { Photo } from '@aydede/core/photos';
import { isAxiosError } from 'axios';
import type { Account } from '../account';
import { getErrorCode } from '../api/errors';
import { deletePhoto, storePhoto, updatePhoto } from './photoCache';
import { postImage } from './postImage';
import { getUploadQueue, type PhotoUpload, type UploadQueue } from './uploadQueue';

export const STORAGE_EXCEEDED_CODE = 'storage_exceeded';

const TRANSIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  return status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}

async function uploadPhoto(
  account: Account,
  queue: UploadQueue,
  upload: PhotoUpload,
): Promise<void> {
  const { id, babyId, caption, takenAt } = upload;
  const jpegBase64 = await queue.readJpeg(upload);
  if (jpegBase64 === null) return queue.removeUpload(upload);
  const photo = await postImage<Photo>(account, {
    path: '/photos',
    jpegBase64,
    fields: { id, babyId, caption, takenAt },
    onProgress: (progress) => queue.store.setState({ progress }),
  });
  const wasDeletedMeanwhile = !queue.findUpload(id);
  if (wasDeletedMeanwhile) return;
  await (upload.isEdited ? updatePhoto(account, id, upload) : storePhoto(account, photo));
  await queue.removeUpload(upload, { onlyIfUnchanged: true });
}

/**
 * Sends the queued photos one at a time. It rejects on a transient failure, for the caller to retry.
 * `onStorageExceeded` is called at most once for any photo.
 */
export async function uploadQueuedPhotos(
  account: Account,
  onStorageExceeded: () => void,
): Promise<void> {
  const queue = getUploadQueue(account);
  const listWaiting = () => queue.listUploads().filter(({ failureCode }) => !failureCode);
  for (let [upload] = listWaiting(); upload; [upload] = listWaiting()) {
    try {
      await uploadPhoto(account, queue, upload);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const failureCode = getErrorCode(error);
      if (failureCode === STORAGE_EXCEEDED_CODE) {
        for (const { id } of listWaiting())
          await queue.updateUpload(id, { failureCode, hasExceededStorage: true });
        if (!upload.hasExceededStorage) onStorageExceeded();
      } else {
        await queue.updateUpload(upload.id, { failureCode });
      }
    } finally {
      queue.store.setState({ progress: 0 });
    }
  }
  for (const photo of await queue.listDeletions()) {
    await deletePhoto(account, photo).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    await queue.removeDeletion(photo.id);
  }
}
