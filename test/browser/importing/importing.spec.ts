import { createFile, createHuckleberryFile } from '../../../core/importing/__tests__/support';
import { getInput, getInstant, getText, tapButton, tapTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { SCREEN_VARIANTS } from '../support/screenAudit';
import { chooseFiles, openImportFromSettings } from './importActions';

const [{ strings }] = SCREEN_VARIANTS;

const getDate = (dayOffset) => getInstant('12:00', dayOffset).slice(0, 10);
const EXPORT_FILE = createHuckleberryFile(
  `Sleep,${getDate(-3)} 20:00,${getDate(-2)} 03:40`,
  `Diaper,${getDate(-2)} 03:45,,,,,Pee`,
);

async function previewExport(page) {
  await chooseFiles(page, 'Choose files', [EXPORT_FILE]);
  await tapButton(page, 'Continue');
}

async function importFromSettings(page) {
  await openImportFromSettings(page, strings);
  await previewExport(page);
  await tapButton(page, 'Import 2 records');
  await getText(page, '2 records were added').waitFor();
}

test('an import reaches Trends and the co-carer', async ({ openPhone, server }) => {
  const { owner, carer } = await server.createFamily();
  const [ownerPage, carerPage] = [
    await openPhone({ user: owner }),
    await openPhone({ user: carer }),
  ];
  await tapTab(carerPage, 'Trends');
  await importFromSettings(ownerPage);
  await tapButton(ownerPage, 'See Trends');
  await expect(getText(ownerPage, '7h40')).toBeVisible();
  await expect(getText(carerPage, '7h40')).toBeVisible();
});

test('a second import of the same file has nothing to add', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await importFromSettings(page);
  await tapButton(page, 'See Trends');
  await openImportFromSettings(page, strings);
  await previewExport(page);
  await expect(getText(page, 'Nothing new to add')).toBeVisible();
  await expect(getText(page, '2 records are already in Aydede')).toBeVisible();
});

test('the last import can be undone after a restart', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  await importFromSettings(page);
  await page.reload();
  await openImportFromSettings(page, strings);
  await tapButton(page, 'Undo this import');
  await tapButton(page, 'Remove the records');
  async function countTombstones() {
    const { body } = await owner.api.post('/sync', { babyId: baby.id, cursor: 0 });
    return body.changes.filter(({ record }) => record.deleted).length;
  }
  await expect.poll(countTombstones).toBe(2);
});

test('our own export creates its babies in a new account', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  const twin = await server.createBaby(owner, { name: 'Can', sex: 'm' });
  for (const child of [baby, twin]) {
    const diaper = { type: 'diaper', startAt: getInstant('10:00', -1), note: child.name };
    await server.seedRecords(owner, child, 'careEvent', [diaper]);
  }
  const { body: accountExport } = await owner.api.get('/me/export');
  const newUser = await server.createUser();
  const page = await openPhone({ user: newUser });
  await tapButton(page, /^Import from another app/);
  await chooseFiles(page, 'Choose files', [createFile(JSON.stringify(accountExport))]);
  for (const { name } of accountExport.babies) {
    await expect(getInput(page, 'Name')).toHaveValue(name);
    await tapButton(page, 'Continue');
  }
  await tapButton(page, 'Import 2 records');
  await expect(getText(page, '2 records were added')).toBeVisible();
  const { body } = await newUser.api.get('/babies');
  expect(body.babies.map(({ name }) => name).sort()).toEqual(['Can', 'Defne']);
});
