import type { ServerArea } from '../area';

export const guidanceArea: ServerArea = {};
