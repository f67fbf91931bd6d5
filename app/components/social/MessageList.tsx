import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback, Text } from '@/components/ui';
import type { PagedQuery } from '@/hooks/social/useRemoteQuery';
import { StaleDataNotice } from './StaleDataNotice';

interface MessageListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  emptyMessage: string;
  header?: ReactElement;
  startsAtEnd?: boolean;
}

/** Shows the pages of `query`, which arrive newest first, in chronological order. */
export function MessageList<Item extends { id: string; isOwn: boolean }>({
  query,
  renderItem,
  emptyMessage,
  header,
  startsAtEnd = false,
}: MessageListProps<Item>) {
  const { t } = useTranslation('community');
  const listRef = useRef<FlashListRef<Item>>(null);
  const { items } = query;
  const chronologicalItems = useMemo(() => [...(items ?? [])].reverse(), [items]);
  const previousItems = useRef(items);

  useEffect(() => {
    const [newestItem] = items ?? [];
    const isNew = previousItems.current && previousItems.current[0]?.id !== newestItem?.id;
    if (isNew && newestItem?.isOwn) listRef.current?.scrollToEnd();
    previousItems.current = items;
  }, [items]);

  return (
    <FlashList
      // The initial scroll position applies only to the data of the first render.
      key={items ? 'loaded' : 'loading'}
      ref={listRef}
      data={chronologicalItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      maintainVisibleContentPosition={{
        autoscrollToBottomThreshold: 0.2,
        startRenderingFromBottom: startsAtEnd,
      }}
      ListHeaderComponent={
        <>
          {header}
          {query.hasNextPage && (
            <Button
              variant="plain"
              label={t('showEarlier')}
              isLoading={query.isFetching}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      }
      ListEmptyComponent={
        items ? (
          <Text tone="muted" className="p-6 text-center">
            {emptyMessage}
          </Text>
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={<StaleDataNotice query={query} />}
    />
  );
}
