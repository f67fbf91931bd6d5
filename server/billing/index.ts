import type { ServerArea } from '../area';
import { listPurchases } from './purchases';
import { registerBillingRoutes } from './routes';
import { purchases } from './tables';

export const billingArea: ServerArea = {
  registerRoutes: registerBillingRoutes,
  exportSections: [
    {
      name: 'purchases',
      tables: [purchases],
      async *readBatches({ db }, userId) {
        yield await listPurchases(db, userId);
      },
    },
  ],
};
