import type { RouteTable } from '../routeTypes';

export type CommunityParamList = Record<never, never>;

export const communityRoutes: RouteTable<CommunityParamList> = {};
