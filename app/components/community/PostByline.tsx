import type { Post } from '@aydede/core/community';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/social/Badge';
import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatUserName } from '@/locales/socialText';

export function PostByline({ post }: { post: Post }) {
  const { t } = useTranslation('community');
  const name = formatUserName(post.author);
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Text variant="strong" className="shrink">
        {post.isOwn ? t('self', { name }) : name}
      </Text>
      {post.isAsker && post.id !== post.threadId && (
        <Badge label={t('asker')} color={COLORS.sleep} />
      )}
      {post.author?.isMentor && (
        <Badge icon="ribbon" label={t('mentors.badge')} color={COLORS.diaper} />
      )}
      {post.hidden && <Badge icon="eye-off" label={t('underReview')} color={COLORS.feed} />}
    </View>
  );
}
