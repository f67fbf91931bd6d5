import { createAccountServices } from './account/phone';
import { createBaseServices } from './base/phone';
import { createCompanionServices } from './companion/phone';
import { createDocumentsServices } from './documents/phone';
import { createPhotosServices } from './photos/phone';
import { createPushServices } from './push/phone';
import type { PlatformServices } from './services';

export function createPhoneServices(apiUrl: string): PlatformServices {
  return {
    ...createBaseServices(apiUrl),
    ...createAccountServices(),
    ...createCompanionServices(),
    ...createDocumentsServices(),
    ...createPhotosServices(),
    ...createPushServices(),
  };
}
