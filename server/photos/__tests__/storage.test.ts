import { getStorageLimitBytes } from '@aydede/core/plans';
import { describe, expect, it } from 'vitest';
import {
  getUrlStatus,
  getUsedBytes,
  listImageFiles,
  listPhotos,
  setUsedBytes,
  uploadPhoto,
} from '../../../test/support/images';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { sweepImages } from '../../images/sweepImages';
import { transferFormerCarerStorage } from '../transferStorage';

const FREE_LIMIT_BYTES = getStorageLimitBytes('free');

const server = await setUpTestServer();

async function createFamilyWithPhoto(uploaderRole = 'owner') {
  const family = await server.createFamily();
  return { ...family, photo: (await uploadPhoto(family[uploaderRole], family.baby)).body };
}

describe('quota', () => {
  it('accepts only the concurrent uploads that fit', async () => {
    const { owner, baby, photo } = await createFamilyWithPhoto();
    await setUsedBytes(server, owner, FREE_LIMIT_BYTES - 2 * photo.bytes);
    const replies = await Promise.all(Array.from({ length: 16 }, () => uploadPhoto(owner, baby)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(14).fill(413)]);
    expect(await getUsedBytes(owner)).toBe(FREE_LIMIT_BYTES);
  });

  it('leaves no file of a refused upload', async () => {
    const { owner, baby } = await server.createFamily();
    await setUsedBytes(server, owner, FREE_LIMIT_BYTES);
    const filesBefore = await listImageFiles(server);
    expect((await uploadPhoto(owner, baby)).body.code).toBe('storage_exceeded');
    expect(await listImageFiles(server)).toEqual(filesBefore);
  });

  it('blocks only new uploads after a downgrade', async () => {
    const { owner, baby } = await server.createFamily();
    await owner.api.post('/billing/trial');
    await setUsedBytes(server, owner, FREE_LIMIT_BYTES);
    const { body: photo } = await uploadPhoto(owner, baby);
    await owner.api.delete('/billing/trial');
    expect((await uploadPhoto(owner, baby)).status).toBe(413);
    expect(await getUrlStatus(photo.url)).toBe(200);
  });
});

describe.each([
  ['the photo', ({ photo }) => `/photos/${photo.id}`],
  ['the baby', ({ baby }) => `/babies/${baby.id}`],
  ["the owner's account", () => '/me'],
])('deleting %s', (_target, getPath) => {
  async function uploadAndDelete() {
    const family = await createFamilyWithPhoto('carer');
    expect(await getUsedBytes(family.carer)).toBe(family.photo.bytes);
    await family.owner.api.delete(getPath(family));
    return family;
  }

  it('makes both URLs answer 404', async () => {
    const { photo } = await uploadAndDelete();
    expect(await Promise.all([photo.url, photo.thumbnailUrl].map(getUrlStatus))).toEqual([
      404, 404,
    ]);
  });

  it('removes the files', async () => {
    const filesBefore = await listImageFiles(server);
    await uploadAndDelete();
    expect(await listImageFiles(server)).toEqual(filesBefore);
  });

  it("frees the uploader's storage", async () => {
    expect(await getUsedBytes((await uploadAndDelete()).carer)).toBe(0);
  });
});

describe("a former co-carer's photos", () => {
  it("stay in the diary, on the owner's meter, when the account is deleted", async () => {
    const { owner, carer, photo } = await createFamilyWithPhoto('carer');
    await carer.api.delete('/me');
    expect(await getUrlStatus(photo.url)).toBe(200);
    expect(await getUsedBytes(owner)).toBe(photo.bytes);
  });

  it("move to the owner's meter after the co-carer is removed", async () => {
    const { owner, carer, baby, photo } = await createFamilyWithPhoto('carer');
    await owner.api.delete(`/babies/${baby.id}/members/${carer.id}`);
    await transferFormerCarerStorage(server.context);
    expect([await getUsedBytes(owner), await getUsedBytes(carer)]).toEqual([photo.bytes, 0]);
  });
});

it('loses no upload to concurrent sweeps', async () => {
  const { owner, baby } = await server.createFamily();
  let isUploading = true;
  const uploads = Promise.all(Array.from({ length: 12 }, () => uploadPhoto(owner, baby))).finally(
    () => (isUploading = false),
  );
  while (isUploading) await sweepImages(server.context);
  await uploads;
  const photos = await listPhotos(owner, baby);
  expect(await Promise.all(photos.map(({ url }) => getUrlStatus(url)))).toEqual(
    Array(12).fill(200),
  );
});
