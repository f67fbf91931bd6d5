import { DAY_MS } from '@aydede/core/time';
import { getButton, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { SCREEN_VARIANTS } from '../support/screenAudit';
import { spendQuota, submitFocus } from './actions';

const { strings } = SCREEN_VARIANTS.find(({ language }) => language === 'en');

test.describe('from Settings', () => {
  let page;
  let user;

  test.beforeEach(async ({ openPhone, server }) => {
    user = await server.createUser();
    page = await openPhone({ user, nowMs: Date.now() });
    await tapButton(page, /^Settings,/);
  });

  async function startTrial() {
    await tapButton(page, 'Plan, Free');
    await tapButton(page, 'Try free for 7 days');
    await getButton(page, 'End the trial').waitFor();
  }

  test('usage on another phone shows at once', async ({ server }) => {
    await getText(page, '5 of 5 left').waitFor();
    await spendQuota(server, user, 'explainer', 2);
    await expect(getText(page, '3 of 5 left')).toBeVisible();
  });

  test('a cancelled trial is not offered again', async () => {
    await startTrial();
    await tapButton(page, 'End the trial');
    await tapButton(page, 'End it now');
    await expect(getText(page, "You've already used your free trial.")).toBeVisible();
    await expect(getButton(page, 'Try free for 7 days')).toHaveCount(0);
  });

  test('the trial ends by the clock while the phone is offline', async () => {
    await startTrial();
    await tapButton(page, 'Back');
    await getButton(page, 'Plan, Premium trial').waitFor();
    await page.context().setOffline(true);
    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await expect(getButton(page, 'Plan, Free')).toBeVisible();
  });

  test('a purchase raises the limits', async () => {
    await tapButton(page, 'Plan, Free');
    await tapButton(page, /^Buy for/);
    await getButton(page, 'Manage or cancel').waitFor();
    await tapButton(page, 'Back');
    await expect(getText(page, '30 of 30 left')).toBeVisible();
  });
});

test.describe('at a limit', () => {
  let page;

  test.beforeEach(async ({ openPhone, server }) => {
    const { owner } = await server.createFamily();
    await spendQuota(server, owner, 'briefing', 2);
    page = await openPhone({ user: owner });
    await submitFocus(page, strings);
  });

  test('the paywall names the limit and its reset time', async () => {
    await expect(getText(page, "You've used today's 2 personalised briefings")).toBeVisible();
    await expect(getText(page, '00:00')).toBeVisible();
  });

  test('starting the trial returns to the interrupted form', async () => {
    await tapButton(page, 'Try free for 7 days');
    await expect(getText(page, '18 of 20 left today')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue('Sleep');
  });
});
