import type { ServerArea } from './area';
import { accountArea } from './account';
import { authArea } from './auth';
import { babiesArea } from './babies';
import { billingArea } from './billing';
import { briefingArea } from './briefing';
import { communityArea } from './community';
import { emergencyArea } from './emergency';
import { foodsArea } from './foods';
import { guidanceArea } from './guidance';
import { marketArea } from './market';
import { passkeysArea } from './passkeys';
import { photosArea } from './photos';
import { quotasArea } from './quotas';
import { rateLimitsArea } from './rateLimits';
import { realtimeArea } from './realtime';
import { sharingArea } from './sharing';
import { statusArea } from './status';
import { syncArea } from './sync';
import { usersArea } from './users';

export const SERVER_AREAS: readonly ServerArea[] = [
  accountArea,
  authArea,
  babiesArea,
  billingArea,
  briefingArea,
  communityArea,
  emergencyArea,
  foodsArea,
  guidanceArea,
  marketArea,
  passkeysArea,
  photosArea,
  quotasArea,
  rateLimitsArea,
  realtimeArea,
  sharingArea,
  statusArea,
  syncArea,
  usersArea,
];
