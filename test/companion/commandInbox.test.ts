import { beforeEach, expect, it, vi } from 'vitest';
import { readAcknowledgedIds } from '@/data/companion/commandInbox';
import { BABY, createPhone, getInstant, getTimeMs, USER_ID } from './phoneFixture';

const sender = { userId: USER_ID, babyId: BABY.id };
const timer = { id: 'start', startMs: getTimeMs(0), originMs: getTimeMs(0) };
const start = { ...sender, id: 'start', type: 'startSleep', atMs: getTimeMs(0) };
const stop = { ...sender, id: 'stop', type: 'stopSleep', atMs: getTimeMs(45), timer };
const diaper = { ...sender, id: 'diaper', type: 'logDiaper', diaper: 'wet', atMs: getTimeMs(50) };

let phone;
beforeEach(async () => {
  phone = await createPhone();
});

const sendCommands = (...commands) => phone.receiveBatch({ commands });
const deleteEvent = (id) => phone.store.writer.deleteRecords(BABY.id, [{ kind: 'careEvent', id }]);
const listAcknowledgedIds = () => readAcknowledgedIds(phone.store);

it('stores one whole sleep when the stop arrives before the start', async () => {
  await sendCommands(stop);
  await sendCommands(start);
  expect(await phone.listEvents()).toMatchObject([
    { startAt: getInstant(0), endAt: getInstant(45) },
  ]);
});

it('does not restore deleted events when their commands are repeated', async () => {
  await sendCommands(start, stop, diaper);
  await deleteEvent('start');
  await deleteEvent('diaper');
  await sendCommands(start, stop, diaper);
  expect(await phone.listEvents()).toEqual([]);
});

it('does not restore a deleted event whose acknowledgement was never stored', async () => {
  vi.spyOn(phone.store.documents, 'setDocument').mockRejectedValueOnce(new Error('disk full'));
  await expect(sendCommands(diaper)).rejects.toThrow('disk full');
  await deleteEvent('diaper');
  await sendCommands(diaper);
  expect(await phone.listEvents()).toEqual([]);
});

it('does not restore a deleted timer when its stop arrives', async () => {
  await sendCommands(start);
  await deleteEvent('start');
  await sendCommands(stop);
  expect(await phone.listEvents()).toEqual([]);
});

it('does not apply a repeated start that was a no-op the first time', async () => {
  const sleep = { id: 'other', type: 'sleep_nap', startAt: getInstant(-5) };
  await phone.store.writer.saveRecord(BABY.id, 'careEvent', sleep);
  await sendCommands(start);
  await deleteEvent('other');
  await sendCommands(start);
  expect(await phone.listEvents()).toEqual([]);
});

it('does not acknowledge a command whose event could not be stored', async () => {
  vi.spyOn(phone.store.writer, 'saveRecord').mockRejectedValueOnce(new Error('disk full'));
  await expect(sendCommands(diaper)).rejects.toThrow('disk full');
  expect(await listAcknowledgedIds()).toEqual([]);
});

it("neither stores nor acknowledges another account's command", async () => {
  await sendCommands({ ...diaper, userId: 'user-2' });
  expect(await phone.listEvents()).toEqual([]);
  expect(await listAcknowledgedIds()).toEqual([]);
});

it('discards a command for a baby that the account no longer has', async () => {
  await sendCommands({ ...diaper, babyId: 'baby-2' });
  expect(await phone.store.outbox.countUnsynced()).toMatchObject({ pendingCount: 0 });
  expect(await listAcknowledgedIds()).toEqual(['diaper']);
});

it('applies the valid commands of a batch that has invalid ones', async () => {
  await sendCommands({ ...start, atMs: 0 }, { ...stop, type: 'unknown' }, null, diaper);
  expect(await listAcknowledgedIds()).toEqual(['diaper']);
});

it('applies a batch once when it arrives twice concurrently', async () => {
  await Promise.all([sendCommands(start, diaper), sendCommands(start, diaper)]);
  expect(await listAcknowledgedIds()).toEqual(['start', 'diaper']);
});
