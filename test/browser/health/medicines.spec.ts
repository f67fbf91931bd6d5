import {
  getButton,
  getInput,
  getInstant,
  getText,
  getTimelineRows,
  getTimeMs,
  pickDateTime,
  tapButton,
  tapTab,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listReminderTimes, openHealthScreen, VITAMIN } from './healthActions';

const PHONE_OPTIONS = { nowMs: getTimeMs('08:40'), permissions: ['notifications'] };

async function openCarersPhones({ server, openPhone }) {
  const { owner, carer, baby } = await server.createFamily();
  await server.seedRecords(owner, baby, 'medication', [VITAMIN]);
  const pages = [
    await openPhone({ user: owner, ...PHONE_OPTIONS }),
    await openPhone({ user: carer, ...PHONE_OPTIONS }),
  ];
  for (const page of pages) await getButton(page, 'Mark given').waitFor();
  return pages;
}

test('a new medicine gets a reminder for each dose of its course', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ user: (await server.createFamily()).owner, ...PHONE_OPTIONS });
  await openHealthScreen(page, 'Allergies and medicines');
  await tapButton(page, 'Add a medicine');
  await getInput(page, 'Medicine').fill('Iron');
  await pickDateTime(page, 'Add a time', '20:00');
  await pickDateTime(page, 'Last day', getInstant('12:00', 1).slice(0, 10));
  await tapButton(page, 'Save');
  await expect
    .poll(() => listReminderTimes(page, 'medicine'))
    .toEqual([getInstant('20:00'), getInstant('20:00', 1)]);
});

test("a given dose shows who and when, and cancels the co-carer's reminder", async ({
  server,
  openPhone,
}) => {
  const [ownerPage, carerPage] = await openCarersPhones({ server, openPhone });
  await expect.poll(() => listReminderTimes(carerPage, 'medicine')).toContain(getInstant('09:00'));
  await tapButton(ownerPage, 'Mark given');
  await expect(getText(carerPage, /^Given by Elif · Today 08:4\d$/)).toBeVisible();
  await expect
    .poll(() => listReminderTimes(carerPage, 'medicine'))
    .not.toContain(getInstant('09:00'));
});

test('a second dose for the same time warns before it is recorded', async ({
  server,
  openPhone,
}) => {
  const [ownerPage, carerPage] = await openCarersPhones({ server, openPhone });
  await tapButton(ownerPage, 'Mark given');
  await tapButton(carerPage, 'Given');
  await expect(
    carerPage.getByRole('dialog', { name: 'This dose was already given' }),
  ).toContainText('Given by Elif');
  await tapButton(carerPage, 'Cancel');
  await expect(getTimelineRows(carerPage)).toHaveCount(1);
});

test('marking a dose hours before its time asks first', async ({ server, openPhone }) => {
  const { owner, baby } = await server.createFamily();
  await server.seedRecords(owner, baby, 'medication', [{ ...VITAMIN, times: ['21:00'] }]);
  const page = await openPhone({ user: owner, ...PHONE_OPTIONS });
  await openHealthScreen(page, 'Allergies and medicines');
  await tapButton(page, 'Mark given');
  await expect(page.getByRole('dialog', { name: 'This dose is not due yet' })).toBeVisible();
});

test('doses that both carers record offline both stay visible', async ({ server, openPhone }) => {
  const pages = await openCarersPhones({ server, openPhone });
  for (const page of pages) {
    await page.context().setOffline(true);
    await tapButton(page, 'Mark given');
    await getText(page, /^Given by you/).waitFor();
  }
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) {
    await expect(getText(page, /^Given by/)).toHaveCount(2);
    await expect(getText(page, /^Recorded more than once/)).toBeVisible();
  }
});

test('38,2 °C at six weeks is on the timeline with the urgent-care banner', async ({
  server,
  openPhone,
}) => {
  const { owner } = await server.createFamily({ birthDate: getInstant('12:00', -42).slice(0, 10) });
  const page = await openPhone({ user: owner, ...PHONE_OPTIONS });
  await openHealthScreen(page, 'Temperature');
  await tapButton(page, 'Log a temperature');
  await getInput(page, 'Temperature').fill('38,2');
  await tapButton(page, 'Save');
  await getTimelineRows(page).waitFor();
  await tapButton(page, 'Back');
  await tapTab(page, 'Home');
  await expect(getTimelineRows(page)).toContainText('38.2 °C');
  await expect(page.getByRole('alert')).toContainText('112');
});
