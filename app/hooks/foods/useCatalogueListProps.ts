import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Props for a searchable `FlashList` that returns to its first row when `searchKey` changes. */
export function useCatalogueListProps<Item>(searchKey: string) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    maintainVisibleContentPosition: { disabled: true },
  } as const;
}
