import { resolveTakenAt, type Photo, type PhotoDetails } from '@aydede/core/photos';
import type { Baby } from '@aydede/core/babies';
import type { EncodedImage } from '@/platform/photos/types';
import type { Account } from '../account';
import { toJpegDataUri } from './imageSource';
import { deletePhoto, updatePhoto } from './photoCache';
import { getUploadQueue, type PhotoUpload } from './uploadQueue';

export type DiaryPhoto = Photo | PhotoUpload;

export interface SelectedImage extends EncodedImage {
  id: string;
  exifTime?: string;
}

export function isUploaded(photo: DiaryPhoto): photo is Photo {
  return 'url' in photo;
}

/** Repeating the call with the same `images` queues no photo twice. */
export async function addDiaryPhotos(
  account: Account,
  baby: Baby,
  images: SelectedImage[],
  caption: string,
): Promise<void> {
  for (const { id, width, height, exifTime, jpegBase64, thumbnailBase64 } of images) {
    const takenAt = resolveTakenAt(exifTime, baby.timeZone, Date.now());
    const thumbnailUrl = toJpegDataUri(thumbnailBase64);
    const upload = { id, babyId: baby.id, caption, takenAt, width, height, thumbnailUrl };
    await getUploadQueue(account).addUpload(upload, jpegBase64);
  }
}

export async function editDiaryPhoto(
  account: Account,
  id: string,
  details: PhotoDetails,
): Promise<void> {
  const isQueued = await getUploadQueue(account).updateUpload(id, { ...details, isEdited: true });
  if (!isQueued) await updatePhoto(account, id, details);
}

export function deleteDiaryPhoto(account: Account, photo: DiaryPhoto): Promise<void> {
  const queue = getUploadQueue(account);
  // `photo` can predate the end of its upload.
  const upload = queue.findUpload(photo.id);
  return upload ? queue.cancelUpload(upload) : deletePhoto(account, photo);
}
