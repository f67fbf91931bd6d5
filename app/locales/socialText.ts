import type { PublicUser } from '@aydede/core/social';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { formatDateTime } from './format';
import { i18n } from './i18n';

/** A null `user` is an anonymous author. */
export function formatUserName(user: PublicUser | null): string {
  return user?.displayName || i18n.t(user ? 'unnamed' : 'anonymous', { ns: 'community' });
}

export function formatSentAt(instant: string): string {
  return formatDateTime(instant, getDeviceTimeZone());
}
