import type { Conversation } from '@aydede/core/market';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/social/Badge';
import { GLASS_CLASSES, Text } from '@/components/ui';
import { formatSentAt, formatUserName } from '@/locales/socialText';
import { ListingThumbnail } from './ListingThumbnail';

export function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(['market', 'community']);
  const navigation = useNavigation();
  const { id: conversationId, listing, otherUser, lastMessage, unreadCount } = conversation;
  return (
    <Pressable
      role="button"
      testID="conversation-card"
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      className={`${GLASS_CLASSES} flex-row items-center gap-3 p-3 active:opacity-70`}
    >
      <ListingThumbnail listing={listing} size={64} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {formatUserName(otherUser)}
          </Text>
          {unreadCount > 0 ? (
            <Badge label={t('community:newCount', { count: unreadCount })} />
          ) : (
            <Text variant="small" tone="muted">
              {lastMessage && formatSentAt(lastMessage.createdAt)}
            </Text>
          )}
        </View>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant={unreadCount > 0 ? 'captionStrong' : 'caption'} numberOfLines={1}>
          {lastMessage?.isOwn && `${t('inbox.you')}: `}
          {lastMessage?.body}
        </Text>
      </View>
    </Pressable>
  );
}
