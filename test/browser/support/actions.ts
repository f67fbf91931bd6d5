import { addDaysToDate, getLocalDate, toEpochMs, toInstant } from '@aydede/core/time';
import { TIME_ZONE } from '../../support/testServer';

const TEST_DATE = getLocalDate(Date.now(), TIME_ZONE);

/** Returns the epoch milliseconds of `time` in Istanbul, `dayOffset` days from today. */
export function getTimeMs(time, dayOffset = 0) {
  return toEpochMs(addDaysToDate(TEST_DATE, dayOffset), time, TIME_ZONE);
}

export const getInstant = (time, dayOffset = 0) => toInstant(getTimeMs(time, dayOffset));

/** A string `name` must match the whole label; use a RegExp for a row such as `/^Started/`. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const tapButton = (page, name) => getButton(page, name).click();
export const tapOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const tapTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens lower in the stack stay mounted, so text is matched only where it is visible. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });
export const getTimelineRows = (page) => page.getByTestId('timeline-row').filter({ visible: true });

/** Opens the row whose label starts with `rowLabel` and picks a `YYYY-MM-DD` or `HH:mm` value. */
export async function pickDateTime(page, rowLabel, value) {
  await tapButton(page, new RegExp(`^${rowLabel}`));
  await page.getByRole('dialog').locator('input').fill(value);
  await tapButton(page.getByRole('dialog'), /^(Done|Tamam)$/);
}

export async function signInByEmail(page, server, email) {
  await getInput(page, 'Email').fill(email);
  await tapButton(page, 'Send me a code');
  await getInput(page, 'Code').waitFor();
  await getInput(page, 'Code').fill(server.mail.getLatestCode(email));
  await tapButton(page, 'Sign in');
}
