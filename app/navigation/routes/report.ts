import type { RouteTable } from '../routeTypes';

export type ReportParamList = Record<never, never>;

export const reportRoutes: RouteTable<ReportParamList> = {};
