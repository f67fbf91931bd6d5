import type { QuotaName } from '@aydede/core/plans';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import type { RouteTable } from '../routeTypes';

export type AccountParamList = {
  Paywall: { quota?: QuotaName | 'storage' };
};

export const accountRoutes: RouteTable<AccountParamList> = {
  Paywall: { scope: 'account', getComponent: () => PaywallScreen },
};
