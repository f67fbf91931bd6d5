import type { Post } from '@aydede/core/community';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/social/Badge';
import { PagedList } from '@/components/social/PagedList';
import { EmptyState, GLASS_CLASSES, Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { usePagedQuery } from '@/hooks/social/useRemoteQuery';
import { QuestionContent } from './QuestionContent';

function ThreadCard({ post }: { post: Post }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      testID="thread-card"
      onPress={() => navigation.navigate('Thread', { threadId: post.id })}
      className={`${GLASS_CLASSES} gap-2.5 p-4 active:opacity-70`}
    >
      <QuestionContent post={post} maxLineCount={4} />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Icon name="chatbubble-outline" size={16} color={COLORS.muted} />
        <Text variant="caption" tone="muted" className="grow">
          {post.replyCount > 0 ? t('replyCount', { count: post.replyCount }) : t('noReplies')}
        </Text>
        {post.unreadCount > 0 && <Badge label={t('newCount', { count: post.unreadCount })} />}
      </View>
    </Pressable>
  );
}

export function ThreadList({ path, emptyMessage }: { path: string; emptyMessage: string }) {
  const query = usePagedQuery<Post>(path, 'posts', { reloadOn: 'community.replied' });
  return (
    <PagedList
      query={query}
      renderItem={(post) => <ThreadCard post={post} />}
      emptyState={<EmptyState icon="chatbubbles" message={emptyMessage} />}
    />
  );
}
