import { getButton, getInput, getText, tapButton, tapOption } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator, openSettings } from './actions';

const getProfile = async (user) => (await user.api.get('/me')).body;

test('the display name can be changed before adding a baby', async ({ openPhone, server }) => {
  const user = await server.createUser();
  const page = await openPhone({ user });
  await tapButton(page, /^Settings,/);
  await tapButton(page, 'Display name, Elif');
  await getInput(page, 'Display name').fill(' Işıl ');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Display name, Işıl')).toBeVisible();
  expect((await getProfile(user)).displayName).toBe('Işıl');
});

test('a language change applies at once and reaches the server', async ({ openPhone, server }) => {
  const user = await server.createUser();
  const page = await openPhone({ user });
  await tapButton(page, /^Settings,/);
  await tapButton(page, 'Language, English');
  await tapOption(page, 'Türkçe');
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect.poll(() => getProfile(user)).toMatchObject({ language: 'tr' });
});

test("the account follows the phone's time zone", async ({ openPhone, server }) => {
  const user = await server.createUser();
  await openPhone({ user, timeZone: 'Europe/Berlin' });
  await expect.poll(() => getProfile(user)).toMatchObject({ timeZone: 'Europe/Berlin' });
});

test.describe('with a passkey', () => {
  let page;

  test.beforeEach(async ({ openPhone, server }) => {
    page = await openPhone({ user: (await server.createFamily()).owner });
    await addVirtualAuthenticator(page);
    await openSettings(page);
    await tapButton(page, /^Passkeys,/);
    await tapButton(page, 'Add a passkey');
    await getText(page, /^Added: /).waitFor();
  });

  async function signInAgain() {
    await tapButton(page, 'Back');
    await tapButton(page, 'Sign out');
    await tapButton(page, 'Use a passkey');
  }

  test('signing in needs no address', async () => {
    await signInAgain();
    await expect(page.getByTestId('quick-sleep')).toBeVisible();
  });

  test('signing in fails after its removal', async () => {
    await tapButton(page, /^Remove passkey/);
    await tapButton(page, 'Remove');
    await expect(getText(page, /^Added: /)).toHaveCount(0);
    await signInAgain();
    await expect(getText(page, 'Sign in with a code instead.')).toBeVisible();
  });
});
