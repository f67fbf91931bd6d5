import type { UnreadCount } from '@aydede/core/market';
import { useRemoteQuery } from '@/hooks/social/useRemoteQuery';

export function useUnreadMessageCount(): number {
  const { data } = useRemoteQuery<UnreadCount>('/me/unread-messages', {
    reloadOn: 'market.message',
  });
  return data?.unreadCount ?? 0;
}
