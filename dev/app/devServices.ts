import type { PlatformServices } from '@/platform/services';
import { createDevAccountServices } from './account/services';
import { createDevBaseServices } from './base/services';
import { createDevCompanionServices } from './companion/services';
import { createDevDocumentsServices } from './documents/services';
import { createDevPhotosServices } from './photos/services';
import { createDevPushServices } from './push/services';

/** The phone's services where the browser or Expo Go can run them, and stand-ins elsewhere. */
export function createDevServices(): PlatformServices {
  return {
    ...createDevBaseServices(),
    ...createDevAccountServices(),
    ...createDevCompanionServices(),
    ...createDevDocumentsServices(),
    ...createDevPhotosServices(),
    ...createDevPushServices(),
  };
}
