import { tapButton, tapTab } from '../support/actions';

export const VITAMIN = {
  id: 'vitamin',
  name: 'Vitamin D',
  dose: '3 drops',
  times: ['09:00'],
  startDate: '2020-01-01',
};

export async function openHealthScreen(page, title) {
  await tapTab(page, 'Health');
  await tapButton(page, new RegExp(`^${title},`));
}

/** Picks `date` in the open sheet and saves it. */
export async function saveSheetDate(page, date) {
  await page.getByRole('dialog').locator('input').fill(date);
  await tapButton(page.getByRole('dialog'), 'Save');
}

/** Lists the instants of the reminders of `kind` that the browser's push gateway has pending. */
export async function listReminderTimes(page, kind) {
  const notifications = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('pendingNotifications') ?? '[]'),
  );
  return notifications.filter(({ id }) => id.startsWith(`reminder:${kind}`)).map(({ at }) => at);
}
