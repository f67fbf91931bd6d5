import type { RouteTable } from '../routeTypes';

export type FoodsParamList = Record<never, never>;

export const foodsRoutes: RouteTable<FoodsParamList> = {};
