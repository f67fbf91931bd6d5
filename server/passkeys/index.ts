import type { ServerArea } from '../area';

export const passkeysArea: ServerArea = {};
