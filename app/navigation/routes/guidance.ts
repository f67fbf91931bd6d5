import type { RouteTable } from '../routeTypes';

export type GuidanceParamList = Record<never, never>;

export const guidanceRoutes: RouteTable<GuidanceParamList> = {};
