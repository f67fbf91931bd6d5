import { getButton, getInput, getInstant, pickDateTime, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createNights, getDate, openTrends } from './trendsActions';

const DATE_BUTTON_PATTERN = '\\d+ \\w+ \\d{4}$';

test('edits a tapped event', async ({ server, openPhone }) => {
  const events = [{ type: 'bottle', startAt: getInstant('07:15'), amountMl: 90 }];
  const page = await openTrends({ server, openPhone }, 'Timeline', { events });
  await page.getByTestId('timeline-block').click();
  await getInput(page, 'Amount').fill('120');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('timeline-block')).toContainText('07:15 · 120 ml');
});

test('shows a sleep across midnight on both days, from any zone', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Timeline', {
    events: createNights(1),
    timeZone: 'America/New_York',
  });
  const getBlockHours = async () =>
    (await page.getByTestId('timeline-block').boundingBox()).height / 100;
  await expect.poll(getBlockHours).toBeCloseTo(7, 1);
  await pickDateTime(page, DATE_BUTTON_PATTERN, getDate(-1));
  await expect.poll(getBlockHours).toBeCloseTo(3.5, 1);
});

test('goes back no further than the birth date', async ({ server, openPhone }) => {
  const page = await openTrends({ server, openPhone }, 'Timeline', {
    profile: { birthDate: getDate(-500) },
    events: [{ type: 'diaper', diaper: 'wet', startAt: getInstant('15:00', -500) }],
  });
  await pickDateTime(page, DATE_BUTTON_PATTERN, getDate(-600));
  await expect(page.getByTestId('timeline-block')).toBeInViewport();
  await expect(getButton(page, 'Previous week')).toBeDisabled();
});
