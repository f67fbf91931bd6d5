import type { Post } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/social/UserAvatar';
import { Text } from '@/components/ui';
import { formatSentAt, formatUserName } from '@/locales/socialText';
import { PostByline } from './PostByline';

/** The author and the text of a thread's first post. */
export function QuestionContent({ post, maxLineCount }: { post: Post; maxLineCount?: number }) {
  const { t } = useTranslation('community');
  const details = [formatSentAt(post.createdAt)];
  if (post.askedUser) details.push(t('mentors.asked', { name: formatUserName(post.askedUser) }));
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <UserAvatar user={post.author} />
        <View className="flex-1">
          <PostByline post={post} />
          <Text variant="small" tone="muted">
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      <Text numberOfLines={maxLineCount}>{post.body}</Text>
    </View>
  );
}
