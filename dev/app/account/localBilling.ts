import type { AxiosInstance } from 'axios';
import { getPlan, startTrial } from '@/data/account/planRequests';
import type { Billing } from '@/platform/account/types';

const SAMPLE_OFFER = { price: '₺99,99', isAutoRenewing: false };

/** Keeps the plan in the user's record through the development server. No store is involved. */
export function createLocalBilling(api: AxiosInstance): Billing {
  return {
    getPlan: () => getPlan(api),
    startTrial: () => startTrial(api),
    getOffer: async () => SAMPLE_OFFER,
    async purchase() {
      await api.post('/dev/premium', {});
      return 'purchased';
    },
    async cancel() {
      await api.delete('/dev/premium');
    },
    syncPurchases: async () => undefined,
    restorePurchases: async () => undefined,
  };
}
