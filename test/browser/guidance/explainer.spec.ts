import { getButton, getInput, getInstant, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openGuideLink, postQuestions, recordQuestionRequests, submitBehavior } from './support';

const WAKING = 'She wakes every hour at night';
const EMERGENCY = 'Her lips are blue';
const USED_QUOTA = Array(5).fill(WAKING);

async function openExplainer(server, openPhone, earlierQuestions = []) {
  const family = await server.createFamily();
  await postQuestions(family, 'explainer', earlierQuestions);
  const page = await openPhone({ user: family.owner });
  await openGuideLink(page, 'Behaviour explainer');
  await getText(page, new RegExp(`^${5 - earlierQuestions.length} of 5 left today`)).waitFor();
  return { page, ...family };
}

test('a sixth question in a day opens the paywall and sends no request', async ({
  server,
  openPhone,
}) => {
  const { page } = await openExplainer(server, openPhone, USED_QUOTA);
  const requests = recordQuestionRequests(page);
  await submitBehavior(page, 'She chews her fists');
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  expect(requests).toEqual([]);
});

test('an answer uses one of the daily questions', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone);
  await submitBehavior(page, WAKING);
  await expect(getText(page, /^4 of 5 left today/)).toBeVisible();
});

test('a cause shows its evidence from the log', async ({ server, openPhone }) => {
  const { page, owner, baby } = await openExplainer(server, openPhone);
  const eruptedAt = getInstant('12:00', -3).slice(0, 10);
  await server.seedRecords(owner, baby, 'tooth', [{ id: '71', toothCode: '71', eruptedAt }]);
  await submitBehavior(page, WAKING);
  await expect(page.getByTestId('cause').filter({ hasText: 'Teething' })).toContainText(
    'New tooth',
  );
});

test('the urgent-care banner shows offline', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone);
  await page.context().setOffline(true);
  await getInput(page, 'What are you seeing?').fill(EMERGENCY);
  await expect(getButton(page, 'Call 112')).toBeVisible();
});

test('the urgent-care banner stays in view over quota', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone, USED_QUOTA);
  await submitBehavior(page, EMERGENCY);
  await expect(getButton(page, 'Explain')).toBeEnabled();
  await expect(getButton(page, 'Call 112')).toBeVisible();
});

test('a failed request keeps the text', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone);
  await page.context().setOffline(true);
  await submitBehavior(page, WAKING);
  await expect(page.getByRole('alert')).toContainText("Can't reach Aydede");
  await expect(getInput(page, 'What are you seeing?')).toHaveValue(WAKING);
});

test('more than 500 characters are refused on the phone', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone);
  await submitBehavior(page, 'a'.repeat(501));
  await expect(getText(page, 'Use at most 500 characters.')).toBeVisible();
});

test('an earlier question opens with its answer', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone, [WAKING]);
  await tapButton(page, WAKING);
  await expect(
    page.getByTestId('cause').filter({ hasText: 'Waking often at night' }),
  ).toBeVisible();
});

test('the history can be deleted', async ({ server, openPhone }) => {
  const { page } = await openExplainer(server, openPhone, [WAKING]);
  await tapButton(page, 'Delete history');
  await tapButton(page, 'Delete');
  await expect(getText(page, 'Your questions will be kept here')).toBeVisible();
});
