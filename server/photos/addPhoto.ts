import { resolveTakenAt, type NewPhoto, type Photo } from '@aydede/core/photos';
import { getStorageLimitBytes } from '@aydede/core/plans';
import { nanoid } from 'nanoid';
import { decryptBabyProfile, requireMember, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { processImage } from '../images/processImage';
import { addToMeter } from '../images/storageMeter';
import { storeImage } from '../images/storeImage';
import { getUser } from '../users/queries';
import { capAtNow, findPhoto, getPhoto, publishPhotoChange } from './queries';
import { photos } from './tables';

type PhotoUpload = NewPhoto & { file: Buffer };

async function storePhoto(
  context: ServerContext,
  userId: string,
  access: BabyAccess,
  { id, caption, takenAt, file }: PhotoUpload & { id: string },
): Promise<void> {
  const image = await processImage(file);
  const limitBytes = getStorageLimitBytes((await getUser(context, userId)).plan);
  const { timeZone } = decryptBabyProfile(access);
  const row = {
    id,
    babyId: access.babyId,
    caption: access.cipher.encryptJson(id, caption),
    takenAt: capAtNow(
      context,
      takenAt ?? resolveTakenAt(image.exifTime, timeZone, context.getNowMs()),
    ),
    width: image.width,
    height: image.height,
  };
  await storeImage(context, access.cipher, image, async (transaction, { byteCount }) => {
    // The update locks the user's row, so concurrent uploads cannot exceed the limit together.
    if ((await addToMeter(transaction, userId, byteCount)) > limitBytes) {
      const message = `The photo would exceed the storage limit of ${limitBytes} bytes`;
      throw new HttpError(413, 'storage_exceeded', message);
    }
    const { rowCount } = await transaction.insert(photos).values(row).onConflictDoNothing();
    if (rowCount === 0)
      throw new HttpError(409, 'duplicate_id', `Photo id ${id} is already in use`);
    return { photoId: id, chargedUserId: userId };
  });
  publishPhotoChange(context, access);
  context.realtime.publish([userId], { type: 'account.changed' });
}

/** Stores a photo and charges it to `userId`, or returns the photo already stored under its id. */
export async function addPhoto(
  context: ServerContext,
  userId: string,
  upload: PhotoUpload,
): Promise<Photo> {
  const { id = nanoid(), babyId } = upload;
  const access = await requireMember(context, userId, babyId);
  const storedPhoto = await findPhoto(context, access, id);
  if (storedPhoto) return storedPhoto;
  try {
    await storePhoto(context, userId, access, { ...upload, id });
  } catch (error) {
    // Meanwhile the baby may have been deleted, or a repeat of this request may have succeeded.
    await requireMember(context, userId, babyId);
    if (!(await findPhoto(context, access, id))) throw error;
  }
  return getPhoto(context, access, id);
}
