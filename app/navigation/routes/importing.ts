import type { RouteTable } from '../routeTypes';

export type ImportingParamList = Record<never, never>;

export const importingRoutes: RouteTable<ImportingParamList> = {};
