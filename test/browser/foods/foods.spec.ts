import { getButton, getInput, getText, tapButton, tapOption, tapTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createWeaningFamily, getVerdictCard, openFoodScreen } from './foodActions';

async function openFood(page, name) {
  await getInput(page, 'Search foods and recipes').fill(name);
  await tapButton(page, new RegExp(`^${name},`));
}

async function checkFood(page, text) {
  await getInput(page, 'Food or dish').fill(text);
  await tapButton(page, 'Check');
}

test('a rash after egg shows in the guide and in the food check', async ({ openPhone, server }) => {
  const { owner } = await createWeaningFamily(server);
  const page = await openPhone({ user: owner });
  await openFoodScreen(page, 'guide');
  await openFood(page, 'Egg');
  await tapButton(page, 'Mark as tried');
  await tapOption(page, 'Rash');
  await tapButton(page, 'Save');
  await expect(getVerdictCard(page)).toContainText(/Not yet.*Egg: rash/);
  await tapButton(page, 'Back');
  await expect(getButton(page, /^Egg, Not yet · Reaction: Rash/)).toBeVisible();
  await tapButton(page, 'Back');
  await openFoodScreen(page, 'check');
  await checkFood(page, 'egg');
  await expect(getVerdictCard(page)).toContainText(/Not yet.*Egg: rash/);
});

test('removing a trial can be undone', async ({ openPhone, server }) => {
  const { owner, baby } = await createWeaningFamily(server);
  await server.seedRecords(owner, baby, 'foodTrial', [
    { id: 'pear', foodCode: 'pear', date: baby.birthDate, reaction: 'none' },
  ]);
  const page = await openPhone({ user: owner });
  await openFoodScreen(page, 'guide');
  await openFood(page, 'Pear');
  await tapButton(page, /^Tried on/);
  await tapButton(page, 'Mark as not tried');
  await expect(getButton(page, 'Mark as tried')).toBeVisible();
  await tapButton(page, 'Undo');
  await expect(getButton(page, /^Tried on/)).toBeVisible();
});

test('recipes can be searched and read offline', async ({ openPhone, server }) => {
  const { owner } = await createWeaningFamily(server);
  const page = await openPhone({ user: owner });
  await page.getByTestId('quick-sleep').waitFor();
  await page.context().setOffline(true);
  await openFoodScreen(page, 'guide');
  await tapTab(page, 'Recipes');
  await openFood(page, 'Salmon cakes');
  await expect(getText(page, /remove all bones/)).toBeVisible();
});

test('editing the text clears the previous verdict', async ({ openPhone, server }) => {
  const { owner } = await createWeaningFamily(server);
  const page = await openPhone({ user: owner });
  await openFoodScreen(page, 'check');
  await checkFood(page, 'yogurt');
  await expect(getVerdictCard(page)).toContainText('Suitable');
  await getInput(page, 'Food or dish').fill('yogurt with honey');
  await expect(getVerdictCard(page)).toHaveCount(0);
});

test('at the limit the food check opens the paywall and sends no request', async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await createWeaningFamily(server);
  for (let index = 0; index < 10; index++)
    await owner.api.post('/ai/food', { babyId: baby.id, food: 'pear', language: 'en' });
  const page = await openPhone({ user: owner });
  const requestPaths = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await openFoodScreen(page, 'check');
  await getText(page, /^0 of 10/).waitFor();
  await checkFood(page, 'pear');
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  expect(requestPaths).not.toContain('/ai/food');
});
