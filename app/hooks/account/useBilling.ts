import { useMemo } from 'react';
import type { Billing } from '@/platform/account/types';
import { getServices } from '@/platform/services';
import { useAccount } from '@/stores/session';

export function useBilling(): Billing {
  const { api } = useAccount();
  return useMemo(() => getServices().createBilling(api), [api]);
}
