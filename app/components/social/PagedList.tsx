import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { Button, QueryFallback } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/social/useRemoteQuery';
import { StaleDataNotice } from './StaleDataNotice';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A list of cards that loads the next page on scroll and reloads on pull. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>) {
  const { t } = useTranslation('community');
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={COLORS.white}
        />
      }
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          {header}
          <StaleDataNotice query={query} />
        </>
      }
      ListEmptyComponent={query.items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="plain"
            label={t('showMore')}
            isLoading={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}
