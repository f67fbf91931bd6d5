import type { RouteTable } from '../routeTypes';

export type AccountParamList = Record<never, never>;

export const accountRoutes: RouteTable<AccountParamList> = {};
