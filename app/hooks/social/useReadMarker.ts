import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { refreshRemoteQueries } from '@/data/social/remoteQueries';
import { useAccount } from '@/stores/session';

/** Marks the thread or conversation at `path` as read up to the newest `sequence` on screen. */
export function useReadMarker(path: string, unreadCount = 0, sequence?: number): void {
  const { api } = useAccount();
  const hasUnread = useIsFocused() && unreadCount > 0;
  useEffect(() => {
    if (!hasUnread || sequence === undefined) return;
    // After a failure the messages only stay unread until the next visit.
    api.post(`${path}/read`, { sequence }).then(refreshRemoteQueries, () => undefined);
  }, [api, path, hasUnread, sequence]);
}
