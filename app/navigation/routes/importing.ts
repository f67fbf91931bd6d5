import { ImportScreen } from '@/screens/importing/ImportScreen';
import type { RouteTable } from '../routeTypes';

export type ImportingParamList = { Import: undefined };

export const importingRoutes: RouteTable<ImportingParamList> = {
  Import: { scope: 'account', getComponent: () => ImportScreen },
};
