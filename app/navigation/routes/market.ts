import type { RouteTable } from '../routeTypes';

export type MarketParamList = Record<never, never>;

export const marketRoutes: RouteTable<MarketParamList> = {};
