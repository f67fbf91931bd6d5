import type { Conversation } from '@aydede/core/market';
import { useTranslation } from 'react-i18next';
import { ConversationCard } from '@/components/market/ConversationCard';
import { PagedList } from '@/components/social/PagedList';
import { EmptyState, Screen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/social/useRemoteQuery';

export function InboxScreen() {
  const { t } = useTranslation('market');
  const query = usePagedQuery<Conversation>('/conversations', 'conversations', {
    reloadOn: 'market.message',
  });
  return (
    <Screen title={t('inbox.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        emptyState={<EmptyState icon="chatbubbles" message={t('inbox.empty')} />}
      />
    </Screen>
  );
}
