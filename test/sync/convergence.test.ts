import { isOpenSleep } from '@aydede/core/sync';
import { MINUTE_MS, toInstant } from '@aydede/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/serverFixture';
import { pullRecords } from '../support/syncRequests';
import { createDevice, syncDevices } from './device';

const server = await setUpTestServer();

const ACTIONS = [
  'logDiaper',
  'toggleSleep',
  'toggleSleep',
  'editNote',
  'deleteDiaper',
  'sync',
  'sync',
  'syncWhileEditing',
  'replay',
  'restart',
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(...ACTIONS),
  fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostReply', 'crashBeforeCursor'),
  targetIndex: fc.nat(50),
  elapsedMinutes: fc.nat(20),
});
const skewArbitrary = fc.array(fc.integer({ min: -90, max: 90 }), { minLength: 3, maxLength: 3 });

const sortById = (records) =>
  records.toSorted((first, second) => first.id.localeCompare(second.id));

/** `savedIds` tracks the records that were saved and never deleted. */
async function runStep(device, { action, fault, targetIndex }, { id, instant, savedIds }) {
  const events = sortById(await device.listEvents());
  const target = events[targetIndex % events.length];
  const openSleep = events.find(isOpenSleep);
  const editNote = async () => target && device.saveEvent({ ...target, note: `note ${id}` });

  if (action === 'toggleSleep' && openSleep) {
    await device.saveEvent({
      ...openSleep,
      endAt: instant > openSleep.startAt ? instant : openSleep.startAt,
    });
  } else if (action === 'toggleSleep' || action === 'logDiaper') {
    await device.saveEvent({
      id,
      type: action === 'logDiaper' ? 'diaper' : 'sleep_nap',
      startAt: instant,
    });
    savedIds.add(id);
  } else if (action === 'deleteDiaper' && target?.type === 'diaper') {
    await device.store.writer.deleteRecords(target.babyId, [{ kind: 'careEvent', id: target.id }]);
    savedIds.delete(target.id);
  }
  if (action === 'editNote') await editNote();
  if (action === 'sync') await device.sync({ fault });
  if (action === 'syncWhileEditing') await device.sync({ fault, onInFlight: editNote });
  if (action === 'replay') await device.replayRequest(targetIndex);
  if (action === 'restart') await device.restart();
}

async function checkConvergence(skewMinutes, steps) {
  const { owner, carer, baby } = await server.createFamily();
  const devices = await Promise.all(
    [owner, carer, owner].map((user, index) =>
      createDevice(user, baby, () => Date.now() + skewMinutes[index] * MINUTE_MS),
    ),
  );
  const savedIds = new Set();
  let scenarioMs = Date.UTC(2026, 0, 10);
  for (const [index, step] of steps.entries()) {
    scenarioMs += step.elapsedMinutes * MINUTE_MS;
    const instant = toInstant(scenarioMs + skewMinutes[step.deviceIndex] * MINUTE_MS);
    await runStep(devices[step.deviceIndex], step, { id: `event-${index}`, instant, savedIds });
  }
  await syncDevices(devices);

  const serverRecords = sortById(await pullRecords(owner.api, baby));
  for (const device of devices) {
    expect(sortById(await device.listEvents())).toEqual(serverRecords);
    expect(await device.store.outbox.countUnsynced()).toEqual({
      pendingCount: 0,
      rejectedCount: 0,
    });
  }
  const survivingIds = serverRecords.flatMap((record) => [record.id, ...(record.mergedIds ?? [])]);
  expect([...savedIds].filter((id) => !survivingIds.includes(id))).toEqual([]);
  expect(serverRecords.filter(isOpenSleep).length).toBeLessThanOrEqual(1);
}

it('converges on three devices under lost messages, replays, restarts and clock skew', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(skewArbitrary, stepsArbitrary, checkConvergence), {
    seed: 20260110,
    numRuns: 40,
    endOnFailure: true,
  });
}, 180_000);
