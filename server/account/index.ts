import type { ServerArea } from '../area';

export const accountArea: ServerArea = {};
