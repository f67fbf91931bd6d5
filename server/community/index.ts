import type { ServerArea } from '../area';

export const communityArea: ServerArea = {};
