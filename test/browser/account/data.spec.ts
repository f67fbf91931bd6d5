import { getButton, getInstant, getText, getTimelineRows, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { downloadExport, openSettings } from './actions';

async function deleteAccount(page) {
  await openSettings(page);
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete everything');
}

/** expo-sqlite keeps each database in a pooled OPFS file whose header holds the database's path. */
function hasLocalDatabase(page, user) {
  return page.evaluate(async (databaseName) => {
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const header = await (await handle.getFile()).slice(0, 512).text();
      if (header.includes(databaseName)) return true;
    }
    return false;
  }, `aydede-${user.id}.db`);
}

test('the JSON export holds the babies, events and measurements', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  const measurement = { date: getInstant('12:00', -1).slice(0, 10), weightKg: 7.3 };
  await server.seedRecords(owner, baby, 'measurement', [measurement]);
  const page = await openPhone({ user: owner });
  await page.getByTestId('quick-diaper').click();
  await openSettings(page);
  await tapButton(page, /^Export,/);
  expect(JSON.parse(await downloadExport(page, 'Export everything'))).toMatchObject({
    babies: [{ name: 'Defne' }],
    events: [{ type: 'diaper' }],
    measurements: [measurement],
  });
});

test('no export is made while it would omit an unsent record', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await page.route('**/sync', (route) => route.abort());
  await page.getByTestId('quick-diaper').click();
  await openSettings(page);
  await tapButton(page, /^Export,/);
  await tapButton(page, 'Export the care log');
  await expect(getText(page, "The export couldn't be made.")).toBeVisible();
  await page.unroute('**/sync');
  expect(await downloadExport(page, 'Export the care log')).toMatch(/^Defne,.*,diaper,/m);
});

test("deletion erases the copy on each of the user's phones", async ({ openPhone, server }) => {
  const { owner } = await server.createFamily();
  const page = await openPhone({ user: owner });
  const otherPage = await openPhone({ user: await server.createUser({ email: owner.email }) });
  await page.getByTestId('quick-diaper').click();
  await expect(getTimelineRows(otherPage)).toHaveCount(1);
  await expect(async () => expect(await hasLocalDatabase(otherPage, owner)).toBe(true)).toPass();
  await deleteAccount(page);
  for (const phone of [page, otherPage]) {
    await expect(getButton(phone, 'Send me a code')).toBeVisible();
    await expect(async () => expect(await hasLocalDatabase(phone, owner)).toBe(false)).toPass();
  }
});

test("the owner's deletion removes the baby from the co-carer's phone", async ({
  openPhone,
  server,
}) => {
  const { owner, carer } = await server.createFamily();
  const carerPage = await openPhone({ user: carer });
  await carerPage.getByTestId('quick-sleep').waitFor();
  await deleteAccount(await openPhone({ user: owner }));
  await expect(getButton(carerPage, /^Settings, Mert/)).toBeVisible();
  await expect(getText(carerPage, 'Defne')).toHaveCount(0);
});
