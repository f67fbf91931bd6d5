import type { Conversation, Message } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { ListingCard } from '@/components/market/ListingCard';
import { ListingMenu } from '@/components/market/ListingMenu';
import { MessageList } from '@/components/social/MessageList';
import { QueryFallback, Screen } from '@/components/ui';
import { useMessageDraft } from '@/hooks/social/useMessageDraft';
import { useReadMarker } from '@/hooks/social/useReadMarker';
import { usePagedQuery, useRemoteQuery } from '@/hooks/social/useRemoteQuery';
import { formatSentAt, formatUserName } from '@/locales/socialText';
import type { ScreenProps } from '@/navigation/routes';

function renderMessage({ isOwn, body, createdAt }: Message) {
  return <MessageBubble isOwn={isOwn} text={body} footnote={formatSentAt(createdAt)} />;
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation(['market', 'community']);
  const path = `/conversations/${route.params.conversationId}`;
  const conversationQuery = useRemoteQuery<Conversation>(path, { reloadOn: 'market.message' });
  const messages = usePagedQuery<Message>(`${path}/messages`, 'messages', {
    reloadOn: 'market.message',
  });
  const draft = useMessageDraft(`${path}/messages`);
  const conversation = conversationQuery.data;
  useReadMarker(path, conversation?.unreadCount, messages.items?.[0]?.sequence);

  return (
    <Screen
      title={conversation && formatUserName(conversation.otherUser)}
      headerAction={conversation && <ListingMenu {...conversation} />}
      isScrollable={false}
    >
      {conversation ? (
        <>
          <ListingCard isCompact listing={conversation.listing} />
          <MessageList
            startsAtEnd
            query={messages}
            renderItem={renderMessage}
            emptyMessage={t('inbox.private')}
          />
          <MessageComposer {...draft} label={t('inbox.write')} sendLabel={t('community:send')} />
        </>
      ) : (
        <QueryFallback query={conversationQuery} />
      )}
    </Screen>
  );
}
