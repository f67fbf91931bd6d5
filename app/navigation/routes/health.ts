import type { RouteTable } from '../routeTypes';

export type HealthParamList = Record<never, never>;

export const healthRoutes: RouteTable<HealthParamList> = {};
