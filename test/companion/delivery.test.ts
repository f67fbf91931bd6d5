import { getFeedAction, getSleepAction, MAX_BATCH_SIZE } from '@aydede/core/watch';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runCareCommand } from '@/data/care/careCommands';
import {
  applySnapshot,
  enqueueCommand,
  getDisplayedBaby,
  getNextBatch,
} from '../../dev/app/companion/watchState';
import { BABY, createPhone, getTimeMs } from './phoneFixture';

const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 80 };
const BUTTONS = {
  sleep: getSleepAction,
  feed: getFeedAction,
  diaper: () => ({ type: 'logDiaper', diaper: 'wet' }),
};

const stepsArbitrary = fc.array(
  fc.oneof(
    fc.record({
      button: fc.constantFrom(...Object.keys(BUTTONS)),
      delayMinutes: fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 180 })),
    }),
    fc.record({ batchIndex: fc.nat(), isReversed: fc.boolean() }),
    fc.record({ snapshotIndex: fc.nat() }),
  ),
  { maxLength: 40, size: 'max' },
);

const listContents = async (phone) =>
  (await phone.listEvents()).map(({ updatedAt, ...content }) => content);

/**
 * Runs `steps` over a link that delivers any message sent so far, any number of times, in any
 * order. Each tap also goes through Home's code on `referencePhone`, without delay.
 */
async function runSimulation(steps) {
  const phone = await createPhone();
  const referencePhone = await createPhone();
  const snapshots = [await phone.createSnapshot(0)];
  let watch = { snapshot: snapshots[0], queue: [] };
  const batches = [getNextBatch(watch)];
  let minute = 0;

  async function deliverBatch(batch) {
    await phone.receiveBatch(batch);
    snapshots.push(await phone.createSnapshot(snapshots.length));
  }

  for (const step of steps) {
    if ('button' in step) {
      minute += step.delayMinutes;
      const action = BUTTONS[step.button](getDisplayedBaby(watch));
      const tap = { id: `tap-${minute}`, atMs: getTimeMs(minute) };
      watch = enqueueCommand(watch, { ...action, ...tap });
      batches.push(getNextBatch(watch));
      const homeAction = BUTTONS[step.button]((await referencePhone.createSnapshot(0)).baby);
      await runCareCommand(referencePhone.store, BABY, { ...homeAction, ...tap });
    } else if ('batchIndex' in step) {
      const { commands } = batches[step.batchIndex % batches.length];
      await deliverBatch({ commands: step.isReversed ? commands.toReversed() : commands });
    } else {
      const snapshot = snapshots[step.snapshotIndex % snapshots.length];
      watch = applySnapshot(watch, snapshot, getTimeMs(minute));
    }
  }

  const displayedBaby = getDisplayedBaby(watch);
  const remainingBatchCount = Math.ceil(watch.queue.length / MAX_BATCH_SIZE);
  for (let index = 0; index < remainingBatchCount; index++) {
    await deliverBatch(getNextBatch(watch));
    watch = applySnapshot(watch, snapshots.at(-1), getTimeMs(minute));
  }
  return { phone, referencePhone, displayedBaby, finalQueue: watch.queue };
}

it("late, repeated and reordered commands give the log that Home's buttons give", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { phone, referencePhone } = await runSimulation(steps);
    expect(await listContents(phone)).toEqual(await listContents(referencePhone));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('the watch shows the effect of every tap, acknowledged or not', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { referencePhone, displayedBaby } = await runSimulation(steps);
    expect(displayedBaby).toEqual((await referencePhone.createSnapshot(0)).baby);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('a queue longer than one batch is delivered whole', async () => {
  const tapCount = 2 * MAX_BATCH_SIZE + 50;
  const steps = Array(tapCount).fill({ button: 'diaper', delayMinutes: 1 });
  const { phone, finalQueue } = await runSimulation(steps);
  expect(await phone.listEvents()).toHaveLength(tapCount);
  expect(finalQueue).toEqual([]);
});
