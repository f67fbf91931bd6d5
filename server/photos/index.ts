import type { ServerArea } from '../area';

export const photosArea: ServerArea = {};
