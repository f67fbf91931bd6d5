import type { ServerMessage } from '@aydede/core/realtime';
import type { Page } from '@aydede/core/social';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useMemo } from 'react';
import { queryClient } from '@/data/queryClient';
import { REMOTE_QUERY_KEY } from '@/data/social/remoteQueries';
import { useServerMessage } from '@/hooks/useServerMessage';
import { useAccount } from '@/stores/session';

interface RemoteQueryOptions {
  params?: object;
  /** The socket message that announces a change of this data. */
  reloadOn?: ServerMessage['type'];
}

function useSharedOptions(path: string, { params, reloadOn }: RemoteQueryOptions) {
  const queryKey = [REMOTE_QUERY_KEY, path, params];
  useServerMessage(async ({ type }) => {
    if (type !== 'ready' && type !== reloadOn) return;
    // Invalidation alone would keep a first request that started before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  });
  return { queryKey, subscribed: useIsFocused() };
}

/** Reads `path` from the server. Cached data survives a network error, but not a 404. */
export function useRemoteQuery<Reply>(path: string, options: RemoteQueryOptions = {}) {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    ...useSharedOptions(path, options),
    queryFn: async () => (await api.get<Reply>(path, { params: options.params })).data,
  });
  return { data: isAxiosError(error) && error.status === 404 ? undefined : data, error, refetch };
}

/** Reads the pages of `path` and joins their arrays under `itemsKey`. */
export function usePagedQuery<Item>(
  path: string,
  itemsKey: string,
  options: RemoteQueryOptions = {},
) {
  const { api } = useAccount();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    ...useSharedOptions(path, options),
    initialPageParam: null as Page['nextCursor'],
    async queryFn({ pageParam: cursor }): Promise<Page & { items: Item[] }> {
      const { data: page } = await api.get(path, { params: { ...options.params, cursor } });
      return { items: page[itemsKey], nextCursor: page.nextCursor };
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return { items, error, refetch, hasNextPage, isFetching, fetchNextPage };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
