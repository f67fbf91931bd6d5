import type { AccountServices } from '@/platform/account/types';

export function createDevAccountServices(): AccountServices {
  return {};
}
