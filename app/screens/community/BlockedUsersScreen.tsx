import type { BlockList } from '@aydede/core/moderation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/social/UserAvatar';
import { Card, Chip, EmptyState, QueryFallback, Screen, Text } from '@/components/ui';
import { useRemoteAction } from '@/hooks/social/useRemoteAction';
import { useRemoteQuery } from '@/hooks/social/useRemoteQuery';
import { formatSentAt, formatUserName } from '@/locales/socialText';

export function BlockedUsersScreen() {
  const { t } = useTranslation('community');
  const query = useRemoteQuery<BlockList>('/blocks');
  const { runAction } = useRemoteAction();
  const blocks = query.data?.blocks;
  return (
    <Screen title={t('blocked.title')}>
      {!blocks && <QueryFallback query={query} />}
      {blocks?.length === 0 && <EmptyState icon="ban" message={t('blocked.empty')} />}
      {blocks?.map(({ id, user, createdAt }) => (
        <Card key={id} className="flex-row items-center gap-3">
          <UserAvatar user={user} />
          <View className="flex-1">
            <Text variant="strong">{formatUserName(user)}</Text>
            <Text variant="small" tone="muted">
              {formatSentAt(createdAt)}
            </Text>
          </View>
          <Chip
            label={t('blocked.unblock')}
            onPress={() => runAction((api) => api.delete(`/blocks/${id}`))}
          />
        </Card>
      ))}
    </Screen>
  );
}
