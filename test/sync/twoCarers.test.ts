import { MINUTE_MS, toInstant } from '@aydede/core/time';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/serverFixture';
import { createDevice, syncDevices } from './device';

const server = await setUpTestServer();

const getInstant = (time) => `2026-01-10T${time}:00.000Z`;

async function createDevicePair(ownerSkewMs = 0) {
  const { owner, carer, baby } = await server.createFamily();
  const { getNowMs } = server.context;
  return [
    await createDevice(owner, baby, () => getNowMs() + ownerSkewMs),
    await createDevice(carer, baby, getNowMs),
  ];
}

it('keeps an edit made a minute after an entry from a phone that is 3 minutes fast', async () => {
  const [fastDevice, accurateDevice] = await createDevicePair(3 * MINUTE_MS);
  await fastDevice.saveEvent({
    id: 'diaper',
    type: 'diaper',
    diaper: 'wet',
    startAt: toInstant(fastDevice.getNowMs()),
  });
  await fastDevice.sync({ fault: 'lostReply' });
  await accurateDevice.sync();
  server.clock.offsetMs = MINUTE_MS;
  await accurateDevice.saveEvent({ ...(await accurateDevice.listEvents())[0], diaper: 'dirty' });
  await syncDevices([accurateDevice, fastDevice]);
  expect(await fastDevice.listEvents()).toMatchObject([{ diaper: 'dirty' }]);
});

it('orders offline edits by real time when one clock is an hour slow', async () => {
  const [slowDevice, accurateDevice] = await createDevicePair(-60 * MINUTE_MS);
  const event = { id: 'diaper', type: 'diaper', startAt: getInstant('10:00') };
  await syncDevices([slowDevice, accurateDevice]);
  await slowDevice.restart();
  await accurateDevice.saveEvent({ ...event, note: 'earlier' });
  server.clock.offsetMs = MINUTE_MS;
  await slowDevice.saveEvent({ ...event, note: 'later' });
  await syncDevices([slowDevice, accurateDevice]);
  expect(await accurateDevice.listEvents()).toMatchObject([{ note: 'later' }]);
});

it('shows one open sleep on both phones after both started it offline', async () => {
  const devices = await createDevicePair();
  await devices[0].saveEvent({ id: 'first', type: 'sleep_nap', startAt: getInstant('13:00') });
  await devices[1].saveEvent({ id: 'second', type: 'sleep_nap', startAt: getInstant('13:02') });
  await devices[0].sync({ fault: 'lostReply' });
  await syncDevices(devices.toReversed());
  for (const device of devices) {
    expect((await device.listEvents()).map(({ startAt, endAt }) => [startAt, endAt])).toEqual([
      [getInstant('13:00'), undefined],
    ]);
  }
});

it('sends an edit that was made while its record was in flight', async () => {
  const [device, otherDevice] = await createDevicePair();
  const event = { id: 'diaper', type: 'diaper', diaper: 'wet', startAt: getInstant('10:00') };
  await device.saveEvent(event);
  await device.sync({ onInFlight: () => device.saveEvent({ ...event, diaper: 'both' }) });
  await otherDevice.sync();
  expect(await otherDevice.listEvents()).toMatchObject([{ diaper: 'both' }]);
});

it('keeps a sleep type that differs from the default for its time', async () => {
  const devices = await createDevicePair();
  await devices[0].saveEvent({
    id: 'morning',
    type: 'sleep_night',
    startAt: '2026-01-10T06:10:00+03:00',
    endAt: '2026-01-10T07:30:00+03:00',
  });
  await devices[0].saveEvent({
    id: 'evening',
    type: 'sleep_nap',
    startAt: '2026-01-10T18:10:00+03:00',
  });
  await syncDevices(devices);
  expect((await devices[1].listEvents()).map(({ type }) => type)).toEqual([
    'sleep_night',
    'sleep_nap',
  ]);
});

it("does not delete the co-carer's sleep with an offline delete of a mistaken start", async () => {
  const devices = await createDevicePair();
  await devices[0].saveEvent({ id: 'mistake', type: 'sleep_nap', startAt: getInstant('13:00') });
  await devices[0].sync();
  await devices[1].saveEvent({ id: 'actual', type: 'sleep_nap', startAt: getInstant('13:20') });
  await devices[1].sync();
  const [{ babyId, id }] = await devices[0].listEvents();
  await devices[0].store.writer.deleteRecords(babyId, [{ kind: 'careEvent', id }]);
  await syncDevices(devices);
  expect(await devices[0].listEvents()).toMatchObject([{ mergedIds: ['actual'] }]);
});
