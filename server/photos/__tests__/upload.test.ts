import { readFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { MAX_UPLOAD_BYTES } from '@aydede/core/photos';
import { DAY_MS } from '@aydede/core/time';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createJpeg,
  createSidewaysJpeg,
  downloadImage,
  drawTestImage,
  getUrlStatus,
  getUsedBytes,
  listImageFiles,
  listPhotos,
  readHeic,
  uploadPhoto,
} from '../../../test/support/images';
import { setUpTestServer } from '../../../test/support/serverFixture';

const server = await setUpTestServer();
const { owner, carer, baby } = await server.createFamily();

const readMetadata = async (url) => sharp(await downloadImage(url)).metadata();

describe('formats', () => {
  it.each([
    ['JPEG', createJpeg],
    ['PNG', () => drawTestImage().png().toBuffer()],
    ['WebP', () => drawTestImage().webp().toBuffer()],
    ['HEIC', readHeic],
  ])('shows a small %s to the co-carer as a JPEG of the same size', async (_format, createFile) => {
    const { body } = await uploadPhoto(owner, baby, { file: await createFile() });
    const photo = (await listPhotos(carer, baby)).find(({ id }) => id === body.id);
    expect(await readMetadata(photo.url)).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
  });

  it.each([
    ['a text file', () => 'not an image'],
    ['an empty file', () => ''],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a truncated JPEG', async () => (await createJpeg(2000, 2000)).subarray(0, 5000)],
    ['a truncated HEIC', async () => (await readHeic()).subarray(0, -40)],
  ])('refuses %s', async (_name, createFile) => {
    const reply = await uploadPhoto(owner, baby, { file: await createFile() });
    expect(reply).toMatchObject({ status: 415, body: { code: 'invalid_image' } });
  });

  it('refuses a file over the byte limit', async () => {
    const reply = await uploadPhoto(owner, baby, { file: Buffer.alloc(MAX_UPLOAD_BYTES + 1) });
    expect(reply).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
  });

  it('refuses an image over the pixel limit', async () => {
    const reply = await uploadPhoto(owner, baby, { file: await createJpeg(8000, 7000) });
    expect(reply).toMatchObject({ status: 422, body: { code: 'image_too_large' } });
  });

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'answers 400 to a body that is not a form (%s)',
    async (contentType) => {
      const reply = await owner.api.post(
        '/photos',
        { babyId: baby.id },
        { 'content-type': contentType },
      );
      expect(reply.status).toBe(400);
    },
  );
});

describe('a sideways phone photo', () => {
  let file;
  let photo;
  beforeAll(async () => {
    file = await createSidewaysJpeg('2026:01:31 23:30:00');
    photo = (await uploadPhoto(owner, baby, { file })).body;
  });

  it('is resized to 1536×2048', async () => {
    expect(await readMetadata(photo.url)).toMatchObject({ width: 1536, height: 2048 });
  });

  it('is rotated clockwise, which moves its red half to the top', async () => {
    const topRightPixel = { left: 1500, top: 10, width: 1, height: 1 };
    const [red, , blue] = await sharp(await downloadImage(photo.url))
      .extract(topRightPixel)
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  });

  it('loses its location and all other EXIF data', async () => {
    expect(readExif((await sharp(file).metadata()).exif).GPSInfo.GPSLatitude).toEqual([41, 0, 0]);
    expect((await readMetadata(photo.url)).exif).toBeUndefined();
    expect((await readMetadata(photo.thumbnailUrl)).exif).toBeUndefined();
  });

  it('is dated by the time it was taken', () => {
    expect(photo.takenAt).toBe('2026-01-31T20:30:00.000Z');
  });

  it('gets a thumbnail', async () => {
    expect(await readMetadata(photo.thumbnailUrl)).toMatchObject({ width: 400, height: 533 });
  });
});

describe('repeated uploads', () => {
  it('stores and charges one photo for concurrent requests with one id', async () => {
    const family = await server.createFamily();
    const replies = await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(family.owner, family.baby, { id: 'repeated' })),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listPhotos(family.owner, family.baby)).toHaveLength(1);
    expect(await getUsedBytes(family.owner)).toBe(replies[0].body.bytes);
  });

  it("refuses the id of another family's photo", async () => {
    const { body: photo } = await uploadPhoto(owner, baby);
    const family = await server.createFamily();
    expect((await uploadPhoto(family.owner, family.baby, { id: photo.id })).status).toBe(409);
  });
});

describe('privacy', () => {
  it('refuses every photo route to a non-member', async () => {
    const { body: photo } = await uploadPhoto(owner, baby);
    const stranger = await server.createUser();
    const replies = await Promise.all([
      uploadPhoto(stranger, baby),
      stranger.api.get(`/babies/${baby.id}/photos`),
      stranger.api.put(`/photos/${photo.id}`, photo),
      stranger.api.delete(`/photos/${photo.id}`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });

  it('stores no readable image', async () => {
    const { body: photo } = await uploadPhoto(owner, baby);
    const jpegHeader = (await downloadImage(photo.url)).subarray(0, 16);
    for (const fileName of await listImageFiles(server))
      expect(
        (await readFile(join(server.environment.PHOTO_DIR, fileName))).includes(jpegHeader),
      ).toBe(false);
  });

  it('refuses a URL after two days', async () => {
    const { body: photo } = await uploadPhoto(owner, baby);
    server.clock.offsetMs = 2 * DAY_MS;
    expect(await getUrlStatus(photo.url)).toBe(403);
  });

  it('refuses a URL whose expiry was changed', async () => {
    const { body: photo } = await uploadPhoto(owner, baby);
    expect(await getUrlStatus(photo.url.replace('expires=', 'expires=1'))).toBe(403);
  });
});

it('releases the memory budget of uploads that disconnect midway', async () => {
  const headers = {
    authorization: `Bearer ${owner.session.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const bytes = Buffer.alloc(MAX_UPLOAD_BYTES);
  for (let index = 0; index < 30; index++) {
    const request = createRequest(`${server.url}/photos`, { method: 'POST', headers });
    request.on('error', () => undefined);
    request.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
    await new Promise((resolve) => request.write(bytes, resolve));
    request.destroy();
  }
  expect((await uploadPhoto(owner, baby, { file: bytes })).body.code).toBe('invalid_image');
});

it('lets a co-carer edit the caption and the date', async () => {
  const { body: photo } = await uploadPhoto(owner, baby);
  const details = { caption: 'İlk gülüş 😊', takenAt: '2026-03-01T10:00:00.000Z' };
  await carer.api.put(`/photos/${photo.id}`, details);
  expect(await listPhotos(owner, baby)).toContainEqual(
    expect.objectContaining({ id: photo.id, ...details }),
  );
});

it("exports a shared baby's photos with working URLs", async () => {
  const family = await server.createFamily();
  await uploadPhoto(family.owner, family.baby, { caption: 'Parkta' });
  const { photos } = (await family.carer.api.get('/me/export')).body;
  expect(photos).toMatchObject([{ caption: 'Parkta', babyId: family.baby.id }]);
  expect(await getUrlStatus(photos[0].url)).toBe(200);
});
