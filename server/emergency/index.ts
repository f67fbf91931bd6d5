import type { ServerArea } from '../area';

export const emergencyArea: ServerArea = {};
