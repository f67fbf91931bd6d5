import { beforeEach, describe, expect, it } from 'vitest';
import {
  createJpeg,
  createUploadForm,
  getUrlStatus,
  listImageFiles,
} from '../../../test/support/images';
import { setUpTestServer } from '../../../test/support/serverFixture';
import {
  createUsers,
  getBody,
  LISTING_DETAILS,
  postListing,
  searchListingIds,
} from '../../../test/support/social';

const server = await setUpTestServer();
const postPhoto = async (user, listing) =>
  user.api.post(`/listings/${listing.id}/photo`, createUploadForm(await createJpeg()));

let seller;
let buyer;
beforeEach(async () => {
  [seller, buyer] = await createUsers(server, 'Aslı', 'Zeynep');
  return () => seller.api.delete('/me');
});

describe('validation', () => {
  it.each([0, 100_000])('accepts the price %i', async (priceTry) => {
    expect(await postListing(seller, { priceTry })).toMatchObject({ priceTry, status: 'active' });
  });

  it.each([
    { priceTry: -1 },
    { priceTry: 100_001 },
    { priceTry: 1.25 },
    { city: 'Kadıköy' },
    { title: ' ' },
  ])('refuses %j', async (fields) => {
    expect((await seller.api.post('/listings', { ...LISTING_DETAILS, ...fields })).status).toBe(
      400,
    );
  });
});

describe('search', () => {
  it.each([
    [{ search: 'KISLIK zibin' }, { title: 'Kışlık zıbın takımı' }],
    [{ city: 'sanliurfa' }, { city: 'Şanlıurfa' }],
    [{ size: '0-3' }, { size: '0-3' }],
    [{ maxPriceTry: '0' }, { priceTry: 0 }],
    [{ kind: 'wanted' }, { kind: 'wanted' }],
  ])('%j finds only the listing with %j', async (query, fields) => {
    await postListing(seller);
    const { id } = await postListing(seller, fields);
    expect(await searchListingIds(buyer, query)).toEqual([id]);
  });

  it('follows an edited title', async () => {
    const { id } = await postListing(seller, { title: 'Beşik' });
    await seller.api.put(`/listings/${id}`, { ...LISTING_DETAILS, title: 'Mama sandalyesi' });
    expect(await searchListingIds(buyer, { search: 'beşik' })).toEqual([]);
    expect(await searchListingIds(buyer, { search: 'sandalye' })).toEqual([id]);
  });

  it("omits a sold listing, which stays among the seller's own", async () => {
    const { id } = await postListing(seller);
    await seller.api.put(`/listings/${id}/status`, { status: 'sold' });
    expect(await searchListingIds(buyer)).toEqual([]);
    expect((await getBody(seller, '/me/listings')).listings).toMatchObject([
      { id, status: 'sold' },
    ]);
  });

  it("omits a blocked seller's listings", async () => {
    await postListing(seller);
    await buyer.api.post(`/users/${seller.id}/block`);
    expect(await searchListingIds(buyer)).toEqual([]);
  });
});

it('stores a repeated request once', async () => {
  await Promise.all([1, 2].map(() => postListing(seller, { id: 'repeated' })));
  expect(await searchListingIds(buyer)).toEqual(['repeated']);
});

it('lets nobody but the seller change a listing', async () => {
  const listing = await postListing(seller);
  const path = `/listings/${listing.id}`;
  const replies = await Promise.all([
    buyer.api.post('/listings', listing),
    buyer.api.put(path, LISTING_DETAILS),
    buyer.api.put(`${path}/status`, { status: 'sold' }),
    postPhoto(buyer, listing),
    buyer.api.delete(`${path}/photo`),
    buyer.api.delete(path),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
});

describe('photo', () => {
  it('replaces the previous one', async () => {
    const listing = await postListing(seller);
    const { photo: previousPhoto } = (await postPhoto(seller, listing)).body;
    const { photo } = (await postPhoto(seller, listing)).body;
    expect([await getUrlStatus(previousPhoto.url), await getUrlStatus(photo.url)]).toEqual([
      404, 200,
    ]);
    expect(await listImageFiles(server)).toHaveLength(2);
  });

  it.each(['/listings/:id/photo', '/listings/:id', '/me'])(
    'is removed by DELETE %s',
    async (route) => {
      const listing = await postListing(seller);
      const { photo } = (await postPhoto(seller, listing)).body;
      await seller.api.delete(route.replace(':id', listing.id));
      expect(await getUrlStatus(photo.url)).toBe(404);
      expect(await listImageFiles(server)).toEqual([]);
    },
  );
});
