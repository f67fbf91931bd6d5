import type { ServerArea } from '../area';

export const quotasArea: ServerArea = {};
