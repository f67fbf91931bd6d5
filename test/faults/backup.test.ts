import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { createApiClient, getSuccessBody } from '../support/apiClient';
import { downloadImage, uploadPhoto } from '../support/images';
import { startReleaseServer } from '../support/releaseServer';
import { setUpTestServer } from '../support/serverFixture';
import { pullRecords } from '../support/syncRequests';
import { createTestEnvironment } from '../support/testDatabase';
import { createDevice } from '../sync/device';

const original = await setUpTestServer();
const target = await createTestEnvironment();
const backupDirectory = await mkdtemp(join(tmpdir(), 'aydede-backup-'));

/** Runs the first shell block under `heading` in the operator's manual. */
async function runDocumentedCommands(heading, environment) {
  const manual = await readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');
  const [, commands] = manual.slice(manual.indexOf(heading)).match(/```sh\n(.*?)```/s);
  await promisify(exec)(`set -e\n${commands}`, {
    cwd: backupDirectory,
    env: { ...process.env, ...environment },
  });
}

async function logDiaper(device, id) {
  await device.saveEvent({ id, type: 'diaper', startAt: new Date().toISOString() });
  await device.sync();
}

const { owner, baby } = await original.createFamily();
const device = await createDevice(owner, baby);
const photo = getSuccessBody(await uploadPhoto(owner, baby));
await logDiaper(device, 'before-backup');
await runDocumentedCommands('### Back up', original.environment);
await logDiaper(device, 'after-backup');
await runDocumentedCommands('### Restore', target.environment);
const restored = await startReleaseServer({
  ...target.environment,
  SECRET_KEY: original.environment.SECRET_KEY,
});
owner.api = createApiClient(restored.url, owner.session.token);

afterAll(async () => {
  await restored.stop();
  await Promise.all([target.deleteEnvironment(), rm(backupDirectory, { recursive: true })]);
});

it('serves the backed-up records to an existing session', async () => {
  expect(await pullRecords(owner.api, baby)).toContainEqual(
    expect.objectContaining({ id: 'before-backup' }),
  );
});

it('serves the backed-up photos', async () => {
  const restoredImage = await downloadImage(photo.url.replace(original.url, restored.url));
  expect(restoredImage).toEqual(await downloadImage(photo.url));
});

it('gets records newer than the backup back from a phone', async () => {
  await device.sync();
  expect((await pullRecords(owner.api, baby)).map(({ id }) => id)).toEqual([
    'before-backup',
    'after-backup',
  ]);
});
