import { PREMIUM_PRODUCT_ID, type StoreConfig, type StoreName } from '@aydede/core/billing';
import type { AxiosInstance } from 'axios';
import { cancelTrial, getPlan, startTrial } from '@/data/account/planRequests';
import { getErrorCode } from '@/data/api/errors';
import type { Billing, Offer, PurchaseOutcome } from './types';

interface StorePurchase {
  id: string;
  signedData: string;
  signature?: string;
}

/** The native module in modules/store-billing. */
export interface StoreModule {
  getStoreName(): StoreName;
  getOffer(productId: string): Promise<Offer | null>;
  purchaseProduct(productId: string, storeAccountId: string): Promise<PurchaseOutcome>;
  listPurchases(productId: string): Promise<StorePurchase[]>;
  /** Confirms delivery to the store; it does nothing if the purchase is already finished. */
  finishPurchase(purchaseId: string): Promise<void>;
  refreshPurchases(): Promise<void>;
  openSubscriptions(): Promise<void>;
}

export function createStoreBilling(api: AxiosInstance, store: StoreModule): Billing {
  const getStoreConfig = async () => (await api.get<StoreConfig>('/billing/stores')).data;
  const hasPaidPlan = async () => (await getPlan(api)).plan === 'premium';

  /** Finishes only what the server has recorded; the store redelivers or refunds the rest. */
  async function submitPurchase({ id, ...signedFields }: StorePurchase): Promise<void> {
    try {
      await api.post('/billing/purchases', { store: store.getStoreName(), ...signedFields });
    } catch (error) {
      if (getErrorCode(error) !== 'purchase_expired') throw error;
    }
    await store.finishPurchase(id);
  }

  async function syncPurchases(): Promise<void> {
    const purchases = await store.listPurchases(PREMIUM_PRODUCT_ID);
    const results = await Promise.allSettled(purchases.map(submitPurchase));
    const failure = results.find((result) => result.status === 'rejected');
    // The store account can also hold another user's purchase, which is no error if one applied.
    if (failure && !(await hasPaidPlan())) throw failure.reason;
  }

  return {
    getPlan: () => getPlan(api),
    startTrial: () => startTrial(api),
    syncPurchases,

    async getOffer() {
      const { stores } = await getStoreConfig();
      return stores.includes(store.getStoreName()) ? store.getOffer(PREMIUM_PRODUCT_ID) : null;
    },

    async purchase() {
      const { storeAccountId } = await getStoreConfig();
      const outcome = await store.purchaseProduct(PREMIUM_PRODUCT_ID, storeAccountId);
      if (outcome !== 'purchased') return outcome;
      try {
        await syncPurchases();
        return (await hasPaidPlan()) ? 'purchased' : 'pending';
      } catch (error) {
        if (['foreign_purchase', 'invalid_purchase'].includes(getErrorCode(error))) throw error;
        // The user has paid; the next `syncPurchases` call delivers the purchase.
        return 'pending';
      }
    },

    async cancel() {
      await ((await hasPaidPlan()) ? store.openSubscriptions() : cancelTrial(api));
    },

    async restorePurchases() {
      await store.refreshPurchases();
      await syncPurchases();
    },
  };
}
