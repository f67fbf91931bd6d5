import { getButton, getInput, getText, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openGuideLink, postQuestions, recordQuestionRequests, sendMessage } from './support';

const HICCUPS = 'She gets hiccups a lot';

async function openAssistant(family, openPhone, earlierMessages = []) {
  await postQuestions(family, 'assistant', earlierMessages);
  const page = await openPhone({ user: family.owner });
  await openGuideLink(page, 'Assistant');
  return page;
}

test('a suggested question is answered from the records', async ({ server, openPhone }) => {
  const page = await openAssistant(await server.createFamily(), openPhone);
  await tapButton(page, 'When is the next vaccine?');
  await expect(page.getByTestId('exchange')).toContainText('Next vaccine date:');
});

test('a follow-up continues the stored conversation', async ({ server, openPhone }) => {
  const page = await openAssistant(await server.createFamily(), openPhone, [HICCUPS]);
  await sendMessage(page, 'Should I worry?');
  await expect(page.getByTestId('exchange').nth(1)).toContainText('if hiccups come with');
});

test('the start of a long answer is scrolled into view', async ({ server, openPhone }) => {
  const page = await openAssistant(await server.createFamily(), openPhone, Array(4).fill(HICCUPS));
  await sendMessage(page, 'How should I take her temperature?');
  await expect(
    page.getByRole('heading', { name: 'Fever and taking a temperature' }),
  ).toBeInViewport();
});

test('earlier messages load on request', async ({ server, openPhone }) => {
  const family = await server.createFamily();
  await family.owner.api.post('/billing/trial');
  const page = await openAssistant(family, openPhone, Array(21).fill('Hello'));
  await tapButton(page, 'Show earlier');
  await expect(page.getByTestId('exchange')).toHaveCount(21);
});

test('an eleventh message in an hour opens the paywall and sends no request', async ({
  server,
  openPhone,
}) => {
  const page = await openAssistant(await server.createFamily(), openPhone, Array(10).fill('Hello'));
  await getText(page, /^0 of 10 left/).waitFor();
  const requests = recordQuestionRequests(page);
  await sendMessage(page, HICCUPS);
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  expect(requests).toEqual([]);
});

test('an urgent message that cannot be sent keeps its text and its banner', async ({
  server,
  openPhone,
}) => {
  const page = await openAssistant(await server.createFamily(), openPhone);
  await getButton(page, 'When is the next vaccine?').waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, 'She drank bleach');
  await expect(getText(page, "Can't reach Aydede")).toBeVisible();
  await expect(getInput(page, 'Ask a question')).toHaveValue('She drank bleach');
  await expect(getButton(page, 'Call 114')).toBeVisible();
});
