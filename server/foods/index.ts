import type { ServerArea } from '../area';

export const foodsArea: ServerArea = {};
