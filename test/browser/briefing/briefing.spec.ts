import { requireMember } from '@aydede/server/babies/access';
import { createBriefing } from '@aydede/server/briefing/dailyBriefing';
import { DAY_MS } from '@aydede/core/time';
import { getButton, getInput, getText, getTimeMs, tapButton, tapOption } from '../support/actions';
import { expect, test } from '../support/fixtures';

const LOADED_CARD_LABEL = /briefing, .+ · /;

async function openPersonaliseScreen(page) {
  await tapButton(page, LOADED_CARD_LABEL);
  await tapButton(page, 'Personalise');
}

test('the Home card follows a briefing that the server announces', async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await server.createFamily();
  const page = await openPhone({ user: owner });
  await expect(getButton(page, /briefing, Curious about your plate/)).toBeVisible();
  const nextWeekContext = { ...server.context, getNowMs: () => Date.now() + 7 * DAY_MS };
  await createBriefing(
    nextWeekContext,
    await requireMember(server.context, owner.id, baby.id),
    'en',
  );
  await expect(getButton(page, /briefing, Sitting with support/)).toBeVisible();
});

test("the stored briefing shows after a restart when today's cannot be loaded", async ({
  openPhone,
  server,
}) => {
  const { owner } = await server.createFamily();
  const page = await openPhone({ user: owner, nowMs: Date.now() });
  await getButton(page, LOADED_CARD_LABEL).waitFor();
  await page.route('**/briefing?*', (route) => route.abort());
  await page.clock.setSystemTime(getTimeMs('10:00', 2));
  await page.reload();
  await tapButton(page, LOADED_CARD_LABEL);
  await expect(getText(page, /This is the last briefing we have/)).toBeVisible();
  await expect(page.getByTestId('briefing-stage')).toContainText('Curious about your plate');
});

test('personalising adds a section on the focus', async ({ openPhone, server }) => {
  const page = await openPhone({ user: (await server.createFamily()).owner });
  await openPersonaliseScreen(page);
  await tapOption(page, 'Sleep');
  await tapButton(page, 'Update my briefing');
  await expect(page.getByTestId('briefing-focus')).toContainText('20-minute routine');
});

test('at the limit personalising opens the paywall and sends no request', async ({
  openPhone,
  server,
}) => {
  const { owner, baby } = await server.createFamily();
  const path = `/babies/${baby.id}/briefing/personalise`;
  for (const focus of ['Sleep', 'Feeding']) await owner.api.post(path, { focus, language: 'en' });
  const page = await openPhone({ user: owner });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openPersonaliseScreen(page);
  await getText(page, /^0 of 2/).waitFor();
  await getInput(page, 'What should it focus on?').fill('teething');
  await tapButton(page, 'Update my briefing');
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  expect(requestUrls).not.toContain(server.url + path);
});
