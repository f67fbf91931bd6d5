import { createEmail } from '../../support/testServer';
import { getButton, getInput, getText, signInByEmail, tapButton, tapTab } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function openSharing(page) {
  await tapTab(page, 'More');
  await tapButton(page, /^Sharing/);
}

async function enterInviteCode(page, code) {
  await tapButton(page, /^I have an invite code/);
  await getInput(page, 'Invite code').fill(code);
  await tapButton(page, 'Join');
}

test('an invite admits a second user and refuses a third', async ({ openPhone, server }) => {
  const owner = await server.createUser();
  await server.createBaby(owner);
  const ownerPage = await openPhone({ user: owner });
  await openSharing(ownerPage);
  await tapButton(ownerPage, 'Create an invite code');
  const code = await ownerPage.getByTestId('invite-code').innerText();

  const secondPage = await openPhone({ user: await server.createUser({ displayName: 'Mert' }) });
  await enterInviteCode(secondPage, code.toLowerCase());
  await expect(getButton(secondPage, /^Defne, /)).toBeVisible();
  await expect(getText(ownerPage, 'Mert')).toBeVisible();

  const thirdPage = await openPhone({ user: await server.createUser() });
  await enterInviteCode(thirdPage, code);
  await expect(getText(thirdPage, 'That code is wrong, used or expired.')).toBeVisible();
});

test('an invite link opened before sign-in fills in the code afterwards', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ path: '/invite/ABCD2345' });
  await signInByEmail(page, server, createEmail());
  await expect(getInput(page, 'Invite code')).toHaveValue('ABCD2345');
});

test('an invite link opens the Join screen for a signed-in user', async ({ openPhone, server }) => {
  const page = await openPhone({ path: '/invite/ABCD2345', user: await server.createUser() });
  await expect(getInput(page, 'Invite code')).toHaveValue('ABCD2345');
});

test("the baby leaves a removed carer's phone, even from an open editor", async ({
  openPhone,
  server,
}) => {
  const { owner, carer } = await server.createFamily();
  const carerPage = await openPhone({ user: carer });
  await tapButton(carerPage, 'Add');
  const ownerPage = await openPhone({ user: owner });
  await openSharing(ownerPage);
  await tapButton(ownerPage, 'Remove');
  await tapButton(ownerPage, 'Remove access');
  await expect(getText(carerPage, 'Tell us about your baby')).toBeVisible();
});

test('a carer leaves the journal', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).carer });
  await openSharing(page);
  await tapButton(page, 'Leave');
  await tapButton(page, 'Leave the journal');
  await expect(getText(page, 'Tell us about your baby')).toBeVisible();
});
