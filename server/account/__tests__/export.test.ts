import { MINUTE_MS, toInstant } from '@aydede/core/time';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { readRecordBatches } from '../recordBatches';

const server = await setUpTestServer();
const START_MS = Date.parse('2026-01-10T09:00:00Z');

const createDiaper = (minute, fields) => ({
  type: 'diaper',
  diaper: 'wet',
  startAt: toInstant(START_MS + minute * MINUTE_MS),
  ...fields,
});
const getExport = async (user) => (await user.api.get('/me/export')).body;

async function createFamilyWithEvents(events) {
  const family = await server.createFamily();
  await server.seedRecords(family.owner, family.baby, 'careEvent', events);
  return family;
}

function editEvent({ owner, baby }, event) {
  return server.seedRecords(owner, baby, 'careEvent', [
    { ...event, updatedAt: toInstant(Date.now()) },
  ]);
}

it('names the format, its version and the user', async () => {
  const user = await server.createUser();
  expect(await getExport(user)).toMatchObject({
    format: 'aydede-export',
    version: 1,
    user: { email: user.email },
    babies: [],
    events: [],
  });
});

it('holds the records of owned and shared babies, and of no others', async () => {
  await createFamilyWithEvents([createDiaper(0, { note: 'another family' })]);
  const { carer, baby } = await createFamilyWithEvents([createDiaper(0, { note: '"ş"\n😀' })]);
  const ownBaby = await server.createBaby(carer, { name: 'Can' });
  await server.seedRecords(carer, ownBaby, 'measurement', [{ date: '2026-01-10', weightKg: 7.3 }]);
  expect(await getExport(carer)).toMatchObject({
    babies: [{ name: 'Defne' }, { name: 'Can' }],
    events: [{ babyId: baby.id, note: '"ş"\n😀' }],
    measurements: [{ babyId: ownBaby.id, weightKg: 7.3 }],
  });
});

it("omits the co-carer's email address", async () => {
  const { owner, carer } = await server.createFamily();
  expect(JSON.stringify(await getExport(owner))).not.toContain(carer.email);
});

it('omits deleted records', async () => {
  const family = await createFamilyWithEvents([createDiaper(0, { id: 'diaper' })]);
  await editEvent(family, { id: 'diaper', deleted: true });
  expect((await getExport(family.owner)).events).toEqual([]);
});

it('lists each event once and in order, although equal starts span batches', async () => {
  const diapers = Array.from({ length: 2100 }, (_, index) =>
    createDiaper(index % 7, { id: `${index}` }),
  );
  const { events } = await getExport((await createFamilyWithEvents(diapers)).owner);
  expect(events.map(({ startAt }) => startAt)).toEqual(
    diapers.map(({ startAt }) => startAt).sort(),
  );
  expect(new Set(events.map(({ id }) => id)).size).toBe(diapers.length);
});

it('keeps an event that is moved earlier during the export', async () => {
  const diapers = Array.from({ length: 1001 }, (_, index) =>
    createDiaper(index, { id: `${index}` }),
  );
  const family = await createFamilyWithEvents(diapers);
  const batches = readRecordBatches(server.context, family.owner.id, family.baby.id, 'careEvent');
  await batches.next();
  await editEvent(family, createDiaper(-1, { id: '1000' }));
  const remainingEvents = [];
  for await (const batch of batches) remainingEvents.push(...batch);
  expect(remainingEvents).toMatchObject([{ id: '1000' }]);
});

it('writes the care log as CSV with a formula kept as text', async () => {
  const { owner } = await createFamilyWithEvents([createDiaper(0, { note: '=SUM(A1:A9)' })]);
  const { body } = await owner.api.get('/me/export/care-log');
  expect(Papa.parse(body, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { baby: 'Defne', time: '12:00', diaper: 'wet', note: "'=SUM(A1:A9)" },
  ]);
});

it('fails the download instead of truncating it when a record cannot be read', async () => {
  const { owner, baby } = await createFamilyWithEvents([createDiaper(0)]);
  await server.context.pool.query("update records set id = 'moved' where baby_id = $1", [baby.id]);
  await expect(owner.api.get('/me/export/care-log')).rejects.toThrow();
});
