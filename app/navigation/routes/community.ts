import type { GroupId } from '@aydede/core/community';
import type { PublicUser } from '@aydede/core/social';
import { BlockedUsersScreen } from '@/screens/community/BlockedUsersScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { GroupScreen } from '@/screens/community/GroupScreen';
import { MentorProfileScreen } from '@/screens/community/MentorProfileScreen';
import { MyThreadsScreen } from '@/screens/community/MyThreadsScreen';
import { NewThreadScreen } from '@/screens/community/NewThreadScreen';
import { ReviewQueueScreen } from '@/screens/community/ReviewQueueScreen';
import { ThreadScreen } from '@/screens/community/ThreadScreen';
import type { RouteTable } from '../routeTypes';

export type CommunityParamList = {
  Community: undefined;
  Group: { groupId: GroupId };
  NewThread: { groupId: GroupId; askedUser?: PublicUser };
  Thread: { threadId: string };
  MyThreads: undefined;
  /** `intro` is null until the user has opted in. */
  MentorProfile: { groupId: GroupId; intro: string | null };
  BlockedUsers: undefined;
  ReviewQueue: undefined;
};

export const communityRoutes: RouteTable<CommunityParamList> = {
  Community: { scope: 'account', getComponent: () => CommunityScreen },
  Group: { scope: 'account', getComponent: () => GroupScreen },
  NewThread: { scope: 'account', getComponent: () => NewThreadScreen },
  Thread: { scope: 'account', getComponent: () => ThreadScreen },
  MyThreads: { scope: 'account', getComponent: () => MyThreadsScreen },
  MentorProfile: { scope: 'account', getComponent: () => MentorProfileScreen },
  BlockedUsers: { scope: 'account', getComponent: () => BlockedUsersScreen },
  ReviewQueue: { scope: 'account', getComponent: () => ReviewQueueScreen },
};
