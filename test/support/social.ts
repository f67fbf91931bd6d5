import { getSuccessBody } from './apiClient';

export const GROUP_ID = '3-6';

export const LISTING_DETAILS = {
  title: 'Uyku tulumu',
  size: '6-9',
  priceTry: 250,
  city: 'İstanbul',
};

export const createUsers = (server, ...displayNames) =>
  Promise.all(displayNames.map((displayName) => server.createUser({ displayName })));

export async function postThread(user, fields = {}, groupId = GROUP_ID) {
  return getSuccessBody(
    await user.api.post(`/groups/${groupId}/posts`, { body: 'A question', ...fields }),
  );
}

export async function postReply(user, thread, fields = {}) {
  return getSuccessBody(
    await user.api.post(`/posts/${thread.id}/replies`, { body: 'A reply', ...fields }),
  );
}

export async function postListing(user, fields = {}) {
  return getSuccessBody(await user.api.post('/listings', { ...LISTING_DETAILS, ...fields }));
}

/** Sends `body` to the seller of `listing` and returns the path of the conversation. */
export async function messageSeller(buyer, listing, body = 'Is it available?') {
  const { id } = getSuccessBody(await buyer.api.post(`/listings/${listing.id}/conversations`));
  getSuccessBody(await buyer.api.post(`/conversations/${id}/messages`, { body }));
  return `/conversations/${id}`;
}

/** Reports the post or listing at `path` concurrently, as `reporterCount` new users. */
export async function reportAsNewUsers(server, path, reporterCount) {
  const reporters = await createUsers(server, ...Array(reporterCount).fill('Reporter'));
  const replies = await Promise.all(reporters.map(({ api }) => api.post(`${path}/report`)));
  replies.forEach(getSuccessBody);
  return reporters;
}

export const getBody = async (user, path) => getSuccessBody(await user.api.get(path));
export const getIds = (items) => items.map(({ id }) => id);
export const listThreadIds = async (user) =>
  getIds((await getBody(user, `/groups/${GROUP_ID}/posts`)).posts);
export const listReplies = async (user, thread) =>
  (await getBody(user, `/posts/${thread.id}/replies`)).posts;

export async function searchListingIds(user, query = {}) {
  return getIds((await getBody(user, `/listings?${new URLSearchParams(query)}`)).listings);
}

/** Creates a user with a baby, whom the app requires before it shows the tabs. */
export async function createParent(server, displayName, email?) {
  const user = await server.createUser({ displayName, email });
  await server.createBaby(user);
  return user;
}
