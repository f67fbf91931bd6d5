import type { RouteTable } from '../routeTypes';

export type PhotosParamList = Record<never, never>;

export const photosRoutes: RouteTable<PhotosParamList> = {};
