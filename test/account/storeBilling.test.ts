import { DAY_MS } from '@aydede/core/time';
import axios, { AxiosError } from 'axios';
import { expect, it, vi } from 'vitest';
import { createStoreBilling } from '@/platform/account/storeBilling';
import { createFakeAppStore } from '../fakes/fakeStores';
import { setUpTestServer } from '../support/serverFixture';

const OFFER = { price: '₺99,99', isAutoRenewing: true };

const appStore = await createFakeAppStore();
const server = await setUpTestServer({ environment: appStore.environment });

/** A stand-in for the native module. `fields` overrides those of each signed purchase. */
function createStoreModule(fields = {}) {
  const purchases = [];
  return {
    getStoreName: () => 'appStore',
    getOffer: async () => OFFER,
    async purchaseProduct(_productId, storeAccountId) {
      const { signedData } = await appStore.signPurchase(storeAccountId, fields);
      purchases.push({ id: `purchase-${purchases.length}`, signedData });
      return 'purchased';
    },
    listPurchases: async () => purchases,
    finishPurchase: vi.fn(),
    refreshPurchases: vi.fn(),
    openSubscriptions: vi.fn(),
  };
}

async function createPhone(store = createStoreModule()) {
  const { session } = await server.createUser();
  const headers = { authorization: `Bearer ${session.token}` };
  const api = axios.create({ baseURL: server.url, headers, proxy: false });
  const billing = createStoreBilling(api, store);
  return { api, store, billing, getPlan: async () => (await billing.getPlan()).plan };
}

it("offers the store's price where the server can verify that store", async () => {
  expect(await (await createPhone()).billing.getOffer()).toEqual(OFFER);
});

it('offers nothing where the server has no key for the store', async () => {
  const { billing } = await createPhone({
    ...createStoreModule(),
    getStoreName: () => 'googlePlay',
  });
  expect(await billing.getOffer()).toBeNull();
});

it('finishes a purchase once the server has granted it', async () => {
  const { billing, store } = await createPhone();
  expect(await billing.purchase()).toBe('purchased');
  expect(store.finishPurchase).toHaveBeenCalledWith('purchase-0');
});

it('delivers a purchase later if the connection failed after payment', async () => {
  const { api, billing, store, getPlan } = await createPhone();
  vi.spyOn(api, 'post').mockRejectedValueOnce(new AxiosError('Network Error'));
  expect(await billing.purchase()).toBe('pending');
  expect(store.finishPurchase).not.toHaveBeenCalled();
  await billing.syncPurchases();
  expect(await getPlan()).toBe('premium');
});

it('finishes an expired purchase so that the store stops delivering it', async () => {
  const fields = { purchaseDate: Date.now() - 31 * DAY_MS, expiresDate: Date.now() - DAY_MS };
  const { billing, store } = await createPhone(createStoreModule(fields));
  await billing.purchase();
  expect(store.finishPurchase).toHaveBeenCalledOnce();
});

it("does not restore another account's purchase", async () => {
  const firstPhone = await createPhone();
  await firstPhone.billing.purchase();
  const { billing } = await createPhone(firstPhone.store);
  await expect(billing.restorePurchases()).rejects.toMatchObject({
    response: { data: { code: 'foreign_purchase' } },
  });
});

it('cancels a trial on the server', async () => {
  const { billing, getPlan } = await createPhone();
  await billing.startTrial();
  await billing.cancel();
  expect(await getPlan()).toBe('free');
});

it('cancels a paid plan in the store', async () => {
  const { billing, store } = await createPhone();
  await billing.purchase();
  await billing.cancel();
  expect(store.openSubscriptions).toHaveBeenCalledOnce();
});
