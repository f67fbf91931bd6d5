import type { PushServices } from './types';

export function createPushServices(): PushServices {
  return {};
}
