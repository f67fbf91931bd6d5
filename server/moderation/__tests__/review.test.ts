import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import {
  createUsers,
  getBody,
  listReplies,
  listThreadIds,
  postListing,
  postReply,
  postThread,
  reportAsNewUsers,
  searchListingIds,
} from '../../../test/support/social';

const server = await setUpTestServer({
  environment: { MODERATOR_EMAILS: 'other@example.com, Moderator@Example.com' },
});
const moderator = await server.createUser({ email: 'moderator@example.com' });
const findReviewItem = async (id) =>
  (await getBody(moderator, '/moderation/queue')).items.find((item) => item.id === id);

let author;
let reader;
let thread;
let path;
beforeEach(async () => {
  [author, reader] = await createUsers(server, 'Aslı', 'Zeynep');
  thread = await postThread(author);
  path = `/posts/${thread.id}`;
});

it('counts repeated reports of one user once', async () => {
  const [reporter] = await reportAsNewUsers(server, path, 2);
  await reporter.api.post(`${path}/report`, { reason: 'spam' });
  expect(await listThreadIds(reader)).toContain(thread.id);
});

it('hides a thread that three users report concurrently', async () => {
  await reportAsNewUsers(server, path, 3);
  expect(await listThreadIds(reader)).not.toContain(thread.id);
  expect((await reader.api.get(path)).status).toBe(404);
  expect((await reader.api.get(`${path}/replies`)).status).toBe(404);
});

it('hides a reported reply without its thread', async () => {
  await reportAsNewUsers(server, `/posts/${(await postReply(author, thread)).id}`, 3);
  expect(await listReplies(reader, thread)).toEqual([]);
});

it('shows the author that their post is hidden', async () => {
  await reportAsNewUsers(server, path, 3);
  expect((await getBody(author, path)).hidden).toBe(true);
});

it('queues a post from its first report, with the reason', async () => {
  await reader.api.post(`${path}/report`, { reason: 'unsafe' });
  expect(await findReviewItem(thread.id)).toMatchObject({
    text: thread.body,
    hidden: false,
    reasons: ['unsafe'],
  });
});

it('keeps a restored post visible when the same users report it again', async () => {
  const reporters = await reportAsNewUsers(server, path, 3);
  await moderator.api.post(`/moderation${path}/restore`);
  for (const { api } of reporters) await api.post(`${path}/report`);
  expect(await listThreadIds(reader)).toContain(thread.id);
  expect(await findReviewItem(thread.id)).toBeUndefined();
});

it('keeps a hidden post in the queue after its reporters delete their accounts', async () => {
  for (const { api } of await reportAsNewUsers(server, path, 3)) await api.delete('/me');
  expect(await findReviewItem(thread.id)).toMatchObject({ hidden: true });
});

it('deletes a removed post for its author too', async () => {
  await reportAsNewUsers(server, path, 3);
  await moderator.api.delete(`/moderation${path}`);
  expect((await author.api.get(path)).status).toBe(404);
});

it('refuses the review routes to other users', async () => {
  const replies = await Promise.all([
    author.api.get('/moderation/queue'),
    author.api.post(`/moderation${path}/restore`),
    author.api.delete(`/moderation${path}`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
});

it('keeps a reported listing hidden after its seller edits it', async () => {
  const listing = await postListing(author);
  await reportAsNewUsers(server, `/listings/${listing.id}`, 3);
  await author.api.put(`/listings/${listing.id}`, { ...listing, title: 'Edited' });
  expect(await searchListingIds(reader)).not.toContain(listing.id);
  expect(await findReviewItem(listing.id)).toMatchObject({
    kind: 'listings',
    text: 'Edited',
    hidden: true,
  });
});
