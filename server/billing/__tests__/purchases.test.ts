import { DAY_MS, toInstant } from '@aydede/core/time';
import { describe, expect, it } from 'vitest';
import { createFakeAppStore, createFakeGooglePlay } from '../../../test/fakes/fakeStores';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { parseSettings } from '../../settings';
import { getUser } from '../../users/queries';

const appStore = await createFakeAppStore();
const googlePlay = createFakeGooglePlay();
const server = await setUpTestServer({
  environment: { ...appStore.environment, ...googlePlay.environment },
});
const START_MS = Date.now();
const getDayMs = (dayOffset) => START_MS + dayOffset * DAY_MS;

async function createBuyer() {
  const { id, api } = await server.createUser();
  const { storeAccountId } = (await api.get('/billing/stores')).body;
  const getPlanState = async () => (await api.get('/billing/plan')).body;
  /** Returns the reply's error code, if any, together with the resulting plan. */
  async function submitPurchase(purchase) {
    const { body } = await api.post('/billing/purchases', purchase);
    return { code: body.code, ...(await getPlanState()) };
  }
  const buyFrom = async (store, fields) =>
    submitPurchase(await store.signPurchase(storeAccountId, fields));
  return { id, api, storeAccountId, getPlanState, submitPurchase, buyFrom };
}

async function sendNotification({ signedData }, signer = appStore) {
  const signedPayload = await signer.signPayload({ data: { signedTransactionInfo: signedData } });
  return server.api.post('/billing/app-store/notifications', { signedPayload });
}

const INVALID = { code: 'invalid_purchase', plan: 'free' };

describe.each([
  {
    name: 'App Store',
    store: appStore,
    forger: await createFakeAppStore(),
    otherAppFields: { bundleId: 'com.example.other' },
    expiredFields: { purchaseDate: getDayMs(-32), expiresDate: getDayMs(-2) },
  },
  {
    name: 'Google Play',
    store: googlePlay,
    forger: createFakeGooglePlay(),
    otherAppFields: { packageName: 'com.example.other' },
    expiredFields: { purchaseTime: getDayMs(-32) },
  },
])('a purchase from $name', ({ store, forger, otherAppFields, expiredFields }) => {
  it('grants Premium only for the month paid', async () => {
    const buyer = await createBuyer();
    expect((await buyer.buyFrom(store)).plan).toBe('premium');
    server.clock.offsetMs = 31 * DAY_MS;
    expect((await getUser(server.context, buyer.id)).plan).toBe('free');
  });

  it('adds no time when it is sent again', async () => {
    const buyer = await createBuyer();
    const purchase = await store.signPurchase(buyer.storeAccountId);
    const firstResult = await buyer.submitPurchase(purchase);
    expect(await buyer.submitPurchase(purchase)).toEqual(firstResult);
  });

  it('is refused if another key signed it', async () => {
    expect(await (await createBuyer()).buyFrom(forger)).toMatchObject(INVALID);
  });

  it('is refused if it is malformed', async () => {
    const buyer = await createBuyer();
    const purchase = { ...(await store.signPurchase(buyer.storeAccountId)), signedData: '\0.{.😀' };
    expect(await buyer.submitPurchase(purchase)).toMatchObject(INVALID);
  });

  it("is refused if it is another app's", async () => {
    expect(await (await createBuyer()).buyFrom(store, otherAppFields)).toMatchObject(INVALID);
  });

  it('is refused if it is for another product', async () => {
    expect(await (await createBuyer()).buyFrom(store, { productId: 'tip' })).toMatchObject(INVALID);
  });

  it('is refused if it has expired', async () => {
    const result = await (await createBuyer()).buyFrom(store, expiredFields);
    expect(result).toMatchObject({ code: 'purchase_expired', plan: 'free' });
  });

  it("is refused if it is another account's", async () => {
    const purchase = await store.signPurchase((await createBuyer()).storeAccountId);
    const result = await (await createBuyer()).submitPurchase(purchase);
    expect(result).toMatchObject({ code: 'foreign_purchase', plan: 'free' });
  });
});

