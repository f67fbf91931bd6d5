import type { ServerArea } from '../area';

export const briefingArea: ServerArea = {};
