import type { Exchange, GuidanceKind, GuidanceRequest, HistoryPage } from '@aydede/core/guidance';
import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { queryClient } from '../queryClient';

const getHistoryPath = (babyId: string, kind: GuidanceKind) => `/babies/${babyId}/ai/${kind}`;

export function getHistoryQueryOptions<Kind extends GuidanceKind>(
  { api }: Account,
  babyId: string,
  kind: Kind,
) {
  return infiniteQueryOptions({
    queryKey: ['guidanceHistory', babyId, kind],
    initialPageParam: null as number | null,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<HistoryPage<Kind>>(getHistoryPath(babyId, kind), { params: { cursor } })).data,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Sends a question and adds the exchange to the cached history. */
export async function sendQuestion<Kind extends GuidanceKind>(
  account: Account,
  kind: Kind,
  request: GuidanceRequest,
): Promise<Exchange<Kind>> {
  const { data: exchange } = await account.api.post<Exchange<Kind>>(`/ai/${kind}`, request);
  const { queryKey } = getHistoryQueryOptions(account, request.babyId, kind);
  // A history request that started earlier would overwrite the new exchange.
  await queryClient.cancelQueries({ queryKey });
  const history = queryClient.getQueryData(queryKey);
  const [firstPage = { exchanges: [], nextCursor: null }, ...olderPages] = history?.pages ?? [];
  const exchanges = [exchange, ...firstPage.exchanges.filter(({ id }) => id !== exchange.id)];
  queryClient.setQueryData(queryKey, {
    pageParams: history?.pageParams ?? [null],
    pages: [{ ...firstPage, exchanges }, ...olderPages],
  });
  if (!history) void queryClient.invalidateQueries({ queryKey });
  return exchange;
}

export async function deleteHistory(
  account: Account,
  babyId: string,
  kind: GuidanceKind,
): Promise<void> {
  await account.api.delete(getHistoryPath(babyId, kind));
  await queryClient.resetQueries({
    queryKey: getHistoryQueryOptions(account, babyId, kind).queryKey,
  });
}
