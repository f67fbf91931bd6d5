import type { QuotaName } from '@aydede/core/plans';
import { DisplayNameScreen } from '@/screens/account/DisplayNameScreen';
import { ExportScreen } from '@/screens/account/ExportScreen';
import { NotificationsScreen } from '@/screens/account/NotificationsScreen';
import { PasskeysScreen } from '@/screens/account/PasskeysScreen';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import type { RouteTable } from '../routeTypes';

export type AccountParamList = {
  Settings: undefined;
  DisplayName: undefined;
  Notifications: undefined;
  Passkeys: undefined;
  Export: undefined;
  Privacy: undefined;
  Paywall: { quota?: QuotaName | 'storage' };
};

export const accountRoutes: RouteTable<AccountParamList> = {
  Settings: { scope: 'account', getComponent: () => SettingsScreen },
  DisplayName: { scope: 'account', getComponent: () => DisplayNameScreen },
  Notifications: { scope: 'account', getComponent: () => NotificationsScreen },
  Passkeys: { scope: 'account', getComponent: () => PasskeysScreen },
  Export: { scope: 'account', getComponent: () => ExportScreen },
  Privacy: { scope: 'account', getComponent: () => PrivacyScreen },
  Paywall: { scope: 'account', getComponent: () => PaywallScreen },
};
