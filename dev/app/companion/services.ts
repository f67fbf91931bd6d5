import type { CompanionServices } from '@/platform/companion/types';

export function createDevCompanionServices(): CompanionServices {
  return {};
}
