import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { getUsedBytes, listImageFiles, listPhotos, uploadPhoto } from '../support/images';
import { startReleaseServer } from '../support/releaseServer';
import { setUpTestServer } from '../support/serverFixture';

const TEST_TIMEOUT_MS = 180_000;

const server = await setUpTestServer();

async function startServerProcess(user) {
  const { url, stop } = await startReleaseServer(server.environment);
  onTestFinished(() => stop('SIGKILL'));
  return { stop, client: { api: createApiClient(url, user.session.token) } };
}

/** Kills a server process after it has written an upload's files and before it commits. */
async function killDuringUpload(user, baby, fields) {
  const { client, stop } = await startServerProcess(user);
  const lockingClient = await server.context.pool.connect();
  try {
    // The upload waits for this lock when it updates the storage meter.
    await lockingClient.query('begin');
    await lockingClient.query('select from users where id = $1 for no key update', [user.id]);
    const outcome = uploadPhoto(client, baby, fields).catch((error) => error);
    await expect.poll(() => listImageFiles(server), { timeout: 60_000 }).toHaveLength(2);
    await stop('SIGKILL');
    expect(await outcome).toBeInstanceOf(Error);
  } finally {
    lockingClient.release(true);
  }
}

it(
  'discards an upload that a crash interrupted, and stores its retry once',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const { owner, baby } = await server.createFamily();
    await killDuringUpload(owner, baby, { id: 'interrupted' });

    const { client } = await startServerProcess(owner);
    expect(await listImageFiles(server)).toEqual([]);
    expect(await getUsedBytes(client)).toBe(0);

    const { body: photo } = await uploadPhoto(client, baby, { id: 'interrupted' });
    expect(await listPhotos(client, baby)).toMatchObject([{ id: 'interrupted' }]);
    expect(await listImageFiles(server)).toHaveLength(2);
    expect(await getUsedBytes(client)).toBe(photo.bytes);
  },
);
