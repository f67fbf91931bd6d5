import { randomUUID } from 'node:crypto';
import { getStorageLimitBytes } from '@aydede/core/plans';
import { AxiosError } from 'axios';
import { beforeEach, expect, it, vi } from 'vitest';
import { createAuthenticatedClient } from '@/data/api/httpClient';
import { openLocalStore } from '@/data/database/localStore';
import { addDiaryPhotos, deleteDiaryPhoto, editDiaryPhoto } from '@/data/photos/diaryPhotos';
import { uploadQueuedPhotos } from '@/data/photos/uploadPhotos';
import { getUploadQueue } from '@/data/photos/uploadQueue';
import { setServices } from '@/platform/services';
import { createFakePhotosServices } from '../fakes/services/photos';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { createJpeg, listPhotos, setUsedBytes } from '../support/images';
import { setUpTestServer } from '../support/serverFixture';

const server = await setUpTestServer();
const JPEG_BASE64 = (await createJpeg()).toString('base64');

setServices(
  createFakePhotosServices({
    withUploadFile: (jpegBase64, sendFile) =>
      sendFile(new Blob([Buffer.from(jpegBase64, 'base64')])),
  }),
);

let owner;
let baby;
let account;
let queue;
beforeEach(async () => {
  ({ owner, baby } = await server.createFamily());
  const api = createAuthenticatedClient(server.url, {
    getValidToken: async () => owner.session.token,
  });
  account = { ...(await openLocalStore(await createSqlJsDatabase(), owner.id)), api };
  queue = getUploadQueue(account);
});

async function queuePhoto(jpegBase64 = JPEG_BASE64) {
  const image = { id: randomUUID(), width: 96, height: 64, jpegBase64, thumbnailBase64: '' };
  await addDiaryPhotos(account, baby, [image], 'Original');
  return queue.findUpload(image.id);
}

/** Runs `callback` after the server has handled the next request and before its caller continues. */
function interceptNextResponse(callback) {
  const interceptorId = account.api.interceptors.response.use(async (response) => {
    account.api.interceptors.response.eject(interceptorId);
    await callback();
    return response;
  });
}

it('stores a photo once when the reply to its upload is lost', async () => {
  await queuePhoto();
  interceptNextResponse(() => Promise.reject(new AxiosError('Network Error')));
  await expect(uploadQueuedPhotos(account)).rejects.toThrow('Network Error');
  await uploadQueuedPhotos(account);
  expect(await listPhotos(owner, baby)).toHaveLength(1);
  expect(queue.listUploads()).toEqual([]);
});

it('keeps a caption that is edited during the upload', async () => {
  const { id, takenAt } = await queuePhoto();
  interceptNextResponse(() => editDiaryPhoto(account, id, { caption: 'Edited', takenAt }));
  await uploadQueuedPhotos(account);
  expect(await listPhotos(owner, baby)).toMatchObject([{ caption: 'Edited' }]);
});

it('deletes from the server a photo that is deleted during its upload', async () => {
  const upload = await queuePhoto();
  interceptNextResponse(() => deleteDiaryPhoto(account, upload));
  await uploadQueuedPhotos(account);
  expect(await listPhotos(owner, baby)).toEqual([]);
});

it('keeps a refused photo and uploads the next one', async () => {
  const refusedUpload = await queuePhoto('AAAA');
  const { id } = await queuePhoto();
  await uploadQueuedPhotos(account);
  expect(await listPhotos(owner, baby)).toMatchObject([{ id }]);
  expect(queue.listUploads()).toMatchObject([
    { id: refusedUpload.id, failureCode: 'invalid_image' },
  ]);
});

it('reports full storage once for a batch, even after a retry', async () => {
  const onStorageExceeded = vi.fn();
  await setUsedBytes(server, owner, getStorageLimitBytes('free'));
  await queuePhoto();
  await queuePhoto();
  await uploadQueuedPhotos(account, onStorageExceeded);
  await queue.retryUploads();
  await uploadQueuedPhotos(account, onStorageExceeded);
  expect(onStorageExceeded).toHaveBeenCalledOnce();
});

it('retries a refused photo after a restart', async () => {
  await setUsedBytes(server, owner, getStorageLimitBytes('free'));
  await queuePhoto();
  await uploadQueuedPhotos(account, () => undefined);
  await setUsedBytes(server, owner, 0);
  const restartedAccount = { ...account };
  await getUploadQueue(restartedAccount).loadUploads([baby.id]);
  await uploadQueuedPhotos(restartedAccount);
  expect(await listPhotos(owner, baby)).toHaveLength(1);
});
