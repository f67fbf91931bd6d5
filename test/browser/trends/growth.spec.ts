import { getInput, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDate, openTrends } from './trendsActions';

const profile = { birthDate: getDate(-183) };
const measurements = [{ date: getDate(0), weightKg: 7.3 }];

async function addWeight(page, text) {
  await tapButton(page, 'Add a measurement');
  await getInput(page, 'Weight').fill(text);
  await tapButton(page, 'Save');
}

test('plots 7.3 kg of a six-month-old girl at WHO P50, offline', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', { profile });
  await page.context().setOffline(true);
  await addWeight(page, '7.3');
  await expect(page.getByTestId('growth-chart')).toHaveAccessibleName(/WHO, girls.*7\.3 kg, P50$/);
});

test('reads a decimal comma in Turkish', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Büyüme', { profile, language: 'tr' });
  await tapButton(page, 'Ölçüm ekle');
  await getInput(page, 'Kilo').fill('7,3');
  await tapButton(page, 'Kaydet');
  await expect(page.getByTestId('measurement-row')).toContainText(/^7,3 kg.*P50/);
});

test('offers a weight typed in grams as kilograms', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', {
    profile: { birthDate: getDate(-5) },
  });
  await addWeight(page, '3562');
  await tapButton(page, /3\.562 kg/);
  await tapButton(page, 'Save');
  await expect(page.getByTestId('measurement-row')).toContainText('3.562 kg');
});

test('saves an implausible weight after asking', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', { profile });
  await addWeight(page, '17.3');
  await expect(getText(page, 'Is this right?')).toBeVisible();
  await tapButton(page, 'Yes, save it');
  await expect(page.getByTestId('measurement-row')).toContainText('17.3 kg');
});

test('shows the value of a tapped point', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', {
    profile: { ...profile, birthWeightKg: 3.2 },
    measurements,
  });
  await expect(page.getByTestId('growth-card')).toContainText(/^7\.3 kg/);
  await page.getByTestId('growth-chart').click({ position: { x: 30, y: 210 } });
  await expect(page.getByTestId('growth-card')).toContainText(/^3\.2 kgP47/);
});

test('labels the corrected age of a preterm baby', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', {
    profile: { birthDate: getDate(-120), dueDate: getDate(-64) },
    measurements: [{ date: getDate(0), weightKg: 5.21 }],
  });
  await expect(page.getByTestId('growth-card')).toContainText(
    /^5\.21 kgP50.*Corrected age: 9 weeks, 1 day/,
  );
});

test('shows a one-day weight loss in grams without a rate', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', {
    profile: { birthDate: getDate(-1), birthWeightKg: 2.49 },
    measurements: [{ date: getDate(0), weightKg: 2.42 }],
  });
  await expect(page.getByTestId('measurement-row').first()).toHaveAccessibleName(/, -70 g$/);
});

test('edits a measurement', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', { profile, measurements });
  await page.getByTestId('measurement-row').click();
  await getInput(page, 'Weight').fill('7.45');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('measurement-row')).toContainText('7.45 kg');
});

test('restores a deleted measurement with Undo', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Growth', { profile, measurements });
  await page.getByTestId('measurement-row').click();
  await tapButton(page, 'Delete');
  await expect(page.getByTestId('measurement-row')).toHaveCount(0);
  await tapButton(page, 'Undo');
  await expect(page.getByTestId('measurement-row')).toContainText('7.3 kg');
});
