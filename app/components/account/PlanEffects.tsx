import { invalidateAccountQueries } from '@/data/account/queries';
import { useBilling } from '@/hooks/account/useBilling';
import { useExportCleanup } from '@/hooks/account/useExportCleanup';
import { useLocaleSync } from '@/hooks/account/useLocaleSync';
import { useServerMessage } from '@/hooks/useServerMessage';

export function PlanEffects() {
  const billing = useBilling();
  useLocaleSync();
  useExportCleanup();
  useServerMessage(({ type }) => {
    if (type === 'ready' || type === 'account.changed') void invalidateAccountQueries();
    // The socket reconnects whenever the app is foregrounded, which also retries a failed sync.
    if (type === 'ready') billing.syncPurchases().catch(() => undefined);
  });
  return null;
}
