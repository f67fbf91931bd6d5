import { addMonthsToDate, getLocalDate } from '@aydede/core/time';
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
import { TIME_ZONE } from '../../../test/support/testServer';

const server = await setUpTestServer();
const getBirthDate = (ageMonths) =>
  addMonthsToDate(getLocalDate(Date.now(), TIME_ZONE), -ageMonths);
const countUnreadThreads = async (user) => (await getBody(user, '/groups')).unreadThreadCount;

let asker;
let member;
beforeEach(async () => {
  [asker, member] = await createUsers(server, 'Aslı', 'Zeynep');
});

describe('groups', () => {
  it("lists the baby's own group first", async () => {
    await server.createBaby(asker, { birthDate: getBirthDate(6) });
    const { groups } = await getBody(asker, '/groups');
    expect(getIds(groups)).toEqual(['6-12', '0-3', '3-6', '12-24', '24-36', '36-72']);
  });

  it("lists the selected baby's group before a sibling's", async () => {
    await server.createBaby(asker, { birthDate: getBirthDate(1) });
    const toddler = await server.createBaby(asker, { birthDate: getBirthDate(30) });
    const { groups } = await getBody(asker, `/groups?babyId=${toddler.id}`);
    expect(getIds(groups).slice(0, 2)).toEqual(['24-36', '0-3']);
  });
});

describe('posting', () => {
  it('stores a repeated request once', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => postThread(asker, { requestId: 'same' })),
    );
    expect(second.id).toBe(first.id);
  });

  it.each(['', '   ', 'a\0b', 'x'.repeat(2001)])('refuses invalid body %#', async (body) => {
    expect((await asker.api.post(`/groups/${GROUP_ID}/posts`, { body })).status).toBe(400);
  });

  it('refuses the eleventh thread in an hour', async () => {
    for (let index = 0; index < 10; index++) await postThread(asker);
    await expect(postThread(asker)).rejects.toThrow('rate_limited');
  });

  it('pages replies without a gap or a repeat while new ones arrive', async () => {
    const thread = await postThread(asker);
    const expectedIds = [];
    for (let index = 0; index < 25; index++)
      expectedIds.unshift((await postReply(member, thread)).id);
    const firstPage = await getBody(asker, `/posts/${thread.id}/replies`);
    await postReply(member, thread);
    const lastPage = await getBody(
      asker,
      `/posts/${thread.id}/replies?cursor=${firstPage.nextCursor}`,
    );
    expect(getIds([...firstPage.posts, ...lastPage.posts])).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('refuses a reply to a reply', async () => {
    const reply = await postReply(member, await postThread(asker));
    await expect(postReply(asker, reply)).rejects.toThrow('post_not_found');
  });

  it('lets only the author delete a post', async () => {
    const thread = await postThread(asker);
    expect((await member.api.delete(`/posts/${thread.id}`)).status).toBe(404);
    expect((await asker.api.delete(`/posts/${thread.id}`)).status).toBe(204);
    expect(await listThreadIds(member)).not.toContain(thread.id);
  });
});

describe('new replies', () => {
  it("counts other users' replies, but not the asker's own", async () => {
    const thread = await postThread(asker);
    await postReply(member, thread);
    await postReply(asker, thread);
    expect((await getBody(asker, '/me/threads')).posts).toMatchObject([
      { replyCount: 2, unreadCount: 1 },
    ]);
  });

  it('keeps a reply unread until the read marker reaches it', async () => {
    const thread = await postThread(asker);
    const firstReply = await postReply(member, thread);
    const secondReply = await postReply(member, thread);
    await asker.api.post(`/posts/${thread.id}/read`, { sequence: firstReply.sequence });
    expect(await countUnreadThreads(asker)).toBe(1);
    await asker.api.post(`/posts/${thread.id}/read`, { sequence: secondReply.sequence });
    expect(await countUnreadThreads(asker)).toBe(0);
  });
});

describe('mentors', () => {
  const mentorPath = `/groups/${GROUP_ID}/mentors`;

  async function optIn(user, ageMonths = 6) {
    await server.createBaby(user, { birthDate: getBirthDate(ageMonths) });
    return user.api.put(`${mentorPath}/me`, { intro: 'Twins' });
  }

  it('refuses a member whose child is still in the band', async () => {
    expect((await optIn(member, 5)).body.code).toBe('not_experienced');
  });

  it('lists a mentor until they opt out', async () => {
    await optIn(member);
    expect((await getBody(asker, mentorPath)).mentors).toContainEqual({
      id: member.id,
      displayName: 'Zeynep',
      intro: 'Twins',
    });
    await member.api.delete(`${mentorPath}/me`);
    expect(getIds((await getBody(asker, mentorPath)).mentors)).not.toContain(member.id);
  });

  it('shows the badge only in the mentored group', async () => {
    await optIn(member);
    expect((await postThread(member)).author.isMentor).toBe(true);
    expect((await postThread(member, {}, '6-12')).author.isMentor).toBe(false);
  });

  it("delivers a direct question to the mentor's threads as unread", async () => {
    await optIn(member);
    const { id } = await postThread(asker, { askedUserId: member.id });
    expect((await getBody(member, '/me/threads')).posts).toMatchObject([{ id, unreadCount: 1 }]);
  });

  it('refuses a direct question to a member who has not opted in', async () => {
    await expect(postThread(asker, { askedUserId: member.id })).rejects.toThrow('mentor_not_found');
  });
});

describe('account data', () => {
  it("exports all of the user's posts and none of anyone else's", async () => {
    const thread = await postThread(asker);
    for (let index = 0; index < 21; index++) await postReply(member, thread, { anonymous: true });
    const { posts } = await getBody(member, '/me/export');
    expect(posts.map(({ body }) => body)).toEqual(Array(21).fill('A reply'));
  });

  it('deletes threads and replies with the account', async () => {
    const ownThread = await postThread(asker);
    const otherThread = await postThread(member);
    await postReply(asker, otherThread, { anonymous: true });
    await asker.api.delete('/me');
    expect(await listThreadIds(member)).not.toContain(ownThread.id);
    expect(await listReplies(member, otherThread)).toEqual([]);
  });
});
