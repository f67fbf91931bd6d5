import { findMatchingBaby } from '@aydede/core/importing';
import { describe, expect, it } from 'vitest';
import { syncBaby } from '@/data/sync/syncBaby';
import { createFile } from '../../core/importing/__tests__/support';
import { getSuccessBody } from '../support/apiClient';
import { setUpTestServer } from '../support/serverFixture';
import { createDevice } from '../sync/device';
import { importFile } from './importFile';

const server = await setUpTestServer();

const startAt = '2026-03-14T10:00:05.250Z';
const endAt = '2026-03-14T10:20:00.000Z';

async function createAccountWithTwins() {
  const user = await server.createUser();
  const ada = await server.createBaby(user, { name: 'Ada' });
  const can = await server.createBaby(user, { name: '=Can', sex: 'm', timeZone: 'Europe/Berlin' });
  await server.seedRecords(user, ada, 'careEvent', [
    { id: '-nap', type: 'sleep_nap', startAt, endAt, note: '=1+1, "çok"\n-iyi' },
    { type: 'breast', startAt, endAt, side: 'L', segments: [{ side: 'L', startAt, endAt }] },
  ]);
  await server.seedRecords(user, can, 'careEvent', [
    { type: 'bottle', startAt, amountMl: 120, milk: 'formula' },
  ]);
  await server.seedRecords(user, ada, 'measurement', [{ date: '2026-03-14', weightKg: 6.6 }]);
  await server.seedRecords(user, can, 'allergy', [{ substance: 'Egg', severity: 'severe' }]);
  return user;
}

async function downloadExport(user, path) {
  const body = getSuccessBody(await user.api.get(path));
  return createFile(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Imports `file` on a new device of `user`, creating each baby that has no match. */
async function importIntoAccount(user, file) {
  const { store } = await createDevice(user, null);
  const sendRequest = async (request) => getSuccessBody(await user.api.post('/sync', request));
  async function syncBabies() {
    const { babies } = getSuccessBody(await user.api.get('/babies'));
    for (const { id } of babies) await syncBaby(store, sendRequest, id);
    return babies;
  }
  const babies = await syncBabies();
  const result = await importFile(
    store,
    file,
    (child, children) =>
      findMatchingBaby(child, children, babies) ?? server.createBaby(user, child.profile),
  );
  await syncBabies();
  return result;
}

/** Lists the records of `arrayNames` with their baby's profile, without account-specific fields. */
async function listPortableRecords(user, arrayNames) {
  const document = getSuccessBody(await user.api.get('/me/export'));
  return arrayNames
    .flatMap((arrayName) => document[arrayName])
    .map(({ babyId, authorId, updatedAt, source, ...record }) => {
      const { name, birthDate, sex, timeZone } = document.babies.find(({ id }) => id === babyId);
      return { ...record, baby: { name, birthDate, sex, timeZone } };
    })
    .sort((first, second) => first.id.localeCompare(second.id));
}

describe.each([
  ['JSON', '/me/export', ['events', 'measurements', 'allergies']],
  ['CSV', '/me/export/care-log', ['events']],
])('our %s export', (_, path, arrayNames) => {
  it('gives a new account the same records under the same babies', async () => {
    const [user, newUser] = [await createAccountWithTwins(), await server.createUser()];
    await importIntoAccount(newUser, await downloadExport(user, path));
    expect(await listPortableRecords(newUser, arrayNames)).toEqual(
      await listPortableRecords(user, arrayNames),
    );
  });

  it('adds no baby or record when imported twice', async () => {
    const file = await downloadExport(await createAccountWithTwins(), path);
    const newUser = await server.createUser();
    await importIntoAccount(newUser, file);
    expect((await importIntoAccount(newUser, file)).addedCount).toBe(0);
    expect((await newUser.api.get('/babies')).body.babies).toHaveLength(2);
  });

  it('adds nothing to the account that made it', async () => {
    const user = await createAccountWithTwins();
    expect((await importIntoAccount(user, await downloadExport(user, path))).addedCount).toBe(0);
  });

  it('skips a sleep that was running during the export', async () => {
    const { owner, baby } = await server.createFamily();
    await server.seedRecords(owner, baby, 'careEvent', [
      { type: 'sleep_nap', startAt },
      { type: 'diaper', startAt },
    ]);
    const file = await downloadExport(owner, path);
    expect(await importIntoAccount(await server.createUser(), file)).toMatchObject({
      addedCount: 1,
      skippedRows: [{ reason: 'unfinished' }],
    });
  });
});
