import type { RouteTable } from '../routeTypes';

export type BriefingParamList = Record<never, never>;

export const briefingRoutes: RouteTable<BriefingParamList> = {};
