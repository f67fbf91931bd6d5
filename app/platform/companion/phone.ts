import { Platform } from 'react-native';
import { appleWatch } from './appleWatch';
import { homeWidget } from './homeWidget';
import { liveActivity } from './liveActivity';
import { createTimerNotifier } from './timerNotifier';
import type { CompanionServices } from './types';

export function createCompanionServices(): CompanionServices {
  return {
    companions:
      Platform.OS === 'ios' ? [liveActivity, appleWatch, homeWidget] : [createTimerNotifier()],
  };
}
