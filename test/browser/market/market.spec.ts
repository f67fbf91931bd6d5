import { createJpeg } from '../../support/images';
import { createParent, messageSeller, postListing } from '../../support/social';
import { getButton, getInput, getText, tapButton, tapOption, tapTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  chooseImages,
  countLoadedImages,
  getVisibleByTestId,
  openFromMore,
} from '../support/socialActions';

const getListingCards = (page) => getVisibleByTestId(page, 'listing-card');
const openMarket = async (openPhone, user) =>
  openFromMore(await openPhone({ user }), 'Marketplace');

async function sendMessage(page, body) {
  await getInput(page, 'Write a message').fill(body);
  await tapButton(page, 'Send');
}

test('a sale runs from listing through messages to sold', async ({ openPhone, server }) => {
  const sellerPage = await openMarket(openPhone, await createParent(server, 'Aslı'));
  await tapButton(sellerPage, 'New listing');
  await chooseImages(sellerPage, [await createJpeg()]);
  await getInput(sellerPage, 'Title').fill('Işıklı oyun halısı');
  await tapButton(sellerPage, /^Size,/);
  await tapOption(sellerPage, 'No size');
  await getInput(sellerPage, 'Price').fill('1.250');
  await tapButton(sellerPage, /^City,/);
  await getInput(sellerPage, 'Search provinces').fill('eskis');
  await tapOption(sellerPage, 'Eskişehir');
  await tapButton(sellerPage, 'Publish');
  await expect(getText(sellerPage, '1,250 TL')).toBeVisible();
  await tapButton(sellerPage, 'Back');

  const buyerPage = await openMarket(openPhone, await createParent(server, 'Nur'));
  await getInput(buyerPage, 'Search listings').pressSequentially('ISIKLI hali', { delay: 100 });
  await expect(getListingCards(buyerPage)).toHaveCount(1);
  await expect.poll(() => countLoadedImages(getListingCards(buyerPage))).toBe(1);
  await getListingCards(buyerPage).click();
  await tapButton(buyerPage, 'Message the seller');
  await sendMessage(buyerPage, 'Can I pick it up tomorrow?');

  await tapButton(sellerPage, 'Messages, 1 unread message');
  await getVisibleByTestId(sellerPage, 'conversation-card').click();
  await sendMessage(sellerPage, 'Yes, after six.');
  await expect(getText(buyerPage, 'Yes, after six.')).toBeVisible();
  await getListingCards(sellerPage).click();
  await tapButton(sellerPage, 'Mark as sold');
  await expect(getListingCards(buyerPage)).toContainText('Sold');
  await tapButton(buyerPage, 'Back');
  await tapButton(buyerPage, 'Back');
  await expect(getText(buyerPage, 'Nothing matches')).toBeVisible();
  await expect(getButton(buyerPage, 'Messages')).toBeVisible();
});

test('the city, size and price filters combine', async ({ openPhone, server }) => {
  const seller = await server.createUser();
  const match = { city: 'Van', size: '0-3', priceTry: 0 };
  for (const difference of [{ title: 'Patik' }, { city: 'Muş' }, { size: '3-6' }, { priceTry: 50 }])
    await postListing(seller, { ...match, ...difference });
  const page = await openMarket(openPhone, await createParent(server, 'Nur'));
  for (const [filter, option] of Object.entries({
    City: 'Van',
    Size: '0–3 months',
    Price: 'Free',
  })) {
    await tapButton(page, filter);
    await tapOption(page, option);
  }
  await expect(getListingCards(page)).toHaveText([/Patik.*Free/]);
});

test('a seller edits and then deletes a listing', async ({ openPhone, server }) => {
  const seller = await createParent(server, 'Aslı');
  await postListing(seller);
  const page = await openMarket(openPhone, seller);
  await tapTab(page, 'Mine');
  await getListingCards(page).click();
  await tapButton(page, 'Edit');
  await getInput(page, 'Price').fill('0');
  await tapButton(page, 'Save');
  await expect(getText(page, 'Free')).toBeVisible();
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete listing');
  await expect(getText(page, 'You have no listings')).toBeVisible();
});

test('a long conversation opens at its newest message and follows new ones', async ({
  openPhone,
  server,
}) => {
  const seller = await createParent(server, 'Aslı');
  const buyer = await server.createUser();
  const listing = await postListing(seller);
  for (let index = 1; index <= 25; index++)
    await messageSeller(buyer, listing, `Message ${index}.`);
  const page = await openMarket(openPhone, seller);
  await tapButton(page, /^Messages/);
  await getVisibleByTestId(page, 'conversation-card').click();
  await getInput(page, 'Write a message').waitFor();
  await expect(getText(page, 'Message 25.')).toBeInViewport();
  await messageSeller(buyer, listing, 'Message 26.');
  await expect(getText(page, 'Message 26.')).toBeInViewport();
});
