import { DAY_MS } from '@aydede/core/time';
import { pullRecords } from '../../support/syncRequests';
import { getButton, getText, getTimelineRows, signInByEmail, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** Logs a diaper while `/sync` is unreachable. Returns a function that restores the route. */
async function logUnsentDiaper(page) {
  await getButton(page, /^Diaper/).waitFor();
  await page.route('**/sync', (route) => route.abort());
  await tapButton(page, /^Diaper/);
  await getButton(page, '1 pending').waitFor();
  return () => page.unroute('**/sync');
}

test('a diaper logged offline reaches the co-carer after reconnecting', async ({
  openPhone,
  server,
}) => {
  const { owner, carer } = await server.createFamily();
  const ownerPage = await openPhone({ user: owner });
  const carerPage = await openPhone({ user: carer });
  await getButton(ownerPage, /^Diaper/).waitFor();
  await ownerPage.context().setOffline(true);
  await tapButton(ownerPage, /^Diaper/);
  await expect(getButton(ownerPage, '1 pending')).toBeVisible();
  await ownerPage.context().setOffline(false);
  await expect(getTimelineRows(carerPage)).toHaveText([/Wet diaperby Elif/]);
  await expect(getButton(ownerPage, /pending|Offline/)).toBeHidden();
});

test('a record survives the app being killed before its sync', async ({ openPhone, server }) => {
  const { owner, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  await logUnsentDiaper(page);
  await page.close();
  await (await page.context().newPage()).goto('/');
  await expect.poll(() => pullRecords(owner.api, baby)).toHaveLength(1);
});

test('a record is sent without a new sign-in after a week offline', async ({
  openPhone,
  server,
}) => {
  const { owner, carer, baby } = await server.createFamily();
  const page = await openPhone({ user: owner, nowMs: Date.now() });
  const restoreSync = await logUnsentDiaper(page);
  server.clock.offsetMs = 7 * DAY_MS;
  await page.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await restoreSync();
  const { api } = await server.createUser(carer);
  await expect.poll(() => pullRecords(api, baby)).toHaveLength(1);
});

test('unsent records wait for their author after the session is refused', async ({
  openPhone,
  server,
}) => {
  const { owner, carer, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  const restoreSync = await logUnsentDiaper(page);
  await owner.api.post('/auth/sign-out');
  await getText(page, 'Please sign in again').waitFor();
  await restoreSync();
  await signInByEmail(page, server, owner.email);
  await expect.poll(() => pullRecords(carer.api, baby)).toMatchObject([{ authorId: owner.id }]);
});

test('another user on the same phone neither sees nor sends unsent records', async ({
  openPhone,
  server,
}) => {
  const { owner, carer, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  const restoreSync = await logUnsentDiaper(page);
  await owner.api.post('/auth/sign-out');
  await getText(page, 'Please sign in again').waitFor();
  await restoreSync();
  await signInByEmail(page, server, carer.email);
  await tapButton(page, /^Breast milk/);
  await expect(getTimelineRows(page)).toHaveText([/Breast/]);
  await expect.poll(() => pullRecords(carer.api, baby)).toMatchObject([{ type: 'breast' }]);
});
