import type { PushServices } from '@/platform/push/types';

export function createDevPushServices(): PushServices {
  return {};
}
