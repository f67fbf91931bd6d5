import { pullRecords } from '../../support/syncRequests';
import {
  getButton,
  getInput,
  getInstant,
  getText,
  getTimelineRows,
  getTimeMs,
  pickDateTime,
  tapButton,
  tapOption,
  tapTab,
} from '../support/actions';
import { test as base, expect } from '../support/fixtures';

const test = base.extend({
  async openHome({ openPhone, server }, provide) {
    await provide(async (time, events = [], options = {}) => {
      const { owner, carer, baby } = await server.createFamily();
      await server.seedRecords(owner, baby, 'careEvent', events);
      const page = await openPhone({ user: owner, nowMs: getTimeMs(time), ...options });
      if (events.length > 0) await getTimelineRows(page).first().waitFor();
      return { page, carer, listSaved: () => pullRecords(owner.api, baby) };
    });
  },
});

async function enterFeed(page, startTime, endTime) {
  await tapButton(page, 'Add');
  await tapTab(page, 'Breast');
  await pickDateTime(page, 'Started', startTime);
  await pickDateTime(page, 'Ended', endTime);
}

test('a bottle with the last amount takes two taps', async ({ openHome }) => {
  const { page } = await openHome('15:00', [
    { type: 'bottle', amountMl: 120, milk: 'breast', startAt: getInstant('11:00') },
  ]);
  await tapButton(page, 'Add');
  await tapButton(page, 'Save');
  await expect(getTimelineRows(page)).toHaveText([/breast milk120 ml15:0/, /11:00/]);
});

test('a feed added afterwards keeps its typed end', async ({ openHome }) => {
  const { page, listSaved } = await openHome('15:00');
  await enterFeed(page, '13:10', '13:25');
  await tapButton(page, 'Save');
  await expect(getTimelineRows(page)).toHaveText([/Breast, left15 min13:10/]);
  await expect.poll(listSaved).toMatchObject([{ endAt: getInstant('13:25') }]);
});

test('a feed from 23:50 to 00:10 ends on the next day', async ({ openHome }) => {
  const { page, listSaved } = await openHome('08:00');
  await enterFeed(page, '23:50', '00:10');
  await tapButton(page, 'Save');
  await expect
    .poll(listSaved)
    .toMatchObject([{ startAt: getInstant('23:50', -1), endAt: getInstant('00:10') }]);
});

for (const [endTime, message] of [
  ['13:00', "The end can't be before the start."],
  ['16:00', "This can't be in the future."],
]) {
  test(`an end at ${endTime} for a feed at 14:00 is refused at 15:00`, async ({ openHome }) => {
    const { page } = await openHome('15:00');
    await enterFeed(page, '14:00', endTime);
    await tapButton(page, 'Save');
    await expect(getText(page, message)).toBeInViewport();
  });
}

test('a 12-hour feed is queried and can still be saved', async ({ openHome }) => {
  const { page } = await openHome('23:55');
  await enterFeed(page, '11:30', '23:50');
  await tapButton(page, 'Save');
  await expect(getText(page, 'Did it last 12 h 20 min?')).toBeVisible();
  await tapButton(page, 'Yes, save it');
  await expect(getTimelineRows(page)).toHaveCount(1);
});

test('an overlap is named and saved', async ({ openHome }) => {
  const { page } = await openHome('23:55', [
    { type: 'breast', side: 'L', startAt: getInstant('11:30'), endAt: getInstant('23:50') },
  ]);
  await enterFeed(page, '14:00', '14:15');
  await expect(getText(page, 'This overlaps Breast, left (11:30–23:50)')).toBeVisible();
  await tapButton(page, 'Save');
  await expect(getTimelineRows(page)).toHaveCount(2);
});

test("moving a running sleep's start back adds to its timer", async ({ openHome }) => {
  const { page } = await openHome('15:00', [{ type: 'sleep_nap', startAt: getInstant('14:40') }]);
  await getTimelineRows(page).click();
  await pickDateTime(page, 'Started', '14:30');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Stop nap')).toContainText('0:30:');
});

test('a new sleep takes its type from its start time', async ({ openHome }) => {
  const { page } = await openHome('09:00');
  await tapButton(page, 'Add');
  await tapOption(page, 'Sleep');
  await pickDateTime(page, 'Started', '21:00');
  await pickDateTime(page, 'Ended', '06:30');
  await tapButton(page, 'Save');
  await expect(getTimelineRows(page)).toHaveText([/Night sleep9 h 30 min/]);
});

test('saving an event of each type without edits changes no field', async ({ openHome }) => {
  const span = {
    startAt: getInstant('10:00:17'),
    endAt: getInstant('10:20:43'),
    note: 'unchanged',
  };
  const events = [
    { ...span, type: 'sleep_night' },
    { ...span, type: 'sleep_nap' },
    { ...span, type: 'breast', side: 'R' },
    { ...span, type: 'bottle', amountMl: 90, milk: 'formula' },
    { ...span, type: 'solid', food: 'Yoğurt' },
    { ...span, type: 'diaper', diaper: 'both' },
    { ...span, type: 'pump', amountMl: 60, side: 'both' },
  ];
  const { page, listSaved } = await openHome('15:00', events);
  const expected = await listSaved();
  await tapButton(page, 'See all records');
  await expect(getTimelineRows(page)).toHaveCount(events.length);
  for (const index of events.keys()) {
    await getTimelineRows(page).nth(index).click();
    await tapButton(page, 'Save');
    await getButton(page, 'Previous day').waitFor();
  }
  expect(await listSaved()).toEqual(expected);
});

test('an invalid amount stays on a keyboard-sized screen with its message', async ({
  openHome,
}) => {
  const { page } = await openHome('15:00', [], { width: 320 });
  await tapButton(page, 'Add');
  await page.setViewportSize({ width: 320, height: 300 });
  await getInput(page, 'Amount').fill('9000');
  await tapButton(page, 'Save');
  await expect(getText(page, "Can't be more than 2000.")).toBeInViewport();
  await expect(getInput(page, 'Amount')).toHaveValue('9000');
});

test('a deleted event comes back with Undo', async ({ openHome }) => {
  const { page } = await openHome('15:00', [
    { type: 'diaper', diaper: 'dirty', startAt: getInstant('10:00') },
  ]);
  await getTimelineRows(page).click();
  await tapButton(page, 'Delete');
  await getText(page, 'Nothing logged yet').waitFor();
  await tapButton(page, 'Undo');
  await expect(getTimelineRows(page)).toHaveText([/Dirty diaper/]);
});

test('going back with a typed note asks first', async ({ openHome }) => {
  const { page } = await openHome('15:00');
  await tapButton(page, 'Add');
  await getInput(page, 'Note').fill('spat up');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(getInput(page, 'Note')).toHaveValue('spat up');
});

test("saving a note keeps the co-carer's stop made while the editor was open", async ({
  openHome,
  openPhone,
}) => {
  const { page, carer, listSaved } = await openHome('15:00', [
    { type: 'sleep_nap', startAt: getInstant('14:00') },
  ]);
  await getTimelineRows(page).click();
  await getInput(page, 'Note').fill('in the pram');
  await tapButton(await openPhone({ user: carer, nowMs: getTimeMs('15:00') }), 'Stop nap');
  await tapButton(page, 'Save');
  await expect.poll(listSaved).toMatchObject([{ note: 'in the pram', endAt: expect.any(String) }]);
});
