import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** Returns a sharp pipeline of an image whose left half is red and whose right half is blue. */
export function drawTestImage(width = 96, height = 64) {
  const create = { width: width / 2, height, channels: 3, background: 'red' };
  return sharp({ create }).extend({ right: width / 2, background: 'blue' });
}

export const createJpeg = (width?, height?) => drawTestImage(width, height).jpeg().toBuffer();

/** The same image as `drawTestImage()`, stored because sharp cannot encode HEVC. */
export const readHeic = () => readFile(new URL('../fixtures/redAndBlue.heic', import.meta.url));

/** A portrait photo as a phone stores it: sideways pixels, orientation 6 and a GPS position. */
export function createSidewaysJpeg(exifTime) {
  return drawTestImage(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: exifTime },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '41/1 0/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '29/1 0/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
}

/** The file precedes `fields`, which is the harder order for a streaming parser. */
export function createUploadForm(file, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export async function uploadPhoto(user, baby, { file = undefined, ...fields } = {}) {
  return user.api.post(
    '/photos',
    createUploadForm(file ?? (await createJpeg()), { babyId: baby.id, ...fields }),
  );
}

export const downloadImage = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
export const getUrlStatus = async (url) => (await fetch(url)).status;
export const listPhotos = async (user, baby) =>
  (await user.api.get(`/babies/${baby.id}/photos`)).body.photos;
export const getUsedBytes = async (user) => (await user.api.get('/me')).body.storageUsedBytes;
export const listImageFiles = async (server) =>
  (await readdir(server.environment.PHOTO_DIR)).sort();

export function setUsedBytes(server, user, byteCount) {
  return server.context.pool.query('update users set storage_used_bytes = $1 where id = $2', [
    byteCount,
    user.id,
  ]);
}
