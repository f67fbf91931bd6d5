import type { AccountServices } from './types';

export function createAccountServices(): AccountServices {
  return {};
}
