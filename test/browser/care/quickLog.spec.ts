import { pullRecords } from '../../support/syncRequests';
import {
  getButton,
  getInstant,
  getTimelineRows,
  getTimeMs,
  tapButton,
  tapOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a one-minute sleep at 20:30 is logged as a night sleep', async ({ openPhone, server }) => {
  const page = await openPhone({
    user: (await server.createFamily()).owner,
    nowMs: getTimeMs('20:30'),
  });
  await tapButton(page, /^Start night sleep/);
  await getButton(page, 'Stop night sleep').waitFor();
  await page.clock.fastForward('01:00');
  await tapButton(page, 'Stop night sleep');
  await expect(getTimelineRows(page)).toHaveText([/Night sleep1 min20:30/]);
});

test('the sleep button offers a nap at 14:00', async ({ openPhone, server }) => {
  const page = await openPhone({
    user: (await server.createFamily()).owner,
    nowMs: getTimeMs('14:00'),
  });
  await expect(page.getByTestId('quick-sleep')).toContainText('Start nap');
});

test('Undo after Stop continues the same timer', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  await server.seedRecords(owner, baby, 'careEvent', [
    { type: 'sleep_nap', startAt: getInstant('13:30') },
  ]);
  const page = await openPhone({ user: owner, nowMs: getTimeMs('14:00') });
  await tapButton(page, 'Stop nap');
  await expect.poll(async () => (await pullRecords(owner.api, baby))[0].endAt).toBeTruthy();
  await tapButton(page, 'Undo');
  await expect
    .poll(async () =>
      (await pullRecords(owner.api, baby)).map(({ startAt, endAt }) => [startAt, endAt]),
    )
    .toEqual([[getInstant('13:30'), undefined]]);
});

test('a feed with a switch and a pause is one record with a time per side', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({
    user: (await server.createFamily()).owner,
    nowMs: getTimeMs('10:00'),
  });
  await tapButton(page, /^Breast milk/);
  await page.clock.fastForward('10:00');
  await tapButton(page, 'Pause');
  await page.clock.fastForward('02:00');
  await tapOption(page, 'Right');
  await page.clock.fastForward('05:00');
  await tapButton(page, 'Stop feed');
  await expect(getTimelineRows(page)).toHaveText([/left 10 min, right 5 min/]);
});

test('the strip changes the diaper that was just logged', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await tapButton(page, /^Diaper/);
  await tapOption(page, 'Both');
  await expect(getTimelineRows(page)).toHaveText([/Wet and dirty diaper/]);
});

test('the strip undoes the diaper that was just logged', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await tapButton(page, /^Diaper/);
  await getTimelineRows(page).waitFor();
  await tapButton(page, 'Undo');
  await expect(getTimelineRows(page)).toHaveCount(0);
});

test("stopping one twin's sleep leaves the other's running and in view", async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await server.createFamily();
  const twin = await server.createBaby(owner, { name: 'Deniz' });
  const page = await openPhone({ user: owner, nowMs: getTimeMs('14:00') });
  await tapButton(page, /^Start nap/);
  await tapButton(page, /^Defne, /);
  await tapOption(page, 'Deniz');
  await tapButton(page, /^Start nap/);
  await getButton(page, 'Stop nap').waitFor();
  await tapButton(page, 'Defne · Nap');
  await tapButton(page, 'Stop nap');
  await expect(getButton(page, 'Deniz · Nap')).toBeVisible();
  const listEndedFlags = async (child) =>
    (await pullRecords(owner.api, child)).map(({ endAt }) => Boolean(endAt));
  await expect.poll(() => Promise.all([baby, twin].map(listEndedFlags))).toEqual([[true], [false]]);
});

test("a carer in New York sees the log in the baby's time zone", async ({ openPhone, server }) => {
  const { owner, carer, baby } = await server.createFamily();
  await server.seedRecords(owner, baby, 'careEvent', [
    { type: 'diaper', diaper: 'wet', startAt: getInstant('01:30') },
    { type: 'sleep_night', startAt: getInstant('20:30'), endAt: getInstant('21:30') },
  ]);
  const page = await openPhone({
    user: carer,
    timeZone: 'America/New_York',
    nowMs: getTimeMs('22:00'),
  });
  await expect(getTimelineRows(page)).toHaveText([/Night sleep1 h · by Elif20:30/, /01:30/]);
  await expect(page.getByTestId('quick-sleep')).toContainText('Start night sleep');
});
