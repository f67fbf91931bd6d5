import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { createUsers, getBody, messageSeller, postListing } from '../../../test/support/social';
import { openSocket } from '../../../test/support/socketClient';

const server = await setUpTestServer();
const countUnread = async (user) => (await getBody(user, '/me/unread-messages')).unreadCount;

let seller;
let buyer;
let stranger;
let listing;
let path;
beforeEach(async () => {
  [seller, buyer, stranger] = await createUsers(server, 'Aslı', 'Zeynep', 'Selin');
  listing = await postListing(seller);
  path = await messageSeller(buyer, listing, 'Merhaba');
});

const postMessage = (user, fields = {}) =>
  user.api.post(`${path}/messages`, { body: 'Tamam', ...fields });

it("shows a message in the seller's inbox as unread", async () => {
  expect((await getBody(seller, '/conversations')).conversations).toMatchObject([
    {
      otherUser: { displayName: 'Zeynep' },
      lastMessage: { body: 'Merhaba', isOwn: false },
      unreadCount: 1,
    },
  ]);
  expect([await countUnread(seller), await countUnread(buyer)]).toEqual([1, 0]);
});

it('keeps a message unread that arrived after the read marker', async () => {
  const { lastMessage } = await getBody(seller, path);
  await postMessage(buyer);
  await seller.api.post(`${path}/read`, { sequence: lastMessage.sequence });
  expect(await countUnread(seller)).toBe(1);
});

it('refuses every conversation route to a third user', async () => {
  const replies = await Promise.all([
    stranger.api.get(path),
    stranger.api.get(`${path}/messages`),
    postMessage(stranger),
    stranger.api.post(`${path}/read`, { sequence: 1 }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

it('keeps one conversation per buyer', async () => {
  expect(await messageSeller(buyer, listing)).toBe(path);
  expect(await messageSeller(stranger, listing)).not.toBe(path);
});

it('omits a conversation without messages from the inbox', async () => {
  await stranger.api.post(`/listings/${listing.id}/conversations`);
  expect((await getBody(seller, '/conversations')).conversations).toHaveLength(1);
});

it("announces a message on the recipient's socket", async () => {
  const { socket, messages } = await openSocket(server.url, buyer.session.token);
  await postMessage(seller);
  await expect.poll(() => messages.at(-1).type, { timeout: 20_000 }).toBe('market.message');
  socket.close();
});

it('stores a repeated message once', async () => {
  await Promise.all([1, 2].map(() => postMessage(seller, { requestId: 'same' })));
  expect(await countUnread(buyer)).toBe(1);
});

it('continues a conversation after the sale but starts no new one', async () => {
  await seller.api.put(`/listings/${listing.id}/status`, { status: 'sold' });
  expect((await postMessage(buyer)).status).toBe(200);
  await expect(messageSeller(stranger, listing)).rejects.toThrow('listing_sold');
});

it('suspends the conversation for both users after a block', async () => {
  await seller.api.post(`/users/${buyer.id}/block`);
  expect([(await postMessage(buyer)).status, (await postMessage(seller)).status]).toEqual([
    404, 404,
  ]);
  expect(await countUnread(seller)).toBe(0);
});

it("exports the user's listings and conversations, and nobody else's", async () => {
  expect(await getBody(seller, '/me/export')).toMatchObject({
    listings: [{ id: listing.id, title: listing.title }],
    messages: [{ listingId: listing.id, body: 'Merhaba' }],
  });
  expect(await getBody(stranger, '/me/export')).toMatchObject({ listings: [], messages: [] });
});

it("deletes the conversation with the buyer's account", async () => {
  await buyer.api.delete('/me');
  expect((await getBody(seller, '/conversations')).conversations).toEqual([]);
});