describe('App Store', () => {
  it.each([
    ['a leaf that is not for receipts', { leaf: { oid: undefined } }],
    ['an expired leaf', { leaf: { validDays: -1 } }],
    [
      'a leaf from another issuer',
      { leaf: { issuer: { ...appStore.root, name: 'Intermediate' } } },
    ],
    ['an intermediate of another kind', { intermediate: { oid: undefined } }],
    ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
  ])('refuses a chain to the trusted root with %s', async (_description, overrides) => {
    const signer = await createFakeAppStore({ root: appStore.root, ...overrides });
    expect(await (await createBuyer()).buyFrom(signer)).toMatchObject(INVALID);
  });

  it('refuses a payload under the signature of another', async () => {
    const buyer = await createBuyer();
    const purchase = await appStore.signPurchase(buyer.storeAccountId);
    const otherSignature = (await appStore.signPayload({})).split('.')[2];
    const signedData = purchase.signedData.replace(/[^.]+$/, otherSignature);
    expect(await buyer.submitPurchase({ ...purchase, signedData })).toMatchObject(INVALID);
  });

  it('refuses a sandbox purchase by default', async () => {
    const result = await (await createBuyer()).buyFrom(appStore, { environment: 'Sandbox' });
    expect(result).toMatchObject(INVALID);
  });

  it('extends Premium on a renewal notification', async () => {
    const buyer = await createBuyer();
    await buyer.buyFrom(appStore, { purchaseDate: getDayMs(-29), expiresDate: getDayMs(1) });
    const renewal = { purchaseDate: getDayMs(1), expiresDate: getDayMs(31) };
    await sendNotification(await appStore.signPurchase(buyer.storeAccountId, renewal));
    expect((await buyer.getPlanState()).premiumEndsAt).toBe(toInstant(getDayMs(31)));
  });

  it('keeps Premium ended when the receipt of a refunded purchase is replayed', async () => {
    const buyer = await createBuyer();
    const fields = { transactionId: '1000', purchaseDate: getDayMs(-2), signedDate: getDayMs(-2) };
    const receipt = await appStore.signPurchase(buyer.storeAccountId, fields);
    await buyer.submitPurchase(receipt);
    const refund = { ...fields, revocationDate: getDayMs(-1), signedDate: getDayMs(-1) };
    await sendNotification(await appStore.signPurchase(buyer.storeAccountId, refund));
    expect((await buyer.submitPurchase(receipt)).plan).toBe('free');
  });

  it('refuses a forged notification', async () => {
    const purchase = await appStore.signPurchase((await createBuyer()).storeAccountId);
    expect((await sendNotification(purchase, await createFakeAppStore())).status).toBe(400);
  });

  it('accepts a notification about a deleted account', async () => {
    const buyer = await createBuyer();
    await buyer.api.delete('/me');
    const { status } = await sendNotification(await appStore.signPurchase(buyer.storeAccountId));
    expect(status).toBe(204);
  });
});

describe('Google Play', () => {
  it('refuses a purchase whose payment is pending', async () => {
    const result = await (await createBuyer()).buyFrom(googlePlay, { purchaseState: 4 });
    expect(result).toMatchObject(INVALID);
  });

  it('appends a top-up to the running month', async () => {
    const buyer = await createBuyer();
    await buyer.buyFrom(googlePlay, { purchaseTime: Date.parse('2090-07-01T10:00:00Z') });
    const topUp = { purchaseTime: Date.parse('2090-07-20T08:00:00Z') };
    expect((await buyer.buyFrom(googlePlay, topUp)).premiumEndsAt).toBe('2090-09-01T10:00:00.000Z');
  });
});

it.each(['APP_STORE_ROOT_CERT', 'GOOGLE_PLAY_PUBLIC_KEY'])('names a malformed %s', (name) => {
  expect(() => parseSettings({ ...server.environment, [name]: 'AAAA' })).toThrow(
    `${name}: must be`,
  );
});
