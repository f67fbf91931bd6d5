import type { ServerArea } from '../area';

export const billingArea: ServerArea = {};
