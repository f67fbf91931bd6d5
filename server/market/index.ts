import type { ServerArea } from '../area';

export const marketArea: ServerArea = {};
