import type { CareEventType } from '@aydede/core/records';
import type { IconName } from '@/components/ui';
import { COLORS } from './theme';

export type EventCategory = 'feed' | 'sleep' | 'diaper' | 'pump';

export const EVENT_APPEARANCE: Record<
  CareEventType,
  { category: EventCategory; icon: IconName; color: string }
> = {
  breast: { category: 'feed', icon: 'heart', color: COLORS.feed },
  bottle: { category: 'feed', icon: 'pint', color: COLORS.feed },
  solid: { category: 'feed', icon: 'restaurant', color: COLORS.feed },
  sleep_nap: { category: 'sleep', icon: 'partly-sunny', color: COLORS.sleep },
  sleep_night: { category: 'sleep', icon: 'moon', color: COLORS.sleep },
  diaper: { category: 'diaper', icon: 'water', color: COLORS.diaper },
  pump: { category: 'pump', icon: 'funnel', color: COLORS.white },
};
