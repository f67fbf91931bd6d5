import type { Post } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { PostMenu } from '@/components/community/PostMenu';
import { QuestionContent } from '@/components/community/QuestionContent';
import { ReplyBubble } from '@/components/community/ReplyBubble';
import { ReplyComposer } from '@/components/community/ReplyComposer';
import { MessageList } from '@/components/social/MessageList';
import { Card, QueryFallback, Screen } from '@/components/ui';
import { useReadMarker } from '@/hooks/social/useReadMarker';
import { usePagedQuery, useRemoteQuery } from '@/hooks/social/useRemoteQuery';
import type { ScreenProps } from '@/navigation/routes';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('community');
  const path = `/posts/${route.params.threadId}`;
  const threadQuery = useRemoteQuery<Post>(path, { reloadOn: 'community.replied' });
  const replies = usePagedQuery<Post>(`${path}/replies`, 'posts', {
    reloadOn: 'community.replied',
  });
  const thread = threadQuery.data;
  const newestPost = replies.items && (replies.items[0] ?? thread);
  useReadMarker(path, thread?.unreadCount, newestPost?.sequence);

  return (
    <Screen
      title={thread && t(`groups.${thread.groupId}.name`)}
      headerAction={thread && <PostMenu post={thread} onRemoved={navigation.goBack} />}
      isScrollable={false}
    >
      {thread ? (
        <>
          <MessageList
            query={replies}
            renderItem={(reply) => <ReplyBubble reply={reply} />}
            emptyMessage={t(thread.isOwn ? 'reply.awaiting' : 'reply.beFirst')}
            header={
              <Card className="mb-1">
                <QuestionContent post={thread} />
              </Card>
            }
          />
          <ReplyComposer thread={thread} replies={replies.items} />
        </>
      ) : (
        <QueryFallback query={threadQuery} />
      )}
    </Screen>
  );
}
