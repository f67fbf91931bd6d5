import { writeFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { getUsedBytes, listImageFiles, listPhotos, uploadPhoto } from '../support/images';
import { setUpTestServer } from '../support/serverFixture';

// Mounting a small file system needs privileges that a test run may not have.
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = await setUpTestServer();
const { writeFile: writeRealFile } = await vi.importActual('node:fs/promises');

/** The next file is written whole, and the one after it in part. */
function simulateFullDisk() {
  writeFile.mockImplementationOnce(writeRealFile).mockImplementationOnce(async (path, bytes) => {
    await writeRealFile(path, bytes.subarray(0, 100));
    throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
  });
}

it('leaves no file, photo or charge when the disk fills during an upload', async () => {
  const { owner, baby } = await server.createFamily();
  const filesBefore = await listImageFiles(server);
  simulateFullDisk();
  expect(await uploadPhoto(owner, baby)).toMatchObject({
    status: 507,
    body: { code: 'disk_full' },
  });
  expect(await listImageFiles(server)).toEqual(filesBefore);
  expect(await listPhotos(owner, baby)).toEqual([]);
  expect(await getUsedBytes(owner)).toBe(0);
});

it('stores the retried photo once when the disk has space again', async () => {
  const { owner, baby } = await server.createFamily();
  simulateFullDisk();
  await uploadPhoto(owner, baby, { id: 'retried' });
  const { body: photo } = await uploadPhoto(owner, baby, { id: 'retried' });
  expect(await listPhotos(owner, baby)).toMatchObject([{ id: 'retried' }]);
  expect(await getUsedBytes(owner)).toBe(photo.bytes);
});
