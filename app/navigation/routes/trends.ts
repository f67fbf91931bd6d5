import type { RouteTable } from '../routeTypes';

export type TrendsParamList = Record<never, never>;

export const trendsRoutes: RouteTable<TrendsParamList> = {};
