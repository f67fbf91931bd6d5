import type { ReviewQueue } from '@aydede/core/moderation';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/components/community/ReviewCard';
import { EmptyState, QueryFallback, Screen } from '@/components/ui';
import { useRemoteQuery } from '@/hooks/social/useRemoteQuery';

export function ReviewQueueScreen() {
  const { t } = useTranslation('community');
  const query = useRemoteQuery<ReviewQueue>('/moderation/queue');
  return (
    <Screen title={t('review.title')} isScrollable={false}>
      <FlashList
        data={query.data?.items}
        keyExtractor={({ kind, id }) => `${kind}/${id}`}
        renderItem={({ item }) => <ReviewCard item={item} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="shield-checkmark" message={t('review.empty')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}
