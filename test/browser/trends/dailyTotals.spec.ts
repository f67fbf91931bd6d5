import { getInstant, getText, tapOption } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDate, openTrends } from './trendsActions';

const createBottle = (dayOffset, amountMl) => ({
  type: 'bottle',
  startAt: getInstant('10:00', dayOffset),
  amountMl,
});

test('names the divisor of the average for a newborn', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Feeds', {
    profile: { birthDate: getDate(-1) },
    events: [createBottle(-1, 330)],
  });
  await expect(getText(page, '330 mlAverage of 1 logged day before today')).toBeVisible();
});

test('includes older days in a longer period', async ({ server, openPhone }) => {
  const events = [createBottle(-1, 100), createBottle(-20, 300)];
  const page = await openTrends({ server, openPhone }, 'Feeds', { events });
  await expect(getText(page, '100 ml')).toBeVisible();
  await tapOption(page, '30 days');
  await expect(getText(page, '200 ml')).toBeVisible();
});

test('shows the total of a tapped day', async ({ server, openPhone }) => {
  const events = [createBottle(-6, 100), createBottle(-1, 300)];
  const page = await openTrends({ server, openPhone }, 'Feeds', { events });
  await page.getByRole('img', { name: /^Bottles/ }).click({ position: { x: 50, y: 60 } });
  await expect(getText(page, '100 ml')).toBeVisible();
});
