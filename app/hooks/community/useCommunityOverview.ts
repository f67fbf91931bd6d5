import type { CommunityOverview } from '@aydede/core/community';
import { useRemoteQuery } from '@/hooks/social/useRemoteQuery';
import { useOptionalBaby } from '@/stores/babies';

export function useCommunityOverview() {
  return useRemoteQuery<CommunityOverview>('/groups', {
    params: { babyId: useOptionalBaby()?.id },
    reloadOn: 'community.replied',
  });
}
