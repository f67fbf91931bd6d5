import { Platform } from 'react-native';
import { createPushServices } from '@/platform/push/phone';
import type { PushServices } from '@/platform/push/types';
import { createBrowserPushGateway } from './browserPushGateway';

export function createDevPushServices(): PushServices {
  return Platform.OS === 'web' ? { push: createBrowserPushGateway() } : createPushServices();
}
