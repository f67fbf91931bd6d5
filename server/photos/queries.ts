import type { Photo, PhotoDetails, PhotoPage } from '@aydede/core/photos';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import { requireMember, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createImageUrls } from '../images/signedUrls';
import { sweepImages } from '../images/sweepImages';
import { images } from '../images/tables';
import { photos } from './tables';

const PAGE_SIZE = 1000;

const createNotFoundError = (id: string) =>
  new HttpError(404, 'photo_not_found', `Photo ${id} does not exist`);

async function selectPhotos(
  context: ServerContext,
  access: BabyAccess,
  condition?: SQL,
): Promise<Photo[]> {
  const rows = await context.db
    .select({ ...getTableColumns(photos), imageId: images.id, bytes: images.byteCount })
    .from(photos)
    .innerJoin(images, eq(images.photoId, photos.id))
    .where(and(eq(photos.babyId, access.babyId), condition))
    .orderBy(photos.id)
    .limit(PAGE_SIZE);
  return rows.map(({ imageId, ...row }) => ({
    ...row,
    ...createImageUrls(context, imageId),
    caption: access.cipher.decryptJson<string>(row.id, row.caption),
    takenAt: row.takenAt.toISOString(),
  }));
}

/** Pages are ordered by id, which unlike `takenAt` cannot change between two requests. */
export async function listPhotos(
  context: ServerContext,
  access: BabyAccess,
  cursor?: string,
): Promise<PhotoPage> {
  const page = await selectPhotos(context, access, cursor ? gt(photos.id, cursor) : undefined);
  return { photos: page, nextCursor: page[PAGE_SIZE - 1]?.id ?? null };
}

export async function findPhoto(
  context: ServerContext,
  access: BabyAccess,
  id: string,
): Promise<Photo | undefined> {
  const [photo] = await selectPhotos(context, access, eq(photos.id, id));
  return photo;
}

export async function getPhoto(
  context: ServerContext,
  access: BabyAccess,
  id: string,
): Promise<Photo> {
  const photo = await findPhoto(context, access, id);
  if (!photo) throw createNotFoundError(id);
  return photo;
}

export async function requirePhotoAccess(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<BabyAccess> {
  const [photo] = await context.db
    .select({ babyId: photos.babyId })
    .from(photos)
    .where(eq(photos.id, id));
  if (!photo) throw createNotFoundError(id);
  return requireMember(context, userId, photo.babyId);
}

export function publishPhotoChange(
  { realtime }: ServerContext,
  { memberIds, babyId }: BabyAccess,
): void {
  realtime.publish(memberIds, { type: 'photos.changed', babyId });
}

/** A phone's clock can be ahead, which must not fail an upload. */
export function capAtNow({ getNowMs }: ServerContext, instant: string): Date {
  return new Date(Math.min(Date.parse(instant), getNowMs()));
}

export async function updatePhoto(
  context: ServerContext,
  access: BabyAccess,
  id: string,
  { caption, takenAt }: PhotoDetails,
): Promise<void> {
  await context.db
    .update(photos)
    .set({ caption: access.cipher.encryptJson(id, caption), takenAt: capAtNow(context, takenAt) })
    .where(eq(photos.id, id));
  publishPhotoChange(context, access);
}

export async function deletePhoto(
  context: ServerContext,
  access: BabyAccess,
  id: string,
): Promise<void> {
  await context.db.delete(photos).where(eq(photos.id, id));
  publishPhotoChange(context, access);
  await sweepImages(context);
}
