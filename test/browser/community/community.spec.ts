import { saveMentor } from '@aydede/server/community/mentors';
import {
  createParent,
  getBody,
  GROUP_ID,
  listReplies,
  postThread,
  reportAsNewUsers,
} from '../../support/social';
import { getButton, getInput, getText, tapButton, tapTab } from '../support/actions';
import { expect, MODERATOR_EMAIL, test } from '../support/fixtures';
import { getVisibleByTestId, openFromMore, tapLinkCard } from '../support/socialActions';

const getThreadCard = (page, body) =>
  getVisibleByTestId(page, 'thread-card').filter({ hasText: body });
const getBubble = (page, body) =>
  getVisibleByTestId(page, 'message-bubble').filter({ hasText: body });

async function openGroup(openPhone, user) {
  const page = await openFromMore(await openPhone({ user }), 'Community');
  await tapLinkCard(page, '3–6 months');
  return page;
}

async function reloadGroup(page) {
  await tapButton(page, 'Back');
  await tapLinkCard(page, '3–6 months');
}

async function sendReply(page, body) {
  await getInput(page, 'Write a reply').fill(body);
  await tapButton(page, 'Send');
}

test('an anonymous asker is recognizable in the thread but never named', async ({
  openPhone,
  server,
}) => {
  const askerPage = await openGroup(openPhone, await createParent(server, 'Gülşah'));
  await tapButton(askerPage, 'Ask a question');
  await getInput(askerPage, 'Your question').fill('Is it normal to feel this tired?');
  await askerPage.getByRole('switch', { name: 'Post anonymously' }).click();
  await tapButton(askerPage, 'Post');
  await expect(getText(askerPage, 'Anonymous (you)')).toBeVisible();

  const memberPage = await openGroup(openPhone, await createParent(server, 'Nur'));
  await getThreadCard(memberPage, 'this tired').click();
  await sendReply(memberPage, 'It gets easier.');
  await expect(getBubble(askerPage, 'It gets easier.')).toContainText('Nur');
  await sendReply(askerPage, 'Thank you.');
  await expect(getBubble(memberPage, 'Thank you.')).toContainText(/Anonymous.*Asker/);
  expect(await memberPage.content()).not.toContain('Gülşah');
});

test('a new reply is marked until the thread is opened', async ({ openPhone, server }) => {
  const asker = await createParent(server, 'Aslı');
  const thread = await postThread(asker, { body: 'Which carrier do you use?' });
  const page = await openFromMore(await openPhone({ user: asker }), 'Community');
  await (await server.createUser()).api.post(`/posts/${thread.id}/replies`, { body: 'A wrap.' });
  await tapButton(page, 'My threads, 1 thread has something new');
  await expect(getThreadCard(page, thread.body)).toContainText('1 new');
  await getThreadCard(page, thread.body).click();
  await getBubble(page, 'A wrap.').waitFor();
  await tapButton(page, 'Back');
  await expect(getThreadCard(page, thread.body)).not.toContainText('1 new');
});

test('a third report hides a post until a moderator restores it', async ({ openPhone, server }) => {
  const { id, body } = await postThread(await server.createUser(), { body: 'Visit my shop' });
  await reportAsNewUsers(server, `/posts/${id}`, 2);
  const page = await openGroup(openPhone, await createParent(server, 'Nur'));
  await getThreadCard(page, body).click();
  await tapButton(page, 'Thread options');
  await tapButton(page, 'Report: spam or fraud');
  await expect(getText(page, 'This post was deleted or is hidden.')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getThreadCard(page, body)).toBeHidden();

  const moderator = await createParent(server, 'Ece', MODERATOR_EMAIL);
  const moderatorPage = await openFromMore(await openPhone({ user: moderator }), 'Community');
  await tapLinkCard(moderatorPage, 'Review queue');
  const reviewCard = getVisibleByTestId(moderatorPage, 'review-card').filter({ hasText: body });
  await tapButton(reviewCard, 'Restore');
  await expect(reviewCard).toBeHidden();
  await reloadGroup(page);
  await expect(getThreadCard(page, body)).toBeVisible();
});

test('blocking an author removes their thread from the group', async ({ openPhone, server }) => {
  const { body } = await postThread(await server.createUser(), { body: 'An unkind remark' });
  const page = await openGroup(openPhone, await createParent(server, 'Nur'));
  await getThreadCard(page, body).click();
  await tapButton(page, 'Thread options');
  await tapButton(page, 'Block this person');
  await tapButton(page, 'Block');
  await expect(getButton(page, 'Ask a question')).toBeVisible();
  await expect(getThreadCard(page, body)).toBeHidden();
});

test('a mentor can be asked directly', async ({ openPhone, server }) => {
  const mentor = await server.createUser({ displayName: 'Filiz' });
  await saveMentor(server.context, mentor.id, GROUP_ID, 'Twins');
  const page = await openGroup(openPhone, await createParent(server, 'Nur'));
  await tapTab(page, 'Experienced parents');
  await getButton(page, 'Ask').first().click();
  await getInput(page, 'Your question').fill('How did you manage two naps at once?');
  await tapButton(page, 'Post');
  await expect(getText(page, 'asked Filiz')).toBeVisible();
  expect((await getBody(mentor, '/groups')).unreadThreadCount).toBe(1);
});

test('a draft that describes a red flag shows the urgent-care banner', async ({
  openPhone,
  server,
}) => {
  const page = await openGroup(openPhone, await createParent(server, 'Nur'));
  await tapButton(page, 'Ask a question');
  await getInput(page, 'Your question').fill('Her lips are blue and she is struggling to breathe');
  await expect(getButton(page, /112/)).toBeVisible();
});

test('a reply that fails offline stays in the input and is sent once', async ({
  openPhone,
  server,
}) => {
  const user = await createParent(server, 'Nur');
  const thread = await postThread(user, { body: 'Bath before or after the feed?' });
  const page = await openGroup(openPhone, user);
  await getThreadCard(page, thread.body).click();
  await getInput(page, 'Write a reply').waitFor();
  await page.context().setOffline(true);
  await sendReply(page, 'We tried both.');
  await expect(page.getByRole('alert')).toContainText("Can't reach Aydede");
  await page.context().setOffline(false);
  await tapButton(page, 'Send');
  await expect(getBubble(page, 'We tried both.')).toBeVisible();
  expect(await listReplies(user, thread)).toHaveLength(1);
});
