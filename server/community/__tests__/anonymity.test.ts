import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import {
  createUsers,
  getBody,
  getIds,
  GROUP_ID,
  listReplies,
  listThreadIds,
  postReply,
  postThread,
} from '../../../test/support/social';

const MODERATOR_EMAIL = 'moderator@example.com';
const ANONYMOUS = { anonymous: true };

const server = await setUpTestServer({ environment: { MODERATOR_EMAILS: MODERATOR_EMAIL } });

let author;
let reader;
beforeEach(async () => {
  [author, reader] = await createUsers(server, 'Gülşah', 'Zeynep');
});

it('names an anonymous author in no response, even to a moderator', async () => {
  const moderator = await server.createUser({ email: MODERATOR_EMAIL });
  const thread = await postThread(author, ANONYMOUS);
  await postReply(author, thread);
  await postReply(moderator, thread);
  await moderator.api.post(`/posts/${thread.id}/report`);
  await moderator.api.post(`/posts/${(await postThread(author, ANONYMOUS)).id}/block`);
  const paths = [
    `/groups/${GROUP_ID}/posts`,
    `/posts/${thread.id}`,
    `/posts/${thread.id}/replies`,
    '/me/threads',
    '/moderation/queue',
    '/blocks',
    '/me/export',
  ];
  for (const path of paths)
    expect(JSON.stringify(await getBody(moderator, path)), path).not.toMatch(
      new RegExp([author.id, author.displayName, author.email].join('|')),
    );
});

it("gives two threads of one author nothing in common that another author's thread lacks", async () => {
  const otherAuthor = await server.createUser();
  const threads = [];
  for (const user of [author, author, otherAuthor])
    threads.push(await getBody(reader, `/posts/${(await postThread(user, ANONYMOUS)).id}`));
  const listEqualKeys = (a, b) =>
    Object.keys(a).filter((key) => JSON.stringify(a[key]) === JSON.stringify(b[key]));
  expect(listEqualKeys(threads[0], threads[1])).toEqual(listEqualKeys(threads[0], threads[2]));
});

describe('the asker label', () => {
  it("marks an anonymous asker's reply and keeps it anonymous", async () => {
    const thread = await postThread(author, ANONYMOUS);
    await postReply(author, thread, { anonymous: false });
    expect(await listReplies(reader, thread)).toMatchObject([{ isAsker: true, author: null }]);
  });

  it("does not mark a named asker's anonymous reply", async () => {
    const thread = await postThread(author);
    await postReply(author, thread, ANONYMOUS);
    expect(await listReplies(reader, thread)).toMatchObject([{ isAsker: false, author: null }]);
  });

  it("does not mark another user's anonymous reply", async () => {
    const thread = await postThread(author, ANONYMOUS);
    expect((await postReply(reader, thread, ANONYMOUS)).isAsker).toBe(false);
  });
});

describe('blocking', () => {
  it('hides named posts in both directions', async () => {
    const authorThread = await postThread(author);
    const readerThread = await postThread(reader);
    await reader.api.post(`/users/${author.id}/block`);
    expect(await listThreadIds(reader)).not.toContain(authorThread.id);
    expect(await listThreadIds(author)).not.toContain(readerThread.id);
  });

  it("refuses a blocked user's reply to the blocker's thread", async () => {
    const thread = await postThread(reader);
    await reader.api.post(`/users/${author.id}/block`);
    await expect(postReply(author, thread, ANONYMOUS)).rejects.toThrow('post_not_found');
  });

  it('by name leaves the anonymous threads of that user visible', async () => {
    const thread = await postThread(author, ANONYMOUS);
    await reader.api.post(`/users/${author.id}/block`);
    expect(await listThreadIds(reader)).toContain(thread.id);
  });

  it('an anonymous asker hides that thread and no other', async () => {
    await postThread(author);
    await postThread(author, ANONYMOUS);
    const blockedThread = await postThread(author, ANONYMOUS);
    const idsBefore = await listThreadIds(reader);
    await reader.api.post(`/posts/${blockedThread.id}/block`);
    const idsAfter = await listThreadIds(reader);
    expect(idsBefore.filter((id) => !idsAfter.includes(id))).toEqual([blockedThread.id]);
  });

  it('an anonymous replier leaves their named reply in the same thread', async () => {
    const thread = await postThread(reader);
    const namedReply = await postReply(author, thread);
    const anonymousReply = await postReply(author, thread, ANONYMOUS);
    await reader.api.post(`/posts/${anonymousReply.id}/block`);
    expect(getIds(await listReplies(reader, thread))).toEqual([namedReply.id]);
  });

  it('can be undone only by the blocker', async () => {
    const thread = await postThread(author);
    await reader.api.post(`/posts/${thread.id}/block`);
    const [block] = (await getBody(reader, '/blocks')).blocks;
    await author.api.delete(`/blocks/${block.id}`);
    expect(await listThreadIds(reader)).not.toContain(thread.id);
    await reader.api.delete(`/blocks/${block.id}`);
    expect(await listThreadIds(reader)).toContain(thread.id);
  });
});
