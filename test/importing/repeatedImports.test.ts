import { addDaysToDate } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { undoLastImport } from '@/data/importing/saveImport';
import { createHuckleberryFile } from '../../core/importing/__tests__/support';
import { setUpTestServer } from '../support/serverFixture';
import { createDevice, syncDevices } from '../sync/device';
import { ignoreProgress, importFile } from './importFile';

const server = await setUpTestServer();

const ROWS = [
  'Sleep,2026-03-14 13:00,2026-03-14 14:00',
  'Sleep,2026-03-14 13:10,2026-03-14 14:05',
  'Diaper,2026-03-14 15:00,,,,,Pee',
  'Bath,2026-03-14 18:00',
];
const SHORT_EXPORT = createHuckleberryFile(...ROWS);
const LONGER_EXPORT = createHuckleberryFile('Diaper,2026-03-15 08:00,,,,,Poo', ...ROWS);

async function createDevicePair() {
  const { owner, carer, baby } = await server.createFamily();
  const createImportingDevice = async (user) => {
    const device = await createDevice(user, baby);
    return Object.assign(device, {
      baby,
      importFile: (file) => importFile(device.store, file, () => baby),
      undoImport: () => undoLastImport(device.store, ignoreProgress),
      editFirstEvent: async () =>
        device.saveEvent({ ...(await device.listEvents())[0], note: 'edited' }),
    });
  };
  return Promise.all([owner, carer].map(createImportingDevice));
}

it('adds nothing when a file is imported twice', async () => {
  const [device] = await createDevicePair();
  await device.importFile(SHORT_EXPORT);
  await device.sync();
  expect(await device.importFile(SHORT_EXPORT)).toMatchObject({
    addedCount: 0,
    plan: { existingCount: 3 },
    skippedRows: [{ rowNumber: 5, reason: 'unsupportedType', detail: 'Bath' }],
  });
});

it('adds only the new rows of a longer export', async () => {
  const [device] = await createDevicePair();
  await device.importFile(SHORT_EXPORT);
  expect((await device.importFile(LONGER_EXPORT)).plan.counts).toEqual({ diaper: 1 });
  expect(await device.listEvents()).toHaveLength(4);
});

it('counts a record once when two overlapping files go to one baby', async () => {
  const [device] = await createDevicePair();
  expect((await device.importFile([SHORT_EXPORT, LONGER_EXPORT])).addedCount).toBe(4);
});

it('adds nothing when the co-carer imports the same file', async () => {
  const [ownerDevice, carerDevice] = await createDevicePair();
  await ownerDevice.importFile(SHORT_EXPORT);
  await syncDevices([ownerDevice, carerDevice]);
  expect((await carerDevice.importFile(SHORT_EXPORT)).addedCount).toBe(0);
});

it('keeps an edit when the co-carer later imports the same file offline', async () => {
  const [ownerDevice, carerDevice] = await createDevicePair();
  await ownerDevice.importFile(SHORT_EXPORT);
  await ownerDevice.editFirstEvent();
  await ownerDevice.sync();
  await carerDevice.importFile(SHORT_EXPORT);
  await syncDevices([carerDevice, ownerDevice]);
  expect(await carerDevice.listEvents()).toMatchObject([{ note: 'edited' }, {}, {}]);
});

it('does not bring back a record that the parent deleted', async () => {
  const [device] = await createDevicePair();
  await device.importFile(SHORT_EXPORT);
  const [{ id, babyId }] = await device.listEvents();
  await device.store.writer.deleteRecords(babyId, [{ kind: 'careEvent', id }]);
  expect(await device.importFile(SHORT_EXPORT)).toMatchObject({
    addedCount: 0,
    plan: { deletedChanges: [{ record: { id } }] },
  });
});

it('undoes only the last import', async () => {
  const [device] = await createDevicePair();
  await device.importFile(SHORT_EXPORT);
  const expectedEvents = await device.listEvents();
  await device.importFile(LONGER_EXPORT);
  await device.undoImport();
  expect(await device.listEvents()).toEqual(expectedEvents);
});

it('keeps an edited record on Undo', async () => {
  const [device] = await createDevicePair();
  await device.importFile(SHORT_EXPORT);
  await device.editFirstEvent();
  await device.undoImport();
  expect(await device.listEvents()).toMatchObject([{ note: 'edited' }]);
});

it('reaches the co-carer when imported again after Undo', async () => {
  const [ownerDevice, carerDevice] = await createDevicePair();
  await ownerDevice.importFile(SHORT_EXPORT);
  await ownerDevice.sync();
  await ownerDevice.undoImport();
  await syncDevices([ownerDevice, carerDevice]);
  await ownerDevice.importFile(SHORT_EXPORT);
  await syncDevices([ownerDevice, carerDevice]);
  expect(await carerDevice.listEvents()).toHaveLength(3);
});

it('skips a row dated in the future', async () => {
  const [device] = await createDevicePair();
  const futureDate = addDaysToDate(device.baby.birthDate, 400);
  const file = createHuckleberryFile(`Diaper,${futureDate} 08:00,,,,,Poo`);
  expect(await device.importFile(file)).toMatchObject({
    addedCount: 0,
    plan: { futureRows: [{ rowNumber: 2, reason: 'inFuture' }] },
  });
});
