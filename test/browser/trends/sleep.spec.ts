import { getInstant } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createNights, openHome, openTrends } from './trendsActions';

for (const timeZone of ['Europe/Istanbul', 'America/New_York']) {
  test(`analyzes 14 days of sleep in the baby's zone from ${timeZone}`, async ({
    server,
    openPhone,
  }) => {
    const page = await openTrends({ server, openPhone }, 'Sleep', {
      events: createNights(14),
      timeZone,
    });
    await expect(page.getByTestId('heatmap-row')).toHaveCount(14);
    await expect(page.getByTestId('night-figure')).toHaveText([
      /Average bedtime20:30usually 20:30\D+20:30/,
      /Longest night10h30.*20:30\D+07:00/,
    ]);
  });
}

test('shows no bedtime for two nights', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Sleep', { events: createNights(2) });
  await expect(page.getByTestId('night-figure').first()).toContainText('Not enough data');
});

test('labels the unlogged days of the heatmap', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Sleep', { events: createNights(2) });
  await expect(page.getByTestId('heatmap-row').filter({ hasText: 'no data' })).toHaveCount(11);
});

test('says on Home that the first prediction goes by age', async ({ server, openPhone }) => {
  const page = await openHome({ server, openPhone }, { events: createNights(1) });
  await expect(page.getByTestId('hero-time')).toContainText(
    'Next nap, going by age for now09:3009:00–10:00 · Awake for 1 h',
  );
});

test('shows on Home the nap time learned from the log', async ({ server, openPhone }) => {
  const naps = Array.from({ length: 7 }, (_, index) => ({
    type: 'sleep_nap',
    startAt: getInstant('09:00', -index - 1),
    endAt: getInstant('10:00', -index - 1),
  }));
  const page = await openHome({ server, openPhone }, { events: [...createNights(8), ...naps] });
  await expect(page.getByTestId('hero-time')).toContainText('Next nap around09:00');
});

test('keeps the quick buttons in position when a sleep starts', async ({ server, openPhone }) => {
  const page = await openHome(
    { server, openPhone },
    { events: createNights(1), language: 'tr', width: 320 },
  );
  await expect(page.getByTestId('hero-time')).toContainText('09:30');
  const { y: initialY } = await page.getByTestId('quick-sleep').boundingBox();
  await page.getByTestId('quick-sleep').click();
  await expect(page.getByTestId('hero-time')).not.toContainText('09:30');
  expect((await page.getByTestId('quick-sleep').boundingBox()).y).toBe(initialY);
});
