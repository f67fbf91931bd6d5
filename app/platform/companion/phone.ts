import type { CompanionServices } from './types';

export function createCompanionServices(): CompanionServices {
  return {};
}
